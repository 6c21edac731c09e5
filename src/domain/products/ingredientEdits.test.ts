import {
  createOverride,
  findListLimitError,
  findReplacementError,
} from './ingredientEdits';

const product = { ingredients: ['Oats', 'Salt'] };
const editedAt = new Date('2026-03-01T10:00:00Z');

test('creates no override for the original list', () => {
  expect(createOverride(product, ['Oats', 'Salt'], editedAt)).toBeNull();
});

test('creates an override for a reordered list', () => {
  expect(createOverride(product, ['Salt', 'Oats'], editedAt)).toEqual({
    ingredients: ['Salt', 'Oats'],
    editedAt: '2026-03-01T10:00:00.000Z',
  });
});

test('limits the total length of a list to 20,000 characters', () => {
  const longRow = 'o'.repeat(19_999);

  expect(findListLimitError([longRow, 'o'])).toBeNull();
  expect(findListLimitError([longRow, 'oo'])).toMatch(/20,000/);
});

test('allows replacing but not appending a row when the list is full', () => {
  const fullList = Array(300).fill('Oats');

  expect(findReplacementError(fullList, 299, ['Salt'])).toBeNull();
  expect(findReplacementError(fullList, 300, ['Salt'])).toMatch(/301/);
});

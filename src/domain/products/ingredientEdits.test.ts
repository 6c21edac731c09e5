import {
  createOverride,
  findListLimitError,
  findReplacementError,
} from './ingredientEdits';

const product = { ingredients: ['Oats', 'Salt'] };
const fullList = Array(300).fill('Oats');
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

test('accepts a list of 20,000 characters', () => {
  expect(findListLimitError(['o'.repeat(19_999), 'o'])).toBeNull();
});

test('refuses a list of more than 20,000 characters', () => {
  expect(findListLimitError(['o'.repeat(19_999), 'oo'])).toMatch(/20,000/);
});

test('allows replacing a row when the list is full', () => {
  expect(findReplacementError(fullList, 299, ['Salt'])).toBeNull();
});

test('refuses appending a row when the list is full', () => {
  expect(findReplacementError(fullList, 300, ['Salt'])).toMatch(/301/);
});

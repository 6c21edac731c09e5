import { newProductSchema } from './productForm';

const parseForm = fields =>
  newProductSchema.safeParse({
    name: 'Flapjack',
    brand: '',
    category: 'food',
    ingredientsText: 'Oats',
    sugarsText: '',
    ...fields,
  });

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['0', 0],
  ['100', 100],
  [' ', null],
])('parses sugars "%s" as %s', (sugarsText, expectedGrams) => {
  expect(parseForm({ sugarsText }).data.sugars_g).toBe(expectedGrams);
});

test('ignores sugars for skincare', () => {
  const { data } = parseForm({ category: 'skincare', sugarsText: 'lots' });

  expect(data.sugars_g).toBeNull();
});

test('converts a blank brand to null', () => {
  expect(parseForm({ brand: '  ' }).data.brand).toBeNull();
});

test('removes the characters that the server refuses and keeps emoji', () => {
  const { data } = parseForm({
    name: ' Oat\u0000bar\ud83d 🍫',
    ingredientsText: 'Oats\ud83d, Salt\u0000',
  });

  expect(data).toMatchObject({
    name: 'Oat bar 🍫',
    ingredients: ['Oats', 'Salt'],
  });
});

test('accepts values at the limits', () => {
  const { success } = parseForm({
    name: 'n'.repeat(200),
    ingredientsText: 'Oats, '.repeat(300),
  });

  expect(success).toBe(true);
});

test('counts an emoji as one character of the name', () => {
  expect(parseForm({ name: '🍫'.repeat(200) }).success).toBe(true);
});

test('reports every invalid field at once', () => {
  const { error } = parseForm({
    name: '',
    ingredientsText: '',
    sugarsText: 'x',
  });

  expect(error.issues.map(issue => issue.path)).toEqual([
    ['name'],
    ['ingredientsText'],
    ['sugarsText'],
  ]);
});

test.each([
  ['name', 'blank', '   '],
  ['name', '201 characters', 'n'.repeat(201)],
  ['brand', '201 characters', 'b'.repeat(201)],
  ['sugarsText', 'negative', '-1'],
  ['sugarsText', 'over 100', '100.1'],
  ['ingredientsText', 'only separators', ', ,'],
  ['ingredientsText', '301 ingredients', 'Oats, '.repeat(301)],
  ['ingredientsText', '20,001 characters', 'o'.repeat(20_001)],
])('refuses %s when it is %s', (field, _description, value) => {
  const { error } = parseForm({ [field]: value });

  expect(error.issues.map(issue => issue.path)).toEqual([[field]]);
});

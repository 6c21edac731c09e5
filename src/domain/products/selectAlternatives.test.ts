import { selectAlternatives } from './selectAlternatives';

const createCream = (...ingredients) => ({
  category: 'skincare',
  ingredients,
  override: null,
});

const product = createCream('Isopropyl Myristate', 'Coconut Oil');

test('returns the 3 highest scores, with ties in their original order', () => {
  const scented = createCream('Aqua', 'Parfum');
  const plain = ['Aqua', 'Glycerin', 'Carbomer'].map(name => createCream(name));

  expect(selectAlternatives(product, [scented, ...plain])).toEqual(plain);
});

test('excludes an equal score', () => {
  expect(
    selectAlternatives(createCream('Parfum'), [createCream('Parfum')]),
  ).toEqual([]);
});

test('excludes an unrated product', () => {
  expect(selectAlternatives(product, [createCream('Zorblex')])).toEqual([]);
});

test('excludes a product with a strong clogger', () => {
  expect(selectAlternatives(product, [createCream('Coconut Oil')])).toEqual([]);
});

import { createProductDraft } from '../../../dev/testing/factories';
import { searchStoredProducts } from './searchStoredProducts';

const products = [
  { name: 'Apple pie', category: 'food', barcode: '042100005264' },
  { name: 'Apple', category: 'food' },
  { name: 'Apple juice', category: 'drink', barcode: '0012345678905' },
  { name: 'Crème de Nuit', brand: 'D’Arcy Lane', category: 'skincare' },
].map(createProductDraft);

test.each([
  ['apple', 'all', ['Apple', 'Apple pie', 'Apple juice']],
  ['jui app', 'food', ['Apple juice']],
  ['apple', 'skincare', []],
  ['creme darcy', 'all', ['Crème de Nuit']],
  ['darcylane', 'all', ['Crème de Nuit']],
  ['012345678905', 'all', ['Apple juice']],
  ['0 12345 67890 5', 'all', ['Apple juice']],
  ['04252614', 'all', ['Apple pie']],
  ['pple', 'all', []],
  ['%%', 'all', []],
])('query "%s" with filter %s returns %j', (query, filter, expectedNames) => {
  expect(
    searchStoredProducts(products, query, filter).map(product => product.name),
  ).toEqual(expectedNames);
});

import { openStores } from '../../dev/testing/createTestDependencies';
import { createCatalogueProduct } from '../../dev/testing/factories';

test('a correction reaches an entry logged before a catalogue update', () => {
  const { diary, products } = openStores();
  const loggedProduct = products.convertCatalogueProduct(
    createCatalogueProduct({ sugars_g: 1 }),
  );
  const { recipeId } = diary.addEntry(loggedProduct, new Date());
  const updatedProduct = { ...loggedProduct, sugars_g: 2 };

  diary.correctRecipe(updatedProduct, {
    ...updatedProduct,
    override: { ingredients: ['Barley'], editedAt: new Date().toISOString() },
  });

  expect(diary.recipes.get(recipeId).ingredients).toEqual(['Barley']);
});

import { areListsEqual } from '../../../domain/products/ingredientEdits';
import { getIngredients, type Product } from '../../../domain/products/product';
import type { ProductDetails } from '../../../domain/products/productForm';
import { useServices } from '../../../hooks/useServices';
import { trySave } from '../../../services/trySave';

type ProductChanges = Partial<ProductDetails & Pick<Product, 'override'>>;
type EditKind = 'correction' | 'newRecipe';
type SaveOutcome = 'saved' | 'cancelled' | 'failed';

/** Returns a function that saves an edit and updates past exposures to match. */
export function useSaveProductEdit(
  product: Product,
): (changes: ProductChanges) => Promise<SaveOutcome> {
  const { platform, stores } = useServices();
  const { diary, products } = stores;

  async function resolveEditKind(
    editedProduct: Product,
  ): Promise<EditKind | null> {
    const isSameRecipe =
      editedProduct.sugars_g === product.sugars_g &&
      areListsEqual(getIngredients(editedProduct), getIngredients(product));
    if (
      isSameRecipe ||
      editedProduct.category !== product.category ||
      !diary.hasProductEntries(product.id)
    ) {
      return 'correction';
    }
    return platform.dialogs.showDialog({
      title: 'This product is in your log',
      message:
        'If you’re fixing a mistake, Insights will use this edit for past days too. If the recipe has changed, past days keep the old one. Logged scores stay as they are.',
      choices: [
        { label: 'Fixing a mistake', value: 'correction' },
        { label: 'New recipe', value: 'newRecipe' },
      ],
      cancelLabel: 'Keep editing',
    });
  }

  return async changes => {
    const editedProduct = { ...product, ...changes };
    const editKind = await resolveEditKind(editedProduct);
    if (editKind === null) {
      return 'cancelled';
    }
    const isSaved = trySave(() => {
      // The product is written last, so a retry after a failure repeats both.
      if (editKind === 'correction') {
        diary.correctRecipe(product, editedProduct);
      }
      products.updateProduct(product.id, changes);
    });
    return isSaved ? 'saved' : 'failed';
  };
}

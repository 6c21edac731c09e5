import { useNavigation } from '@react-navigation/native';
import { hideToast, showToast } from '../../../components/ToastHost';
import type { Product } from '../../../domain/products/product';
import { useServices } from '../../../hooks/useServices';
import type { DialogRequest } from '../../../platform/dialogs';
import { trySave } from '../../../services/trySave';

const DELETE_DIALOG: DialogRequest<'delete'> = {
  title: 'Delete this product?',
  message: 'This can’t be undone.',
  choices: [{ label: 'Delete', value: 'delete', isDestructive: true }],
  cancelLabel: 'Keep it',
};

const DELETE_ENTRIES_DIALOG: DialogRequest<'delete'> = {
  title: 'Delete its log entries first?',
  message:
    'This product is in your log, so it can only be deleted along with its entries. Insights will stop counting them, and this can’t be undone.',
  choices: [
    {
      label: 'Delete entries and product',
      value: 'delete',
      isDestructive: true,
    },
  ],
  cancelLabel: 'Keep it',
};

/** Returns a function that confirms, deletes `product` and leaves the screen. */
export function useDeleteProduct(product: Product): () => Promise<void> {
  const navigation = useNavigation();
  const { platform, stores } = useServices();
  const { diary, products } = stores;
  return async () => {
    hideToast();
    const choice = await platform.dialogs.showDialog(
      diary.hasProductEntries(product.id)
        ? DELETE_ENTRIES_DIALOG
        : DELETE_DIALOG,
    );
    if (choice === null) {
      return;
    }
    const isDeleted = trySave(() => {
      diary.deleteProductEntries(product.id);
      products.deleteProduct(product.id);
    });
    if (isDeleted) {
      navigation.goBack();
      showToast('Product deleted');
    }
  };
}

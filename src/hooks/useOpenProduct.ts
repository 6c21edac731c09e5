import { StackActions, useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../domain/diary/localDate';
import type { Product } from '../domain/products/product';
import type { RootStackParams } from '../navigation/routes';
import { trySave } from '../services/trySave';
import { useServices } from './useServices';

interface OpenProductOptions {
  logDate?: LocalDate;
  /** `replace` removes the current pushed screen from the stack. */
  action?: 'push' | 'replace';
}

/** Returns a function that stores a product and opens its Product Result. */
export function useOpenProduct(): (
  product: Product,
  options?: OpenProductOptions,
) => void {
  const navigation = useNavigation();
  const { products } = useServices().stores;
  return (product, { logDate, action = 'push' } = {}) => {
    if (trySave(() => products.recordView(product))) {
      const params: RootStackParams['ProductResult'] = {
        productId: product.id,
        logDate,
      };
      navigation.dispatch(StackActions[action]('ProductResult', params));
    }
  };
}

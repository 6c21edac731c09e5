import { useNavigation } from '@react-navigation/native';
import ScanText from 'lucide-react-native/icons/scan-text';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import type { Product } from '../../../domain/products/product';
import { usePersonalTrigger } from '../../../hooks/usePersonalTrigger';

export function ResultNotices({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const trigger = usePersonalTrigger(product);
  return (
    <>
      {trigger && (
        <NoticeBanner
          icon={UserSearch}
          tone="accent"
          message={`${trigger.label} is one of your suspected triggers`}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Insights', params: { triggerKey: trigger.key } },
              { pop: true },
            )
          }
        />
      )}
      {product.source === 'label' && !product.override && (
        <NoticeBanner
          icon={ScanText}
          message="Read from your photo."
          actionLabel="Check the list"
          onPress={() =>
            navigation.navigate('EditIngredients', { productId: product.id })
          }
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { Product } from '../../../domain/products/product';
import { useRecord } from '../../../hooks/useRecord';
import { useServices } from '../../../hooks/useServices';

interface StoredProductGuardProps {
  productId: string;
  children(product: Product): ReactElement;
}

/** Renders `children` with the stored product, or a screen saying it is gone. */
export function StoredProductGuard({
  productId,
  children,
}: StoredProductGuardProps): ReactElement {
  const navigation = useNavigation();
  const product = useRecord(useServices().stores.products.records, productId);
  if (product) {
    return children(product);
  }
  return (
    <ScreenLayout onBack={navigation.goBack}>
      <EmptyState
        icon={PackageX}
        title="This product has gone"
        message="It’s no longer saved on this phone. You can scan it or search for it again."
      >
        <ActionButton label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </ScreenLayout>
  );
}

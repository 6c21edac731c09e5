import { type ReactElement, useState } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { scoreProduct } from '../../../domain/products/scoreProduct';
import type { Flag } from '../../../domain/scoring/types';
import type { RootScreenProps } from '../../../navigation/routes';
import { FlagList } from '../components/FlagList';
import { FlagSheet } from '../components/FlagSheet';
import { ProductScoreCard } from '../components/ProductScoreCard';
import { ResultActions } from '../components/ResultActions';
import { StoredProductGuard } from '../components/StoredProductGuard';

export function ProductResultScreen({
  navigation,
  route,
}: RootScreenProps<'ProductResult'>): ReactElement {
  const [selectedFlag, setSelectedFlag] = useState<Flag | null>(null);
  return (
    <StoredProductGuard productId={route.params.productId}>
      {product => (
        <ScreenLayout
          onBack={navigation.goBack}
          footer={<ResultActions product={product} />}
        >
          <ProductScoreCard product={product} />
          <FlagList
            flags={scoreProduct(product).flags}
            onSelect={setSelectedFlag}
          />
          {selectedFlag && (
            <FlagSheet
              flag={selectedFlag}
              onClose={() => setSelectedFlag(null)}
            />
          )}
        </ScreenLayout>
      )}
    </StoredProductGuard>
  );
}

import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { Footnote } from '../../../components/Footnote';
import { IconButton } from '../../../components/IconButton';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { Product } from '../../../domain/products/product';
import { scoreProduct } from '../../../domain/products/scoreProduct';
import { groupFlags } from '../../../domain/scoring/groupFlags';
import type { Flag } from '../../../domain/scoring/types';
import type { RootScreenProps } from '../../../navigation/routes';
import { BreakdownSection } from '../components/BreakdownSection';
import { BreakdownSummary } from '../components/BreakdownSummary';
import { FlagSheet } from '../components/FlagSheet';
import { IngredientDisclosure } from '../components/IngredientDisclosure';
import { StoredProductGuard } from '../components/StoredProductGuard';

function formatFootnote(product: Product): string {
  if (product.category === 'skincare') {
    return 'Ratings come from tests on single ingredients. A finished product can behave differently on your skin.';
  }
  const caveat =
    'Studies show links between food and acne, and people differ. Your log shows what matters for you.';
  if (product.glycemicLoad === null) {
    return `The glycemic load isn’t known for this product. ${caveat}`;
  }
  const label = product.isGlycemicLoadEstimated
    ? 'Estimated glycemic load'
    : 'Glycemic load';
  return `${label}: ${Math.round(product.glycemicLoad)} per serving. ${caveat}`;
}

function FullBreakdown({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const [selectedFlag, setSelectedFlag] = useState<Flag | null>(null);
  const result = scoreProduct(product);
  const groups = groupFlags(result.flags);
  return (
    <ScreenLayout
      title="Full breakdown"
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon={Info}
          label="How scores work"
          onPress={() => navigation.navigate('HowScoresWork')}
        />
      }
    >
      <BreakdownSummary
        productName={product.name}
        result={result}
        groups={groups}
      />
      <RowGroup>
        {groups.map(group => (
          <BreakdownSection
            key={group.category}
            group={group}
            isUnrated={result.band === 'unrated'}
            onSelectFlag={setSelectedFlag}
          />
        ))}
      </RowGroup>
      {result.ingredients.length > 0 && (
        <IngredientDisclosure result={result} />
      )}
      <Footnote>{formatFootnote(product)}</Footnote>
      {selectedFlag && (
        <FlagSheet flag={selectedFlag} onClose={() => setSelectedFlag(null)} />
      )}
    </ScreenLayout>
  );
}

export function FullBreakdownScreen({
  route,
}: RootScreenProps<'FullBreakdown'>): ReactElement {
  return (
    <StoredProductGuard productId={route.params.productId}>
      {product => <FullBreakdown product={product} />}
    </StoredProductGuard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { LocalDate } from '../../../domain/diary/localDate';
import type { Product } from '../../../domain/products/product';
import { scoreProduct } from '../../../domain/products/scoreProduct';
import type { Flag } from '../../../domain/scoring/types';
import type { RootScreenProps } from '../../../navigation/routes';
import { AlternativeList } from '../components/AlternativeList';
import { ClearCategoryList } from '../components/ClearCategoryList';
import { FlagList } from '../components/FlagList';
import { FlagSheet } from '../components/FlagSheet';
import { HelpfulList } from '../components/HelpfulList';
import { LogHistoryRow } from '../components/LogHistoryRow';
import { ProductDetailsSheet } from '../components/ProductDetailsSheet';
import { ProductScoreCard } from '../components/ProductScoreCard';
import { ResultActions } from '../components/ResultActions';
import { ResultExplanation } from '../components/ResultExplanation';
import { ResultHeaderActions } from '../components/ResultHeaderActions';
import { ResultNotices } from '../components/ResultNotices';
import { SourceCredit } from '../components/SourceCredit';
import { StoredProductGuard } from '../components/StoredProductGuard';

interface ProductResultProps {
  product: Product;
  logDate?: LocalDate;
}

function ProductResult({ product, logDate }: ProductResultProps): ReactElement {
  const navigation = useNavigation();
  const [selectedFlag, setSelectedFlag] = useState<Flag | null>(null);
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const result = scoreProduct(product);
  const isUserProduct = product.source !== 'catalogue';
  return (
    <ScreenLayout
      onBack={navigation.goBack}
      headerActions={<ResultHeaderActions product={product} />}
      footer={<ResultActions product={product} logDate={logDate} />}
    >
      <ProductScoreCard
        product={product}
        onEditDetails={
          isUserProduct ? () => setIsEditingDetails(true) : undefined
        }
      />
      <ResultNotices product={product} />
      <ResultExplanation result={result} />
      {result.flags.length > 0 && (
        <FlagList flags={result.flags} onSelect={setSelectedFlag} />
      )}
      <LogHistoryRow productId={product.id} />
      {result.helpful.length > 0 && (
        <HelpfulList ingredients={result.helpful} />
      )}
      <AlternativeList product={product} logDate={logDate} />
      <ClearCategoryList product={product} />
      <SourceCredit product={product} />
      {selectedFlag && (
        <FlagSheet flag={selectedFlag} onClose={() => setSelectedFlag(null)} />
      )}
      {isEditingDetails && (
        <ProductDetailsSheet
          product={product}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </ScreenLayout>
  );
}

export function ProductResultScreen({
  route: { params },
}: RootScreenProps<'ProductResult'>): ReactElement {
  return (
    <StoredProductGuard productId={params.productId}>
      {product => <ProductResult product={product} logDate={params.logDate} />}
    </StoredProductGuard>
  );
}

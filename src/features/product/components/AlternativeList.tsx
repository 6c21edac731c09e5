import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { FadeInView } from '../../../components/FadeInView';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ProductRow } from '../../../components/ProductRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import type { LocalDate } from '../../../domain/diary/localDate';
import type { Product } from '../../../domain/products/product';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import { useAlternatives } from '../hooks/useAlternatives';

interface AlternativeListProps {
  product: Product;
  logDate?: LocalDate;
}

export function AlternativeList({
  product,
  logDate,
}: AlternativeListProps): ReactElement | null {
  const openProduct = useOpenProduct();
  const { alternatives, hasFailed, retry } = useAlternatives(product);
  if (hasFailed) {
    return (
      <NoticeBanner
        icon={CloudAlert}
        message="Couldn’t look for higher-scoring options."
        actionLabel="Try again"
        onPress={retry}
      />
    );
  }
  if (alternatives.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Higher-scoring options" />
      <RowGroup>
        {alternatives.map((alternative, index) => (
          <FadeInView key={alternative.id} index={index}>
            <ProductRow
              product={alternative}
              onPress={() => openProduct(alternative, { logDate })}
            />
          </FadeInView>
        ))}
      </RowGroup>
    </>
  );
}

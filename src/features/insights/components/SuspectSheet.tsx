import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useMemo } from 'react';
import { Footnote } from '../../../components/Footnote';
import { ModalSheet } from '../../../components/ModalSheet';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ProductRow } from '../../../components/ProductRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import type { LocalDate } from '../../../domain/diary/localDate';
import { formatCount } from '../../../domain/formatCount';
import type { Product } from '../../../domain/products/product';
import { describeSuspect } from '../../../domain/triggers/describeSuspect';
import type { DiaryRange } from '../../../domain/triggers/diaryRange';
import type { Suspect } from '../../../domain/triggers/findSuspects';
import { useServices } from '../../../hooks/useServices';
import { formatList } from '../insightsText';
import { getFactorTitle } from '../suspectAppearance';
import { ComparisonCard } from './ComparisonCard';
import { ExpandableRows } from './ExpandableRows';
import { ExposureRow } from './ExposureRow';

interface SuspectSheetProps {
  suspect: Suspect;
  range: DiaryRange;
  onOpenDay(date: LocalDate): void;
  onOpenProduct(product: Product): void;
  onClose(): void;
}

export function SuspectSheet({
  suspect,
  range,
  onOpenDay,
  onOpenProduct,
  onClose,
}: SuspectSheetProps): ReactElement {
  const { diary, products } = useServices().stores;
  const { comparison, exposures, sources, confounders } = useMemo(
    () => describeSuspect(diary, range, suspect),
    [diary, range, suspect],
  );
  const sourceRows = sources.flatMap(({ productId, dayCount }) => {
    const product = products.records.get(productId);
    return product ? (
      <ProductRow
        key={productId}
        product={product}
        subtitle={`Logged on ${formatCount(dayCount, 'day')}`}
        onPress={() => onOpenProduct(product)}
      />
    ) : (
      []
    );
  });

  return (
    <ModalSheet title={getFactorTitle(suspect.factor)} onClose={onClose}>
      <ComparisonCard suspect={suspect} comparison={comparison} />
      {confounders.map(({ label, overlapCount }) => (
        <NoticeBanner
          key={label}
          icon={Info}
          tone="accent"
          message={`“${label}” also applied on ${overlapCount} of those ${comparison.inside.count} days, so it could be that instead.`}
        />
      ))}
      {suspect.companions.length > 0 && (
        <>
          <SectionHeader title="Always on the same days" />
          <SurfaceCard>
            <ThemedText weight="medium">
              {formatList(suspect.companions.map(getFactorTitle))}
            </ThemedText>
            <ThemedText variant="secondary" color="mutedText">
              Your log can’t tell these apart until you have one without the
              other.
            </ThemedText>
          </SurfaceCard>
        </>
      )}
      {sourceRows.length > 0 && (
        <>
          <SectionHeader title="Where it came from" />
          <ExpandableRows collapsedCount={4} rows={sourceRows} />
        </>
      )}
      <SectionHeader title="The days" detail="Severity 1 and 2 days after" />
      <ExpandableRows
        collapsedCount={5}
        rows={exposures.map(exposure => (
          <ExposureRow
            key={exposure.date}
            exposure={exposure}
            onPress={() => onOpenDay(exposure.date)}
          />
        ))}
      />
      <Footnote>
        An exposure is a day on which you logged it, and confidence grows with
        their number. These are correlations, not medical advice.
      </Footnote>
    </ModalSheet>
  );
}

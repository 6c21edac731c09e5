import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { ProductRow } from '../../../components/ProductRow';
import { RowGroup } from '../../../components/RowGroup';
import { SheetPanel } from '../../../components/SheetPanel';
import { ThemedText } from '../../../components/ThemedText';
import {
  getDisplayScore,
  scoreProduct,
} from '../../../domain/products/scoreProduct';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import { useServices } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { EntryForm } from '../components/EntryForm';

export function EditLogEntryScreen({
  navigation,
  route,
}: RootScreenProps<'EditLogEntry'>): ReactElement {
  const { date, entryId } = route.params;
  const { diary, products } = useServices().stores;
  const openProduct = useOpenProduct();
  // Read once, so that the sheet keeps its content while it closes on deletion.
  const [entry] = useState(() =>
    diary.getDay(date).entries.find(({ id }) => id === entryId),
  );
  const closeSheet = () => navigation.goBack();

  if (!entry) {
    return (
      <SheetPanel title="Edit entry" onClose={closeSheet}>
        <ThemedText color="mutedText">
          This entry is no longer in your log.
        </ThemedText>
        <ActionButton label="OK" variant="secondary" onPress={closeSheet} />
      </SheetPanel>
    );
  }
  const product = products.records.get(entry.productId);
  const hasScoreChanged =
    product && getDisplayScore(scoreProduct(product)) !== entry.scoreAtLog;
  return (
    <SheetPanel title="Edit entry" onClose={closeSheet}>
      {product && (
        <RowGroup>
          <ProductRow
            product={product}
            onPress={() =>
              openProduct(product, { logDate: date, action: 'replace' })
            }
          />
        </RowGroup>
      )}
      {hasScoreChanged && (
        <ThemedText variant="caption" color="mutedText" isCentered>
          This product’s score has changed. Your entry keeps the score it had
          when you logged it.
        </ThemedText>
      )}
      <EntryForm entry={entry} />
    </SheetPanel>
  );
}

import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatDayPhrase } from '../../../domain/diary/dateLabels';
import type { LogEntry } from '../../../domain/diary/diary';
import type { EntryKind } from '../../../domain/diary/entries';
import type { LocalDate } from '../../../domain/diary/localDate';
import {
  createLogTimestamp,
  getTimestampDate,
} from '../../../domain/diary/timestamp';
import type { Product } from '../../../domain/products/product';
import { useServices } from '../../../hooks/useServices';
import { trySave } from '../../../services/trySave';
import { spacing } from '../../../theme/dimensions';
import { useRecentProducts } from '../hooks/useRecentProducts';
import { RecentProductRow } from './RecentProductRow';
import { SaveFailureBanner } from './SaveFailureBanner';

const KIND_OPTIONS = [
  { label: 'Food & drink', value: 'ate' },
  { label: 'Skincare', value: 'applied' },
] as const;

interface AddEntrySheetProps {
  date: LocalDate;
  today: LocalDate;
  initialKind: EntryKind;
  onSearch(): void;
  onScan(): void;
  onClose(): void;
}

/** A tap logs a recent product at once, and a second tap takes it back. */
export function AddEntrySheet({
  date,
  today,
  initialKind,
  onSearch,
  onScan,
  onClose,
}: AddEntrySheetProps): ReactElement {
  const { diary } = useServices().stores;
  const [kind, setKind] = useState(initialKind);
  const recentProducts = useRecentProducts(kind);
  const [addedEntries, setAddedEntries] = useState<LogEntry[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const findAddedEntry = (product: Product) =>
    addedEntries.find(entry => entry.productId === product.id);

  function toggleEntry(product: Product): void {
    const addedEntry = findAddedEntry(product);
    if (addedEntry) {
      diary.deleteEntries(getTimestampDate(addedEntry.at), [addedEntry.id]);
      setAddedEntries(addedEntries.filter(entry => entry !== addedEntry));
    } else {
      const entry = diary.addEntry(
        product,
        createLogTimestamp(new Date(), date),
      );
      setAddedEntries([...addedEntries, entry]);
    }
  }

  const doneLabel =
    addedEntries.length > 0 ? `Done · ${addedEntries.length} added` : 'Done';
  return (
    <ModalSheet
      title={`Add to ${formatDayPhrase(date, today)}`}
      onClose={onClose}
      footer={
        <>
          {hasSaveFailed && <SaveFailureBanner />}
          <ActionButton
            label={doneLabel}
            variant={addedEntries.length > 0 ? 'primary' : 'secondary'}
            onPress={onClose}
          />
        </>
      }
    >
      <View style={styles.sources}>
        <ActionButton
          label="Search"
          icon={Search}
          variant="secondary"
          onPress={onSearch}
          style={styles.source}
        />
        <ActionButton
          label="Scan"
          icon={ScanLine}
          variant="secondary"
          onPress={onScan}
          style={styles.source}
        />
      </View>
      <SectionHeader title="Recent" />
      <SegmentedControl
        label="Kind of product"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <RowGroup>
        {recentProducts.map(product => (
          <RecentProductRow
            key={product.id}
            product={product}
            isAdded={findAddedEntry(product) !== undefined}
            onToggle={() =>
              setHasSaveFailed(!trySave(() => toggleEntry(product)))
            }
          />
        ))}
        {recentProducts.length === 0 && (
          <ListRow
            title="Nothing here yet"
            subtitle="Search or scan a product once, and next time it’s one tap away."
            decoration={<IconTile icon={History} />}
          />
        )}
      </RowGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: { flex: 1 },
});

import { showToast } from '../../../components/ToastHost';
import type { LogEntry } from '../../../domain/diary/diary';
import { getTimestampDate } from '../../../domain/diary/timestamp';
import { useServices } from '../../../hooks/useServices';
import { trySave } from '../../../services/trySave';

/** Returns a function that deletes an entry, offers Undo and reports success. */
export function useDeleteEntry(): (entry: LogEntry) => boolean {
  const { diary, products } = useServices().stores;
  return entry =>
    trySave(() => {
      diary.deleteEntries(getTimestampDate(entry.at), [entry.id]);
      const name = products.records.get(entry.productId)?.name ?? 'entry';
      showToast(`Deleted ${name}`, {
        label: 'Undo',
        onPress: () => trySave(() => diary.restoreEntry(entry)),
      });
    });
}

import { showToast } from '../../../components/ToastHost';
import { findUnrepeatedSkincare } from '../../../domain/diary/entries';
import { addLocalDays, type LocalDate } from '../../../domain/diary/localDate';
import { getTimestampTime } from '../../../domain/diary/timestamp';
import { formatCount } from '../../../domain/formatCount';
import { useServices } from '../../../hooks/useServices';
import { trySave } from '../../../services/trySave';
import { useDiaryDay } from './useDiaryDay';

/**
 * Returns a function that copies the previous day's skincare to `date`, or null
 * when nothing is left to copy.
 */
export function useRepeatSkincare(date: LocalDate): (() => void) | null {
  const { diary, products } = useServices().stores;
  const previousDay = useDiaryDay(addLocalDays(date, -1));
  const day = useDiaryDay(date);
  const drafts = findUnrepeatedSkincare(
    previousDay.entries,
    day.entries,
  ).flatMap(entry => {
    const product = products.records.get(entry.productId);
    return product ? { product, time: getTimestampTime(entry.at) } : [];
  });
  if (drafts.length === 0) {
    return null;
  }
  return () =>
    trySave(() => {
      const entryIds = diary.addEntries(date, drafts).map(entry => entry.id);
      showToast(`Logged ${formatCount(entryIds.length, 'skincare product')}`, {
        label: 'Undo',
        onPress: () => trySave(() => diary.deleteEntries(date, entryIds)),
      });
    });
}

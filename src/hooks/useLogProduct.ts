import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/ToastHost';
import { formatDayPhrase } from '../domain/diary/dateLabels';
import { formatLocalDate, type LocalDate } from '../domain/diary/localDate';
import {
  createLogTimestamp,
  getTimestampDate,
} from '../domain/diary/timestamp';
import type { Product } from '../domain/products/product';
import { trySave } from '../services/trySave';
import { useServices } from './useServices';

/**
 * Returns a function that logs `product` on `logDate` (today by default), shows
 * a toast that leads to the entry's sheet, and returns whether it saved.
 */
export function useLogProduct(): (
  product: Product,
  logDate?: LocalDate,
) => boolean {
  const navigation = useNavigation();
  const { diary, products } = useServices().stores;
  return (product, logDate) =>
    trySave(() => {
      const now = new Date();
      // The Log reads the entry's name from the stored product.
      products.recordView(product);
      const entry = diary.addEntry(product, createLogTimestamp(now, logDate));
      const date = getTimestampDate(entry.at);
      showToast(`Logged for ${formatDayPhrase(date, formatLocalDate(now))}`, {
        label: 'Edit',
        onPress: () =>
          navigation.navigate('EditLogEntry', { date, entryId: entry.id }),
      });
    });
}

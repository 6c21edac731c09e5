import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../../components/ToastHost';
import { formatDayPhrase } from '../../../domain/diary/dateLabels';
import {
  formatLocalDate,
  type LocalDate,
} from '../../../domain/diary/localDate';
import {
  createLogTimestamp,
  getTimestampDate,
} from '../../../domain/diary/timestamp';
import type { Product } from '../../../domain/products/product';
import { useServices } from '../../../hooks/useServices';
import { trySave } from '../../../services/trySave';

/**
 * Returns a function that logs `product` and shows a toast that leads to the
 * entry's sheet. With a `logDate`, it logs on that day and returns to the Log.
 */
export function useLogProduct(): (
  product: Product,
  logDate?: LocalDate,
) => void {
  const navigation = useNavigation();
  const { diary, products } = useServices().stores;
  return (product, logDate) =>
    trySave(() => {
      const now = new Date();
      // The Log reads the entry's name from the stored product.
      products.recordView(product);
      const entry = diary.addEntry(product, createLogTimestamp(now, logDate));
      const date = getTimestampDate(entry.at);
      if (logDate) {
        navigation.navigate(
          'Tabs',
          { screen: 'Log', params: { date: logDate } },
          { pop: true },
        );
      }
      showToast(`Logged for ${formatDayPhrase(date, formatLocalDate(now))}`, {
        label: 'Edit',
        onPress: () =>
          navigation.navigate('EditLogEntry', { date, entryId: entry.id }),
      });
    });
}

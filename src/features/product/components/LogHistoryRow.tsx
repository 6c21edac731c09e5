import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionRow } from '../../../components/ActionRow';
import { RowGroup } from '../../../components/RowGroup';
import { listDatesBackwards } from '../../../domain/diary/calendar';
import { formatDayPhrase } from '../../../domain/diary/dateLabels';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';

const HISTORY_DAY_COUNT = 30;

/** Shows how often a product was logged lately, and opens its latest day. */
export function LogHistoryRow({
  productId,
}: {
  productId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const { diary } = useServices().stores;
  useStore(diary.days.revision);
  const today = useToday();
  const loggedDates = listDatesBackwards(today, HISTORY_DAY_COUNT).filter(
    date =>
      diary.getDay(date).entries.some(entry => entry.productId === productId),
  );
  const [latestDate] = loggedDates;
  if (!latestDate) {
    return null;
  }
  return (
    <RowGroup>
      <ActionRow
        icon={NotebookPen}
        title={`Last logged ${formatDayPhrase(latestDate, today)}`}
        subtitle={
          loggedDates.length > 1
            ? `Logged on ${loggedDates.length} of the last ${HISTORY_DAY_COUNT} days`
            : undefined
        }
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Log', params: { date: latestDate } },
            { pop: true },
          )
        }
      />
    </RowGroup>
  );
}

import { useEffect, useState } from 'react';
import type { LocalDate } from '../../../domain/diary/localDate';
import { useToday } from '../../../hooks/useToday';
import type { TabScreenProps } from '../../../navigation/routes';

interface ViewedDate {
  date: LocalDate;
  today: LocalDate;
  /** A future date selects today. */
  selectDate(date: LocalDate): void;
}

/**
 * Holds the day that the Log shows. It follows the route's `date` param, and
 * returns to today when the tab is pressed.
 */
export function useViewedDate({
  navigation,
  route,
}: TabScreenProps<'Log'>): ViewedDate {
  const today = useToday();
  // Null follows today, across midnight too.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const requestedDate = route.params?.date;

  useEffect(() => {
    if (requestedDate) {
      setPastDate(requestedDate < today ? requestedDate : null);
      navigation.setParams({ date: undefined });
    }
  }, [navigation, requestedDate, today]);
  useEffect(
    () => navigation.addListener('tabPress', () => setPastDate(null)),
    [navigation],
  );

  return {
    // Travelling west can turn a selected date into a future one.
    date: pastDate && pastDate < today ? pastDate : today,
    today,
    selectDate: date => setPastDate(date < today ? date : null),
  };
}

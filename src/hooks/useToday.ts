import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useReducer } from 'react';
import { formatLocalDate, type LocalDate } from '../domain/diary/localDate';
import { subscribeToForeground } from '../services/subscribeToForeground';

/** Returns the local date, refreshed at midnight and on foreground. */
export function useToday(): LocalDate {
  const [renderCount, requestRender] = useReducer(count => count + 1, 0);

  useEffect(() => subscribeToForeground(requestRender), []);
  useEffect(() => {
    const timer = setTimeout(
      requestRender,
      startOfTomorrow().getTime() - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [renderCount]);

  return formatLocalDate(new Date());
}

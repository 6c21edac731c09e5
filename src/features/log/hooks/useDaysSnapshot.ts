import { useMemo } from 'react';
import { listDatesBackwards } from '../../../domain/diary/calendar';
import type { DiaryDay } from '../../../domain/diary/diary';
import type { LocalDate } from '../../../domain/diary/localDate';
import { useServices } from '../../../hooks/useServices';

/**
 * Returns `dayCount` days from `lastDate` backwards. It ignores later changes,
 * so that a sheet's suggestions do not move while the user selects from them.
 */
export function useDaysSnapshot(
  lastDate: LocalDate,
  dayCount: number,
): DiaryDay[] {
  const { diary } = useServices().stores;
  return useMemo(
    () => listDatesBackwards(lastDate, dayCount).map(diary.getDay),
    [diary, lastDate, dayCount],
  );
}

import { type DiaryDay, EMPTY_DAY } from '../../../domain/diary/diary';
import type { LocalDate } from '../../../domain/diary/localDate';
import { useRecord } from '../../../hooks/useRecord';
import { useServices } from '../../../hooks/useServices';

export function useDiaryDay(date: LocalDate): DiaryDay {
  return useRecord(useServices().stores.diary.days, date) ?? EMPTY_DAY;
}

import type { LocalDate } from '../diary/localDate';
import {
  countSkinChecks,
  type DiaryRange,
  type DiaryReader,
  readDiaryRange,
} from './diaryRange';
import { findSuspects, type SuspectList } from './findSuspects';

export const REQUIRED_CHECK_COUNT = 7;

export type RangeDayCount = 7 | 30 | 90;

export interface DiaryAnalysis extends SuspectList {
  dayCount: RangeDayCount;
  range: DiaryRange;
  /** Skin Checks still needed, over the whole diary, before triggers show. */
  missingCheckCount: number;
}

export function analyzeDiary(
  diary: DiaryReader,
  today: LocalDate,
  dayCount: RangeDayCount,
): DiaryAnalysis {
  const range = readDiaryRange(diary, today, dayCount);
  const missingCheckCount =
    range.skinChecks.length >= REQUIRED_CHECK_COUNT
      ? 0
      : REQUIRED_CHECK_COUNT - countSkinChecks(diary, REQUIRED_CHECK_COUNT);
  const suspectList =
    missingCheckCount === 0
      ? findSuspects(diary, range)
      : { suspects: [], routineFactors: [] };
  return { dayCount, range, missingCheckCount, ...suspectList };
}

import { useState } from 'react';
import type { SkinCheck } from '../../../domain/diary/diary';
import type { LocalDate } from '../../../domain/diary/localDate';
import { useServices } from '../../../hooks/useServices';
import { trySave } from '../../../services/trySave';
import { useDiaryDay } from './useDiaryDay';

interface SkinCheckEditor {
  /** Includes the changes that failed to save. */
  skinCheck: SkinCheck;
  hasUnsavedChanges: boolean;
  /** Saves `changes` at once, together with any that failed earlier. */
  saveChanges(changes: Partial<SkinCheck>): void;
}

export function useSkinCheck(date: LocalDate): SkinCheckEditor {
  const { diary } = useServices().stores;
  const storedSkinCheck = useDiaryDay(date).skinCheck;
  const [unsavedChangesByDate, setUnsavedChangesByDate] = useState<
    Partial<Record<LocalDate, Partial<SkinCheck>>>
  >({});
  const unsavedChanges = unsavedChangesByDate[date];
  return {
    skinCheck: { ...storedSkinCheck, ...unsavedChanges },
    hasUnsavedChanges: unsavedChanges !== undefined,
    saveChanges(changes) {
      const allChanges = { ...unsavedChanges, ...changes };
      const isSaved = trySave(() => diary.updateSkinCheck(date, allChanges));
      setUnsavedChangesByDate(previous => ({
        ...previous,
        [date]: isSaved ? undefined : allChanges,
      }));
    },
  };
}

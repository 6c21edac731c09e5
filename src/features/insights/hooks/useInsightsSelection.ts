import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type {
  DiaryAnalysis,
  RangeDayCount,
} from '../../../domain/triggers/analyzeDiary';
import { findPersonalTrigger } from '../../../domain/triggers/findPersonalTrigger';
import type { Suspect } from '../../../domain/triggers/findSuspects';
import { useDiaryAnalysis } from '../../../hooks/useDiaryAnalysis';
import type { TabScreenProps } from '../../../navigation/routes';

interface InsightsSelection {
  analysis: DiaryAnalysis;
  selectedSuspect: Suspect | undefined;
  selectRange(dayCount: RangeDayCount): void;
  selectSuspect(factorKey: string | null): void;
}

/**
 * Holds the selected range and suspect. The route's triggerKey selects that
 * suspect, in the range where it stands out.
 */
export function useInsightsSelection({
  navigation,
  route,
}: TabScreenProps<'Insights'>): InsightsSelection {
  const getAnalysis = useDiaryAnalysis();
  const [dayCount, setDayCount] = useState<RangeDayCount>(30);
  const [factorKey, selectSuspect] = useState<string | null>(null);
  const isFocused = useIsFocused();
  const triggerKey = route.params?.triggerKey;

  useEffect(() => {
    // getAnalysis is current only while the screen is focused.
    if (!triggerKey || !isFocused) {
      return;
    }
    const trigger = findPersonalTrigger([triggerKey], getAnalysis);
    if (trigger) {
      setDayCount(trigger.dayCount);
      selectSuspect(triggerKey);
    }
    navigation.setParams({ triggerKey: undefined });
  }, [getAnalysis, isFocused, navigation, triggerKey]);

  function selectRange(nextDayCount: RangeDayCount): void {
    setDayCount(nextDayCount);
    // A selection that has left this range's suspects could match in the next.
    selectSuspect(null);
  }

  const analysis = getAnalysis(dayCount);
  // A sheet is a window of its own, which would cover the next screen. The
  // selection stays, so the sheet reopens when the user comes back.
  const selectedSuspect = isFocused
    ? analysis.suspects.find(({ keys }) => keys.some(key => key === factorKey))
    : undefined;
  return { analysis, selectedSuspect, selectRange, selectSuspect };
}

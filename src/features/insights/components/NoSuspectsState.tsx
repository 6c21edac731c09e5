import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import type {
  DiaryAnalysis,
  RangeDayCount,
} from '../../../domain/triggers/analyzeDiary';
import { MIN_EXPOSURE_COUNT } from '../../../domain/triggers/rankTriggers';

const LONGER_RANGES = { 7: 30, 30: 90, 90: null } as const;

interface NoSuspectsStateProps {
  analysis: DiaryAnalysis;
  onChangeRange(dayCount: RangeDayCount): void;
  onOpenLog(): void;
}

export function NoSuspectsState({
  analysis: { dayCount, range },
  onChangeRange,
  onOpenLog,
}: NoSuspectsStateProps): ReactElement {
  const longerDayCount = LONGER_RANGES[dayCount];
  const content =
    range.skinChecks.length === 0
      ? {
          icon: CalendarClock,
          title: 'No recent Skin Checks',
          message: `There’s nothing to compare in the last ${dayCount} days. Pick up again whenever you’re ready.`,
        }
      : {
          icon: Telescope,
          title: 'No suspects yet',
          message: `That doesn’t rule anything out. We can compare an ingredient once it’s in your log on ${MIN_EXPOSURE_COUNT} days, with some days off.`,
        };
  return (
    <EmptyState {...content}>
      <ActionButton label="Open today’s log" onPress={onOpenLog} />
      {longerDayCount && (
        <ActionButton
          label={`Look at ${longerDayCount} days`}
          variant="secondary"
          onPress={() => onChangeRange(longerDayCount)}
        />
      )}
    </EmptyState>
  );
}

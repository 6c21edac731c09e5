import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { getSeverityTone } from '../../../components/severityAppearance';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import { WEEK_LENGTH } from '../../../domain/diary/calendar';
import { formatDate } from '../../../domain/diary/dateLabels';
import type { DiaryDay } from '../../../domain/diary/diary';
import type { LocalDate } from '../../../domain/diary/localDate';
import { getSeverityLabel } from '../../../domain/diary/severity';
import { isSkinCheckEmpty } from '../../../domain/diary/skinCheck';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/dimensions';
import { useDiaryDay } from '../hooks/useDiaryDay';
import { DayDot } from './DayDot';

/** A row of seven days. On a 320-point screen it extends into the gutter. */
export const weekRowStyle: ViewStyle = {
  flexDirection: 'row',
  alignSelf: 'center',
  width: '100%',
  minWidth: WEEK_LENGTH * sizes.touchTarget,
};

export interface DaySelectionProps {
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect(date: LocalDate): void;
}

interface DayButtonProps extends DaySelectionProps {
  date: LocalDate;
  hasWeekday?: boolean;
}

function formatDaySummary({ entries, skinCheck }: DiaryDay): string {
  const entrySummary =
    entries.length === 1 ? '1 entry' : `${entries.length} entries`;
  return skinCheck.severity === null
    ? `${entrySummary}, no Skin Check`
    : `${entrySummary}, skin: ${getSeverityLabel(skinCheck.severity)}`;
}

/** A day of the week strip or the calendar. Its dot shows the day's severity. */
export function DayButton({
  date,
  selectedDate,
  today,
  onSelect,
  hasWeekday = false,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const day = useDiaryDay(date);
  const isSelected = date === selectedDate;
  const isEmpty = day.entries.length === 0 && isSkinCheckEmpty(day.skinCheck);
  return (
    <TouchTarget
      role="radio"
      label={`${formatDate(date, 'EEEE d MMMM')}, ${formatDaySummary(day)}`}
      aria-checked={isSelected}
      disabled={date > today}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      {hasWeekday && (
        <ThemedText
          variant="caption"
          color="mutedText"
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(date, 'EEEEE')}
        </ThemedText>
      )}
      <ThemedText
        weight="semibold"
        color={isSelected || date === today ? 'accent' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(date, 'd')}
      </ThemedText>
      <DayDot tone={isEmpty ? null : getSeverityTone(day.skinCheck.severity)} />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 7,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.accentTint },
}));

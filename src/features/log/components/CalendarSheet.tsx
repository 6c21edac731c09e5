import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { ThemedText } from '../../../components/ThemedText';
import {
  addLocalMonths,
  getLocalMonth,
  listMonthWeeks,
} from '../../../domain/diary/calendar';
import { formatDate } from '../../../domain/diary/dateLabels';
import { spacing } from '../../../theme/dimensions';
import type { Tone } from '../../../theme/palette';
import { DayButton, type DaySelectionProps, weekRowStyle } from './DayButton';
import { DayDot } from './DayDot';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const legendItems: { tone: Tone; label: string }[] = [
  { tone: 'friendly', label: 'Skin 0–1' },
  { tone: 'caution', label: '2–3' },
  { tone: 'trigger', label: '4–5' },
  { tone: 'neutral', label: 'No Skin Check' },
];

interface CalendarSheetProps extends DaySelectionProps {
  onClose(): void;
}

export function CalendarSheet({
  onClose,
  ...selectionProps
}: CalendarSheetProps): ReactElement {
  const { selectedDate, today, onSelect } = selectionProps;
  const [month, setMonth] = useState(getLocalMonth(selectedDate));
  const currentMonth = getLocalMonth(today);
  const isCurrentMonth = month === currentMonth;

  function moveByMonths(count: number): void {
    const nextMonth = addLocalMonths(month, count);
    setMonth(nextMonth < currentMonth ? nextMonth : currentMonth);
  }

  return (
    <ModalSheet
      title={formatDate(`${month}-01`, 'MMMM yyyy')}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Month">
        <View aria-hidden style={[weekRowStyle, styles.weekdays]}>
          {WEEKDAY_INITIALS.map((initial, index) => (
            <ThemedText
              key={index}
              variant="caption"
              color="mutedText"
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.cell}
            >
              {initial}
            </ThemedText>
          ))}
        </View>
        {listMonthWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} style={weekRowStyle}>
            {week.map((date, dayIndex) =>
              date ? (
                <DayButton key={date} date={date} {...selectionProps} />
              ) : (
                <View key={dayIndex} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {legendItems.map(({ tone, label }) => (
          <View key={tone} style={styles.legendItem}>
            <DayDot tone={tone} />
            <ThemedText
              variant="caption"
              color="mutedText"
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
      {/* Below the grid, these stay under the thumb when its height changes. */}
      <View style={styles.controls}>
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          onPress={() => moveByMonths(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => moveByMonths(-1)}
        />
        <ActionButton
          label="Today"
          variant="secondary"
          isCompact
          onPress={() => onSelect(today)}
          style={styles.cell}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={isCurrentMonth}
          onPress={() => moveByMonths(1)}
        />
        <IconButton
          icon={ChevronsRight}
          label="Next year"
          isDisabled={isCurrentMonth}
          onPress={() => moveByMonths(12)}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: spacing.sm },
  cell: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { listWeekDates, WEEK_LENGTH } from '../../../domain/diary/calendar';
import { addLocalDays } from '../../../domain/diary/localDate';
import { DayButton, type DaySelectionProps, weekRowStyle } from './DayButton';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** Seven days to select from. A sideways swipe moves by a week. */
export function WeekStrip(props: DaySelectionProps): ReactElement {
  const { selectedDate, today, onSelect } = props;
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSelect(
          addLocalDays(selectedDate, -Math.sign(translationX) * WEEK_LENGTH),
        );
      }
    });
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        role="radiogroup"
        aria-label="Week"
        collapsable={false}
        style={weekRowStyle}
      >
        {listWeekDates(selectedDate, today).map(date => (
          <DayButton key={date} date={date} hasWeekday {...props} />
        ))}
      </View>
    </GestureDetector>
  );
}

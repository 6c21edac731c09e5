import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/dimensions';
import type { TimePickerProps } from '../timePicker';

// No time zone changes its offset on this date, so every time of day exists.
const REFERENCE_DATE = '2020-06-15';

/** iOS has an inline control. Android has only a dialog, which a button opens. */
export function TimePicker({
  accessibilityLabel,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const styles = useStyles();
  const pickerProps = {
    mode: 'time',
    value: parseISO(`${REFERENCE_DATE}T${value}`),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(lightFormat(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  const timeText = pickerProps.value.toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <TouchTarget
      label={accessibilityLabel}
      aria-valuetext={timeText}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={styles.button}
    >
      <ThemedText weight="medium" isNumeric>
        {timeText}
      </ThemedText>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
}));

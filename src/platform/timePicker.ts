export interface TimePickerProps {
  accessibilityLabel: string;
  /** A 24-hour time in the form HH:mm. */
  value: string;
  onChange(value: string): void;
}

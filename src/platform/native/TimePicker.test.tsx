import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openAndroidDialog(value: string, onChange = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', 'android');
  await render(
    <TimePicker accessibilityLabel="Time" value={value} onChange={onChange} />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Time' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

describe('TimePicker', () => {
  it('opens the dialog at the local time in value', async () => {
    const { value } = await openAndroidDialog('21:05');
    expect([value.getHours(), value.getMinutes()]).toEqual([21, 5]);
  });

  it('reports the selection as zero-padded HH:mm', async () => {
    const onChange = jest.fn();
    const { onValueChange } = await openAndroidDialog('21:05', onChange);

    onValueChange?.(
      {} as DateTimePickerChangeEvent,
      new Date(2020, 5, 15, 7, 3),
    );

    expect(onChange).toHaveBeenCalledWith('07:03');
  });
});

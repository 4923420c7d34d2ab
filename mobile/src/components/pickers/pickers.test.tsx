import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from './DateTimeField';
import { MinutesField } from './MinutesField';

jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('../../hooks/useDateStyle', () => ({
  // The clocks of London skip from 01:00 to 02:00 on this day.
  useDateStyle: () => ({ clock24: false, today: '2027-03-28' }),
}));

/** What the system's picker was given: at once on iOS, and after a tap on Android. */
function openPicker(label: string) {
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  fireEvent.press(screen.getByRole('button', { name: label }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test.each([
  ['date', '2027-01-12', '2027-01-12T12:00Z', '2027-02-28T12:00Z', '2027-02-28'],
  ['time', '17:00', '2027-03-28T17:00Z', '2027-03-28T00:00Z', '00:00'],
  ['time', '01:30', '2027-03-28T01:30Z', '2027-03-28T01:45Z', '01:45'],
] as const)(
  'the %s picker opens on %s and gives back what was picked',
  (mode, value, shown, picked, result) => {
    const onChange = jest.fn();
    render(<DateTimeField mode={mode} label="When" value={value} onChange={onChange} />);

    const picker = openPicker('When');
    expect(picker).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(shown) });
    expect(onChange).not.toHaveBeenCalled();

    picker.onValueChange?.(
      { nativeEvent: { timestamp: Date.parse(picked), utcOffset: 0 } },
      new Date(picked),
    );
    expect(onChange.mock.calls).toEqual([[result]]);
  },
);

test('a length is a preset, or hours and minutes', () => {
  const onChange = jest.fn();
  render(<MinutesField label="Length" presets={[null, 30]} value={75} onChange={onChange} />);
  expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('15');

  fireEvent.changeText(screen.getByLabelText('Hours'), '2');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '-5');
  fireEvent.press(screen.getByRole('radio', { name: 'None' }));
  expect(onChange.mock.calls).toEqual([[135], [120], [NaN], [null]]);
});

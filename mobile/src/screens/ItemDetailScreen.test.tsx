// The parts of Calendar and Item detail that only a phone has. The rest is tested in test/browser.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { queryClient } from '../api/cache';
import { callSchedule } from '../api/client';
import { entry, itemId, occurrence, series } from '../lib/item/__fixtures__/lesson';
import type { StackRoutes } from '../navigation/routes';
import { CalendarScreen } from './CalendarScreen';
import { ItemDetailScreen } from './ItemDetailScreen';

jest.mock('../api/client', () => ({ ...jest.requireActual('../api/client'), callSchedule: jest.fn() }));
jest.mock('../hooks/useDateStyle', () => ({ useDateStyle: () => ({ clock24: true, today: '2027-01-19' }) }));

const Stack = createNativeStackNavigator<StackRoutes>();
const REPLIES: Record<string, unknown> = {
  calendar: { days: { '2027-01-19': { marks: { event: true }, entries: [entry], more: false } } },
  detail: series,
  edit: { itemId },
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function tap(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function pick(label: string, wallTime: string) {
  const picked = new Date(`${wallTime}Z`);
  const event = { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation((dialog) => dialog.onValueChange?.(event, picked));
    return tap(label);
  }
  const pickers = screen.UNSAFE_getAllByType(DateTimePicker);
  fireEvent(
    pickers.find(({ props }) => props.accessibilityLabel === label)!,
    'valueChange',
    event,
    picked,
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(callSchedule).mockImplementation(async ({ op }) => REPLIES[op] as never);
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={CalendarScreen} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await settle();
  await tap(/^Cello, 17:00/);
  await tap('Edit');
});

test('picking a time keeps the day that was picked before it', async () => {
  await pick('Date', '2027-01-22T12:00');
  await pick('Time', '2027-01-19T08:30');
  await tap('Save');
  expect(callSchedule).toHaveBeenCalledWith({
    op: 'edit',
    calls: [
      { name: 'update_item', args: { itemId, scope: 'one', occurrence, date: '2027-01-22', time: '08:30' } },
    ],
    versions: { [itemId]: 3 },
  });
});

test('the system’s back action asks before it drops typing, also after a change of scope', async () => {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cello exam');
  fireEvent.press(screen.getByRole('radio', { name: 'None' }));
  for (const name of ['All', 'This one', 'All']) fireEvent.press(screen.getByRole('radio', { name }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await tap('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cello exam');
  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

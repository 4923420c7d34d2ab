// The phone's side of alerts. Requests are answered here; the server's side is tested in test/.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  phone,
  resetPhone,
  scheduleNotificationAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { AlertBanner } from '../components/alerts/AlertBanner';
import { PermissionPrompts } from '../components/alerts/PermissionPrompts';
import { useAlerts } from '../hooks/useAlerts';
import { HOUR } from '../lib/shared';
import { navigator } from '../navigation/routes';
import { useDevice } from '../stores/device';
import { useSession } from '../stores/session';
import { clearDeviceAlerts, releasePushToken } from './alerts';
import { queryClient, refreshAll } from './cache';
import { callDatabase, callRpc, callSchedule } from './client';

// jest-expo poses as Expo Go, which gets no push token.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('./client', () => ({
  ...jest.requireActual('./client'),
  callDatabase: jest.fn(),
  callRpc: jest.fn(),
  callSchedule: jest.fn(),
}));

const NOW = Date.parse('2027-01-12T10:00Z');
const ITEM = '6f1f4f0e-52c8-4d0b-9d55-0c5a3c1f7a01';
const RAIN = {
  text: 'Leeds: Rain likely (80%) (forecast 2 hours old)',
  known: true,
  question: 'rain in Leeds',
};
const NO_FORECAST = { ...RAIN, text: "Leeds: Couldn't check weather", known: false };

let server;

function alertIn(hours, fields = {}) {
  const fireAt = new Date(NOW + hours * HOUR).toISOString();
  return {
    id: `at-${hours}`,
    itemId: ITEM,
    originalStart: fireAt,
    fireAt,
    title: 'Choir',
    body: 'Today',
    ...fields,
  };
}

function Home() {
  return (
    <>
      <PermissionPrompts />
      <AlertBanner delivery={useAlerts()} />
    </>
  );
}

const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const bodies = () => [...phone.pending.values()].map(({ content }) => content.body);

async function launch() {
  render(
    <QueryClientProvider client={queryClient}>
      <Home />
    </QueryClientProvider>,
  );
  await pass();
}

async function serverChanges(changes) {
  Object.assign(server, changes);
  void refreshAll();
  await pass();
}

function lineArrives(text, notice = {}) {
  const line = {
    id: text,
    clientId: text,
    seq: server.chat.length + 1,
    role: 'system',
    text,
    createdAt: new Date().toISOString(),
  };
  return serverChanges({
    chat: [{ ...line, actionJson: { notice: { about: 'alert', itemId: ITEM, ...notice } } }, ...server.chat],
  });
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.clear();
  await clearDeviceAlerts();
  jest.clearAllMocks();
  queryClient.clear();
  resetPhone().permission = { granted: true };
  useSession.setState({ account: { id: 'ada' } });
  jest.spyOn(navigator, 'isReady').mockReturnValue(true);
  jest.spyOn(navigator, 'navigate').mockImplementation(() => {});

  server = { pushes: false, token: null, alerts: [alertIn(1)], more: false, chat: [] };
  callDatabase.mockImplementation(async () => [...server.chat]);
  callSchedule.mockImplementation(async ({ hasToken }) => {
    const push = server.pushes && hasToken;
    return { push, alerts: push ? [] : server.alerts, more: server.more };
  });
  callRpc.mockImplementation(async (name, args) => {
    if (name === 'my_profile') return { timeZone: 'Europe/London', homeLat: 53.8 };
    server.token = name === 'claim_push_token' ? args.p_token : null;
  });
});

test('the first run asks for permission, and then schedules', async () => {
  resetPhone();
  await launch();
  expect(phone.pending.size).toBe(0);
  await press('Allow notifications');
  expect(phone.pending.get('at-1')).toMatchObject({
    content: { title: 'Choir', body: 'Today', sound: true, data: { itemId: ITEM } },
    trigger: { type: 'date', date: NOW + HOUR, channelId: 'reminders' },
  });
  expect([...phone.channels]).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
  expect(screen.queryByText(/notifications/i)).toBeNull();
});

test('a refusal shows the notice, which leads to the settings and goes once they are changed', async () => {
  resetPhone().userAllows = false;
  await launch();
  await press('Allow notifications');
  expect(screen.getByText(/reminders will appear only in-app/)).toBeOnTheScreen();
  await press('Turn on');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permission = { granted: true };
  await serverChanges({});
  expect(screen.queryByTestId('in-app-only')).toBeNull();
  expect(phone.pending.size).toBe(1);
});

test('the server holds the token exactly while nothing is scheduled locally', async () => {
  const state = () => [server.token, phone.pending.size];
  await launch();
  expect(state()).toEqual([null, 1]);
  await serverChanges({ pushes: true });
  expect(state()).toEqual(['token-1', 0]);

  phone.token = null;
  await serverChanges({});
  expect(state()).toEqual(['token-1', 0]);
  phone.token = 'token-2';
  await serverChanges({});
  expect(state()).toEqual(['token-2', 0]);

  await serverChanges({ pushes: false });
  expect(state()).toEqual([null, 1]);
});

test('a phone that gets no token schedules locally, although the server can push', async () => {
  phone.token = null;
  server.pushes = true;
  await launch();
  expect([server.token, phone.pending.size]).toEqual([null, 1]);
});

test('a full list follows edits, touches only what changed, and ends by asking to open Brolly', async () => {
  const hours = Array.from({ length: 64 }, (_, count) => count + 1);
  Object.assign(server, { alerts: hours.map((hour) => alertIn(hour)), more: true });
  await launch();
  scheduleNotificationAsync.mockClear();

  await serverChanges({ alerts: hours.map((hour) => alertIn(hour + 1, hour === 9 && { title: 'Band' })) });
  expect([...phone.pending.keys()]).toEqual(server.alerts.map(({ id }) => id));
  expect(scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier)).toEqual([
    'at-10',
    'at-64',
    'at-65',
  ]);
  expect(bodies().slice(-2)).toEqual(['Today', 'Today\nOpen Brolly to keep reminders coming']);
});

test('a failed sync keeps what is scheduled and tries again, and a passed time stops no other', async () => {
  await launch();
  callSchedule.mockRejectedValueOnce(new Error('Offline'));
  await serverChanges({ alerts: [alertIn(0), alertIn(2)] });
  expect([...phone.pending.keys()]).toEqual(['at-1']);
  await pass(31_000);
  expect([...phone.pending.keys()]).toEqual(['at-2']);
});

test('a notification keeps the last forecast that the phone saw, until the check itself changes', async () => {
  server.alerts = [alertIn(2, { weather: RAIN })];
  await launch();
  await serverChanges({ alerts: [alertIn(2, { weather: NO_FORECAST, body: 'Today, Room 4' })] });
  expect(bodies()).toEqual([`Today, Room 4\n${RAIN.text}`]);
  await serverChanges({ alerts: [alertIn(2, { weather: { ...NO_FORECAST, question: 'snow in Leeds' } })] });
  expect(bodies()).toEqual([`Today\n${NO_FORECAST.text}`]);
});

test('a tap opens its item, also from a cold start, and only once', async () => {
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });
  const { itemId, originalStart } = alertIn(1);
  phone.lastTap = tapOn({ about: 'alert', itemId, originalStart });
  await launch();
  phone.tap(tapOn({ about: 'invite' }));
  phone.tap(tapOn({ itemId: 7 }));
  screen.unmount();
  await launch();
  expect(navigator.navigate.mock.calls).toEqual([
    ['ItemDetail', { itemId, originalStart }],
    ['Invites'],
    ['Tabs', { screen: 'Chat' }, { pop: true }],
  ]);
});

test('the banner shows only what is new, not quiet, and not announced by the system', async () => {
  await lineArrives('From yesterday', { itemId: 'other' });
  await launch();
  await lineArrives('All clear', { quiet: true });
  jest.setSystemTime(NOW + HOUR);
  await lineArrives('Shown by the phone');
  expect(screen.queryByTestId('alert-banner')).toBeNull();

  jest.setSystemTime(NOW + 1.5 * HOUR);
  await lineArrives('Frost after all');
  await press('Frost after all');
  expect(navigator.navigate).toHaveBeenCalledWith('ItemDetail', { itemId: ITEM });

  await serverChanges({ pushes: true });
  await lineArrives('Pushed');
  expect(screen.queryByTestId('alert-banner')).toBeNull();
});

test('signing out clears local notifications and releases the token', async () => {
  await launch();
  await act(clearDeviceAlerts);
  expect(phone.pending.size).toBe(0);

  await serverChanges({ pushes: true });
  await releasePushToken();
  expect(callRpc).toHaveBeenLastCalledWith('release_push_token', { p_token: 'token-1' });
});

test('a token that could not be released is dropped by the phone, as soon as it can', async () => {
  server.pushes = true;
  await launch();
  screen.unmount();
  useSession.setState({ account: null });
  unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('Offline'));
  await clearDeviceAlerts();
  expect(phone.token).toBe('token-1');

  useDevice.setState({ online: true });
  await pass();
  expect(phone.token).toBeNull();
});

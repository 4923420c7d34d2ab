// The whole app, on a phone that has no connection.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from './App';
import { persistOptionsFor, queryClient } from './src/api/cache';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { signOut } from './src/api/session';
import { clearOutbox } from './src/stores/outbox';
import { useSession } from './src/stores/session';

const ADA = { id: '6f1f4f0e-52c8-4d0b-9d55-0c5a3c1f7a01', email: 'ada@example.com' };
const PROFILE = {
  id: ADA.id,
  displayName: 'Ada',
  username: 'ada',
  named: true,
  timeZone: 'Europe/London',
  clock24: false,
  personaId: 'direct',
};
const PLAN = {
  action: 'created',
  itemId: 'choir',
  kind: 'event',
  title: 'Choir',
  schedule: ['Every Monday at 7:00 PM'],
  firstDates: ['2027-01-18T19:00'],
  locationText: null,
  weather: [],
  guests: [],
  notes: [],
};

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Leaves on the disk what an earlier run would have, with a token that has since expired. */
async function leaveEarlierRun({ cacheOwner = ADA, serverAheadMs = 0 } = {}) {
  const serverNow = Date.now() + serverAheadMs;
  const card = { rows: [PLAN], undoUntil: new Date(serverNow + 30_000).toISOString(), undone: false };
  const reply = {
    id: 'm',
    seq: 1,
    clientId: 'c',
    role: 'assistant',
    text: 'Added.',
    actionJson: { card },
    state: 'sent',
    createdAt: new Date(serverNow).toISOString(),
  };

  useSession.setState({ account: cacheOwner });
  queryClient.setQueryData(['profile'], PROFILE);
  queryClient.setQueryData(['chat'], { messages: [reply], hasOlder: false, pagedTo: 1 });
  await persistQueryClientSave({ queryClient, ...persistOptionsFor(cacheOwner.id) });
  const cache = await AsyncStorage.getItem('brolly.cache');
  await useSession.setState({ account: undefined });

  await AsyncStorage.multiSet([
    ['brolly.cache', cache],
    ['brolly.session', JSON.stringify({ version: 1, state: { account: ADA, clockOffsetMs: serverAheadMs } })],
    [
      'brolly.auth',
      JSON.stringify({ access_token: 'old', refresh_token: 'renew', expires_at: 1, user: ADA }),
    ],
  ]);
}

async function launch() {
  render(<App />);
  await pass(50);
  await pass(50);
}

beforeEach(async () => {
  jest.useFakeTimers();
  // The SDK logs each request that fails.
  const logError = console.error;
  jest.spyOn(console, 'error').mockImplementation((...details) => {
    if (!String(details[0]).includes('Network request failed')) logError(...details);
  });
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  await clearOutbox();
  await AsyncStorage.clear();
});

afterEach(() => console.error.mockRestore());

test('a first launch shows Sign-in, with errors beside the fields and for the lost connection', async () => {
  await launch();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await pass(50);
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('E-mail'), ADA.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await pass(50);
  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

test('an expired token signs nobody out: Chat opens from the cache and a message waits', async () => {
  await leaveEarlierRun();
  await launch();
  expect(screen.getByText('Every Monday at 7:00 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Persona: Direct')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Message'), 'remind me at 4pm to ring the vet');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByText('waiting')).toBeOnTheScreen();

  await pass(180_000);
  expect(screen.getByText('waiting')).toBeOnTheScreen();
  expect(await storedText()).toContain('Choir');
});

test('Undo counts down by the server’s clock, however wrong the phone’s is', async () => {
  await leaveEarlierRun({ serverAheadMs: -3_600_000 });
  await launch();
  await pass(10_000);
  expect(screen.getByText('20 s')).toBeOnTheScreen();
  await pass(20_000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('signing out leaves nothing of the account on the phone', async () => {
  await leaveEarlierRun();
  await launch();
  fireEvent.changeText(screen.getByLabelText('Message'), 'a private note');
  fireEvent.press(screen.getByLabelText('Send'));

  act(() => void signOut());
  await pass(5000);
  expect(screen.getByText('Welcome to Brolly')).toBeOnTheScreen();
  await pass(120_000);
  expect(await storedText()).not.toMatch(new RegExp(`${ADA.id}|${ADA.email}|Choir|private|renew`));
});

test('a cache left by another account is never shown', async () => {
  await leaveEarlierRun({ cacheOwner: { id: 'someone-else', email: 'ben@example.com' } });
  await launch();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  expect(screen.queryByText('Choir')).toBeNull();
});

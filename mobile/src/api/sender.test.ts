import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { BrollyError, messageRequest } from '../lib/shared';
import {
  claimOutbox,
  clearOutbox,
  editMessage,
  queueChoice,
  queueMessage,
  retryMessage,
  setDraft,
  useOutbox,
} from '../stores/outbox';
import { startSender } from './sender';

const deliver = jest.fn();
let stop;

const entries = () => useOutbox.getState().entries;
const sentTexts = () => deliver.mock.calls.map(([request]) => request.text);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const fault = (code, message = 'No.') => new BrollyError(code, message);

beforeEach(() => {
  jest.useFakeTimers();
  deliver.mockReset();
  clearOutbox();
  claimOutbox('ada');
  stop = startSender(deliver);
});

afterEach(() => stop());

test('a message is on the disk before it is sent', async () => {
  let onDisk;
  deliver.mockImplementation(async () => (onDisk = await AsyncStorage.getItem('brolly.outbox')));
  queueMessage('yoga at 7');
  await pass();

  expect(onDisk).toContain('yoga at 7');
  expect(messageRequest.strict().safeParse(deliver.mock.calls[0][0]).error).toBeUndefined();
  expect(entries()).toEqual([]);
});

test('messages go one at a time, in order', async () => {
  deliver.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  ['one', 'two', 'three'].forEach(queueMessage);
  await pass(50);
  expect(sentTexts()).toEqual(['one']);
  await pass(300);
  expect(sentTexts()).toEqual(['one', 'two', 'three']);
});

test.each(['unavailable', 'conflict', 'rate_limited', 'signed_out'])(
  'after "%s" the same request goes again, ahead of later ones',
  async (code) => {
    deliver.mockRejectedValueOnce(fault(code));
    ['one', 'two'].forEach(queueMessage);
    await pass();
    expect(useOutbox.getState().stalled).toBe(true);

    await pass(1000);
    expect(sentTexts()).toEqual(['one', 'one', 'two']);
    expect(deliver.mock.calls[1]).toEqual(deliver.mock.calls[0]);
    expect(useOutbox.getState().stalled).toBe(false);
  },
);

test('it backs off through a long outage without giving up, and sends at once on reconnecting', async () => {
  onlineManager.setOnline(false);
  deliver.mockRejectedValue(fault('unavailable'));
  queueMessage('one');
  await pass(600_000);
  expect(deliver.mock.calls.length).toBeGreaterThan(30);
  expect(deliver.mock.calls.length).toBeLessThan(46);

  deliver.mockResolvedValue(undefined);
  onlineManager.setOnline(true);
  await pass();
  expect(entries()).toEqual([]);
});

test('a model fault waits for Retry and holds what was queued behind it, but not what comes later', async () => {
  deliver.mockRejectedValueOnce(fault('model_failed'));
  ['dentist at 3', 'make that 4'].forEach(queueMessage);
  await pass(60_000);
  expect(entries().map(({ status }) => status)).toEqual(['failed', 'held']);

  queueMessage('hello');
  await pass();
  retryMessage(entries()[0]);
  await pass();
  expect(sentTexts()).toEqual(['dentist at 3', 'hello', 'dentist at 3', 'make that 4']);
  expect(deliver.mock.calls[2]).toEqual(deliver.mock.calls[0]);
});

test('a refusal keeps the text and the reason, and Edit loses nothing', async () => {
  deliver.mockRejectedValueOnce(fault('refused', 'You have 5,000 plans.'));
  queueMessage('one more');
  await pass();
  expect(entries()).toMatchObject([{ text: 'one more', status: 'failed', reason: 'You have 5,000 plans.' }]);

  setDraft('typed since');
  editMessage(entries()[0]);
  expect(useOutbox.getState()).toMatchObject({ entries: [], draft: 'one more\ntyped since' });
});

test('a message in flight when the app dies goes again after the restart, unchanged', async () => {
  deliver.mockReturnValueOnce(new Promise(() => {}));
  queueMessage('tomorrow at 9');
  await pass();
  stop();
  const onDisk = await AsyncStorage.getItem('brolly.outbox');
  await clearOutbox();
  await AsyncStorage.setItem('brolly.outbox', onDisk);

  await pass(86_400_000);
  await useOutbox.persist.rehydrate();
  claimOutbox('ada');
  stop = startSender(deliver);
  await pass();
  expect(deliver.mock.calls).toEqual([deliver.mock.calls[0], deliver.mock.calls[0]]);
});

test('another account gets neither the messages nor the faults of the last', async () => {
  let fail;
  deliver.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  queueMessage('from Ada');
  setDraft('private');
  await pass();
  stop();

  claimOutbox('ben');
  queueMessage('from Ben');
  fail(fault('model_failed'));
  await pass();
  expect(useOutbox.getState()).toMatchObject({
    draft: '',
    entries: [{ text: 'from Ben', status: 'queued' }],
  });
});

test('a double tap on a chip sends once', async () => {
  queueChoice('9:00 AM');
  queueChoice('9:00 AM');
  await pass();
  expect(sentTexts()).toEqual(['9:00 AM']);
});

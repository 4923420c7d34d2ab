// From the typed message to the recorded push.
import { expect, test } from 'vitest';
import { say } from '../support/chat.ts';
import { alertLines, clock, env, forecast, newPhoneUser, push, pushed, setClock, tick } from './world.ts';

const tell = (user, text) => say(user, text, { now: clock.now, env });

test('acceptance check 4: the rent reminder fires at 09:00 on the 1st', async () => {
  const user = await newPhoneUser();
  await tell(user, 'remind me to pay rent on the 1st every month at 9');
  await tick('2027-02-01T08:59');
  expect(pushed()).toEqual([]);
  await tick('2027-02-01T09:00');
  expect(pushed()).toEqual(['Pay rent · Today at 9:00 AM']);
  await tick('2027-03-01T09:00');
  expect(push.sent).toHaveLength(2);
});

test.each([
  [
    'acceptance check 5: the lesson’s alert mentions an umbrella',
    200,
    'Rain likely (80%) — take an umbrella',
  ],
  ['acceptance check 6: a failed forecast still reminds', 503, "Couldn't check weather"],
])('%s', async (_, status, result) => {
  forecast.status = status;
  const user = await newPhoneUser();
  await tell(user, 'guitar lesson every Tuesday 5pm');
  await tell(user, 'check weather 10 min before');
  await tick('2027-01-12T16:49');
  expect(pushed()).toEqual([]);
  await tick('2027-01-12T16:50');
  expect(pushed()).toEqual([`Guitar lesson · Today at 5:00 PM\nLondon: ${result}`]);
  expect(await alertLines(user)).toEqual(pushed());
});

test('a city given in chat is where the weather is checked', async () => {
  const user = await newPhoneUser({ home: false });
  await tell(user, 'football today at 6pm');
  await tell(user, 'check for rain an hour before');
  const question = await tell(user, 'portland');
  await tell(
    user,
    question.actionJson.chips.find((chip) => chip.includes('Maine')),
  );
  await tick('2027-01-12T17:00');
  expect(forecast.requests.at(-1)).toEqual({ lat: 43.66, lon: -70.26 });
  expect(push.sent[0].body).toContain('Portland: Rain likely');
});

test('undo takes back an alert, and brings back one that fell due in between', async () => {
  const user = await newPhoneUser();
  await tell(user, 'remind me to feed the cat at 11am today');
  await tell(user, 'undo');
  await tell(user, 'remind me to move the car at 11am today');
  setClock('2027-01-12T10:59:50Z');
  await tell(user, 'delete the car reminder');
  await tick('2027-01-12T11:00');
  expect(pushed()).toEqual([]);

  setClock('2027-01-12T11:00:10Z');
  await tell(user, 'undo');
  await tick('2027-01-12T11:01');
  expect(pushed()).toEqual(['Move the car · Today at 11:00 AM']);
});

test('a reminder that follows its event rings once for each time that the event has', async () => {
  const user = await newPhoneUser();
  await tell(user, 'choir every tuesday 5pm');
  await tell(user, 'remind me an hour before choir to warm up');
  await tick('2027-01-12T16:00');
  await tell(user, 'move choir to mondays from next week');
  for (const time of ['01-12T16:01', '01-18T16:00', '01-19T16:00']) await tick(`2027-${time}`);
  expect(pushed().filter((line) => line.includes('Warm up'))).toEqual(
    Array(2).fill('Warm up · Today at 4:00 PM'),
  );
});

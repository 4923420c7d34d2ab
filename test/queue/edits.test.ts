// How the queue follows edits, splits, guests and clock changes.
import { expect, test } from 'vitest';
import { alertWindow } from '../../supabase/functions/_shared/alerts/window.ts';
import { AlertQueue } from '../../supabase/functions/_shared/repositories/alerts.ts';
import { addDays, dateOf } from '../../supabase/functions/_shared/time/local.ts';
import { deliver } from '../../supabase/functions/tick/deliver.ts';
import { befriend } from '../support/accounts.ts';
import { sql } from '../support/stack.ts';
import { check, event, reminder, remove, update } from './calls.ts';
import {
  alertLines,
  clock,
  env,
  londonTime,
  newPhoneUser,
  pendingTimes,
  plan,
  push,
  pushed,
  service,
  setClock,
  tick,
} from './world.ts';

const GUITAR = event('Guitar', '2027-01-12T17:00', 'FREQ=WEEKLY;BYDAY=TU');
const SCOPES = [
  { scope: 'all' },
  { scope: 'following', occurrence: '2027-01-19' },
  { scope: 'one', occurrence: '2027-01-19' },
] as const;

/** A lesson with a past, so that an edit from now on splits it. */
async function secondWeekOfGuitar() {
  const user = await newPhoneUser();
  const itemId = await plan(user, GUITAR, check());
  await tick('2027-01-12T16:50');
  await tick('2027-01-19T16:00');
  push.sent = [];
  return { user, itemId };
}

test.each(SCOPES)('a rename of $scope repeats no alert that was sent', async (scope) => {
  const { user, itemId } = await secondWeekOfGuitar();
  await tick('2027-01-19T16:50');
  await plan(user, update(itemId, { ...scope, title: 'Bass' }));
  await tick('2027-01-19T16:51');
  expect(push.sent.map(({ title }) => title)).toEqual(['Guitar']);
});

test.each(SCOPES)('a rename of $scope keeps a due alert and the result that it carries', async (scope) => {
  const { user, itemId } = await secondWeekOfGuitar();
  setClock('2027-01-19T16:51');
  await plan(user, update(itemId, { ...scope, title: 'Bass' }));
  await tick();
  expect(pushed()).toEqual(['Bass · Today at 5:00 PM\nLondon: Rain likely (80%) — take an umbrella']);
});

test.each(SCOPES)('a rename of $scope leaves an alert with the tick that holds it', async (scope) => {
  const { user, itemId } = await secondWeekOfGuitar();
  const queue = new AlertQueue(service, setClock('2027-01-19T16:50'));
  const rows = await queue.claim(10);
  await plan(user, update(itemId, { ...scope, title: 'Bass' }));
  await tick();
  await deliver(rows, queue, clock.now, env);
  await tick('2027-01-19T16:55');
  expect(push.sent).toHaveLength(1);
});

test('an alert deleted while a tick holds it is not sent', async () => {
  const { user, itemId } = await secondWeekOfGuitar();
  const queue = new AlertQueue(service, setClock('2027-01-19T16:50'));
  const rows = await queue.claim(10);
  await plan(user, remove(itemId));
  await deliver(rows, queue, clock.now, env);
  expect([rows.length, pushed(), await pendingTimes(user)]).toEqual([1, [], []]);
});

test('an alert that is skipped during its push, and then restored, is not pushed again', async () => {
  const { user, itemId } = await secondWeekOfGuitar();
  const today = { scope: 'one', occurrence: '2027-01-19' } as const;
  push.answer = () => plan(user, remove(itemId, today)).then(() => 200);
  await tick('2027-01-19T16:50');
  push.answer = () => 200;
  await plan(user, update(itemId, { ...today, restore: true }));
  await tick('2027-01-19T16:51');
  expect(push.sent).toHaveLength(1);
});

test('an event that is brought forward after its alert is pushed again, also when the tick is late', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, event('Call', '2027-01-12T15:00'));
  await tick('2027-01-12T14:50');
  await plan(user, update(itemId, { time: '14:51' }));
  await tick('2027-01-12T14:51');
  expect(pushed()).toEqual(['Call · Today at 3:00 PM', 'Call · Today at 2:51 PM']);
});

test.each(SCOPES)('a rename of $scope while a push is failing keeps its retries', async (scope) => {
  const { user, itemId } = await secondWeekOfGuitar();
  push.answer = () => 503;
  await tick('2027-01-19T16:50');
  await plan(user, update(itemId, { ...scope, title: 'Bass' }));
  push.answer = () => 200;
  await tick('2027-01-19T16:51');
  expect(push.sent).toHaveLength(1);
});

test('skips, moves, restores and retimes change the queue at once', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, GUITAR);
  const nextTwo = async () => (await pendingTimes(user)).slice(0, 2);
  const first = { scope: 'one', occurrence: '2027-01-12' } as const;

  await plan(user, remove(itemId, first));
  expect(await nextTwo()).toEqual(['2027-01-19T16:50', '2027-01-26T16:50']);
  await plan(user, update(itemId, { ...first, restore: true }));
  expect(await nextTwo()).toEqual(['2027-01-12T16:50', '2027-01-19T16:50']);
  await plan(user, update(itemId, { ...first, date: '2027-01-14' }));
  await plan(user, update(itemId, { time: '18:30' }));
  expect(await nextTwo()).toEqual(['2027-01-14T16:50', '2027-01-19T18:20']);
});

test('a reminder that is put off after it fired alerts again, and one put off before does so once', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, reminder('Oven', '2027-01-12T11:00'));
  await tick('2027-01-12T11:00');
  await plan(user, update(itemId, { time: '11:10' }));
  setClock('2027-01-12T11:10:20Z');
  await plan(user, update(itemId, { time: '11:20' }));
  await tick('2027-01-12T11:20');
  expect(await alertLines(user)).toEqual(['Oven · Today at 11:00 AM', 'Oven · Today at 11:20 AM']);
});

test('an edit during a long outage drops none of the missed alerts', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, reminder('Tablets', '2027-01-13T09:00', 'FREQ=DAILY'));
  setClock('2027-01-22T10:00');
  await plan(user, update(itemId, { title: 'Vitamins' }));
  await tick();
  expect(await alertLines(user)).toHaveLength(10);
  expect(pushed()).toEqual(['Late: Vitamins · Today at 9:00 AM']);
});

test('a reminder that is put off during a long outage does not alert for its old time', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, reminder('Ring Jo', '2027-01-12T11:00'));
  setClock('2027-01-12T20:00');
  await plan(user, update(itemId, { date: '2027-01-13' }));
  await tick();
  expect([pushed(), await pendingTimes(user)]).toEqual([[], ['2027-01-13T11:00']]);
});

test.each(['rain', 'snow'] as const)(
  'removing the %s check as a tick holds two keeps the other',
  async (rule) => {
    const user = await newPhoneUser();
    const itemId = await plan(user, GUITAR, check(), check({ rule: 'snow' }));
    const queue = new AlertQueue(service, setClock('2027-01-12T16:00'));
    const rows = await queue.claim(10);
    await plan(user, check({ itemId, rule, remove: true }));
    await deliver(rows, queue, clock.now, env);
    await tick('2027-01-12T16:02');
    expect(push.sent).toHaveLength(1);
  },
);

test('a top-up made from an older version is dropped', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, reminder('Tablets', '2027-03-01T09:00', 'FREQ=DAILY'));
  const queue = new AlertQueue(service, setClock('2027-02-28T10:00'));
  const [{ item }] = await queue.claimTopUps(10);
  await plan(user, update(itemId, { time: '08:00' }));
  await queue.topUp([alertWindow(item, clock.now, clock.now)]);
  expect(new Set((await pendingTimes(user)).map((time) => time.slice(11)))).toEqual(new Set(['08:00']));
});

test("participants are alerted by their own lead, and never learn the owner's home", async () => {
  // Invites are answered and settings saved by the database's own clock.
  clock.now = Date.now();
  const day = addDays(dateOf(londonTime(clock.now)), 2);
  const [host, guest] = [await newPhoneUser(), await newPhoneUser({ home: false })];
  await befriend(host, guest);
  const itemId = await plan(host, event('Picnic', `${day}T13:00`), check(), {
    name: 'invite_friend',
    args: { itemId: 'new', friend: `@${guest.username}` },
  });
  const setLead = (eventLeadMin) =>
    guest.client.rpc('save_profile', { p_changes: { eventLeadMin } }).throwOnError();
  expect(await pendingTimes(guest)).toEqual([]);

  await guest.client.rpc('answer_invite', { p_item: itemId, p_accept: true }).throwOnError();
  expect(await pendingTimes(guest)).toEqual([`${day}T12:00`, `${day}T12:50`]);
  await setLead(null);
  expect(await pendingTimes(guest)).toEqual([`${day}T12:00`]);
  await setLead(30);
  expect(await pendingTimes(guest)).toEqual([`${day}T12:00`, `${day}T12:30`]);

  await tick(`${day}T12:00`);
  const result = 'Rain likely (80%) — take an umbrella';
  expect(await alertLines(host)).toEqual([`Picnic · Today at 1:00 PM\nLondon: ${result}`]);
  expect(await alertLines(guest)).toEqual([`Picnic · Today at 1:00 PM\nNear the host: ${result}`]);
  expect(await sql`select last_result from conditions`).toEqual([{ last_result: result }]);
  const { data: visible } = await guest.client.from('scheduled_notifications').select().throwOnError();
  expect(JSON.stringify(visible)).not.toContain('London');

  await guest.client.rpc('leave_item', { p_item: itemId }).throwOnError();
  expect([await pendingTimes(guest), await pendingTimes(host)]).toEqual([[], [`${day}T12:50`]]);
});

test('a weather check keeps its local time across a clock change', async () => {
  const user = await newPhoneUser();
  setClock('2027-03-22T10:00');
  await plan(user, event('Guitar', '2027-03-23T17:00', 'FREQ=WEEKLY;BYDAY=TU'), check({ offsetMin: 10 }));
  const checks =
    await sql`select fire_at from scheduled_notifications where condition_id is not null order by 1 limit 2`;
  expect(checks.map((row) => row.fire_at)).toEqual([
    new Date('2027-03-23T16:50Z'),
    new Date('2027-03-30T15:50Z'),
  ]);
});

test.each([
  ['missing', '2027-03-27', ['2027-03-28T01:30', '2027-03-29T00:30']],
  ['repeated', '2027-10-30', ['2027-10-31T00:30', '2027-11-01T01:30']],
])('a daily reminder in the %s hour fires once', async (_, eve, expectedUtc) => {
  const user = await newPhoneUser();
  setClock(`${eve}T00:00`);
  await plan(user, reminder('Ward round', `${eve}T01:30`, 'FREQ=DAILY'));
  await tick(`${eve}T01:30`);

  const fired = [];
  for (const day of [addDays(eve, 1), addDays(eve, 2)]) {
    for (const time of ['00:29', '00:30', '00:31', '01:29', '01:30', '01:31', '02:30']) {
      if ((await tick(`${day}T${time}:00Z`)).alerts > 0) fired.push(`${day}T${time}`);
    }
  }
  expect(fired).toEqual(expectedUtc);
  expect(push.sent).toHaveLength(3);
});

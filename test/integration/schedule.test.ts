import { describe, expect, test } from 'vitest';
import { createScheduleHandler } from '../../supabase/functions/schedule/handler.ts';
import { befriend, newAccount } from '../support/accounts.ts';
import { say } from '../support/chat.ts';
import { callFunction, callHandler } from '../support/functions.ts';
import { answerInvite, newInvite, newRainCheck, reloadItem, saveItem } from '../support/records.ts';
import { functionEnv } from '../support/stack.ts';

const handler = createScheduleHandler({ env: functionEnv, clock: () => Date.parse('2027-01-12T10:00Z') });

const editOf = ({ id, version }, name, args) => ({
  op: 'edit',
  calls: [{ name, args: { itemId: id, scope: 'all', ...args } }],
  versions: { [id]: version },
});
const update = (account, item, args) => callHandler(handler, account, editOf(item, 'update_item', args));
const remove = (account, item, args = {}) => callHandler(handler, account, editOf(item, 'delete_item', args));
const daysOf = async (account, from, to = from) =>
  (await callHandler(handler, account, { op: 'calendar', from, to })).body.days;
const detailOf = async (account, itemId, originalStart?) =>
  (await callHandler(handler, account, { op: 'detail', itemId, originalStart })).body;

async function sharedGuitar() {
  const [owner, guest] = await Promise.all([newAccount({ displayName: 'Ada Host' }), newAccount()]);
  await befriend(owner, guest);
  const guitar = await saveItem(owner, { invites: [newInvite(guest)], conditions: [newRainCheck()] });
  await answerInvite(guest, guitar, true);
  return { owner, guest, guitar };
}

describe('the calendar', () => {
  test("shows an item on the account's days, with its own time beside it", async () => {
    const account = await newAccount({ timeZone: 'Asia/Tokyo' });
    await saveItem(account);
    const { body } = await callFunction('schedule', account, {
      op: 'calendar',
      from: '2027-03-24',
      to: '2027-03-31',
    });
    expect(Object.keys(body.days)).toEqual(['2027-03-24', '2027-03-31']);
    expect(Object.values(body.days).flatMap((day) => day.entries)).toMatchObject([
      { local: '2027-03-24T02:00', elsewhere: { local: '2027-03-23T17:00', timeZone: 'Europe/London' } },
      { local: '2027-03-31T01:00', elsewhere: { local: '2027-03-30T17:00' } },
    ]);
  });

  test('marks every day of a dense series and what it crowds out, in a small reply', async () => {
    const account = await newAccount();
    await saveItem(account, { kind: 'reminder', rrule: 'FREQ=MINUTELY;INTERVAL=5' });
    await saveItem(account, { conditions: [newRainCheck()] });

    const days = await daysOf(account, '2027-07-01', '2027-08-31');
    expect(Object.keys(days)).toHaveLength(62);
    expect(JSON.stringify(days).length).toBeLessThan(80_000);
    expect(days['2027-08-31']).toMatchObject({
      marks: { event: true, reminder: true, shared: false, condition: true },
      more: true,
    });
    const { entries, more } = (await daysOf(account, '2027-08-31'))['2027-08-31'];
    expect([entries.length, more]).toEqual([289, false]);
  });

  test.each([
    ['2027-01-01', '2027-03-04', 400],
    ['2027-01-02', '2027-01-01', 400],
    ['2027-02-30', '2027-03-01', 400],
    ['9999-12-01', '9999-12-31', 422],
  ])('refuses %s to %s', async (from, to, status) => {
    expect((await callHandler(handler, await newAccount(), { op: 'calendar', from, to })).status).toBe(
      status,
    );
  });
});

describe('Item detail', () => {
  test('follows a skip and a move', async () => {
    const account = await newAccount();
    const { id } = await saveItem(account);
    const occurrence = '2027-01-26T17:00:00.000Z';
    await remove(account, { id, version: 1 }, { scope: 'one', occurrence: '2027-01-19' });
    await update(account, { id, version: 2 }, { scope: 'one', occurrence, date: '2027-01-28' });

    const detail = await detailOf(account, id, occurrence);
    expect(detail).toMatchObject({
      scheduleText: 'Every Tuesday at 5:00 PM, except 19 January',
      selected: { local: '2027-01-28T17:00', movedFrom: '2027-01-26T17:00' },
      skipped: [{ local: '2027-01-19T17:00' }],
    });
    expect(detail.upcoming.map(({ local }) => local.slice(5, 10)).join(' ')).toBe(
      '01-12 01-28 02-02 02-09 02-16',
    );
    expect(Object.keys(await daysOf(account, '2027-01-13', '2027-01-31'))).toEqual(['2027-01-28']);
  });

  test('selects the last occurrence of a series that is over', async () => {
    const account = await newAccount();
    const { id } = await saveItem(account, { until: '2026-07-03T22:59:59.999Z' });
    expect(await detailOf(account, id)).toMatchObject({
      span: { first: '2026-01-06T17:00', lastDay: '2026-07-03' },
      selected: { local: '2026-06-30T17:00' },
      upcoming: [],
    });
  });

  test('is read-only for a guest, and not there for a stranger', async () => {
    const [{ guest, guitar }, stranger] = await Promise.all([sharedGuitar(), newAccount()]);
    expect(await detailOf(guest, guitar.id)).toMatchObject({ readOnly: true, ownerName: 'Ada Host' });
    expect((await update(guest, guitar, { title: 'Mine' })).status).toBe(422);
    expect((await detailOf(stranger, guitar.id)).error.code).toBe('not_found');
    expect((await remove(stranger, guitar)).status).toBe(404);
  });
});

describe('edits', () => {
  test('a split takes the guest and the weather check along', async () => {
    const { owner, guest, guitar } = await sharedGuitar();
    const schedules = [{ start: '2027-01-18T17:00', rrule: 'FREQ=WEEKLY;BYDAY=MO' }];
    const { body } = await update(owner, guitar, { scope: 'following', occurrence: '2027-01-18', schedules });

    const days = await daysOf(guest, '2027-01-11', '2027-01-31');
    expect(Object.keys(days)).toEqual(['2027-01-12', '2027-01-18', '2027-01-25']);
    expect(days['2027-01-18'].marks).toEqual({
      event: false,
      reminder: false,
      shared: true,
      condition: true,
    });
    expect(await detailOf(owner, body.itemId)).toMatchObject({
      conditions: [{ nextCheck: '2027-01-18T16:50' }],
      related: [{ itemId: guitar.id, version: 2, ended: false }],
    });
  });

  test('a stale version is a conflict', async () => {
    const account = await newAccount();
    const guitar = await saveItem(account);
    await update(account, guitar, { title: 'Bass' });
    expect((await remove(account, guitar)).body.error.code).toBe('conflict');
    expect((await remove(account, { ...guitar, version: 2 })).body).toEqual({ itemId: null });
    expect(await daysOf(account, '2027-01-01', '2027-01-31')).toEqual({});
  });

  test('of several devices editing at once, exactly one wins', async () => {
    const account = await newAccount();
    const guitar = await saveItem(account);
    const titles = ['Bass', 'Banjo', 'Cello', 'Drums'];
    const replies = await Promise.all(
      titles.map((title) => callFunction('schedule', account, editOf(guitar, 'update_item', { title }))),
    );
    const statuses = replies.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 409, 409, 409]);
    expect(await reloadItem(account, guitar)).toMatchObject({
      title: titles[statuses.indexOf(200)],
      version: 2,
    });
  });

  test('an edit with a refused part, or with no version, saves nothing', async () => {
    const account = await newAccount();
    const guitar = await saveItem(account);
    const rename = editOf(guitar, 'update_item', { title: 'Bass' });
    const { calls } = editOf(guitar, 'update_item', { scope: 'one', date: '2027-01-01' });

    const refused = await callHandler(handler, account, { ...rename, calls: [...rename.calls, ...calls] });
    expect(refused.body.error).toEqual({
      code: 'refused',
      message: expect.stringContaining('already passed'),
    });
    expect((await callHandler(handler, account, { ...rename, versions: {} })).status).toBe(400);
    expect(await reloadItem(account, guitar)).toEqual(guitar);
  });
});

test('a reminder set before an event follows an edit in Item detail', async () => {
  const account = await newAccount();
  const now = Date.parse('2027-01-12T10:00Z');
  const { actionJson } = await say(account, 'vet thursday 3pm, remind me 30 min before', { now });
  const { item, related } = await detailOf(account, actionJson.card.rows[0].itemId);
  expect(related).toEqual([]);

  expect((await update(account, item, { time: '11:00' })).body).toEqual({ itemId: item.id });
  const { entries } = (await daysOf(account, '2027-01-14'))['2027-01-14'];
  expect(entries.map(({ local }) => local)).toEqual(['2027-01-14T10:30', '2027-01-14T11:00']);
});

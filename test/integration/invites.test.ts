import { beforeEach, describe, expect, test } from 'vitest';
import { loadItems } from '../../supabase/functions/_shared/repositories/items.ts';
import { loadLastAction } from '../../supabase/functions/_shared/repositories/undo.ts';
import { befriend, newAccount } from '../support/accounts.ts';
import { callFunction } from '../support/functions.ts';
import {
  answerInvite,
  commitAs,
  created,
  edited,
  newInvite,
  newItem,
  newRainCheck,
  queuedNotices,
  reloadItem,
  saveItem,
  saveWithCard,
  systemLines,
} from '../support/records.ts';
import { sql } from '../support/stack.ts';

const INVITATION = 'Ann invited you to “Guitar”. Every Tuesday at 5:00 PM.';
let ann;
let sam;

beforeEach(async () => {
  [ann, sam] = await Promise.all([newAccount({ displayName: 'Ann' }), newAccount({ displayName: 'Sam' })]);
  await befriend(ann, sam);
});

const inviteSam = () => saveItem(ann, { invites: [newInvite(sam)] });
const inbox = async () => (await callFunction('schedule', sam, { op: 'invites' })).body.invites;
const stateOn = async (item) => (await sql`select state from invites where item_id = ${item.id}`)[0]?.state;
const deliverNotices = () => sql`
  update scheduled_notifications set state = 'sent' where user_id = ${sam.id} and item_id is null`;

async function sharedItem() {
  const item = await inviteSam();
  await answerInvite(sam, item, true);
  return reloadItem(ann, item);
}

async function undo() {
  const { action } = await loadLastAction(ann.client);
  return callFunction('schedule', ann, { op: 'undo', messageId: action.messageId });
}

/** The changes of "move it to Mondays", which hand the plan on to a new item. */
function split(item, oldPart = { until: '2026-06-01T00:00:00.000Z' }) {
  const heir = newItem(ann, {
    planId: item.planId,
    startAt: '2026-06-01T16:00:00.000Z',
    rrule: 'FREQ=WEEKLY;BYDAY=MO',
    invites: item.invites.map(({ state }) => newInvite(sam, state)),
  });
  return { heir, items: [edited(item, oldPart), created(heir)] };
}

describe('sending', () => {
  test('the notice waits for the undo time, and Undo stops it', async () => {
    const item = await saveItem(ann);
    const now = Date.now();
    await saveWithCard(ann, [edited(item, { invites: [newInvite(sam)] })], now);

    const [{ fire_at }] = await sql`select fire_at from scheduled_notifications where user_id = ${sam.id}`;
    expect(fire_at - now).toBe(30_000);
    expect(await queuedNotices(sam)).toEqual([INVITATION]);
    expect(await systemLines(sam)).toEqual([]);

    expect((await undo()).status).toBe(200);
    expect(await queuedNotices(sam)).toEqual([]);
    expect(await stateOn(item)).toBe('cancelled');
    expect((await answerInvite(sam, item, true)).error.message).toBe('That invite is no longer open.');
  });

  test('Undo is refused once the friend has accepted', async () => {
    const item = newItem(ann, { invites: [newInvite(sam)] });
    const card = await saveWithCard(ann, [created(item)]);
    await answerInvite(sam, item, true);

    const late = commitAs(ann, { undoes: card, items: [edited(item, { status: 'cancelled' })] });

    await expect(late).rejects.toThrow('Sam has already accepted');
    expect(await reloadItem(sam, item)).toMatchObject({ status: 'active' });
  });

  test("a correction rewords the waiting notice, on the guest's own clock", async () => {
    await sam.client.rpc('save_profile', { p_changes: { clock24: true, timeZone: 'Europe/Paris' } });
    await commitAs(ann, { items: [edited(await inviteSam(), { startAt: '2026-01-06T18:00:00.000Z' })] });

    expect(await queuedNotices(sam)).toEqual([
      'Ann invited you to “Guitar”. Every Tuesday at 18:00. Times are London time.',
    ]);
  });

  test('someone who declined can be invited again', async () => {
    const item = await inviteSam();
    await answerInvite(sam, item, false);
    expect([await inbox(), await queuedNotices(sam), await systemLines(ann)]).toEqual([[], [], []]);

    await commitAs(ann, { items: [edited(await reloadItem(ann, item), { invites: [newInvite(sam)] })] });

    expect(await inbox()).toHaveLength(1);
    expect(await queuedNotices(sam)).toEqual([INVITATION]);
  });

  test('an invite to something that is over is not in the inbox', async () => {
    await saveItem(ann, { rrule: null, invites: [newInvite(sam)] });
    expect(await inbox()).toEqual([]);
  });
});

describe('answering', () => {
  test('the items of one plan are one invite, one answer and one departure', async () => {
    const tuesdays = newItem(ann, { invites: [newInvite(sam)] });
    const { heir: mondays } = split(tuesdays);
    await commitAs(ann, { items: [created(tuesdays), created(mondays)] });
    const samsItems = async () => (await loadItems(sam.client, Date.now())).items;
    const samsAlerts = () => sql`
      select distinct item_id from scheduled_notifications where user_id = ${sam.id} and state = 'pending'`;

    expect(await queuedNotices(sam)).toHaveLength(1);
    expect(await inbox()).toMatchObject([
      {
        title: 'Guitar',
        host: { displayName: 'Ann' },
        schedule: ['Every Tuesday at 5:00 PM', 'Every Monday at 5:00 PM'],
      },
    ]);

    const taps = await Promise.all([answerInvite(sam, tuesdays, true), answerInvite(sam, tuesdays, true)]);
    expect(taps.map(({ error }) => error)).toEqual([null, null]);
    expect(await systemLines(ann)).toEqual(['Sam accepted your invite to “Guitar”.']);
    expect(await samsItems()).toHaveLength(2);
    expect(await samsAlerts()).toHaveLength(2);

    await sam.client.rpc('leave_item', { p_item: mondays.id });
    expect(await samsItems()).toEqual([]);
    expect(await samsAlerts()).toHaveLength(0);
  });

  test.each([
    [true, 'accepted'],
    [false, 'declined'],
  ])('an answer (%s) between the load and the commit outlives an edit and a split', async (accept, state) => {
    const loaded = await inviteSam();
    await answerInvite(sam, loaded, accept);
    const { heir, items } = split(loaded);

    await commitAs(ann, { items });

    expect([await stateOn(loaded), await stateOn(heir)]).toEqual([state, state]);
  });

  test('an answer outlives the undo of an edit that replaced the item', async () => {
    const item = await inviteSam();
    const { heir, items } = split(item, { status: 'cancelled' });
    await saveWithCard(ann, items);
    await answerInvite(sam, heir, true);

    expect((await undo()).status).toBe(200);

    expect(await stateOn(item)).toBe('accepted');
  });
});

describe("the owner's changes", () => {
  test('a split keeps a participant, and tells them once', async () => {
    const { heir, items } = split(await sharedItem());
    await commitAs(ann, { items });

    expect(await reloadItem(sam, heir)).toBeDefined();
    expect(await inbox()).toEqual([]);
    expect(await queuedNotices(sam)).toEqual([expect.stringMatching(/^Ann changed “Guitar”.*Every Monday/)]);
  });

  test('a split keeps an open invite without sending it again', async () => {
    const { heir, items } = split(await inviteSam());
    await deliverNotices();
    await commitAs(ann, { items });

    expect(await inbox()).toMatchObject([{ itemId: heir.id }]);
    expect(await queuedNotices(sam)).toEqual([]);
  });

  test('participants are told what changed, and nothing when they would see no difference', async () => {
    let item = await sharedItem();
    const originalStart = '2027-01-19T17:00:00.000Z';
    const edits = [
      { conditions: [newRainCheck()] },
      { exceptions: [{ originalStart, action: 'skip', newStart: null }] },
      { exceptions: [] },
      { exceptions: [{ originalStart, action: 'moved', newStart: '2027-01-20T09:00:00.000Z' }] },
      { title: 'Bass', locationText: 'Room 4' },
      { status: 'cancelled' },
    ];
    for (const fields of edits) {
      const change = edited(item, fields);
      await commitAs(ann, { items: [change], now: Date.parse('2027-01-12T10:00Z') });
      item = change.after;
    }

    expect(await systemLines(sam)).toEqual([
      'Ann changed “Guitar”. Tue 19 Jan at 5:00 PM is off.',
      'Ann changed “Guitar”. Tue 19 Jan at 5:00 PM is back on.',
      'Ann changed “Guitar”. Tue 19 Jan at 5:00 PM moves to Wed 20 Jan at 9:00 AM.',
      'Ann changed “Guitar”. It is now called “Bass”. Place: Room 4.',
      'Ann cancelled “Bass” (Every Tuesday at 5:00 PM).',
    ]);
  });

  test.each([
    ['still waiting', async () => {}, [INVITATION]],
    ['already sent', deliverNotices, []],
  ])('deletion cancels an invite whose notice is %s, and Undo reopens it', async (_, arrange, notices) => {
    const item = await inviteSam();
    await arrange();

    await saveWithCard(ann, [edited(item, { status: 'cancelled' })]);
    expect([await stateOn(item), await queuedNotices(sam)]).toEqual(['cancelled', []]);

    await undo();
    expect([await stateOn(item), await queuedNotices(sam)]).toEqual(['pending', notices]);
  });
});

describe('unfriending', () => {
  test('cancels open invites both ways, and leaves accepted plans shared', async () => {
    const shared = await sharedItem();
    const open = await inviteSam();
    const returned = await saveItem(sam, { invites: [newInvite(ann)] });

    await sam.client.rpc('remove_friend', { p_friend: ann.id });

    expect(await Promise.all([shared, open, returned].map(stateOn))).toEqual([
      'accepted',
      'cancelled',
      'cancelled',
    ]);
    expect(await queuedNotices(sam)).toEqual([]);
  });

  test('is not got round by an undo', async () => {
    const item = await inviteSam();
    await saveWithCard(ann, [edited(item, { status: 'cancelled' })]);
    await sam.client.rpc('remove_friend', { p_friend: ann.id });

    expect((await undo()).status).toBe(200);

    expect(await stateOn(item)).toBe('cancelled');
  });
});

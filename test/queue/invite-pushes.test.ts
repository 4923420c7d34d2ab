import { beforeEach, expect, test } from 'vitest';
import { befriend } from '../support/accounts.ts';
import { say } from '../support/chat.ts';
import { answerInvite, systemLines } from '../support/records.ts';
import { clock, newPhoneUser, push, tick } from './world.ts';

let ann;
let sam;
let itemId;

async function tickAfter(seconds) {
  clock.now += seconds * 1000;
  await tick();
}

beforeEach(async () => {
  // A guest's answer is timed by the database, so these tests start from the real time.
  clock.now = Date.now();
  [ann, sam] = await Promise.all([
    newPhoneUser({ displayName: 'Ann' }),
    newPhoneUser({ displayName: 'Sam' }),
  ]);
  await befriend(ann, sam);
  await say(ann, 'picnic in 3 days at 1pm', clock);
  itemId = (await say(ann, 'invite Sam to the picnic', clock)).actionJson.card.rows[0].itemId;
});

test('acceptance check 7: the friend is pushed the invite, and the owner the acceptance', async () => {
  await tickAfter(29);
  expect(push.sent).toEqual([]);

  await tickAfter(2);
  expect(push.sent).toMatchObject([
    { token: sam.username, body: expect.stringMatching(/^Ann invited you to “Picnic”/) },
  ]);
  expect(await systemLines(sam)).toEqual([push.sent[0].body]);

  await answerInvite(sam, { id: itemId }, true);
  await tickAfter(60);
  expect(push.sent.slice(1)).toMatchObject([
    { token: ann.username, body: 'Sam accepted your invite to “Picnic”.', data: { itemId } },
  ]);
  expect(await systemLines(ann)).toEqual([push.sent[1].body]);
});

test('an invite that is undone never reaches the friend', async () => {
  await tickAfter(20);
  await say(ann, 'undo', clock);
  await tickAfter(60);

  expect([push.sent, await systemLines(sam)]).toEqual([[], []]);
});

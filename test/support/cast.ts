// One owner with a row in every table, and someone in each relation to them.
import { befriend, newAccount } from './accounts.ts';
import {
  answerInvite,
  commitAs,
  created,
  newInvite,
  newItem,
  newRainCheck,
  saveWithCard,
} from './records.ts';

export async function newCast() {
  const [owner, participant, invitee, friend, stranger] = await Promise.all([
    newAccount({ displayName: 'Olive' }),
    newAccount({ displayName: 'Pat' }),
    newAccount({ displayName: 'Ivy' }),
    newAccount({ displayName: 'Fred' }),
    newAccount({ displayName: 'Stan' }),
  ]);
  await Promise.all([participant, invitee, friend].map((other) => befriend(owner, other)));

  const home = { homeCity: 'Ambleside', homeLat: 54.4312, homeLon: -2.9622 };
  const pushToken = `token-${crypto.randomUUID()}`;
  await owner.client.rpc('save_profile', { p_changes: home }).throwOnError();
  await owner.client.rpc('claim_push_token', { p_token: pushToken }).throwOnError();

  const fact = { id: crypto.randomUUID(), text: 'I keep bees', createdAt: new Date().toISOString() };
  await commitAs(owner, { facts: { add: [{ ...fact, source: 'chat' }], remove: [] } });

  const item = newItem(owner, {
    title: 'Surprise party',
    exceptions: [{ originalStart: '2026-01-13T17:00:00.000Z', action: 'skip', newStart: null }],
    conditions: [newRainCheck()],
    invites: [newInvite(invitee), newInvite(participant)],
  });
  const cardId = await saveWithCard(owner, [created(item)]);
  await answerInvite(participant, item, true).throwOnError();

  /** What nobody but the owner may ever read. */
  const secrets = [owner.email, pushToken, fact.text, ...Object.values(home).map(String)];
  return { owner, participant, invitee, friend, stranger, item, fact, cardId, pushToken, secrets };
}

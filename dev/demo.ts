// `npm run demo`: two befriended accounts with a week of plans. It only ever uses the local Supabase,
// whatever .env says, and each run makes a new pair.
import { randomInt } from 'node:crypto';
import type { TurnReply } from '../supabase/functions/_shared/schemas/message.ts';
import { formatDay } from '../supabase/functions/_shared/time/format.ts';
import { addDays, dateOf } from '../supabase/functions/_shared/time/local.ts';
import { toLocal } from '../supabase/functions/_shared/time/zone.ts';
import { connect, makeAccount, makeFriends, type Account } from './accounts.ts';
import { ROOT } from './paths.ts';
import { functionRequest, typedMessage } from './requests.ts';
import { LocalSupabase, type Stack } from './stack.ts';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

function inDays(days: number): string {
  const today = dateOf(toLocal(Date.now(), timeZone));
  return formatDay(addDays(today, days), today);
}

/** The plans are typed into chat, so that the accounts have a history too. */
async function say(stack: Stack, account: Account, texts: string[]): Promise<void> {
  for (const text of texts) {
    const reply = await fetch(
      functionRequest(stack, 'message', account.token, typedMessage(text, Date.now(), timeZone)),
    );
    const body = (await reply.json()) as TurnReply;
    if (!reply.ok || !body.messages.at(-1)?.actionJson?.card) {
      throw new Error(`"${text}" saved nothing: ${JSON.stringify(body)}`);
    }
  }
}

async function acceptInvites({ id, client }: Account): Promise<void> {
  const { data } = await client.from('invites').select('item_id').eq('to_id', id).throwOnError();
  for (const invite of data)
    await client.rpc('answer_invite', { p_item: invite.item_id, p_accept: true }).throwOnError();
}

export async function makeDemoAccounts(stack: Stack): Promise<Account[]> {
  const sql = connect(stack);
  const suffix = randomInt(1000, 10_000);
  const maya = await makeAccount(stack, sql, {
    displayName: 'Maya Okafor',
    username: `maya${suffix}`,
    timeZone,
  });
  const sam = await makeAccount(stack, sql, {
    displayName: 'Sam Rivera',
    username: `sam${suffix}`,
    timeZone,
  });
  await makeFriends(sql, maya, sam);
  await sql.end();

  await say(stack, maya, [
    'I prefer mornings',
    'guitar lesson every Tuesday at 5pm for 45 minutes',
    'check the weather 30 min before',
    'remind me to take my vitamins every weekday at 8am',
    'remind me to pay rent on the 1st every month at 9am',
    `dentist on ${inDays(1)} at 10:30am`,
    `picnic on ${inDays(3)} at 1pm at Riverside Park`,
    'invite Sam to the picnic',
  ]);
  await acceptInvites(sam);
  await say(stack, sam, [
    'swimming every Monday and Thursday at 7am',
    'remind me to put the bins out every Wednesday at 8pm',
    `haircut on ${inDays(2)} at 4pm`,
    `pub quiz on ${inDays(5)} at 7:30pm`,
    'invite Maya to the pub quiz',
  ]);
  return [maya, sam];
}

if (process.argv[1] === import.meta.filename) {
  const accounts = await makeDemoAccounts(await new LocalSupabase(ROOT).start());
  console.log('Run `npm start` with no Supabase URL in .env, and sign in as either:');
  for (const { displayName, email, password } of accounts)
    console.log(`\n${displayName}\n  ${email}\n  ${password}`);
}

import { expect, test } from 'vitest';
import { addDays, HOUR, MINUTE, weekdayOf } from '../../supabase/functions/_shared/time/local.ts';
import { sql } from '../support/stack.ts';
import { check, event, reminder, remove, update } from './calls.ts';
import { clock, londonTime, newPhoneUser, plan, push, tick, tickDyingAt } from './world.ts';

const FIRST_DAY = '2027-01-13';
const DAYS = 365;
const OUTAGE = '2027-06-01T08:00';
const GATEWAY_DOWN = '2027-04-20';

/** Worked out day by day, without the recurrence code: when each line reaches Chat, and its title. */
function expectedLines() {
  return Array.from({ length: DAYS }, (_, count) => addDays(FIRST_DAY, count)).flatMap((day) => {
    const lines = OUTAGE.startsWith(day)
      ? ['10:00 Late: Vitamins', '10:00 Late: Rent']
      : [
          (day < '2027-08-02' || day > '2027-08-15') && `${day < '2027-10-01' ? '08:00' : '07:30'} Vitamins`,
          day.endsWith('-01') && '09:00 Rent',
        ];
    if ((weekdayOf(day) === 1 && day !== '2027-02-16' && day !== '2027-03-09') || day === '2027-03-11') {
      const title = day < '2027-09-01' ? 'Guitar' : 'Bass';
      lines.push(`16:00 ${title}`, `16:50 ${title}`);
    }
    return lines.filter(Boolean).map((line) => `${day}T${line}`);
  });
}

/** The first of cron's minutes at which a tick would find anything to do. */
async function nextBusyMinute() {
  const [{ at }] = await sql`
    select least(
      (select min(greatest(fire_at, leased_until)) from scheduled_notifications where state = 'pending'),
      (select min(top_up_at) from private.alert_windows)
    ) as at`;
  return Math.ceil(at.getTime() / MINUTE) * MINUTE;
}

test(
  'a year of clock changes, edits and faults loses no alert and writes none twice',
  { timeout: 240_000 },
  async () => {
    const user = await newPhoneUser();
    const guitar = await plan(user, event('Guitar', '2027-01-19T17:00', 'FREQ=WEEKLY;BYDAY=TU'), check());
    const vitamins = await plan(user, reminder('Vitamins', `${FIRST_DAY}T08:00`, 'FREQ=DAILY'));
    await plan(user, reminder('Rent', '2027-02-01T09:00', 'FREQ=MONTHLY;BYMONTHDAY=1'));

    // Each is made as that minute's alert falls due, just ahead of its tick.
    const edits = {
      '2027-02-16T08:00': remove(guitar, { scope: 'one', occurrence: '2027-02-16' }),
      '2027-03-09T16:00': update(guitar, { scope: 'one', occurrence: '2027-03-09', date: '2027-03-11' }),
      '2027-05-04T16:50': update(guitar, { location: 'Room 4' }),
      '2027-08-01T08:00': remove(vitamins, {
        scope: 'range',
        range: { from: '2027-08-02', to: '2027-08-15' },
      }),
      '2027-09-01T08:00': update(guitar, { scope: 'following', title: 'Bass' }),
      '2027-09-30T08:00': update(vitamins, { scope: 'following', occurrence: '2027-10-01', time: '07:30' }),
    };
    const crashes = { '2027-03-28T08:00': 'settle_alerts', '2027-10-31T07:30': 'post_alerts' };
    push.answer = () =>
      londonTime(clock.now).startsWith(GATEWAY_DOWN) || push.received.length % 17 === 0 ? 503 : 200;

    while (londonTime((clock.now = await nextBusyMinute())) < addDays(FIRST_DAY, DAYS)) {
      const minute = londonTime(clock.now);
      if (minute === OUTAGE) clock.now += 2 * HOUR;
      if (edits[minute]) await plan(user, edits[minute]);
      if (crashes[minute]) await tickDyingAt(crashes[minute]);
      else await Promise.all(minute.endsWith('16:50') ? [tick(), tick()] : [tick()]);
    }

    const lines = await sql`select client_id, created_at, text from messages order by seq`;
    const arrived = lines.map(
      (line) => `${londonTime(line.created_at.getTime())} ${line.text.split(' · ')[0]}`,
    );
    expect(arrived).toEqual(expectedLines().map((line) => line.replace('10-31T07:30', '10-31T07:32')));

    const pushable = lines.filter((line) => !londonTime(line.created_at.getTime()).startsWith(GATEWAY_DOWN));
    expect(new Set(push.sent.map(({ data }) => data.id))).toEqual(
      new Set(pushable.map((line) => line.client_id)),
    );
    // The one extra is the push repeated, under the same id, after the tick that died having sent it.
    expect(push.sent).toHaveLength(pushable.length + 1);
  },
);

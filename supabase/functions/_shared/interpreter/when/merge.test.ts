import { describe, expect, test } from 'vitest';
import { outcome, plan } from '../../../../../test/support/time-grammar.ts';

describe('an answer fills the open question', () => {
  test.each([
    [['tomorrow', '4ish'], 'Wed 13 Jan 16:00'],
    [['tomorrow', 'ten thirty'], 'Wed 13 Jan 10:30'],
    [['tonight', '8'], 'Tue 12 Jan 20:00'],
    [['tomorrow', 'afternoon', '2'], 'Wed 13 Jan 14:00'],
    [['tomorrow at 7', 'pm'], 'Wed 13 Jan 19:00'],
    [['tomorrow at 7', 'in the morning'], 'Wed 13 Jan 07:00'],
    [['tomorrow 7-8', '7pm'], 'Wed 13 Jan 19:00 +60'],
    [['next Saturday at 11', 'the 23rd'], 'Sat 23 Jan 11:00'],
    [['next Saturday at 11', 'this week'], 'Sat 16 Jan 11:00'],
    [['next week at 3', 'weds'], 'Wed 20 Jan 15:00'],
    [['in June at 3', '12'], 'Sat 12 Jun 15:00'],
    [['in June at 3', 'first Friday'], 'Fri 4 Jun 15:00'],
    [['on 3/4 at 3', 'April'], 'Sat 3 Apr 15:00'],
    [['June 31 at 9', 'the 30th'], 'Wed 30 Jun 09:00'],
    [['Friday 11 March at 2', 'Friday'], 'Fri 12 Mar 14:00'],
    [['today at 9am', 'pm'], 'Tue 12 Jan 21:00'],
    [['later', 'in 2 hours'], 'Tue 12 Jan 12:00'],
    [['weekly at 5', 'Sunday'], 'Sun 17 Jan 17:00, Sun 24 Jan, Sun 31 Jan, Sun 7 Feb…'],
    [['monthly at 9', 'last Friday'], 'Fri 29 Jan 09:00, Fri 26 Feb, Fri 26 Mar, Fri 30 Apr…'],
    [['Monday at 7 and Friday at 8', '7am', '8pm'], 'Fri 15 Jan 20:00, Mon 18 Jan 07:00'],
  ])('%j', (turns, expected) => {
    expect(outcome(turns)).toBe(expected);
  });
});

describe('an answer changes something else too', () => {
  test.each([
    [['Saturday at 8', "pm, and it's Sunday not Saturday"], 'Sun 17 Jan 20:00'],
    [['Monday or Friday', '3pm'], 'date? Monday / Friday'],
    [['this weekend at 3', 'Monday'], 'Mon 18 Jan 15:00'],
    [['on Friday', '4pm, every week'], 'Fri 15 Jan 16:00, Fri 22 Jan, Fri 29 Jan, Fri 5 Feb…'],
    [['every day', '7am but only on weekdays'], 'Wed 13 Jan 07:00, Thu 14 Jan, Fri 15 Jan, Mon 18 Jan…'],
  ])('%j', (turns, expected) => {
    expect(outcome(turns)).toBe(expected);
  });
});

describe.each([false, true])('with a 24-hour clock %s, tapping chips always ends in a plan', (clock24) => {
  function tapEveryChip(turns) {
    const { ask } = plan(turns, { clock24 });
    if (!ask) return;
    expect(ask.chips, turns.join(' / ')).not.toEqual([]);
    expect(turns.length, turns.join(' / ')).toBeLessThan(4);
    for (const chip of ask.chips) tapEveryChip([...turns, chip]);
  }

  test.each([
    'later',
    'at 10',
    'at 9:30',
    'dinner tomorrow',
    'alarm tomorrow',
    'next Friday at 7',
    'next Friday and Saturday',
    'on 3/4',
    'next week',
    'Friday in June',
    'Feb 30',
    'Friday 11 March',
    'today at 9am',
    'yesterday at 3pm',
    'weekly',
    'monthly',
    'monthly on Friday',
    'twice a week',
    'twice a month',
    '3 times a day',
    'every 2 hours',
    'every minute',
    'every second Tuesday',
    'bimonthly',
    'the last weekend of each month',
    '4 on 4 off at 7am',
    'Friday at 5 for 2 days',
    '9 to 20 August',
    'on the 1st of the month',
    'Mondays at 7 and Thursdays at 8',
    'Mondays at 5 starting 4 January',
    'daily at 5 until next Friday',
    'daily at 5 except next Friday',
    'at 10 to 4',
    'tomorrow at 3 or 4',
    'between 1 and 5 for 45 minutes',
    'from 3pm to the end of the day',
    'Friday 3pm Australian time',
  ])('%s', (message) => tapEveryChip([message]));
});

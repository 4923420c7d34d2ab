import { ordinal } from '../../../time/format.ts';
import { ANCHORED, clause, phrase, PLAIN, same, WEAK } from '../rule.ts';
import { beforeContentWord, not, wordAfter, wordBefore, wordsIn, type Site } from '../site.ts';
import type { Ask, Length, NthDay, Repeat, Said } from '../values.ts';
import { dateOn, THIS_MONTH } from '../days.ts';
import { WORKING_DAYS } from './day-set.ts';
import { isBetween } from './number.ts';

const EVERY = 'every|each|every_single|each_and_every|once_every|once_in_every';
const EVERY_OTHER = 'every_other|every_alternate|alternate|alternating|each_alternate|alt';
const REPEATING = 'repeat|repeats|repeating|repeated|recurring|recurs|reoccurring|reoccuring|recuring';
const PER = 'a|an|per|each|every|/|in_a';

const DAY: Length = { count: 1, unit: 'day' };
const WEEK: Length = { count: 1, unit: 'week' };
const MONTH: Length = { count: 1, unit: 'month' };
const YEAR: Length = { count: 1, unit: 'year' };

const FREQUENCIES: [string, Length][] = [
  ['half_hourly|half_-_hourly', { count: 30, unit: 'minute' }],
  ['hourly', { count: 60, unit: 'minute' }],
  ['daily|everyday', DAY],
  ['weekly|everyweek', WEEK],
  ['biweekly|bi_weekly|bi_-_weekly|fortnightly', { count: 2, unit: 'week' }],
  ['monthly|everymonth', MONTH],
  ['quarterly', { count: 3, unit: 'month' }],
  ['half_yearly|half_-_yearly|semiannually|semi_annually|semi_-_annually', { count: 6, unit: 'month' }],
  ['yearly|annually|annual|per_annum', YEAR],
];

const scaled = (factor: number, { count, unit }: Length): Length => ({ count: count * factor, unit });
const every = (length: Length): Repeat =>
  length.unit === 'minute' ? { stepMin: length.count } : { every: length };
const weekly = (weekdays: number[], count = 1): Repeat => ({ every: scaled(count, WEEK), weekdays });
const namesWeekdays = (nthDays: NthDay[]) => nthDays.every(({ of }) => typeof of === 'number');

function often(count: number, per: Length): Repeat | false {
  if (count === 1) return every(per);
  if (per.unit === 'minute') return every(scaled(1 / count, per));
  if (per.unit === 'week' && count === 7) return { every: DAY };
  return isBetween(count, 2, 48) && { every: per, often: { count, unit: per.unit } };
}

/** The first days of a quarter fall in its first month, and the last days in its last. */
function quarterly(nthDays: NthDay[]): Repeat | false {
  if (nthDays.every(({ nth }) => nth > 0)) return { nthDays, months: [1, 4, 7, 10] };
  return nthDays.every(({ nth }) => nth < 0) && { nthDays, months: [3, 6, 9, 12] };
}

function rota(on: number, onUnit: Length = DAY, off: number, offUnit: Length = onUnit): Repeat | false {
  const days = (count: number, { unit }: Length) => count * ({ day: 1, week: 7 }[unit as string] ?? 0);
  const cycle = { on: days(on, onUnit), off: days(off, offUnit) };
  return isBetween(cycle.on, 1, 90) && isBetween(cycle.off, 1, 90) && { rota: cycle };
}

/** "Mon-Fri", "mon wed fri" and "tue/thu" are timetables. "Friday to Sunday" is more often one trip. */
function isTimetable(weekdays: number[]): boolean {
  const isRun = weekdays.every((day, index) => day === ((weekdays[0] ?? 0) + index) % 7);
  return weekdays.length >= (isRun && weekdays.includes(6) ? 5 : 3);
}

/** "Every third day" is an interval, and "every first day" a day of the month. */
function countsDays(site: Site): boolean {
  const words = wordsIn(site);
  return words.includes('day') && !words.some((word) => ['first', '1', 'last'].includes(word));
}

/** "The 1st of the month" may be the coming one or all of them. */
function perhapsMonthly([day, other]: NthDay[]): Said | false {
  if (other || day?.of !== 'day') return false;
  const doubt: Ask = {
    slot: 'days',
    question: 'Every month, or just once?',
    chips: ['Every month', 'Just once'],
  };
  return { days: [day.nth > 0 ? dateOn(day.nth) : { type: 'nth', day, within: THIS_MONTH }], doubt };
}

function whichWeekendDay(nth: number): Said | false {
  const place = nth === -1 ? 'Last' : ordinal(nth);
  const chips = ['Saturday', 'Sunday', 'Saturday and Sunday'].map((days) => `${place} ${days} of each month`);
  return (
    isBetween(nth, -1, 4) && {
      repeat: { every: MONTH },
      doubt: { slot: 'days', question: 'Which day of that weekend?', chips },
    }
  );
}

const twoMeanings = (word: string, chips: string[]) => (): Said => ({
  repeat: {},
  doubt: { slot: 'days', question: `"${word}" can mean two things. Which is it?`, chips },
});

const INTERVALS = [
  ...FREQUENCIES.map(([words, length]) => phrase('frequency', words, () => length)),
  phrase(
    'frequency',
    '<number> - <frequency>',
    (count, length) => isBetween(count, 2, 12) && scaled(count, length),
  ),
  phrase(
    'frequency',
    '<spelled> <frequency>',
    (count, length) => length.unit !== 'day' && isBetween(count, 2, 12) && scaled(count, length),
  ).where((site) => wordBefore(site) !== 'at'),
  phrase('interval', '<frequency>', same),
  phrase('interval', 'on a|an <frequency> basis!', same),
  phrase('interval', `${EVERY}! <unit>`, same),
  phrase('interval', `${EVERY}|once_in! <length>`, same),
  phrase('interval', `on? ${EVERY_OTHER}! <unit>`, (unit) => scaled(2, unit)),
  phrase('interval', `${EVERY}! <ordinal> <unit>`, (count, unit) => count > 1 && scaled(count, unit)),
  phrase('interval', `${EVERY}|once_a|once_per! quarter`, () => scaled(3, MONTH)),
  phrase(
    'interval',
    'on|for? all_days|all_7_days|all_seven_days|every_day_of_the_week|each_day_of_the_week!',
    () => DAY,
  ),
  phrase('repeat', '<interval>', (length) => ({ every: length, quarterly: true })).where(
    (site) => wordsIn(site).some((word) => word.startsWith('quarter')) && !wordsIn(site).includes('hour'),
  ),
  phrase('repeat', '<interval>', every),

  phrase('howOften', 'once', () => 1),
  phrase('howOften', 'twice', () => 2),
  phrase('howOften', 'thrice', () => 3),
  phrase('howOften', '<number> times|time|x|×', same),
  phrase('repeat', `<howOften> ${PER}! <unit>`, often),
  phrase('repeat', '<howOften> -? <frequency>', often),
  phrase('repeat', '<frequency> once', (per) => often(1, per)),
  phrase('repeat', '<frequency> twice', (per) => often(2, per)),
  phrase('repeat', '<frequency> thrice', (per) => often(3, per)),
  phrase('repeat', `<number> days|day|nights|mornings|evenings ${PER}! <unit>`, often),
  phrase('repeat', 'semimonthly|semi_monthly|semi_-_monthly', () => often(2, MONTH)),
  phrase('repeat', '<number> <unit>? -? on! ,|/|-|and|then|,_then? <number> <unit>? -? off', rota),
  phrase('repeat', '<number> nights|shifts on! ,|/|and|then? <number> nights|days? off', (on, off) =>
    rota(on, DAY, off),
  ),
  phrase('repeat', 'a? <unit> on! ,|/|and? a? <unit> off', (on, off) => rota(1, on, 1, off)),
];

const WEEKLY = [
  phrase('repeat', `${EVERY}! <weekdays>`, (weekdays) => weekly(weekdays)),
  phrase('repeat', `${EVERY_OTHER}! weekday|workday`, () => ({ every: { count: 2, unit: 'workday' } })),
  phrase('repeat', `${EVERY_OTHER}! <weekdays>`, (weekdays) => weekly(weekdays, 2)),
  phrase('repeat', `${EVERY}! second|2_nd weekend`, () => weekly([5, 6], 2)),
  phrase('repeat', `${EVERY}! second|2_nd <weekdays>`, (weekdays) => ({ weekdays, everySecond: true })),
  phrase(
    'repeat',
    `${EVERY}! <number> <pluralWeekday>`,
    (count, weekday) => isBetween(count, 2, 12) && weekly([weekday], count),
  ),
  phrase(
    'repeat',
    `${EVERY}! <ordinal> <weekday>`,
    (count, weekday) => count > 5 && weekly([weekday], count),
  ),
  phrase('repeat', 'all? <pluralWeekdays>', (weekdays) => ({ weekdays })),
];

const MONTHLY = [
  phrase(
    'repeat',
    `${EVERY}? <nthDays> of|in|,? <interval>`,
    (nthDays, length) => length.unit === 'month' && { every: length, nthDays },
  ).where((site) => wordsIn(site).at(-1) !== 'quarter'),
  phrase('repeat', `${EVERY}? <nthDays> of|in! the|a? month`, (nthDays) => ({ nthDays })),
  phrase('repeat', `${EVERY}? <nthDays> of|in? every|each|the! quarter`, quarterly),
  phrase('repeat', `${EVERY}! <nthDays>`, (nthDays) => ({ nthDays })).where(not(countsDays)),
  phrase(
    'repeat',
    `the|day? <number> of ${EVERY}! month`,
    (nth) => isBetween(nth, 1, 31) && { every: MONTH, nthDays: [{ nth, of: 'day' }] },
  ),
  phrase(
    'repeat',
    '<interval> on day|the <number>',
    (length, nth) =>
      length.unit === 'month' && isBetween(nth, 1, 31) && { every: length, nthDays: [{ nth, of: 'day' }] },
  ),
  phrase('repeat', `${EVERY}! month_end|month_-_end|end_of_month|end_of_the_month`, () => ({
    nthDays: [{ nth: -1, of: 'day' }],
  })),
  ...(
    [
      ['start|beginning', 1],
      ['end', -1],
    ] as const
  ).flatMap(([words, nth]) => [
    phrase('repeat', `the? ${words} of ${EVERY}! quarter`, () => quarterly([{ nth, of: 'day' }])),
    phrase(
      'repeat',
      `the? ${words} of <interval>`,
      (length) => length.unit === 'month' && { every: length, nthDays: [{ nth, of: 'day' }] },
    ),
  ]),
];

const YEARLY = [
  phrase('repeat', `<nthDays> of|in? ${EVERY}! <months>`, (nthDays, months) => ({
    every: YEAR,
    nthDays,
    months,
  })),
  phrase('repeat', `${EVERY}! <nthDays> of|in? <months>`, (nthDays, months) => ({
    every: YEAR,
    nthDays,
    months,
  })),
  phrase(
    'repeat',
    '<nthDays> of|in! <months>',
    (nthDays, months) => months.length > 1 && { nthDays, months },
  ),
  phrase('repeat', `${EVERY}! <months>`, (months) => ({ every: YEAR, months })),
  clause(
    'repeat',
    `on? ${EVERY}! <dates>`,
    (days) =>
      days.every((date) => date.type === 'numeric' || (date.type === 'date' && date.month)) && {
        days,
        repeat: { every: YEAR },
      },
  ),
];

const CLAUSES = [
  clause('repeat', 'on|every? the? <nth> weekend of|in! the|a|each|every month', whichWeekendDay),
  clause('date', 'on|by|for? <nthDays> of! the month', perhapsMonthly),
  clause('repeat', `${REPEATING}|always|only|just|but_only!? on|at!? <repeat> only?`, (repeat) => ({
    repeat,
  })),
  clause('repeat', `that|which|to|that_is|and ${REPEATING}! it|this? on? <repeat>`, (repeat) => ({ repeat })),
  clause('repeat', 'for|of|during <repeat>', (repeat) => ({ repeat })),
  clause('repeat', 'for|only? on!? <repeat> <dayParts>', (repeat, dayParts) => ({ repeat, dayParts })),
  clause('repeat', 'for|only? on!? <weekdays> <pluralDayPart>', (weekdays, part) => ({
    repeat: { weekdays },
    dayParts: [part],
  })).as(PLAIN),
  clause('repeat', `for? ${EVERY}! <dayParts>`, (dayParts) => ({ repeat: { every: DAY }, dayParts })),
  clause('repeat', `on? ${EVERY_OTHER}|every_second! <dayParts>`, (dayParts) => ({
    repeat: { every: scaled(2, DAY) },
    dayParts,
  })),
  clause('repeat', `${EVERY}! <ordinal> <dayPart>`, (count, part) => ({
    repeat: { every: scaled(count, DAY) },
    dayParts: [part],
  })),
  clause('repeat', 'in_the!? <pluralDayPart>', (part) => ({ repeat: { every: DAY }, dayParts: [part] })),
  clause('repeat', 'including|incl|inc|even! .? on|at? <weekdays>', (alsoOn) => ({
    repeat: { alsoOn },
  })).inSeries(),
  clause('repeat', 'on? <weekdays> too|included|as_well|also!', (alsoOn) => ({ repeat: { alsoOn } }))
    .inSeries()
    .where((site) => !['at', 'from'].includes(wordAfter(site))),
  clause('repeat', 'nightly|everynight', () => ({ repeat: { every: DAY }, dayParts: ['night'] })),
  clause('repeat', 'on|every|each!? weeknight|weeknights|week_nights', () => ({
    repeat: { weekdays: WORKING_DAYS },
    dayParts: ['night'],
  })),
  clause(
    'repeat',
    'only|but_only? on|from!? <weekdays> only?',
    (weekdays) => isTimetable(weekdays) && { repeat: { weekdays } },
  ),
  clause('repeat', 'on!? <weekday> / <weekday>', (...weekdays) => ({ repeat: { weekdays } })).as(PLAIN),
  clause(
    'repeat',
    'on!? <nthDays>',
    (nthDays) => namesWeekdays(nthDays) && nthDays.some(({ nth }) => nth !== -1) && { repeat: { nthDays } },
  ),
  clause('repeat', 'on!? the? <nthRun>', (nthDays) => ({ repeat: { nthDays } }))
    .as(PLAIN)
    .inSeries()
    .where((site) => !beforeContentWord(site) || wordsIn(site)[0] === 'on'),
  clause('repeat', 'only? during|in the work|working? week', () => ({ repeat: { weekdays: WORKING_DAYS } }))
    .inSeries()
    .as(ANCHORED),
  clause(
    'repeat',
    'but? only|just! in|during|from|for? <months>',
    (months) => months.length > 1 && { repeat: { months } },
  ),
  clause('repeat', 'in|during|from? <months> only!', (months) => months.length > 1 && { repeat: { months } }),
  clause('repeat', `${REPEATING}|on_repeat|regularly`, () => ({ repeat: {} })).as(WEAK),
  clause('repeat', 'on_the_hour|at_the_top_of_the_hour', () => ({ repeat: { pastHour: 0 } })).inSeries(),
  clause('repeat', 'on_the_half_hour|at_half_past', () => ({ repeat: { pastHour: 30 } })).inSeries(),
  clause(
    'repeat',
    'bimonthly|bi_monthly|bi_-_monthly',
    twoMeanings('Bimonthly', ['Every 2 months', 'Twice a month']),
  ),
  clause(
    'repeat',
    'biannually|bi_annually|bi_-_annually|biyearly|bi_-_yearly',
    twoMeanings('Biannually', ['Every 6 months', 'Every 2 years']),
  ),
];

export const REPETITION_RULES = [...INTERVALS, ...WEEKLY, ...MONTHLY, ...YEARLY, ...CLAUSES];

import { ANCHORED, clause, phrase, PLAIN, same, TO, WEAK } from '../rule.ts';
import { after, standsAlone, wordAfter, wordSet, wordsIn, type Site } from '../site.ts';
import type { Days } from '../values.ts';
import { monthLacksDay } from './calendar-date.ts';
import { both, current, dateOn, isDayOfMonth, monthOf, range, THIS_MONTH, TODAY } from '../days.ts';

const UNITS = ['week', 'weekend', 'month', 'quarter', 'year'] as const;

const edge = (nth: number, within: Days): Days => ({ type: 'nth', day: { nth, of: 'day' }, within });

/** "The end of the week" is Friday to some and Sunday to others, so it stays a period. */
const isWeek = (period: Days) => 'unit' in period && period.unit.startsWith('week');

/** "The 5th to 9 April" and "April 5 to the 9th" lie in one month. */
function between(from: Days, to: Days): Days | false {
  // "The first Monday of the month until June" is a series and its end.
  if (from.type === 'nth' && from.within.type === 'current') return false;
  // In "Monday to Friday next week", the week holds for both days.
  if (from.type === 'weekday' && to.type === 'both' && to.second.type === 'current') return false;
  if (from.type !== 'date' || to.type !== 'date' || from.day > to.day) return range(from, to);
  return range(from.month ? from : { ...to, day: from.day }, to);
}

/** "Friday - 12 March" is one day said twice. */
const isRange = (from: Days, to: Days) => from.type === to.type || ![from.type, to.type].includes('weekday');

/** The first week of a month is its first seven days, and the last week its last seven. */
function nthWeek(nth: number, month: Days): Days | false {
  const from = edge(nth > 0 ? nth * 7 - 6 : nth * 7, month);
  return (
    Math.abs(nth) <= 4 &&
    (month.type !== 'current' || month.plus > 0) && {
      type: 'coming',
      length: { count: 6, unit: 'day' },
      from,
    }
  );
}

const CURRENT = UNITS.flatMap((unit) => {
  const later = (plus: number) => () => current(unit, plus);
  return [
    phrase('period', `this|the_current|this_whole|this_entire ${unit}`, later(0)),
    phrase('period', `the|my|the_whole|the_entire ${unit}`, later(0)).as(unit === 'weekend' ? PLAIN : WEAK),
    phrase('period', `next ${unit}`, later(1)),
    phrase('period', `last|this_past|the_past|previous ${unit}`, later(-1)),
    phrase('period', `the? ${unit} after next`, later(2)),
    phrase('period', `next_to_next|next_next ${unit}`, later(2)),
  ];
});

const PERIODS = [
  phrase('period', 'this|the? coming|upcoming weekend', () => current('weekend')),
  phrase('period', 'the new year', () => monthOf(1)).as(WEAK),
  phrase('period', 'this|the|my? coming|upcoming <unit>', (length) => ({ type: 'coming', length }))
    .as(PLAIN)
    .where((site) => !['after', 'before'].includes(wordAfter(site))),
  phrase('period', 'the|my <unit> ahead', (length) => ({ type: 'coming', length })).as(PLAIN),
  phrase('period', 'the next <unit>', (length) => length.unit !== 'day' && { type: 'coming', length }).as(
    PLAIN,
  ),
  phrase('period', 'next|the_next|my_next|the_coming <length>', (length) => ({ type: 'coming', length })).as(
    PLAIN,
  ),
  phrase('period', '<month> <year>', monthOf).as(PLAIN),
  phrase('period', 'the_month_of|this|next!? <month>', (month) => monthOf(month)),
  phrase(
    'period',
    '<month> of? <period>',
    (month, year) => year.type === 'current' && year.unit === 'year' && both(monthOf(month), year),
  ),
  phrase('period', 'last! <month>', (month) => ({ type: 'month', month, last: true })),
  phrase('period', '<year>', (year) => ({ type: 'year', year })),
  phrase('period', 'the? week_of|week_commencing|week_beginning|w/c! <date>', (date) => ({
    type: 'around',
    unit: 'week',
    date,
  })),
  phrase('period', 'the? weekend of! <date>', (date) => ({ type: 'around', unit: 'weekend', date })),
  phrase('period', 'christmas week', () => ({ type: 'around', unit: 'week', date: dateOn(25, 12) })),
  phrase('period', 'the? rest|remainder|whole|all of! <period>', same),
  phrase('period', 'all <period>', same),
  phrase('period', 'all week', () => current('week')),
  phrase('period', 'the? <nth> week of|in! <period>', nthWeek),
  phrase('period', 'all month', () => current('month')),
  phrase('period', 'the? end|start|beginning|middle of! <period>', (period) => isWeek(period) && period),

  phrase('date', 'the? end! of? <period>', (period) => !isWeek(period) && edge(-1, period)),
  phrase('date', 'the? start|beginning of! <period>', (period) => !isWeek(period) && edge(1, period)),
  phrase('date', 'the? end_of_month|month_end|month_-_end|eom', () => edge(-1, THIS_MONTH)),
  phrase('date', 'the? end_of_year|year_end|year_-_end', () => edge(-1, current('year'))),
  phrase(
    'date',
    'the? <ordinal> of <period>',
    (day, period) => period.type === 'current' && both(dateOn(day), period),
  ).as(PLAIN),
];

/** Not the hour of "till 4 through 30 June", nor the day of the month in "every 5th until 30 June". */
function opensDayRange(site: Site): boolean {
  return wordsIn(site).includes('until') ? after('from')(site) : !after('at', 'to', '-', 'until')(site);
}

const RANGES = [
  phrase(
    'period',
    `<month> <dayNumber> ${TO} <dayNumber> <year>?`,
    (month, first, last, year) =>
      first < last && range(dateOn(first, month, year), dateOn(last, month, year)),
  )
    .as(PLAIN)
    .where(monthLacksDay),
  phrase(
    'period',
    `<dayNumber> ${TO} <dayNumber> of? <month> <year>?`,
    (first, last, month, year) =>
      first < last && range(dateOn(first, month, year), dateOn(last, month, year)),
  )
    .as(PLAIN)
    .where(opensDayRange),
  phrase('period', '<date> - <date>', (from, to) => isRange(from, to) && between(from, to)),
  phrase('period', '<date> to|through_to|up_to|upto the_following? <date>', between),
  // "Tuesday until 5 June" is a weekday and the end of its series.
  phrase(
    'period',
    '<date> until|through the_following? <date>',
    (from, to) => isRange(from, to) && (!isDayOfMonth(from) || isDayOfMonth(to)) && between(from, to),
  ),
  phrase('period', '<date> until|through <date>', between).where(after('from')),
  phrase(
    'period',
    `<month> <year>? ${TO} the_end_of|end_of? <month> <year>?`,
    (first, firstYear, last, lastYear) => range(monthOf(first, firstYear), monthOf(last, lastYear)),
  )
    .as(PLAIN)
    .where((site) => !wordsIn(site).includes('until')),
  phrase('period', 'between! <days> and <days>', between),
  phrase('period', 'between! now and <days>', (to) => range(TODAY, to)),
  phrase('period', 'between! <dateRun>', ([from, to]) => !!from && !!to && range(from, to)),
  phrase('days', '<date>', same),
  phrase('days', '<period>', same),
];

/** "On the 5th until 30 June" is a day of the month and the end of its series. */
const opensSeries = (period: Days) =>
  period.type === 'range' && !(period.to.type === 'date' && !period.to.month);

const WHOLE = wordSet('all whole entire rest remainder throughout');
const SOMETIME = 'sometime|some_time|anytime|later|early|late|only|just';

const CLAUSES = [
  clause('period', 'for? this week and next week?', () => ({ days: [current('week'), current('week', 1)] })),
  clause('length', 'the next! <length>', (lasting) => lasting.unit === 'day' && { lasting }).where(
    (site) => after('me')(site) && !wordsIn(site).includes('nights'),
  ),
  clause('period', 'for|throughout? <period>', (period) => ({ days: [period], throughout: true }))
    .as(ANCHORED)
    .where((site) => wordsIn(site).some((word) => WHOLE.has(word))),
  clause('period', `${SOMETIME}? in|during|throughout|over|within!? <period> only|inclusive?`, (period) => ({
    days: [period],
  })),
  clause('period', 'from! <period> inclusive?', (period) => period.type === 'range' && { days: [period] }),
  clause('period', 'on|at|by <period>', (period) => !opensSeries(period) && { days: [period] }),
  clause('period', 'for <period>', (period) => ({ days: [period] })),
  clause('period', 'for <period>', (period) => period.type !== 'year' && { days: [period] })
    .as(PLAIN)
    .where(standsAlone),
  clause('period', 'in|for|over|within? the? next|coming few|several days', () => ({
    days: [{ type: 'coming', length: { count: 4, unit: 'day' } }],
  })),
  clause('period', 'weekend', () => ({ days: [current('weekend')] }))
    .as(WEAK)
    .where(({ from }) => from === 0),
  clause('date', 'at <date>', (date) => date.type === 'nth' && { days: [date] }),
  clause(
    'period',
    'in|during|throughout! the_months_of? <months>',
    (months) => months.length > 1 && { days: months.map((month) => monthOf(month)) },
  ),
];

export const PERIOD_RULES = [...CURRENT, ...PERIODS, ...RANGES, ...CLAUSES];

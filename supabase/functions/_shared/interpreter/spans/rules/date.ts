// Days counted from today or from another day, lists of days, and the clauses that any day can stand in.
import {
  both,
  current,
  isNearDay,
  isPlainWeekday,
  offset,
  periodAround,
  TODAY,
  TOMORROW,
  weekdayOn,
} from '../days.ts';
import { hasSense } from '../lexicon.ts';
import { AND, clause, FIRST_PART, listOf, phrase, PLAIN, same } from '../rule.ts';
import {
  after,
  countsSomething,
  firstWord,
  isContentWord,
  isPossessive,
  not,
  standsAlone,
  wordAfter,
  wordBefore,
  wordsIn,
  type Site,
} from '../site.ts';
import type { DayPart, Days, Length, Said } from '../values.ts';

const YESTERDAY = offset(TODAY, -1);

const later = ({ count, unit }: Length, from: Days = TODAY) => unit !== 'minute' && offset(from, count, unit);
const earlier = ({ count, unit }: Length, from: Days = TODAY) => later({ count: -count, unit }, from);
const weeksAfter = (length: Length, date: Days) =>
  length.unit === 'week' && isNearDay(date) && later(length, date);
const weekdayFrom = (weekday: number, from: Days): Days => ({
  type: 'nth',
  day: { nth: 1, of: weekday },
  within: { type: 'coming', length: { count: 6, unit: 'day' }, from },
});
const partOf = (date: Days, part: DayPart): Said => ({ days: [date], dayParts: [part] });

/** The length is that of "for 2 weeks from Monday", "twice a week on Monday" or "every 3 days from today". */
const lengthIsTaken = after(
  ...'for all every next once twice thrice times x days nights mornings evenings'.split(' '),
);

/** "The day before Friday's party" counts from the party, not from Friday. */
const countsFromDate = (site: Site) => !isPossessive(site) && !lengthIsTaken(site);

/** "Monday week of 5 March", "Monday week 3 at 9". */
const namesWeek = (site: Site) =>
  wordAfter(site) === 'of' || (Number(wordAfter(site)) > 0 && wordAfter(site, 2) === 'at');

/** "Friday, 12 March" and "tomorrow, Friday". */
function saysOneDay(near?: Days, date?: Days): boolean {
  const type = date?.type === 'both' ? date.second.type : date?.type;
  if (!near || !isNearDay(near)) return false;
  return type === 'date' || type === 'numeric' || (type === 'weekday' && near.type !== 'weekday');
}

/** With only a comma between them, two days are a list when they are of one sort. */
function isList([first]: Days[], [next, ...others]: Days[]): boolean {
  return !saysOneDay(first, next) && (others.length > 0 || first?.type === next?.type);
}

/** "Friday" and "the 5th" can lie in "next week" or "next month". Other days stay as they are. */
function placedIn(period: Days | undefined, date: Days): Days {
  return period?.type === 'current' && (isPlainWeekday(date) || date.type === 'date')
    ? both(date, period)
    : date;
}

function inPeriod(date: Days, period: Days): Days | false {
  const placed = placedIn(period, date);
  return placed !== date && placed;
}

/** "The 3rd and the 5th of May", "Monday and Tuesday next week", "next Monday and Tuesday". */
function sharingContext(first: Days[], rest: Days[]): Days[] {
  const [head] = first;
  const [next] = rest;
  if (!head || !next || first.length > 1) return [...first, ...rest];
  if (head.type === 'date' && next.type === 'date' && head.day < next.day) {
    if (!head.month) return [{ ...next, day: head.day }, ...rest];
    if (!next.month) return [head, { ...head, day: next.day }, ...rest.slice(1)];
  }
  const period = periodAround(head) ?? periodAround(next);
  if (period) return [head, ...rest].map((date) => placedIn(period, date));
  const which = head.type === 'weekday' ? head.which : undefined;
  return [
    head,
    ...rest.map((date) => (date.type === 'weekday' ? weekdayOn(date.weekday, date.which ?? which) : date)),
  ];
}

/** "The plumber is coming Thursday". */
const isVerb = (site: Site) =>
  firstWord(site) === 'coming' && (wordBefore(site).includes("'") || after('is', 'are', 'be', 'am')(site));

const RELATIVE = [
  phrase('date', 'today', () => TODAY),
  phrase('date', 'tomorrow|to_morrow|the_morra|the_morrow', () => TOMORROW),
  phrase('date', 'yesterday', () => YESTERDAY),
  phrase('date', 'overmorrow', () => offset(TOMORROW, 1)),
  phrase('date', 'the? <unit> after|following! <date>', later).where(countsFromDate),
  phrase('date', 'the? <unit> before! <date>', earlier).where(countsFromDate),
  phrase('date', "in|after! about|exactly? <length> time|'_time|from_now?", later),
  phrase('date', '<length> from_now|hence!', later).where(not(after('every', 'next'))),
  phrase('date', '<length> ago!', earlier),
  phrase('date', 'in? <length> from|after! <date>', later).where(countsFromDate),
  phrase('date', '<length> before! <date>', earlier).where(countsFromDate),
  // "A week on Friday", "two weeks today", "Friday week"
  phrase('date', '<length> on? <date>', weeksAfter).where(
    (site) => countsFromDate(site) && !after('in')(site),
  ),
  phrase('date', '<date> week', (date) => isNearDay(date) && offset(date, 7)).where(not(namesWeek)),
  phrase('date', '<date> fortnight', (date) => isNearDay(date) && offset(date, 14)),
];

const WEEKDAYS = [
  phrase('date', '<weekday>', weekdayOn),
  phrase('date', 'this! <weekday>', (weekday) => weekdayOn(weekday, 'this')),
  phrase('date', 'this|the? coming|upcoming! <weekday>', (weekday) => weekdayOn(weekday, 'coming')).where(
    not(isVerb),
  ),
  phrase('date', 'this? <weekday> coming! up?', (weekday) => weekdayOn(weekday, 'coming')),
  phrase('date', 'the|this? next! <weekday>', (weekday) => weekdayOn(weekday, 'next')),
  phrase('date', '<weekday> next!', (weekday) => weekdayOn(weekday, 'next')).where(
    (site) => standsAlone(site) && wordAfter(site) !== 'to',
  ),
  phrase('date', 'last|this_past! <weekday>', (weekday) => weekdayOn(weekday, 'last')),
  phrase('date', 'the? <weekday> after_next!', (weekday) => offset(weekdayOn(weekday, 'next'), 7)),
  phrase('date', 'the|first|the_first <weekday> after|following! <date>', (weekday, date) =>
    weekdayFrom(weekday, offset(date, 1)),
  ),
  phrase('date', 'the|last|the_last <weekday> before! <date>', (weekday, date) =>
    weekdayFrom(weekday, offset(date, -7)),
  ),
  phrase('date', 'next_to_next|next_next! <weekday>', (weekday) =>
    both(weekdayOn(weekday), current('week', 2)),
  ),
];

/** "Friday in two weeks" is in the week that is two on from this one. */
const inWeeks = (weekday: number, { count, unit }: Length) =>
  unit === 'week' && both(weekdayOn(weekday), current('week', count));

const TWICE_DESCRIBED = [
  phrase('date', '<date> ,|-|(? <date> )?', (near, date) => saysOneDay(near, date) && both(near, date)).where(
    not(countsSomething),
  ),
  phrase('date', '<date> ,? of|in? <period>', inPeriod),
  phrase('date', '<period> ,? on? <weekday>', (period, weekday) =>
    inPeriod(weekdayOn(weekday), period),
  ).where((site) => firstWord(site) !== 'the' || wordsIn(site).includes('next')),
  phrase('date', "<weekday> in! <length> time|'_time?", inWeeks),
  phrase('date', "in! <length> time|'_time? on? <weekday>", (length, weekday) => inWeeks(weekday, length)),
  phrase(
    'date',
    'the? <nthRun> of|in <period>',
    ([day, other], within) => !!day && !other && { type: 'nth', day, within },
  ).as(PLAIN),
];

const LISTS = [
  phrase('dateRun', '<date>', listOf),
  phrase(
    'dateRun',
    'the? <nthRun> of|in <period>',
    (days, within) => within.type === 'month' && days.map((day) => ({ type: 'nth', day, within })),
  ).as(PLAIN),
  phrase(
    'dateRun',
    '<weekday> <weekday>',
    (first, second) => first < second && [weekdayOn(first), weekdayOn(second)],
  ).as(PLAIN),
  phrase('dateRun', '<date> and the? day_after|next_day|following_day', (date) => [date, offset(date, 1)]),
  phrase('dateRun', '<date> and the week_after|following_week|one_after', (date) => [date, offset(date, 7)]),
  phrase(
    'dateRun',
    'this! <weekday> and the? next one? <weekday>?',
    (weekday, again = weekday) =>
      again === weekday && [weekdayOn(weekday, 'this'), offset(weekdayOn(weekday), 7)],
  ),
  phrase('dates', '<dateRun>', same),
  phrase('dates', `<dateRun> ${AND} on? <dates>`, sharingContext),
  phrase(
    'dates',
    '<dateRun> , <dates>',
    (first, rest) => isList(first, rest) && sharingContext(first, rest),
  ).as(FIRST_PART),
];

const opensClause = (site: Site) => !isContentWord(site.sentence.tokens[site.from - 1]);

const CLAUSES = [
  clause('date', 'only|just? on|by!? <date> only?', (date) => ({ days: [date] })),
  clause('date', 'only|just? on|by!? both? <dates> only?', (days) => days.length > 1 && { days }),
  clause('date', 'on! a <weekday>', (weekday) => ({ days: [weekdayOn(weekday)] })),
  clause('date', 'in|at! <date>', (date) => date.type === 'date' && { days: [date] }).where((site) =>
    hasSense(wordsIn(site)[1] ?? '', 'month'),
  ),
  clause('date', 'for <date>', (date) => ({ days: [date] })),
  clause('date', 'for <dates>', (days) => days.length > 1 && { days }),
  clause('date', 'for? on|by!? <date> <dayPart>', partOf).as(PLAIN),
  clause('date', 'on|in? the <dayPart> of! <date>', (part, date) => partOf(date, part)),
  clause('date', 'for|by? later|later_on|early|late? this! <dayPart>', (part) => partOf(TODAY, part)),
  clause('date', 'for|by? later|later_on|late? tonight', () => partOf(TODAY, 'night')),
  clause('date', 'early <date>', (date) => isNearDay(date) && partOf(date, 'morning')).where(opensClause),
  clause('date', 'for? next morning', () => partOf(TOMORROW, 'morning')).where(not(after('the', 'my'))),
  clause('date', 'last night', () => partOf(YESTERDAY, 'night')),
  clause('date', 'for? the? rest|remainder of today|the_day|my_day', () => partOf(TODAY, 'later')),
  clause('date', 'on? the? same day|date', () => ({})),
  clause('date', 'on? that|on_the day|date itself?', () => ({})).where(
    (site) => standsAlone(site) && !['of', 'before', 'after', 'i', 'we', 'that'].includes(wordAfter(site)),
  ),
];

export const DATE_RULES = [...RELATIVE, ...WEEKDAYS, ...TWICE_DESCRIBED, ...LISTS, ...CLAUSES];

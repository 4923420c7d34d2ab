import { hasSense } from '../lexicon.ts';
import { AND, clause, listOf, phrase, PLAIN, same, WEAK } from '../rule.ts';
import {
  beforeContentWord,
  isContentWord,
  isLabelled,
  isPossessive,
  saidEarlier,
  wordAfter,
  wordBefore,
  wordSet,
  type Site,
} from '../site.ts';
import type { Days, Length } from '../values.ts';
import { isBetween } from './number.ts';

export const TODAY: Days = { type: 'today' };
const TOMORROW: Days = { type: 'tomorrow' };

/** Names that are also used for a season or a theme are weak: "Christmas shopping". */
const HOLIDAYS: [month: number, day: number, names: string, strength: number][] = [
  [1, 1, 'new_year_day|new_years_day', PLAIN],
  [1, 26, 'australia_day|republic_day', PLAIN],
  [2, 14, "valentine's_day|valentines_day|valentine_day", PLAIN],
  [2, 14, "valentine's|valentines", WEAK],
  [2, 29, 'leap_day', PLAIN],
  [3, 17, "st_patrick's_day|st_patricks_day|st_._patrick's_day|saint_patrick's_day|paddy's_day", PLAIN],
  [4, 1, "april_fools_day|april_fool's_day|april_fools_'_day|april_fools", PLAIN],
  [4, 25, 'anzac_day', PLAIN],
  [5, 5, 'cinco_de_mayo', WEAK],
  [6, 19, 'juneteenth', WEAK],
  [7, 1, 'canada_day', PLAIN],
  [7, 14, 'bastille_day', PLAIN],
  [10, 2, 'gandhi_jayanti', WEAK],
  [10, 31, "halloween|hallowe'en", WEAK],
  [11, 5, 'bonfire_night|guy_fawkes_night|guy_fawkes', WEAK],
  [11, 11, "remembrance_day|veterans_day|veteran's_day|armistice_day", PLAIN],
  [12, 24, 'christmas_eve', PLAIN],
  [12, 25, 'christmas_day', PLAIN],
  [12, 25, 'christmas', WEAK],
  [12, 26, 'boxing_day', PLAIN],
  [12, 31, 'new_year_eve|new_years_eve', PLAIN],
  [12, 31, 'nye', WEAK],
];

const MEASURES = wordSet("am pm o'clock ish times x % degrees ° k km");

export const offset = (from: Days, count: number, unit: Length['unit'] = 'day'): Days => ({
  type: 'offset',
  from,
  by: { count, unit },
});
export const both = (first: Days, second: Days): Days => ({ type: 'both', first, second });
export const dateOn = (day: number, month?: number, year?: number): Days => ({
  type: 'date',
  day,
  month,
  year,
});
export const weekdayOn = (weekday: number): Days => ({ type: 'weekday', weekday });

const after = ({ count, unit }: Length, from: Days = TODAY) => unit !== 'minute' && offset(from, count, unit);
const before = ({ count, unit }: Length, from: Days = TODAY) => after({ count: -count, unit }, from);
const inWeek = (weekday: number, plus: number) =>
  both(weekdayOn(weekday), { type: 'current', unit: 'week', plus });

function numeric(digits: string, separator: string): Days | false {
  const parts = digits.split(separator);
  const [first = 0, second = 0, third] = parts.map(Number);
  if (parts.length === 3 && parts[0]?.length === 4)
    return isBetween(second, 1, 12) && dateOn(third ?? 0, second, first);
  const fits = isBetween(Math.min(first, second), 1, 12) && Math.max(first, second) <= 31;
  if (!fits || parts.length > 3 || (parts[2] && ![2, 4].includes(parts[2].length))) return false;
  return { type: 'numeric', first, second, year: third !== undefined && third < 100 ? 2000 + third : third };
}

const hasYear = (digits: string, separator: string) => digits.split(separator).length === 3;

/** The number is not the start of "5pm" or "5 days". */
const measuresNothing = (site: Site) => !MEASURES.has(wordAfter(site)) && !hasSense(wordAfter(site), 'unit');

/** In "8 May 9-11" the month already has its day. */
function startsDate(site: Site): boolean {
  const dayBefore =
    isBetween(Number(wordBefore(site)), 1, 31) && !isLabelled({ ...site, from: site.from - 1 });
  return (
    !dayBefore ||
    ['at', 'to', '-', 'by', 'until'].includes(wordBefore(site, 2)) ||
    hasSense(wordBefore(site, 2), 'month')
  );
}

/** "The day before Friday's party" counts from the party, not from Friday. */
const endsInDate = (site: Site) => !isPossessive(site);

const RELATIVE = [
  phrase('date', 'today', () => TODAY),
  phrase('date', 'tomorrow|to_morrow', () => TOMORROW),
  phrase('date', 'yesterday', () => offset(TODAY, -1)),
  phrase('date', 'overmorrow', () => offset(TOMORROW, 1)),
  phrase('date', 'the? <unit> after|following! <date>', after, { where: endsInDate }),
  phrase('date', 'the? <unit> before! <date>', before, { where: endsInDate }),
  phrase('date', "in|after! about|exactly? <length> time|'_time|from_now?", (length) => after(length)),
  phrase('date', '<length> from_now|hence!', (length) => after(length)),
  phrase('date', '<length> ago!', (length) => before(length)),
  phrase('date', 'in? <length> from|after! <date>', after, {
    where: (site) => endsInDate(site) && !['for', 'every', 'next'].includes(wordBefore(site)),
  }),
  phrase('date', '<length> before! <date>', before, { where: endsInDate }),
  // "A week on Friday", "two weeks today", "Friday week"
  phrase(
    'date',
    '<length> on? <date>',
    (length, date) => length.unit === 'week' && isNearDay(date) && after(length, date),
    {
      where: (site) => !COUNTS_WEEKS.has(wordBefore(site)),
    },
  ),
  phrase('date', '<date> week', (date) => isNearDay(date) && offset(date, 7), {
    where: (site) => !hasNumberAfter(site),
  }),
  phrase('date', '<date> fortnight', (date) => isNearDay(date) && offset(date, 14)),
];

const COUNTS_WEEKS = wordSet('for every in next once twice thrice times x days nights mornings evenings');
const isNearDay = (date: Days) => ['weekday', 'today', 'tomorrow'].includes(date.type);
const hasNumberAfter = (site: Site) =>
  wordAfter(site) === 'of' || (Number(wordAfter(site)) > 0 && wordAfter(site, 2) === 'at');

const WEEKDAYS = [
  phrase('weekday', '<weekday> .', same, { where: isAbbreviation }),
  phrase('date', '<weekday>', weekdayOn),
  phrase('date', 'this! <weekday>', (weekday) => ({ type: 'weekday', weekday, which: 'this' })),
  phrase('date', 'this|the? coming|upcoming! <weekday>', (weekday) => ({
    type: 'weekday',
    weekday,
    which: 'coming',
  })),
  phrase('date', 'this? <weekday> coming! up?', (weekday) => ({ type: 'weekday', weekday, which: 'coming' })),
  phrase('date', 'the|this? next! <weekday>', (weekday) => ({ type: 'weekday', weekday, which: 'next' })),
  phrase('date', '<weekday> next!', (weekday) => ({ type: 'weekday', weekday, which: 'next' }), {
    where: (site) => !beforeContentWord(site) && wordAfter(site) !== 'to',
  }),
  phrase('date', 'last|this_past! <weekday>', (weekday) => ({ type: 'weekday', weekday, which: 'last' })),
  phrase('date', 'the? <weekday> after_next!', (weekday) =>
    offset({ type: 'weekday', weekday, which: 'next' }, 7),
  ),
  phrase('date', 'next_to_next|next_next! <weekday>', (weekday) => inWeek(weekday, 2)),
];

/** A full stop that ends "Fri." or "Sept.", and not the sentence. */
function isAbbreviation({ sentence, from, to }: Site): boolean {
  return to - from === 2 && (sentence.tokens[from]?.text.length ?? 0) <= 5 && to < sentence.tokens.length;
}

const CALENDAR = [
  phrase('month', '<month> .', same, { where: isAbbreviation }),
  phrase('year', ',|of? <digits>', (digits) => isBetween(Number(digits), 2001, 2099) && Number(digits), {
    where: measuresNothing,
  }),
  phrase('year', "' <digits>", (digits) => digits.length === 2 && 2000 + Number(digits)),
  phrase('dayNumber', 'the? <ordinal>', (day) => day <= 39 && day),
  phrase('dayNumber', 'the? <number>', (day) => isBetween(day, 1, 39) && day, {
    where: (site) => measuresNothing(site) && !isLabelled(site),
  }),
  phrase('date', '<month> -|/? <dayNumber> <year>?', (month, day, year) => dateOn(day, month, year), {
    strength: PLAIN,
    where: startsDate,
  }),
  phrase('date', '<dayNumber> of|day_of|-|/? <month> <year>?', dateOn, { strength: PLAIN }),
  phrase('date', '<dayNumber> -|/ <month> -|/ <year>', dateOn, { strength: PLAIN }),
  phrase('date', 'the <ordinal>', (day) => day <= 39 && dateOn(day), {
    strength: PLAIN,
    where: (site) => !beforeContentWord(site),
  }),
  phrase('date', 'the? <ordinal>', (day) => day <= 31 && dateOn(day)),
  phrase('date', '<digits>', (digits) => numeric(digits, '/'), {
    strength: WEAK,
    where: (site) =>
      ['1/2', '1/3', '1/4', '2/3', '3/4', '24/7', '1/1'].includes(site.sentence.words[site.from] ?? ''),
  }),
  phrase(
    'date',
    '<digits>',
    (digits) =>
      numeric(digits, '/') || numeric(digits, '-') || (hasYear(digits, '.') && numeric(digits, '.')),
    {
      strength: PLAIN,
    },
  ),
  phrase('date', '<digits>', (digits) => numeric(digits, '.'), {
    where: (site) => wordBefore(site) === 'on' && measuresNothing(site),
  }),
  phrase('date', '<digits> t', (digits) => numeric(digits, '-'), { strength: PLAIN }),
  phrase('date', '<date> ,|-|(? <date> )?', (near, date) => saysOneDay(near, date) && both(near, date), {
    where: (site) => !countsSomething(site),
  }),
  phrase('date', '<weekday> <dayNumber>', (weekday, day) => both(weekdayOn(weekday), dateOn(day)), {
    strength: PLAIN,
    where: (site) =>
      !beforeContentWord(site) &&
      (wordAfter(site) === 'at' || !(Number(site.sentence.words[site.to - 1]) <= 12)) &&
      !hasSense(site.sentence.words[site.to - 1] ?? '', 'spelled') &&
      !['-', 'to'].includes(wordAfter(site)),
  }),
  phrase(
    'date',
    'the? <nthRun> of|in <period>',
    ([day, other], within) => !!day && !other && { type: 'nth', day, within },
    {
      strength: PLAIN,
    },
  ),
  phrase(
    'date',
    '<date> ,? of|in? <period>',
    (date, period) => isOpen(date) && period.type === 'current' && both(date, period),
  ),
  phrase(
    'date',
    '<period> ,? on? <weekday>',
    (period, weekday) => period.type === 'current' && both(weekdayOn(weekday), period),
  ),
  ...HOLIDAYS.map(([month, day, names, strength]) =>
    phrase('date', names, () => dateOn(day, month), { strength }),
  ),
];

/** "Friday, 12 March". */
const saysOneDay = (near?: Days, date?: Days) =>
  !!near &&
  !!date &&
  isNearDay(near) &&
  ['date', 'numeric'].includes(date.type === 'both' ? date.second.type : date.type);
const isOpen = (date: Days) => (date.type === 'weekday' && !date.which) || date.type === 'date';

/** Things that are counted with ordinals. */
const NUMBERED =
  wordSet(`floor grade grader graders birthday anniversary street st avenue ave round time attempt
  dose jab shot year class edition place half quarter session lesson interview date one option aid wedding tee hole`);

/** The stretch ends in the ordinal of "5th floor" or "second opinion". */
export function countsSomething(site: Site): boolean {
  const last = site.sentence.words[site.to - 1] ?? '';
  if (hasSense(last, 'ordinal')) return beforeContentWord(site);
  return ['st', 'nd', 'rd', 'th'].includes(last) && NUMBERED.has(wordAfter(site));
}

const LISTS = [
  phrase('dayNumbers', `<dayNumber> ${AND}|or <dayNumber>`, (first, last) => first < last && [first, last], {
    where: (site) => !site.sentence.words.slice(site.from, site.to).includes('or') || isNegated(site),
  }),
  phrase('dayNumbers', '<ordinal> , <ordinal>', (first, last) => first < last && [first, last]),
  phrase(
    'dayNumbers',
    '<dayNumber> , <dayNumber> , <dayNumber>',
    (...days) => days[0] < days[1] && days[1] < days[2] && days,
  ),
  phrase(
    'dayNumbers',
    '<dayNumber> ,? <dayNumbers>',
    (first, rest) => rest.every((day) => first < day) && [first, ...rest],
  ),
  phrase(
    'dateRun',
    '<month> <dayNumbers> <year>?',
    (month, days, year) => days.map((day) => dateOn(day, month, year)),
    {
      strength: PLAIN,
    },
  ),
  phrase(
    'dateRun',
    '<dayNumbers> of? <month> <year>?',
    (days, month, year) => days.map((day) => dateOn(day, month, year)),
    {
      strength: PLAIN,
    },
  ),
  phrase('dateRun', '<date>', listOf),
  phrase('dates', '<dateRun>', same),
  phrase('dates', `<dateRun> ${AND} on? <dates>`, shareContext),
  phrase(
    'dates',
    '<dateRun> , on? <dates>',
    (first, rest) => !saysOneDay(first[0], rest[0]) && shareContext(first, rest),
    {
      strength: 'first',
    },
  ),
];

const isNegated = (site: Site) => saidEarlier(site, NEGATIONS);
const NEGATIONS = wordSet('not except excluding skip skipping');

/** "The 3rd and the 5th of May", "Monday and Tuesday next week", "next Monday and Tuesday". */
function shareContext(first: Days[], rest: Days[]): Days[] | false {
  const [head] = first;
  const [next] = rest;
  if (!head || !next || first.length > 1) return [...first, ...rest];
  if (head.type === 'date' && next.type === 'date') {
    if (!head.month && head.day < next.day) return [{ ...next, day: head.day }, ...rest];
    if (!next.month && head.day < next.day) return [head, { ...head, day: next.day }, ...rest.slice(1)];
  }
  if (isOpen(head) && next.type === 'both' && next.second.type === 'current')
    return [both(head, next.second), ...rest];
  if (head.type === 'both' && head.second.type === 'current') {
    return [head, ...rest.map((date) => (isOpen(date) ? both(date, head.second) : date))];
  }
  if (head.type !== 'weekday') return [head, ...rest];
  return [head, ...rest.map((date) => (date.type === 'weekday' ? { which: head.which, ...date } : date))];
}

const CLAUSES = [
  clause('date', 'only|just? on|by!? <date> only?', (date) => ({ days: [date] })),
  clause('date', 'only|just? on|by!? both? <dates> only?', (days) => days.length > 1 && { days }),
  clause('date', 'for <date>', (date) => ({ days: [date] })),
  clause('date', 'for <dates>', (days) => days.length > 1 && { days }),
  clause('date', 'for? on|by!? <date> <dayPart>', (date, part) => ({ days: [date], dayParts: [part] }), {
    strength: PLAIN,
  }),
  clause('date', 'on|in? the <dayPart> of! <date>', (part, date) => ({ days: [date], dayParts: [part] })),
  clause('date', 'for|by? later|later_on|early|late? this! <dayPart>', (part) => ({
    days: [TODAY],
    dayParts: [part],
  })),
  clause('date', 'for|by? later|later_on|late? tonight', () => ({ days: [TODAY], dayParts: ['night'] })),
  clause('date', 'early <date>', (date) => isNearDay(date) && { days: [date], dayParts: ['morning'] }, {
    where: (site) => !isContentWord(site.sentence.tokens[site.from - 1]),
  }),
  clause('date', 'last night', () => ({ days: [offset(TODAY, -1)], dayParts: ['night'] })),
  clause('date', 'for? the? rest|remainder of today|the_day|my_day', () => ({
    days: [TODAY],
    dayParts: ['later'],
  })),
  clause('date', 'on? the? same day|date', () => ({})),
];

export const DATE_RULES = [...RELATIVE, ...WEEKDAYS, ...CALENDAR, ...LISTS, ...CLAUSES];

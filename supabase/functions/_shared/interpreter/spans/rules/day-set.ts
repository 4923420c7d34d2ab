// Sets of weekdays, of months and of days of the month, from which repetitions and exclusions are built.
import { AND, joined, listOf, phrase, PLAIN, same, TO, WEAK } from '../rule.ts';
import {
  after,
  firstWord,
  gluedAt,
  lastWord,
  standsAlone,
  wordAfter,
  wordSet,
  wordsIn,
  type Site,
} from '../site.ts';
import type { Length, NthDay } from '../values.ts';
import { isBetween } from './number.ts';

export const WORKING_DAYS = [0, 1, 2, 3, 4];
export const WEEKEND = [5, 6];

const WORKDAY = 'weekday|workday|week_day|work_day|working_day|business_day';
const WORKDAYS = 'weekdays|workdays|week_days|work_days|working_days|business_days';

const DAY_LETTERS = [['m'], ['t', 'tu'], ['w'], ['r', 'th', 'thu'], ['f']];
const EXCLUDED_CODES = wordSet('mr mt wth');

/** Generates each code of two or more weekdays ("mwf", "tuth"), paired with its weekday indexes. */
function buildTimetableCodes(): [string, number[]][] {
  const codes: [string, number[]][] = [['', []]];
  for (const [weekday, letters] of DAY_LETTERS.entries()) {
    for (const [prefix, weekdays] of [...codes]) {
      for (const letter of letters) codes.push([prefix + letter, [...weekdays, weekday]]);
    }
  }
  return codes.filter(([code, weekdays]) => weekdays.length > 1 && !EXCLUDED_CODES.has(code));
}

const TIMETABLE_CODES = buildTimetableCodes();
const COMMON_CODES = wordSet('mw tr');

/** Two letters may be initials, so most count only before a time. */
function isTimetableCode(site: Site): boolean {
  const { sentence, to } = site;
  const timeAt = ['at', 'from'].includes(wordAfter(site)) ? to + 1 : to;
  const beforeTime = sentence.tokens[timeAt]?.kind === 'digits' && !after('with', 'call', 'at', 'to')(site);
  return beforeTime || firstWord(site).length > 2 || COMMON_CODES.has(firstWord(site));
}

/** From `first` to `last` on a wheel that starts at `least`: Friday to Monday, November to February. */
export function runOf(first: number, last: number, size: number, least = 0): number[] {
  const length = ((last - first + size) % size) + 1;
  return Array.from({ length }, (_, index) => ((first - least + index) % size) + least);
}

const each = (nths: number[], kinds: NthDay['of'][], most: number): NthDay[] | false =>
  nths.every((nth) => Math.abs(nth) <= most) && kinds.flatMap((of) => nths.map((nth) => ({ nth, of })));

/** "The first 3 working days", "the last two days". */
function daysAtEdge({ count, unit }: Length, sign: number): NthDay[] | false {
  if ((unit !== 'day' && unit !== 'workday') || !isBetween(count, 1, 20)) return false;
  return runOf(1, count, 31, 1).map((nth) => ({ nth: nth * sign, of: unit }));
}

const inOrder = (first: number, rest: number[]) => rest.every((day) => first < day) && [first, ...rest];

/** The "th" of "5th" is no Thursday. */
const startsWord = (site: Site) =>
  !gluedAt(site.sentence, site.from) || site.sentence.tokens[site.from - 1]?.kind === 'mark';

/** Not in "on Fridays weekend planning". */
const endsList = (site: Site) => lastWord(site) !== 'weekend' || standsAlone(site);

const WEEKDAY_SETS = [
  phrase('weekday', '<dayLetter>', same)
    .as(PLAIN)
    .where(
      (site) =>
        firstWord(site).length === 2 &&
        firstWord(site) !== 'we' &&
        firstWord(site) !== 'mo' &&
        after('on', 'every', 'other', 'next', 'this')(site),
    ),
  phrase('weekdayRun', '<weekday>', listOf),
  phrase('weekdayRun', '<pluralWeekday>', listOf),
  phrase('weekdayRun', `<weekday> ${TO} <weekday>`, (first, last) => runOf(first, last, 7)).as(PLAIN),
  phrase('weekdayRun', '<weekday> - <weekday> - <weekdays>', (first, second, rest) => [
    first,
    second,
    ...rest,
  ]),
  phrase('weekdayRun', `${WORKDAY}|${WORKDAYS}`, () => WORKING_DAYS),
  phrase('weekdayRun', 'the? weekend|weekends|weekend_day|weekend_days', () => WEEKEND),
  phrase('weekdays', '<weekdayRun>', same),
  phrase('weekdays', `<weekdayRun> ${AND}|,|/? <weekdays>`, joined).as(PLAIN).where(endsList),
  phrase('weekdays', '<pluralWeekdays>', same),

  phrase('pluralWeekdays', '<pluralWeekday>', listOf),
  phrase('pluralWeekdays', `<pluralWeekday> ${TO} <pluralWeekday>`, (first, last) => runOf(first, last, 7)),
  phrase('pluralWeekdays', `the? ${WORKDAYS}`, () => WORKING_DAYS),
  phrase('pluralWeekdays', 'the? weekends', () => WEEKEND),
  phrase('pluralWeekdays', `<pluralWeekday> ${AND}|,|/? <weekdays>`, (first, rest) =>
    joined([first], rest),
  ).where(endsList),
  phrase('pluralWeekdays', `<weekdayRun> ${AND}|,|/? <pluralWeekdays>`, joined),
  ...TIMETABLE_CODES.map(([code, weekdays]) =>
    phrase('pluralWeekdays', code, () => weekdays).where(isTimetableCode),
  ),
  phrase(
    'pluralWeekdays',
    '<dayLetter> -|to|through <dayLetter>',
    (first, last) => first + 1 < last && runOf(first, last, 7),
  )
    .as(PLAIN)
    .where(startsWord),
  phrase('dayLetters', '<dayLetter> /|,|and|+? <dayLetter>', (first, last) => inOrder(first, [last])).where(
    startsWord,
  ),
  phrase('dayLetters', '<dayLetter> - <dayLetter> - <dayLetter>', (first, ...rest) => inOrder(first, rest)),
  phrase('dayLetters', '<dayLetter> /|,? <dayLetters>', inOrder).where(startsWord),
  phrase('pluralWeekdays', '<dayLetters>', same)
    .as(PLAIN)
    .where((site) => wordsIn(site).length > 2 && wordsIn(site)[0] !== 'we' && wordsIn(site).at(-1) !== 'we'),
];

const MONTH_SETS = [
  phrase('monthRun', '<month>', listOf),
  phrase('monthRun', `<month> ${TO} <month>`, (first, last) => runOf(first, last, 12, 1)),
  phrase('monthRun', 'between <month> and <month>', (first, last) => runOf(first, last, 12, 1)),
  phrase('months', '<monthRun>', same),
  phrase('months', `<monthRun> ${AND}|,|/|or? <months>`, joined),
];

const NTH_DAYS = [
  phrase('nth', '<ordinal>', same),
  phrase('nth', 'last|final|very_last', () => -1).as(WEAK),
  phrase('nth', 'penultimate|next_to_last|next_-_to_-_last|last_but_one', () => -2).as(WEAK),
  phrase('nth', '<ordinal> to|from|to_the|-|-_to_-? last', (nth) => nth > 1 && nth <= 5 && -nth),
  phrase('nths', '<nth>', listOf),
  phrase('nths', '<nth> <nths>', (first, rest) => rest[0] !== -1 && joined([first], rest)),
  phrase('nths', `<nth> ${AND}|,|/ the? <nths>`, (first, rest) => joined([first], rest)),
  phrase('nthRun', `<nths> ${WORKDAY}|${WORKDAYS}`, (nths) =>
    each(nths, ['workday'], nths.length > 1 ? 5 : 20),
  ),
  phrase('nthRun', '<nths> calendar? day|days', (nths) => each(nths, ['day'], 31)),
  phrase('nthRun', '<nths> <weekday>', (nths, weekday) => each(nths, [weekday], 5)),
  phrase('nthRun', '<nths> <pluralWeekday>', (nths, weekday) => each(nths, [weekday], 5)),
  phrase('nthRun', `<nths> <weekday> ${AND} <weekday>`, (nths, ...weekdays) => each(nths, weekdays, 5)),
  phrase('nthRun', 'first <length>', (length) => daysAtEdge(length, 1)),
  phrase('nthRun', 'last <length>', (length) => daysAtEdge(length, -1)),
  phrase(
    'nthRun',
    `<ordinal> ${TO} the? <ordinal>`,
    (first, last) => first < last && each(runOf(first, last, 99, 1), ['day'], 31),
  ).where((site) => wordAfter(site) === 'of' && ['each', 'every'].includes(wordAfter(site, 2))),
  phrase('nthDays', 'the? <nthRun>', same),
  phrase('nthDays', 'the? <nths>', (nths) => each(nths, ['day'], 31)),
  phrase('nthDays', `the? <nthRun> ${AND}|, on? <nthDays>`, (first, rest) => [...first, ...rest]),
  phrase(
    'nthDays',
    `the? <ordinal> ${AND}|, on? <nthDays>`,
    (nth, rest) => nth > 5 && nth <= 31 && [{ nth, of: 'day' }, ...rest],
  ),
];

export const DAY_SET_RULES = [...WEEKDAY_SETS, ...MONTH_SETS, ...NTH_DAYS];

// Dates by the calendar: "the 15th", "March 15", "15/3", "16 and 18 March".
import { both, dateOn, weekdayOn } from '../days.ts';
import { hasSense } from '../lexicon.ts';
import { AND, phrase, PLAIN, same, WEAK } from '../rule.ts';
import {
  firstWord,
  isLabelled,
  lastWord,
  saidEarlier,
  standsAlone,
  wordAfter,
  wordBefore,
  wordSet,
  wordsIn,
  type Site,
} from '../site.ts';
import type { Days } from '../values.ts';
import { isBetween } from './number.ts';

/** A little over 31, so that "March 32" is read and then refused. */
const LARGEST_DAY = 39;

const MEASURES = wordSet(
  "am pm o'clock ish times x % degrees ° k km minute minutes h hour hours days weeks months years",
);
const FRACTIONS = wordSet('1/1 1/2 1/3 1/4 2/3 3/4 24/7');
const BEFORE_HOURS = wordSet('at to - by until and half past around');
const SUFFIXES = ['st', 'nd', 'rd', 'th'];
const NEGATIONS = wordSet('not except excluding skip skipping');

function numeric(digits: string, separator: string): Days | false {
  const parts = digits.split(separator);
  const [first = 0, second = 0, third] = parts.map(Number);
  const yearComesFirst = parts[0]?.length === 4;
  if (yearComesFirst) return third !== undefined && isBetween(second, 1, 12) && dateOn(third, second, first);
  const fits = isBetween(Math.min(first, second), 1, 12) && Math.max(first, second) <= 31;
  if (!fits || parts.length > 3 || (parts[2] && ![2, 4].includes(parts[2].length))) return false;
  return { type: 'numeric', first, second, year: third !== undefined && third < 100 ? 2000 + third : third };
}

/** With dots it needs its year, or it would be a time. */
const punctuated = (digits: string) =>
  numeric(digits, '/') || numeric(digits, '-') || (digits.split('.').length === 3 && numeric(digits, '.'));

function inOrder(digits: string, order: 'day first' | 'month first'): Days | false {
  const date = numeric(digits, '/');
  if (!date || date.type !== 'numeric' || Math.max(date.first, date.second) > 12) return false;
  const { first, second, year } = date;
  return order === 'day first' ? dateOn(first, second, year) : dateOn(second, first, year);
}

/** A date nearby has its day at that place: 24/3 shows how to read the 3/2 of "3/2 to 24/3". */
const isOrderShown = (place: number) => (site: Site) =>
  firstWord(site).includes('/') &&
  site.sentence.words
    .slice(Math.max(0, site.from - 12), site.to + 12)
    .some(
      (word) =>
        !FRACTIONS.has(word) && numeric(word, '/') && isBetween(Number(word.split('/')[place]), 13, 31),
    );

/** The number is not the start of "5pm" or "5 days". */
const measuresNothing = (site: Site) => !MEASURES.has(wordAfter(site));

/** "Flight 20 Jan 3pm" is a date, where "room 20 Jan 3" is a room. */
const beforeLoneMonth = (site: Site) =>
  hasSense(wordAfter(site), 'month') &&
  (!isBetween(Number(wordAfter(site, 2)), 1, 31) || MEASURES.has(wordAfter(site, 3)));

/** In "half 4 May 3rd" and "Rocky 2 May 3 at 8pm" the day comes after the month. */
const hasNoDayAfter = (site: Site) =>
  !(
    Number(wordAfter(site)) <= 31 &&
    [...SUFFIXES, 'at'].includes(wordAfter(site, 2)) &&
    site.to - site.from === 2
  );

/** In "8 May 9-11" the month already has its day. In "at 8 May 9" it has not. After "with" it is a name. */
export function monthLacksDay(site: Site): boolean {
  if (wordBefore(site) === 'with' && wordBefore(site, 2) !== 'starting') return false;
  if (SUFFIXES.includes(wordBefore(site)))
    return hasSense(wordBefore(site, 3), 'month') || !Number(wordBefore(site, 2));
  if (!isBetween(Number(wordBefore(site)), 1, 31) || isLabelled({ ...site, from: site.from - 1 }))
    return true;
  const beforeTime = site.to - site.from === 2 && wordAfter(site) === 'at';
  return beforeTime || BEFORE_HOURS.has(wordBefore(site, 2)) || hasSense(wordBefore(site, 2), 'month');
}

/** A full stop that ends "Fri." or "Sept.", and not the sentence. */
const isAbbreviation = ({ sentence: { tokens }, from, to }: Site) =>
  to - from === 2 && (tokens[from]?.text.length ?? 0) <= 5 && to < tokens.length;

/** "Fri 22" and "Fri 5 at noon" end in a date, where "Fri 5" and "Fri 13-15" end in hours. */
function endsInDay(site: Site): boolean {
  if (!standsAlone(site) || hasSense(lastWord(site), 'spelled') || ['-', 'to'].includes(wordAfter(site)))
    return false;
  const couldBeHour = Number(lastWord(site)) <= 12;
  return !couldBeHour || wordAfter(site) === 'at';
}

const isMonthly = ({ sentence }: Site) =>
  sentence.words.some((word) => word === 'month' || word === 'monthly');

const rising = (...days: number[]) => days.every((day, index) => day > (days[index - 1] ?? 0)) && days;
const datesOn = (days: number[], month: number, year?: number) => days.map((day) => dateOn(day, month, year));

/** "Not the 3rd or 10th" means both. */
const meansBoth = (site: Site) => !wordsIn(site).includes('or') || saidEarlier(site, NEGATIONS);

const PARTS = [
  phrase('weekday', '<weekday> .', same).where(isAbbreviation),
  phrase('month', '<month> .', same).where(isAbbreviation),
  phrase('year', ',|of? <digits>', (digits) => isBetween(Number(digits), 2001, 2099) && Number(digits)).where(
    measuresNothing,
  ),
  phrase('year', "' <digits>", (digits) => digits.length === 2 && 2000 + Number(digits)),
  phrase(
    'year',
    'twenty|two_thousand|two_thousand_and <spelled>',
    (year) => isBetween(year, 20, 99) && 2000 + year,
  ),
  phrase('dayNumber', 'the? <ordinal>', (day) => day <= LARGEST_DAY && day),
  phrase('dayNumber', 'the? <number>', (day) => isBetween(day, 1, LARGEST_DAY) && day).where(
    (site) => measuresNothing(site) && (!isLabelled(site) || beforeLoneMonth(site)),
  ),
];

const DATES = [
  phrase('date', '<month> -|/? <dayNumber> <year>?', (month, day, year) => dateOn(day, month, year))
    .as(PLAIN)
    .where(monthLacksDay),
  phrase('date', '<dayNumber> of|day_of|-|/? <month> <year>?', dateOn).as(PLAIN).where(hasNoDayAfter),
  phrase('date', '<dayNumber> -|/ <month> -|/ <year>', dateOn).as(PLAIN),
  phrase('date', 'the <ordinal>', (day) => day <= LARGEST_DAY && dateOn(day))
    .as(PLAIN)
    .where(standsAlone),
  phrase('date', 'the? <ordinal>', (day) => day <= 31 && dateOn(day)),
  phrase('date', 'on|in|at! the? day <number>', (day) => isBetween(day, 1, 31) && dateOn(day)).where(
    isMonthly,
  ),
  phrase('date', 'on! the <number>', (day) => isBetween(day, 1, 31) && dateOn(day)).where(standsAlone),
  phrase('date', '<weekday> <dayNumber>', (weekday, day) => both(weekdayOn(weekday), dateOn(day)))
    .as(PLAIN)
    .where(endsInDay),
  phrase('date', '<digits>', (digits) => inOrder(digits, 'day first'))
    .as(PLAIN)
    .where(isOrderShown(0)),
  phrase('date', '<digits>', (digits) => inOrder(digits, 'month first'))
    .as(PLAIN)
    .where(isOrderShown(1)),
  phrase('date', '<digits>', punctuated)
    .as(WEAK)
    .where((site) => FRACTIONS.has(firstWord(site))),
  phrase('date', '<digits>', punctuated).as(PLAIN),
  phrase('date', '<digits>', (digits) => numeric(digits, '.')).where(
    (site) => wordBefore(site) === 'on' && measuresNothing(site),
  ),
  // 2027-03-15T09:00
  phrase('date', '<digits> t', (digits) => numeric(digits, '-')).as(PLAIN),
];

const DAYS_OF_ONE_MONTH = [
  phrase('dayNumbers', `<dayNumber> ${AND}|or <dayNumber>`, rising).where(meansBoth),
  phrase('dayNumbers', '<ordinal> , <ordinal>', rising),
  phrase('dayNumbers', '<dayNumber> , <dayNumber> , <dayNumber>', rising),
  phrase('dayNumbers', '<dayNumber> ,? <dayNumbers>', (first, rest) => rising(first, ...rest)),
  phrase('dateRun', '<month> <dayNumbers> <year>?', (month, days, year) => datesOn(days, month, year)).as(
    PLAIN,
  ),
  phrase('dateRun', '<dayNumbers> of? <month> <year>?', datesOn).as(PLAIN),
];

export const CALENDAR_DATE_RULES = [...PARTS, ...DATES, ...DAYS_OF_ONE_MONTH];

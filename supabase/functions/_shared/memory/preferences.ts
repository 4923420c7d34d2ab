// Reads likes and dislikes about times out of remembered facts, and ranks times by them.
import type { LocalTime } from '../schemas/time.ts';
import { WEEKDAYS } from '../time/format.ts';
import { minuteOfDay, timeAtMinute } from '../time/local.ts';
import { countShared, keywordsOf, plainText } from './keywords.ts';

/** Hours of the day, the end excluded. */
type Hours = readonly [from: number, to: number];

interface Preference {
  hours: Hours[];
  /** Monday is 0. Empty means every day. */
  weekdays: number[];
  /** Negative for a dislike. */
  weight: number;
}

interface Wishes {
  facts: string[];
  /** What is being planned, in the user's words. */
  subject: string;
}

const WORKING_DAYS = [0, 1, 2, 3, 4];
const COMMON_TIMES = ['09:40', '14:20', '18:20'].map(minuteOfDay);
const WAKING_HOURS = { from: '07:00', to: '22:00' };

const PARTS_OF_DAY: [RegExp, Hours][] = [
  [/\bearly (?:mornings?|starts?|bird|riser)\b/g, [6, 9]],
  [/\bmornings?\b/g, [6, 12]],
  [/\blunch ?times?\b|\bmidday\b/g, [12, 14]],
  [/\bafternoons?\b/g, [13, 17]],
  [/\bevenings?\b|\bnights?(?: owl)?\b|\bafter work\b/g, [18, 22]],
];

/** Plans whose hour is part of their meaning. No preference puts dinner in the morning. */
const USUAL_HOURS: [RegExp, Hours][] = [
  [/\b(?:breakfast|wake|alarm)\b/, [7, 10]],
  [/\bbrunch\b/, [10, 13]],
  [/\blunch\b/, [12, 15]],
  [/\b(?:dinner|supper|drinks|pub|party|night|bed|bedtime)\b/, [18, 22]],
];

/** A preference about the first word covers the others. */
const KINDS_OF_PLAN = [
  'appointment dentist doctor haircut barber physio optician vet checkup therapy massage',
  'lesson class course tutoring',
  'exercise workout gym run swim yoga training',
  'workout exercise gym run swim yoga training',
  'meeting call interview review sync',
].map((words) => [...keywordsOf(words)]);

const LIKES =
  /\b(?:prefer\w*|likes?|loves?|enjoy|best|better|favou?rite|suits?|rather|person|bird|riser|owl|free|available|only|good|ideal\w*|productive)\b/g;
const DISLIKES =
  /\b(?:not|no|never|nothing|dont|doesnt|cant|cannot|hates?|dislikes?|avoid|busy|bad|worst|unavailable|keep)\b/g;
const AT_WORK = /\bi work\b|\bwork(?:ing)? hours\b|\bat (?:work|school)\b/;
const PLANNING_WORDS = keywordsOf(
  'schedule book plan things anything stuff time day work most generally much more',
);

const CLOCK = String.raw`(noon|\d{1,2}(?:[:.]\d\d)?(?: ?[ap]m)?)\b`;
const BETWEEN = new RegExp(String.raw`(?:between )?\b${CLOCK} ?(?:-|–|to|and|until|till) ?${CLOCK}`, 'g');
const BOUND = new RegExp(String.raw`\b(before|until|after|past|at|around) ${CLOCK}`, 'g');

/** A bare hour up to `lastAfternoonHour` is read as after noon. */
function hourOf(clock: string, lastAfternoonHour = 6): number {
  if (clock === 'noon') return 12;
  const [hour = 0, minute = 0] = clock.split(/[:.]/).map((part) => parseInt(part, 10));
  const bare = !clock.endsWith('m') && !clock.startsWith('0');
  const afterNoon = clock.endsWith('pm') || (bare && hour <= lastAfternoonHour);
  return (afterNoon ? (hour % 12) + 12 : hour) + minute / 60;
}

function boundedHours(word: string, clock: string): Hours {
  if (word === 'before' || word === 'until') return [0, hourOf(clock)];
  if (word === 'after' || word === 'past') return [hourOf(clock, 8), 24];
  return [hourOf(clock), hourOf(clock) + 1];
}

/** The hours and days that a clause names, and the words that are left. */
function readTimes(clause: string): { hours: Hours[]; weekdays: number[]; rest: string } {
  const hours: Hours[] = [];
  const weekdays: number[] = [];
  let rest = clause;
  const take = (pattern: RegExp, found: (first: string, second: string) => void) => {
    for (const [, first = '', second = ''] of rest.matchAll(pattern)) found(first, second);
    rest = rest.replace(pattern, ' ');
  };

  take(BETWEEN, (from, to) => hours.push([hourOf(from), hourOf(to, 9)]));
  take(BOUND, (word, clock) => hours.push(boundedHours(word, clock)));
  for (const [pattern, part] of PARTS_OF_DAY) take(pattern, () => hours.push(part));
  take(/\bweekends?\b/g, () => weekdays.push(5, 6));
  take(/\bweekdays?\b/g, () => weekdays.push(...WORKING_DAYS));
  take(/\b((?:mon|tues|wednes|thurs|fri|satur|sun)day)s?\b/g, (name) =>
    weekdays.push(WEEKDAYS.findIndex((weekday) => weekday.toLowerCase() === name)),
  );
  return { hours, weekdays, rest };
}

/** A preference about this very plan counts most, then a general one, then one about something else. */
function relevance(rest: string, subject: Set<string>): number {
  const topic = [...keywordsOf(rest.replace(LIKES, ' ').replace(DISLIKES, ' '))].filter(
    (word) => !PLANNING_WORDS.has(word),
  );
  if (topic.length === 0) return 4;
  const covered = KINDS_OF_PLAN.filter(([kind = '']) => topic.includes(kind)).flat();
  return countShared(new Set([...topic, ...covered]), subject) > 0 ? 8 : 2;
}

function readPreferences(fact: string, subject: Set<string>): Preference[] {
  const clauses = plainText(fact)
    .replace(
      /\b(?:rather than|instead of|over|to|than)(?= (?:the )?(?:morn|afternoon|even|night|week))/g,
      '; not',
    )
    .split(/;|\bbut\b|\.\s|(?:,|\band) (?=(?:i|not?|never|hate|prefer|love|like)\b)/);

  return clauses.flatMap((clause) => {
    const { hours, weekdays, rest } = readTimes(clause);
    if (hours.length + weekdays.length === 0) return [];
    if (clause.search(DISLIKES) >= 0) return { hours, weekdays, weight: -1.5 * relevance(rest, subject) };
    if (clause.search(LIKES) >= 0) return { hours, weekdays, weight: relevance(rest, subject) };
    if (!AT_WORK.test(clause) || hours.length === 0) return [];
    return { hours, weekdays: weekdays.length > 0 ? weekdays : WORKING_DAYS, weight: -5 };
  });
}

/** With nothing else to go by, people plan for round hours in mid-morning, mid-afternoon or early evening. */
function commonness(minute: number): number {
  const distance = Math.min(...COMMON_TIMES.map((common) => Math.abs(minute - common)));
  return -distance / 600 - (minute % 60 === 0 ? 0 : 0.5);
}

const covers = ([from, to]: Hours, hour: number): boolean =>
  from < to ? from <= hour && hour < to : hour >= from || hour < to;

/** Scores a start: higher is better. Without a weekday, preferences tied to days count by their share of the week. */
export function timeScorer({ facts, subject }: Wishes): (minute: number, weekday?: number) => number {
  const subjectWords = keywordsOf(subject);
  const preferences = facts.flatMap((fact) => readPreferences(fact, subjectWords));
  const usual = USUAL_HOURS.find(([pattern]) => pattern.test(plainText(subject)));
  if (usual) preferences.push({ hours: [usual[1]], weekdays: [], weight: 7 });

  return (minute, weekday) => {
    const hour = minute / 60;
    let score = commonness(minute);
    for (const { hours, weekdays, weight } of preferences) {
      if (hours.length > 0 && !hours.some((part) => covers(part, hour))) continue;
      if (weekdays.length === 0) score += weight;
      else if (weekday === undefined) score += (weight * weekdays.length) / 7;
      else if (weekdays.includes(weekday)) score += weight;
    }
    return score;
  };
}

/** Minutes of the day from `from` up to `to`. An end that is not after the start means midnight. */
export function startsWithin(stepMin: number, within = WAKING_HOURS): number[] {
  const from = minuteOfDay(within.from);
  const to = minuteOfDay(within.to) > from ? minuteOfDay(within.to) : 1440;
  const first = Math.ceil(from / stepMin) * stepMin;
  if (first >= to) return [from];
  return Array.from({ length: Math.ceil((to - first) / stepMin) }, (_, index) => first + index * stepMin);
}

/** Every whole hour that could be offered for a plan, best first. */
export function suggestTimes(wishes: Wishes & { within?: { from: LocalTime; to: LocalTime } }): LocalTime[] {
  const score = timeScorer(wishes);
  return startsWithin(60, wishes.within)
    .sort((first, second) => score(second) - score(first))
    .map(timeAtMinute);
}

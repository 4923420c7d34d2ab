// When weak words count as schedule: "sun" in "brunch sun 11", but not in "buy sun cream".
import {
  isBeside,
  isSchedule,
  justAfter,
  justBefore,
  linkBetween,
  namesDay,
  namesTime,
  onlyDay,
  type Candidate,
} from './candidate.ts';
import { hasSense } from './lexicon.ts';
import {
  beforeContentWord,
  isContentWord,
  isOwned,
  OWNERS,
  wordAfter,
  wordBefore,
  wordSet,
  wordsIn,
} from './site.ts';
import type { SpanKind } from './span.ts';
import type { Slot } from './values.ts';

export interface Surroundings {
  /** The spans that count so far. */
  schedule: Candidate[];
  /** Where "remind" and its task stand, or Infinity. */
  command: number;
  taskStart: number;
  expect?: Slot;
}

const BEFORE_VERB_OR_NOUN = wordSet('i we he she they you has had was just get some of');
const COUNTED_FOR = wordSet(
  'table dinner lunch brunch breakfast reservation booking tickets room seats cook food party enough',
);
const RESERVES = wordSet('block out off aside book reserve schedule');
const COURSES = wordSet('course class program programme challenge block bootcamp workshop series');
const LONGEST_DESCRIBING_MIN = 12 * 60;

const measures = (candidate: Candidate) =>
  beforeContentWord(candidate) || ['of', '%', '°'].includes(wordAfter(candidate));

/** "5.30", "ten thirty", "11-1" and "1400" are seldom anything else, where "2" often is. */
function looksLikeTime(candidate: Candidate): boolean {
  const [first = '', second] = wordsIn(candidate);
  return second !== undefined || first.includes('.') || (Number(first) >= 100 && Number(first) % 5 === 0);
}

/** The 6 of "Monday 5pm, Thursday 6" and of "5pm on Monday and 6 on Thursday", and the 8 of "8 and 10pm". */
function isFurtherTime(candidate: Candidate, expect?: Slot): boolean {
  const { previous, next } = candidate;
  if (measures(candidate) || wordsIn(candidate)[0] === 'for') return false;
  const opensList = isSchedule(next) && namesTime(next) && linkBetween(candidate, next) === 'and';
  if (followsDay(candidate) || (expect && opensList)) return opensList || !isBeside(candidate, namesTime);
  const after = justAfter(candidate);
  return isSchedule(previous) && !!linkBetween(previous, candidate) && !!after && namesDay(after);
}

function followsDay(candidate: Candidate): boolean {
  const before = justBefore(candidate);
  return !!before && (namesDay(before) || !!before.said.dayParts);
}

function supportsTime(candidate: Candidate, { schedule, expect }: Surroundings): boolean {
  const words = wordsIn(candidate);
  const opensRange = looksLikeTime(candidate) && justAfter(candidate)?.said.endClock;
  if (opensRange && !schedule.some(({ said }) => said.times)) return true;
  if (schedule.some(namesTime)) return isFurtherTime(candidate, expect);
  if (measures(candidate)) {
    // Notes put the time first: "tomorrow 5.30 dentist", "evening 6 call home".
    const before = justBefore(candidate);
    return (
      followsDay(candidate) && before?.from === 0 && (looksLikeTime(candidate) || !!before.said.dayParts)
    );
  }
  if (words[0] === 'for') return !COUNTED_FOR.has(wordBefore(candidate));
  if (
    expect === 'time' ||
    expect === 'meridiem' ||
    followsDay(candidate) ||
    wordBefore(candidate) === 'alarm'
  )
    return true;

  const after = justAfter(candidate);
  if (after && namesDay(after))
    return looksLikeTime(candidate) || candidate.from === 0 || !!after.said.dayParts;
  if (isBeside(candidate, ({ kind }) => ['zone', 'bound', 'exclusion'].includes(kind))) return true;
  if (words[0] === 'on' || words.includes('and')) return false;
  if (wordBefore(candidate) === ',' && words[0]?.includes('.')) return schedule.some(namesDay);
  return words.length > 1 && (words.length === 2 || schedule.some(namesDay));
}

/** "Brunch sat 11", but not "we sat outside" or "SAT practice". */
function supportsWeekday(candidate: Candidate, { schedule, expect }: Surroundings): boolean {
  const isExam = candidate.sentence.tokens[candidate.from]?.text === 'SAT' && beforeContentWord(candidate);
  if (isExam || OWNERS.has(wordBefore(candidate))) return false;
  if (BEFORE_VERB_OR_NOUN.has(wordBefore(candidate)) && !expect) return false;
  return (
    isBeside(candidate, namesTime) ||
    candidate.next?.from === candidate.to ||
    !schedule.some(({ said }) => said.days)
  );
}

/** "15th", "3/4" and "Halloween", but not "Jen's 30th", "1/2 tablet" or "gifts for Christmas". */
function supportsDate(candidate: Candidate, around: Surroundings): boolean {
  const [day] = candidate.said.days ?? [];
  const words = wordsIn(candidate);
  if (day?.type !== 'date' && day?.type !== 'numeric') return supportsWeekday(candidate, around);
  if (isOwned(candidate)) return false;
  if (around.expect && !measures(candidate)) return true;
  if (around.schedule.some(({ kind }) => kind === 'date')) return false;
  // Few things but days are counted beyond the fourth.
  if (words.includes('the'))
    return candidate.from === 0 || !!justBefore(candidate) || (day.type === 'date' && day.day > 4);
  if (day.type === 'date' && day.month)
    return words[0] !== 'for' && candidate.from < around.taskStart && !!justAfter(candidate);
  return (
    !measures(candidate) && (isBeside(candidate, () => true) || (day.type === 'date' && words.length > 1))
  );
}

function supportsDayPart(candidate: Candidate, { schedule, expect }: Surroundings): boolean {
  const [first = ''] = wordsIn(candidate);
  if (['good', 'i'].includes(wordBefore(candidate)) || wordAfter(candidate) === 'i') return false;
  if (first === 'before' || first === 'after') return !schedule.some(namesTime);
  if (expect === 'meridiem' && candidate.from === 0) return true;
  if ((candidate.said.dayParts?.length ?? 0) > 1 && justAfter(candidate)) return true;
  if (expect || justBefore(candidate)?.to === candidate.from) return !beforeContentWord(candidate);
  // "Evening 6 o'clock", but not "movie night at 8".
  const { next } = candidate;
  if (next?.from !== candidate.to || next.kind !== 'time') return false;
  return (
    !isContentWord(candidate.sentence.tokens[candidate.from - 1]) ||
    (first !== 'night' && wordAfter(candidate) !== 'at')
  );
}

function supportsLength(candidate: Candidate, { schedule, taskStart, expect }: Surroundings): boolean {
  const { lengthMin } = candidate.said;
  if (schedule.some(({ said }) => (lengthMin ? said.lengthMin : said.lasting))) return false;
  if (expect === 'length' || (lengthMin && RESERVES.has(wordBefore(candidate)) && candidate.from < taskStart))
    return true;
  if (!beforeContentWord(candidate)) {
    if (lengthMin && [',', '('].includes(wordBefore(candidate)) && candidate.from < taskStart) return true;
    return !!justBefore(candidate) && (lengthMin !== undefined || schedule.some(({ said }) => said.repeat));
  }
  // "A one-hour meeting", but not "do the 7 minute workout" or "a 30 day trial".
  const named = isOwned(candidate) && !['a', 'an'].includes(wordBefore(candidate));
  const fits =
    lengthMin !== undefined && lengthMin <= LONGEST_DESCRIBING_MIN && wordsIn(candidate).at(-1) !== 'm';
  return (
    fits &&
    !named &&
    candidate.from < taskStart &&
    !['timer', 'reminder', 'alarm'].includes(wordAfter(candidate))
  );
}

function supportsZone(candidate: Candidate, { expect }: Surroundings): boolean {
  const words = wordsIn(candidate);
  const saysTime = words.includes('time') || words.includes('timezone');
  if (expect === 'zone' || (saysTime && (!!justBefore(candidate) || !!expect))) return true;
  return !!justBefore(candidate)?.said.times && words[0] !== 'in' && !beforeContentWord(candidate);
}

function supportsPeriod(candidate: Candidate, { schedule, expect }: Surroundings): boolean {
  if (beforeContentWord(candidate)) return false;
  if (onlyDay(candidate)?.type === 'range') return !schedule.some(({ said }) => said.days);
  if (expect) return expect !== 'time' && expect !== 'meridiem';
  return hasSense(wordsIn(candidate).at(-1) ?? '', 'month') && !!justBefore(candidate)?.said.repeat;
}

function supportsRepeat(candidate: Candidate, { schedule, taskStart, expect }: Surroundings): boolean {
  const { repeat = {}, dayParts } = candidate.said;
  if (dayParts) return !!expect || isBeside(candidate, namesTime);
  if (Object.keys(repeat).length > 0) return !beforeContentWord(candidate) && !isOwned(candidate);
  // "A recurring meeting", but not "order the repeat prescription".
  const [word] = wordsIn(candidate);
  const describes = word === 'repeat' || word === 'repeated' || candidate.from > taskStart;
  return (
    !beforeContentWord(candidate) ||
    (!describes && (!isOwned(candidate) || wordBefore(candidate) === 'a' || schedule.length > 0))
  );
}

/** In this order, since a day supports the time beside it, and a time its zone. */
const SUPPORTS: [SpanKind, (candidate: Candidate, around: Surroundings) => boolean][] = [
  ['date', supportsDate],
  ['period', supportsPeriod],
  ['repeat', supportsRepeat],
  ['dayPart', supportsDayPart],
  ['time', supportsTime],
  ['length', supportsLength],
  ['zone', supportsZone],
  ['bound', (_, { expect }) => expect === 'days'],
];

/** "At 5, no, 6". */
function corrects(candidate: Candidate): boolean {
  const { previous } = candidate;
  if (!isSchedule(previous) || previous.kind !== candidate.kind || measures(candidate)) return false;
  const link = linkBetween(previous, candidate);
  return link === 'instead' || link === 'or';
}

/** "A 6 week course on Thursdays" keeps its name and ends after six weeks. */
function measuresCourse(candidate: Candidate, { schedule }: Surroundings): boolean {
  const isCourse = [1, 2, 3].some((distance) => COURSES.has(wordAfter(candidate, distance)));
  const isEndless =
    schedule.some(({ said }) => said.repeat) &&
    !schedule.some(({ said }) => said.end ?? said.lasting ?? said.count);
  return !!candidate.said.lasting && isCourse && isEndless;
}

export function supportWeakSpans(candidates: readonly Candidate[], around: Surroundings): void {
  for (const [kind, supports] of SUPPORTS) {
    for (const candidate of candidates) {
      if (candidate.role !== 'weak' || candidate.kind !== kind) continue;
      if (measuresCourse(candidate, around)) candidate.role = 'both';
      if (!corrects(candidate) && !supports(candidate, around)) continue;
      candidate.role = 'schedule';
      around.schedule.push(candidate);
    }
  }
}

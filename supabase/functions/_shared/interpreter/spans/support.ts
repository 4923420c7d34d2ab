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
import { beforeContentWord, isContentWord, wordAfter, wordBefore, wordSet, wordsIn } from './site.ts';
import type { SpanKind } from './span.ts';
import type { Slot } from './values.ts';

export interface Surroundings {
  /** The spans that count so far. */
  schedule: Candidate[];
  taskStart: number;
  expect?: Slot;
}

const OWNERS = wordSet('the a an my our your his her their');
const BEFORE_VERB_OR_NOUN = wordSet('i we he she they you it has have had was just get some in of');
const COUNTED_FOR = wordSet(
  'table dinner lunch brunch breakfast reservation booking tickets room seats cook food party enough',
);
const LONGEST_DESCRIBING_MIN = 12 * 60;

export const isOwned = (candidate: Candidate): boolean =>
  OWNERS.has(wordBefore(candidate)) ||
  (wordBefore(candidate).endsWith("'s") &&
    isContentWord(candidate.sentence.tokens[candidate.from - 1]) &&
    !wordBefore(candidate).startsWith('wh'));

const measures = (candidate: Candidate) =>
  beforeContentWord(candidate) || ['of', '%', '°'].includes(wordAfter(candidate));

function supportsTime(candidate: Candidate, { schedule, expect }: Surroundings): boolean {
  const words = wordsIn(candidate);
  const before = justBefore(candidate);
  const afterDay = !!before && (namesDay(before) || !!before.said.dayParts);
  // The 6 of "Monday 5pm, Thursday 6".
  if (schedule.some(namesTime))
    return afterDay && !measures(candidate) && !isBeside(candidate, namesTime) && words[0] !== 'for';
  if (words[0] === 'for') return !measures(candidate) && !COUNTED_FOR.has(wordBefore(candidate));
  if (expect === 'time' || expect === 'meridiem') return !measures(candidate);
  // "5.30", "ten thirty", "11-1" and "1400" are seldom anything else, where "2" often is.
  const looksLikeTime =
    words.length > 1 ||
    (words[0] ?? '').includes('.') ||
    (Number(words[0]) % 5 === 0 && Number(words[0]) >= 100);
  if (afterDay)
    return !measures(candidate) || (looksLikeTime && before.from === 0) || before.kind === 'dayPart';
  const after = justAfter(candidate);
  if (after && namesDay(after)) return looksLikeTime || candidate.from === 0 || !!after.said.dayParts;
  if (isBeside(candidate, ({ kind }) => kind === 'zone' || kind === 'bound' || kind === 'exclusion'))
    return !measures(candidate);
  return (
    words.length > 1 &&
    !measures(candidate) &&
    (schedule.some(namesDay) || words.length === 2) &&
    !words.includes('and')
  );
}

function supportsDate(candidate: Candidate, { schedule, expect }: Surroundings): boolean {
  const day = candidate.said.days?.[0];
  const besideTime = isBeside(candidate, namesTime);
  if (day?.type === 'weekday' || day?.type === 'both' || day?.type === 'offset') {
    const shouted = candidate.sentence.tokens[candidate.from]?.text === 'SAT' && beforeContentWord(candidate);
    if (shouted || OWNERS.has(wordBefore(candidate))) return false;
    if (BEFORE_VERB_OR_NOUN.has(wordBefore(candidate)) && !expect && wordBefore(candidate) !== 'it')
      return false;
    return besideTime || candidate.next?.from === candidate.to || !schedule.some(({ said }) => said.days);
  }
  if (isOwned(candidate)) return false;
  if (expect && !measures(candidate)) return true;
  if (schedule.some(({ kind }) => kind === 'date')) return false;
  if (wordsIn(candidate).includes('the')) return true;
  if (day?.type === 'date' && day.month) return wordsIn(candidate)[0] !== 'for' && !!justAfter(candidate);
  return (
    !measures(candidate) &&
    (isBeside(candidate, () => true) || (day?.type === 'date' && candidate.to - candidate.from > 1))
  );
}

function supportsDayPart(candidate: Candidate, { schedule, expect }: Surroundings): boolean {
  const [first = ''] = wordsIn(candidate);
  if (['good', 'i'].includes(wordBefore(candidate)) || wordAfter(candidate) === 'i') return false;
  if (first === 'before' || first === 'after') return !schedule.some(namesTime);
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
  if (expect === 'length') return true;
  if (!beforeContentWord(candidate)) {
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
];

/** "At 5, no, 6". */
function corrects(candidate: Candidate): boolean {
  const { previous } = candidate;
  if (!isSchedule(previous) || previous.kind !== candidate.kind || measures(candidate)) return false;
  const link = linkBetween(previous, candidate);
  return link === 'instead' || link === 'or';
}

export function supportWeakSpans(candidates: readonly Candidate[], around: Surroundings): void {
  for (const [kind, supports] of SUPPORTS) {
    for (const candidate of candidates) {
      if (candidate.role !== 'weak' || candidate.kind !== kind) continue;
      if (!corrects(candidate) && !supports(candidate, around)) continue;
      candidate.role = 'schedule';
      around.schedule.push(candidate);
    }
  }
}

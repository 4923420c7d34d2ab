// The signs that a word outside every span was meant for the schedule. "_" joins a pair of words.
import { hasSense } from '../spans/lexicon.ts';
import { wordSet } from '../spans/site.ts';
import type { Span } from '../spans/span.ts';
import { nearestWord } from '../text/spelling.ts';
import type { Token } from '../text/tokenise.ts';

const LIMITS_ANY = wordSet(
  'unless except excluding excepting apart_from other_than aside_from but_not only_if only_when',
);
const LIMITS_SERIES = wordSet(`
  until only_on only_in only_during but_only not_on not_in not_during not_when not_if not_over not_while
  not_the term_time termtime school_days school_day school_nights school_night every_other alternate
  alternating alternately respectively`);
const LIMITS_RIGHT_AFTER_SERIES = wordSet(`
  but barring besides minus skip skipping if when whenever while during throughout through provided providing
  depending as_long weather_permitting starting beginning ending starts ends or`);

const SEASONS = wordSet(`
  term terms semester trimester holiday holidays hols vacation season summer winter spring autumn fall lent
  ramadan advent easter thanksgiving diwali eid hanukkah passover payday monsoon`);
const MOVABLE_DAYS = wordSet(`
  easter thanksgiving diwali eid holi hanukkah passover payday good_friday black_friday labor_day labour_day
  memorial_day mother's_day mothers_day father's_day fathers_day independence_day bank_holiday my_birthday`);
const PLACES_IN_TIME = wordSet('in during over through throughout after before outside on');
const FILLS = wordSet('the this next my school bank public half uni university college a all rest of');

const VAGUE = wordSet(`
  few_minutes few_hours few_days few_weeks few_months several_days several_weeks several_months night_before
  day_after week_after next_day following_day following_week`);
const DENIES_NEXT = wordSet(
  "no not never don't doesn't won't can't isn't nothing holiday vacation cancelled canceled",
);
const DENIES_LAST = wordSet('off closed cancelled canceled holiday skipped');
const PERIODS = wordSet('days week weeks weekend weekends fortnight month months years');
const AFTER_PERIOD = wordSet('of out in only on off then and is are');
const ORDINAL_ENDINGS = wordSet('st nd rd th');
const DAY_LETTERS = wordSet('m t w r f tu th sa su');
const CLOCK_ENDINGS = wordSet("am pm o'clock");
const OPENS_REQUEST = wordSet(
  'remind invite check tell warn let also please add send ping alert then thanks can could it make',
);

const SLIP_TARGETS = ['every', 'next', 'until', 'except', 'other'];
const MONTH_SLIP_TARGETS = ['march', 'april', 'june', 'july'];
const SLIPS_FOR_STARTING = wordSet('staring stating starring');
const NOT_SLIPS = wordSet(`
  text very mother bother otter neat avery emery match marc marco marcy marsh mark jane judy jury tune dune
  junk jule juno avril`);

/** One word outside the spans, with what surrounds it. */
export interface Leftover {
  word: string;
  token: Token;
  /** True when no whitespace precedes the token. */
  glued: boolean;
  /** The word at some distance, or "" where that is taken or read. */
  at: (distance: number) => string;
  kindAt: (distance: number) => Token['kind'] | undefined;
  spanBefore?: Span;
  spanAfter?: Span;
  /** Whether a span that narrows the days stands a few words ahead (1) or back (-1), in the same clause. */
  narrowsNearby: (step: 1 | -1) => boolean;
  repeats: boolean;
  hasDay: boolean;
}

const isIn = (words: ReadonlySet<string>, { at }: Leftover, distance = 0) =>
  words.has(at(distance)) || words.has(`${at(distance)}_${at(distance + 1)}`);

const isNumberAt = ({ at, kindAt }: Leftover, distance: number) =>
  kindAt(distance) === 'digits' && at(distance) !== '';

/** The word at that distance could be a thing that the words before it describe. */
const isNounAt = ({ at, kindAt }: Leftover, distance: number) =>
  kindAt(distance) === 'word' && at(distance) !== '' && !AFTER_PERIOD.has(at(distance));

function isLimiter(leftover: Leftover): boolean {
  const { word, at, repeats, spanBefore } = leftover;
  // "Count the till"
  if (word === 'until' && at(-1) === 'the') return false;
  if ((word === 'odd' || word === 'even') && (PERIODS.has(at(1)) || at(1) === 'numbered')) return true;
  if (isIn(LIMITS_ANY, leftover)) return repeats || !!spanBefore || word === 'unless';
  if (!repeats) return !!spanBefore && word === 'until';
  if (isIn(LIMITS_SERIES, leftover)) return true;
  const goesOn = at(1) !== '' && !(word === 'but' && OPENS_REQUEST.has(at(1)));
  return !!spanBefore && goesOn && isIn(LIMITS_RIGHT_AFTER_SERIES, leftover);
}

/** "During term", "in the summer", "on Easter Sunday". */
function namesUnknownDays(leftover: Leftover): boolean {
  const { word, at, repeats, hasDay, spanBefore } = leftover;
  if (spanBefore?.kind === 'lead' && isIn(MOVABLE_DAYS, leftover)) return !hasDay;
  const continuesSchedule =
    word === 'next' || (!!spanBefore && ['for', 'from', 'this', 'all'].includes(word));
  if (!PLACES_IN_TIME.has(word) && !continuesSchedule) return false;
  const distance = [1, 2, 3, 4, 5].find((ahead) => !FILLS.has(at(ahead))) ?? 1;
  if (repeats) return SEASONS.has(at(distance)) || (at(distance) === 'year' && distance > 1);
  if (hasDay || word === 'for') return false;
  return isIn(MOVABLE_DAYS, leftover, 1) || (word !== 'on' && SEASONS.has(at(distance)));
}

/** "…, term 2 only", "…, summer". */
function trailsSeries(leftover: Leftover): boolean {
  const { word, at, repeats, spanBefore } = leftover;
  if (!repeats || !spanBefore || leftover.kindAt(0) === 'mark') return false;
  const endsInOnly = [1, 2, 3].some(
    (ahead) => at(ahead) === 'only' && at(ahead - 1) && !isNounAt(leftover, ahead + 1),
  );
  return endsInOnly || (SEASONS.has(word) && (!isNounAt(leftover, 1) || SEASONS.has(at(1))));
}

/** "Except Sundays and bank holidays". */
function continuesExclusion({ word, at, kindAt, spanBefore }: Leftover): boolean {
  if (spanBefore?.kind !== 'exclusion' || !['and', 'or', 'nor', '/', '+'].includes(word)) return false;
  return at(1) !== '' && at(1) !== 'i' && kindAt(1) !== 'mark' && !OPENS_REQUEST.has(at(1));
}

/** "In an hour or two", "on the 3rd and 45": one more value, which no rule took into the list. */
function continuesList(leftover: Leftover): boolean {
  const { word, at, spanBefore } = leftover;
  if (!spanBefore || spanBefore.kind === 'lead' || !['and', 'or', '+', '/'].includes(word)) return false;
  const isValue = isNumberAt(leftover, 1) || hasSense(at(1), 'spelled') || hasSense(at(1), 'weekday');
  return isValue && (!isNounAt(leftover, 2) || at(2) === 'to' || ORDINAL_ENDINGS.has(at(2)));
}

/** "Every day at 9, I don't drive Sundays" must not be read as "on Sundays". */
const deniesNearbyDay = ({ word, at, repeats, narrowsNearby }: Leftover) =>
  repeats &&
  ((DENIES_NEXT.has(word) && narrowsNearby(1)) ||
    (DENIES_LAST.has(word) && ['is', 'are', 'a'].includes(at(-1)) && narrowsNearby(-1)));

/** "The first week of each month", "3 weeks out of 4", "2 earlies 2 lates 4 off". */
function countsPeriods(leftover: Leftover): boolean {
  const { word, at, kindAt, repeats } = leftover;
  const counts =
    isNumberAt(leftover, 0) || word === 'last' || hasSense(word, 'ordinal') || hasSense(word, 'spelled');
  const distance = ORDINAL_ENDINGS.has(at(1)) ? 2 : 1;
  if (counts && at(1) === 'off') return !isNounAt(leftover, 2) && kindAt(-1) !== 'mark' && at(-1) !== 'that';
  if (word === 'weeks' && kindAt(1) === 'digits') return repeats;
  const isShare =
    ['in', 'out'].includes(at(distance + 1)) &&
    [2, 3].some(
      (ahead) => isNumberAt(leftover, distance + ahead) || hasSense(at(distance + ahead), 'spelled'),
    );
  return (repeats || isShare) && counts && PERIODS.has(at(distance)) && !isNounAt(leftover, distance + 1);
}

/** "From mid March", "…, August is off". */
function isLooseMonth(leftover: Leftover): boolean {
  const { word, at, repeats, hasDay, spanBefore } = leftover;
  if (['mid', 'early', 'late', 'middle'].includes(word))
    return (repeats || !hasDay) && [1, 2].some((ahead) => hasSense(at(ahead), 'month'));
  return repeats && !!spanBefore && hasSense(word, 'month') && !isNounAt(leftover, 1);
}

/** "Every full moon", but not "thank every volunteer tomorrow". */
function isUnknownRepetition({ word, at, hasDay, repeats, spanBefore }: Leftover): boolean {
  if (word !== 'every' && (word !== 'each' || at(1) === 'other' || at(1) === '')) return false;
  return (!hasDay && !repeats) || hasSense(at(2), 'unit') || (word === 'every' && !!spanBefore);
}

/** "25pm", "at 13:75", "on 31/31". */
function isImpossible({ word, at, kindAt }: Leftover): boolean {
  if (kindAt(0) !== 'digits') return false;
  return (
    CLOCK_ENDINGS.has(at(1)) ||
    (at(-1) === 'at' && word.includes(':')) ||
    (at(-1) === 'on' && word.includes('/'))
  );
}

/** "6pm her time". */
function isUnknownZone({ word, at, spanBefore }: Leftover): boolean {
  const isOwner = ['his', 'her', 'their', 'your', 'server'].includes(word) || word.endsWith("'s");
  return isOwner && at(1) === 'time' && !!spanBefore?.said.times;
}

/** "Lab R 2-5pm": a timetable's letter for a weekday, or the name of the lab. */
function isDayLetter({ token, hasDay, repeats, spanBefore, spanAfter, kindAt }: Leftover): boolean {
  if (hasDay || !DAY_LETTERS.has(token.text.toLowerCase())) return false;
  if (spanAfter?.said.times) return repeats || kindAt(1) === 'digits';
  return repeats && !!spanBefore?.said.times && (!!spanAfter || kindAt(1) === undefined);
}

/** True when the preceding span consumed only the digits of a mistyped token: "May 1oth". */
const endsHalfReadWord = ({ glued, spanBefore, kindAt }: Leftover) =>
  glued && !!spanBefore && kindAt(-1) === 'digits' && kindAt(0) === 'word';

const isSlipFor = (word: string, targets: string[]) =>
  !targets.includes(word) && !NOT_SLIPS.has(word) && !!nearestWord(word, targets);

/** "Ever Monday", "nest week". */
function isSlipBeforeDay({ word, at, spanAfter }: Leftover): boolean {
  const [next = at(1)] = spanAfter?.text.toLowerCase().split(' ') ?? [];
  const namesWeekday = spanAfter?.said.days?.[0]?.type === 'weekday' || !!spanAfter?.said.repeat?.weekdays;
  const isBareDay = namesWeekday
    ? !['on', 'every', 'this', 'next', 'for'].includes(next)
    : ['day', 'week', 'month'].includes(next);
  return isBareDay && (SLIPS_FOR_STARTING.has(word) || isSlipFor(word, SLIP_TARGETS));
}

/** "5 Marck". */
function isSlipForMonth(leftover: Leftover): boolean {
  const { word, at, hasDay } = leftover;
  const besideDay = isNumberAt(leftover, 1) || isNumberAt(leftover, -1) || ORDINAL_ENDINGS.has(at(-1));
  return !hasDay && besideDay && isSlipFor(word, MONTH_SLIP_TARGETS);
}

const isVague = (leftover: Leftover) =>
  isIn(VAGUE, leftover) && (leftover.repeats || !leftover.hasDay || !!leftover.spanBefore);

const SIGNS = [
  isLimiter,
  namesUnknownDays,
  trailsSeries,
  continuesExclusion,
  continuesList,
  deniesNearbyDay,
  countsPeriods,
  isLooseMonth,
  isUnknownRepetition,
  isImpossible,
  isUnknownZone,
  isDayLetter,
  endsHalfReadWord,
  isSlipBeforeDay,
  isSlipForMonth,
  isVague,
];

export const bearsOnSchedule = (leftover: Leftover): boolean => SIGNS.some((shows) => shows(leftover));

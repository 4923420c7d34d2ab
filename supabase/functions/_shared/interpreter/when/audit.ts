// Finds words that bear on the schedule and were not understood. Saving without them would be a guess.
import { hasSense } from '../spans/lexicon.ts';
import { impliesRepeat } from '../spans/select.ts';
import { wordSet } from '../spans/site.ts';
import type { Span, Stretch } from '../spans/span.ts';
import { sentenceOf } from '../spans/words.ts';
import { nearestWord } from '../text/spelling.ts';
import type { Token } from '../text/tokenise.ts';

const LONGEST_QUOTE = 8;

/** Single words and pairs. These limit any plan. */
const LIMITS_ANY = wordSet(
  'unless except excluding excepting apart_from other_than aside_from but_not only_if only_when',
);
/** These limit a series wherever they stand. */
const LIMITS_SERIES =
  wordSet(`until only_on only_in only_during but_only not_on not_in not_during not_when not_if not_over
  not_while not_the term_time termtime school_days school_day school_nights school_night every_other alternate alternating
  odd_weeks even_weeks odd_days even_days odd_months even_months`);
/** These limit a series when they follow its schedule. */
const LIMITS_AFTER_SERIES =
  wordSet(`but bar barring besides minus skip skipping if when whenever while during throughout through
  provided providing depending as_long weather_permitting starting beginning ending starts ends outside or`);

const SEASONS =
  wordSet(`term terms semester trimester holiday holidays hols vacation season summer winter spring autumn fall lent
  ramadan advent easter thanksgiving diwali eid hanukkah passover payday monsoon`);
const MOVABLE_DAYS =
  wordSet(`easter thanksgiving diwali eid holi hanukkah passover payday good_friday black_friday labor_day
  labour_day memorial_day mother's_day mothers_day father's_day fathers_day independence_day bank_holiday my_birthday`);
const PLACES_IN_TIME = wordSet('in during over through throughout after before outside on');
const FILLS = wordSet('the this next my school bank public half uni university college a all');

const VAGUE = wordSet(
  'few_minutes few_hours few_days few_weeks few_months several_days several_weeks several_months night_before day_after week_after next_day following_day following_week',
);
const DENIES_NEXT = wordSet(
  "no not never don't doesn't won't can't isn't nothing holiday vacation cancelled canceled",
);
const DENIES_LAST = wordSet('off closed cancelled canceled holiday free rest skipped');
const PERIODS = wordSet('days week weeks weekend weekends fortnight month months years');
const CLOCK_ENDINGS = wordSet("am pm o'clock");
const SLIP_TARGETS = ['every', 'next', 'until', 'except', 'other'];
const SLIPS_FOR_STARTING = wordSet('staring stating starring');
const MONTH_SLIP_TARGETS = ['march', 'april', 'june', 'july'];
const NOT_SLIPS = wordSet(
  'text very mother bother otter neat match marc marco marcy mark jane judy jury tune dune junk jule juno avril',
);
const OPENS_REQUEST = wordSet(
  'remind invite check tell warn let also please i add send ping alert then thanks can could it make',
);
const STOPS = new Set([',', '.', ';', '!', '?', ')', '\n']);

/** One unread token, with what surrounds it. */
interface Place {
  word: string;
  /** The word at some distance, or "" where that is taken or read. */
  at: (distance: number) => string;
  kindAt: (distance: number) => Token['kind'] | undefined;
  spanBefore?: Span;
  spanAfter?: Span;
  /** Whether a span that narrows the days of a series stands a few words away, in the same clause. */
  daysNearby: { before: boolean; after: boolean };
  repeats: boolean;
  hasDay: boolean;
}

const isIn = (words: ReadonlySet<string>, { at }: Place, distance = 0) =>
  words.has(at(distance)) || words.has(`${at(distance)}_${at(distance + 1)}`);

function isLimiter(place: Place): boolean {
  const { word, repeats, spanBefore } = place;
  // "Count the till"
  if (place.at(-1) === 'the' && word === 'until') return false;
  if (isIn(LIMITS_ANY, place)) return repeats || !!spanBefore || word === 'unless';
  if (!repeats)
    return !!spanBefore && (word === 'until' || (word === 'or' && hasSense(place.at(1), 'spelled')));
  return (
    isIn(LIMITS_SERIES, place) ||
    (!!spanBefore &&
      isIn(LIMITS_AFTER_SERIES, place) &&
      place.at(1) !== '' &&
      !OPENS_REQUEST.has(word === 'but' ? place.at(1) : ''))
  );
}

/** "During term", "in the summer", "on Easter Sunday". */
function namesUnknownDays(place: Place): boolean {
  const { word, at, repeats, hasDay, spanBefore } = place;
  if (spanBefore?.kind === 'lead' && isIn(MOVABLE_DAYS, place)) return !hasDay;
  if (!PLACES_IN_TIME.has(word) && !(spanBefore && ['for', 'from', 'this', 'next', 'all'].includes(word)))
    return false;
  const distance = [1, 2, 3].find((ahead) => !FILLS.has(at(ahead))) ?? 1;
  if (repeats) return SEASONS.has(at(distance)) || (at(distance) === 'year' && distance > 1);
  return (
    !hasDay &&
    word !== 'for' &&
    (isIn(MOVABLE_DAYS, place, 1) || (word !== 'on' && SEASONS.has(at(distance))))
  );
}

/** "Except Sundays and bank holidays". */
const continuesExclusion = ({ word, at, kindAt, spanBefore }: Place) =>
  spanBefore?.kind === 'exclusion' &&
  ['and', 'or', 'nor', '/', '+'].includes(word) &&
  at(1) !== '' &&
  kindAt(1) !== 'mark' &&
  !OPENS_REQUEST.has(at(1));

/** "Every full moon", but not "thank every volunteer tomorrow". */
function isUnknownRepetition({ word, at, hasDay, repeats, spanBefore }: Place): boolean {
  if (word !== 'every' && (word !== 'each' || at(1) === 'other' || at(1) === '')) return false;
  return (!hasDay && !repeats) || (word === 'every' && !!spanBefore);
}

/** "25pm", "13:75". */
function isImpossibleClock({ word, at, kindAt }: Place): boolean {
  if (kindAt(0) !== 'digits') return false;
  return (
    CLOCK_ENDINGS.has(at(1)) ||
    (at(-1) === 'at' && word.includes(':')) ||
    (at(-1) === 'on' && word.includes('/'))
  );
}

const isSlipFor = (word: string, targets: string[]) =>
  !targets.includes(word) && !!nearestWord(word, targets);

/** "Ever Monday", "nest week", "5 marhc". */
function isNearMiss({ word, at, kindAt, spanAfter, hasDay }: Place): boolean {
  if (kindAt(0) !== 'word' || NOT_SLIPS.has(word)) return false;
  const beforeDay =
    spanAfter?.said.days?.[0]?.type === 'weekday' ||
    !!spanAfter?.said.repeat?.weekdays ||
    ['week', 'month', 'day'].includes(at(1));
  const isBare =
    !spanAfter ||
    !['on', 'every', 'this', 'next', 'for'].includes(spanAfter.text.toLowerCase().split(' ')[0] ?? '');
  if (beforeDay && isBare && (SLIPS_FOR_STARTING.has(word) || isSlipFor(word, SLIP_TARGETS))) return true;
  const besideNumber = (kindAt(1) === 'digits' && at(1) !== '') || (kindAt(-1) === 'digits' && at(-1) !== '');
  return !hasDay && besideNumber && isSlipFor(word, MONTH_SLIP_TARGETS);
}

const isVague = (place: Place) =>
  isIn(VAGUE, place) && (place.repeats || !place.hasDay || !!place.spanBefore);

/** "6pm her time". */
const isUnknownZone = ({ word, at, spanBefore }: Place) =>
  !!spanBefore?.said.times &&
  at(1) === 'time' &&
  (['his', 'her', 'their', 'your', 'server'].includes(word) || word.endsWith("'s"));

/** "Every day at 9, I don't work Sundays" and "…, August is off" must not be read as "on Sundays" and "in August". */
function deniesNearbyDay({ word, repeats, daysNearby }: Place): boolean {
  return (
    repeats && ((DENIES_NEXT.has(word) && daysNearby.after) || (DENIES_LAST.has(word) && daysNearby.before))
  );
}

/** "The first week of each month", "3 weeks out of 4". */
function countsPeriods({ word, at, kindAt, repeats }: Place): boolean {
  const distance = kindAt(0) === 'digits' && ['st', 'nd', 'rd', 'th'].includes(at(1)) ? 2 : 1;
  const counts =
    kindAt(0) === 'digits' || word === 'last' || hasSense(word, 'ordinal') || hasSense(word, 'spelled');
  const describes =
    kindAt(distance + 1) === 'word' &&
    !['', 'of', 'out', 'in', 'only', 'on', 'off', 'then', 'and'].includes(at(distance + 1));
  return repeats && counts && PERIODS.has(at(distance)) && !describes;
}

/** The 6 of "at 5pm and 6" or the "Sun" of "Friday at 5 and Sun", where no rule took them into the list. */
function endsList({ word, at, kindAt, spanBefore }: Place): boolean {
  if (!spanBefore || spanBefore.kind === 'lead' || !['and', 'or', '+', '/'].includes(word)) return false;
  const isItem = (kindAt(1) === 'digits' && at(1) !== '') || hasSense(at(1), 'weekday');
  return isItem && (kindAt(2) !== 'word' || ['', 'to', 'st', 'nd', 'rd', 'th'].includes(at(2)));
}

const CHECKS = [
  deniesNearbyDay,
  countsPeriods,
  endsList,
  isUnknownZone,
  isLimiter,
  namesUnknownDays,
  continuesExclusion,
  isUnknownRepetition,
  isImpossibleClock,
  isNearMiss,
  isVague,
];

export function findUnread(
  tokens: readonly Token[],
  spans: readonly Span[],
  taken?: ReadonlySet<number>,
): Stretch[] {
  const schedule = spans.filter(({ latent, alsoCounts }) => !latent || alsoCounts);
  const words = [...sentenceOf(tokens, taken).words];
  for (const span of spans) {
    // A time that was given to the title has been read: "the 3pm train".
    if (schedule.includes(span) || span.kind === 'time') words.fill('', span.from, span.to);
  }
  const endingAt = new Map(schedule.map((span) => [span.to, span]));
  const startingAt = new Map(schedule.map((span) => [span.from, span]));
  const repeats = schedule.some(({ said }) => impliesRepeat(said));
  const hasDay = schedule.some(({ said }) => said.days ?? said.fromNowMin);

  const dayKinds = schedule.filter(({ said }) => said.days ?? said.repeat);
  const narrows = (span?: Span) => !!span && dayKinds.indexOf(span) > 0;
  const spanNear = (index: number, step: number) => {
    const distance = [1, 2, 3, 4].find(
      (away) =>
        !words[index + away * step] ||
        STOPS.has(words[index + away * step] ?? '') ||
        words[index + away * step] === 'to',
    );
    return (
      (distance && (step > 0 ? startingAt.get(index + distance) : endingAt.get(index - distance + 1))) ||
      undefined
    );
  };

  const unread: Stretch[] = [];
  for (const [from, word] of words.entries()) {
    if (word === '' || from < (unread.at(-1)?.to ?? 0)) continue;
    const place: Place = {
      word,
      at: (distance) => words[from + distance] ?? '',
      kindAt: (distance) => tokens[from + distance]?.kind,
      spanBefore:
        endingAt.get(from) ?? (tokens[from - 1]?.kind === 'mark' ? endingAt.get(from - 1) : undefined),
      spanAfter: startingAt.get(from + 1),
      daysNearby: { before: narrows(spanNear(from, -1)), after: narrows(spanNear(from, 1)) },
      repeats,
      hasDay,
    };
    if (!CHECKS.some((check) => check(place))) continue;
    let to = from + 1;
    while (to < from + LONGEST_QUOTE && words[to] && !STOPS.has(words[to] ?? '')) to += 1;
    unread.push({ from, to });
  }
  return unread;
}

import { inDayPart } from '../day-parts.ts';
import { ANCHORED, AND, clause, FIRST_PART, listOf, phrase, PLAIN, same, TO } from '../rule.ts';
import {
  after,
  beforeContentWord,
  endsGlued,
  gluedAt,
  isLabelled,
  lastWord,
  not,
  standsAlone,
  wordAfter,
  wordBefore,
  wordsIn,
  type Site,
} from '../site.ts';
import type { Clock, DayPart, Said, TimeOfDay } from '../values.ts';
import { isBetween } from './number.ts';

const ROUGHLY = 'about|around|round|approximately|roughly|like|say|maybe|exactly|precisely|sharp|~';
const STARTING = 'starting|starts|start|beginning|begins|kicking_off|kicks_off|sharply';
const ENDING = 'ending|ends|end|finishing|finishes|finish';
const RUNNING = 'goes|going|runs|running|lasts|lasting|that_goes|that_runs|that_lasts';

function clockOf(hour: number, minute: number, padded = false): Clock | false {
  if (!isBetween(minute, 0, 59) || !isBetween(hour, 0, minute === 0 ? 24 : 23)) return false;
  return { hour, minute, notation: padded || hour === 0 || hour > 12 ? '24h' : 'bare' };
}

/** 5:30, 17.30 or 17:30:00. */
function punctuated(digits: string, separator: string): Clock | false {
  const [hour = '', minute = '', seconds = '00'] = digits.split(separator);
  const fits = hour.length <= 2 && minute.length === 2 && (separator === ':' || seconds === '00');
  return fits && clockOf(Number(hour), Number(minute), hour.startsWith('0'));
}

/** 530 or 1730. */
function compact(digits: string): Clock | false {
  const fits = isBetween(digits.length, 3, 4) && !digits.includes('.');
  return fits && clockOf(Number(digits.slice(0, -2)), Number(digits.slice(-2)), digits.startsWith('0'));
}

function withMeridiem({ hour, minute, notation }: Clock, meridiem: 'am' | 'pm'): Clock | false {
  if (notation === '12h' || (hour > 12 && meridiem === 'am') || (hour === 0 && meridiem === 'pm'))
    return false;
  return hour < 24 && { hour: (hour % 12) + (meridiem === 'pm' ? 12 : 0), minute, notation: '12h' };
}

function moved({ hour, minute, notation }: Clock, minutes: number): Clock | false {
  if (minute !== 0 || !isBetween(Math.abs(minutes), 1, 30)) return false;
  if (minutes > 0) return { hour, minute: minutes, notation };
  const earlier = notation === 'bare' ? hour - 1 || 12 : (hour + 23) % 24;
  return { hour: earlier, minute: 60 + minutes, notation };
}

const settled = (clock: Clock, part: DayPart) => inDayPart(clock, part) ?? false;
const isRound = (minutes: number) => [5, 10, 20, 25].includes(minutes);
const isOneToOne = (...clocks: Clock[]) =>
  clocks.every(({ hour, minute, notation }) => hour === 1 && minute === 0 && notation === 'bare');
const endsInYear = (site: Site) => isBetween(Number(lastWord(site)), 2001, 2099);
const isBareHour = ({ start, end }: TimeOfDay) => !end && start.notation === 'bare' && start.minute === 0;
/** "Court 5" is a place, but not in "tennis court 5pm". */
function couldBeClock(site: Site): boolean {
  const startsRange = wordAfter(site) === '-' && gluedAt(site.sentence, site.to);
  return !isLabelled(site) || ['am', 'pm', "o'clock", 'ish'].includes(wordAfter(site, startsRange ? 3 : 1));
}

const afterAt = after('at');

/** "At 5 and 2 tickets" ends in a count, not in a time. */
const endsInTime = (site: Site) => !beforeContentWord(site) || Number.isNaN(Number(wordsIn(site).at(-1)));

const FACES = [
  phrase('clock', '<digits>', (digits) => punctuated(digits, ':')).as(PLAIN),
  phrase('clock', '<digits>', (digits) => digits.startsWith('0') && digits.length === 4 && compact(digits))
    .as(PLAIN)
    .where(couldBeClock),
  phrase('clock', '<digits>', (digits) => punctuated(digits, '.') || compact(digits)).where(couldBeClock),
  phrase(
    'clock',
    '<digits>',
    (digits) => digits.length === 2 && digits < '10' && clockOf(Number(digits), 0, true),
  ),
  phrase('hour', '<number>', (hour) => isBetween(hour, 1, 24) && hour).where(couldBeClock),
  phrase('clock', '<hour>', (hour) => clockOf(hour, 0)),
  phrase('minutes', '<spelled>', (minutes) => minutes >= 10 && minutes),
  phrase('minutes', 'oh|o|zero -? <spelled>', (minutes) => minutes < 10 && minutes),
  phrase('clock', '<hour> -? <minutes>', (hour, minute) => clockOf(hour, minute)),
  phrase(
    'clock',
    '<hour> <digits>',
    (hour, digits) => ['00', '15', '30', '45'].includes(digits) && clockOf(hour, Number(digits)),
  ),
  phrase(
    'clock',
    '<hour> :? <digits>',
    (hour, digits) => digits.length === 2 && clockOf(hour, Number(digits)),
  ).where(afterAt),
  phrase('clock', 'oh|zero? <hour> hundred hours?', (hour) => clockOf(hour, 0, true)),
  phrase('clock', 'oh|zero <spelled> <minutes>', (hour, minute) => clockOf(hour, minute, true)).where(
    afterAt,
  ),
  phrase('clock', '<hour> h <digits>', (hour, digits) => hour > 4 && clockOf(hour, Number(digits), true))
    .as(PLAIN)
    .where(endsGlued),
  phrase('clock', '<hour> h|hours', (hour) => clockOf(hour, 0, true)).where(afterAt),
  phrase('clock', '<digits> hours|hour|h', (digits) => {
    const clock =
      punctuated(digits, ':') ||
      (digits.length > 4 ? punctuated(digits, '.') : digits.length === 4 && compact(digits));
    return clock && { ...clock, notation: '24h' };
  })
    .as(PLAIN)
    .where(not(after('for', 'in'))),
];

const SPOKEN = [
  phrase('clock', '12|twelve|12:00|high? noon|midday|mid_day|mid_-_day', () => ({
    hour: 12,
    minute: 0,
    notation: '12h',
  })),
  phrase('clock', '12|twelve|12:00? midnight|mid_night', () => ({ hour: 24, minute: 0, notation: '12h' })),
  phrase('clock', "<clock> '? o'clock|ish|-_ish|sharp|on_the_dot", same).as(PLAIN),
  phrase('clock', '<clock> or_so|exactly|at_the_latest|latest', same),
  phrase('clock', 'half -? past? -? <clock>', (clock) => moved(clock, 30)).as(PLAIN),
  phrase('clock', 'a? quarter|qtr -? past|after -? <clock>', (clock) => moved(clock, 15)).as(PLAIN),
  phrase('clock', 'a? quarter|qtr -? to|of|until|before -? <clock>', (clock) => moved(clock, -15)).as(PLAIN),
  phrase('clock', '<number> minutes|minute? past <clock>', (minutes, clock) => moved(clock, minutes)).as(
    PLAIN,
  ),
  phrase(
    'clock',
    '<number> minutes? after <clock>',
    (minutes, clock) => isRound(minutes) && moved(clock, minutes),
  ).as(PLAIN),
  phrase('clock', '<number> minutes|minute to <clock>', (minutes, clock) => moved(clock, -minutes)).as(PLAIN),
  phrase('clock', '<spelled> to <clock>', (minutes, clock) => isRound(minutes) && moved(clock, -minutes))
    .as(ANCHORED)
    .where(not(after('from', 'between'))),
  phrase('clock', '20 to <clock>', (clock) => clock.notation !== '24h' && moved(clock, -20))
    .as(ANCHORED)
    .where(afterAt),
  phrase('clock', '25 to <clock>', (clock) => moved(clock, -25))
    .as(ANCHORED)
    .where(afterAt),
];

const HALVES_OF_DAY = [
  phrase('clock', '<clock> in_the|:|.? am', (clock) => withMeridiem(clock, 'am')).as(PLAIN),
  phrase('clock', '<clock> in_the|:|.? pm', (clock) => withMeridiem(clock, 'pm')).as(PLAIN),
  phrase('clock', '<clock> a', (clock) => withMeridiem(clock, 'am')).where(endsGlued),
  phrase('clock', '<clock> p', (clock) => withMeridiem(clock, 'pm')).where(endsGlued),
  phrase('clock', '<clock> in_the|at|in|of_a <dayPart>', settled).as(PLAIN),
];

const RANGES_AND_LISTS = [
  phrase(
    'range',
    `<clock> ${TO} ${ROUGHLY}? <clock>`,
    (start, end) => !isOneToOne(start, end) && { start, end },
  ).where((site) => !namesMinutesTo(site) && !(endsInYear(site) && wordsIn(site).includes('until'))),
  phrase('time', '<clock>', (start) => ({ start })),
  phrase('time', 'from|between!? <range>', same),
  phrase('time', 'between! the_hours_of? <clock> and <clock>', (start, end) => ({ start, end })),
  phrase('times', '<time>', listOf),
  phrase('times', `<time> ${AND}|then|,_then|and_then again? at? <times>`, (first, rest) => [first, ...rest])
    .as(FIRST_PART)
    .where(endsInTime),
  phrase(
    'times',
    '<time> ,|/ at? <times>',
    (first, rest) => (rest.length > 1 || !rest.some(isBareHour)) && [first, ...rest],
  )
    .as(FIRST_PART)
    .where(endsInTime),
  phrase('times', '<time> <times>', (first, rest) => {
    const times = [first, ...rest];
    return times.every(({ start }) => start.notation === '12h') && times;
  }),
];

/** "Ten to five" is 4:50, unless it comes after "from". */
function namesMinutesTo(site: Site): boolean {
  const [minutes = '', link] = wordsIn(site);
  if (link !== 'to' || ['from', 'between'].includes(wordBefore(site))) return false;
  return ['five', 'ten', 'twenty'].includes(minutes) || (minutes === '20' && afterAt(site));
}

/** "At 10 to 4" is ten minutes to four, or the hours from ten to four. */
function minutesToOrRange(minutes: number, hour: number): Said | false {
  if ((minutes !== 5 && minutes !== 10) || hour > 12) return false;
  const chips = [`At ${hour - 1 || 12}:${60 - minutes}`, `From ${minutes} to ${hour}`];
  return { doubt: { slot: 'time', question: 'Which do you mean?', chips } };
}

const CLAUSES = [
  clause('time', 'at! <digits> to <hour>', (digits, hour) => minutesToOrRange(Number(digits), hour)),
  clause('time', '<times> onwards?', (times) => ({ times })),
  clause('time', `${STARTING}? at|by|around|from|~! ${ROUGHLY}? <times> onwards?`, (times) => ({ times })),
  clause('time', 'starting|beginning|starts|no_later_than! <times>', (times) => ({ times })),
  clause('time', `for|on|${ROUGHLY} ${ROUGHLY}? <times>`, (times) => ({ times })).where(
    (site) => !['from', 'between'].includes(wordsIn(site)[1] ?? '') || wordsIn(site)[0] !== 'on',
  ),
  clause('time', `${RUNNING}? until|up_until|through! ${ROUGHLY}? <clock>`, (endClock) => ({
    endClock,
  })).where(not(endsInYear)),
  clause('time', `${RUNNING} to! <clock>`, (endClock) => ({ endClock })),
  clause('time', `${ENDING}! at|by|around? <clock>`, (endClock) => ({ endClock })),
  clause('time', 'sometime|anytime? after|past|later_than! <clock>', (clock) => ({ after: clock })),
  clause('time', 'sometime|anytime? before! <clock>', (clock) => ({ before: clock })),
  clause('time', 'at? the? same time|times|timing|timings|hour|hours|day_and_time|time_and_day|slot', () => ({
    sameTime: true,
  })),
  clause('time', 'at|around? this time <date>', (date) => ({ days: [date], fromNowMin: 0 })),
  clause('time', 'to|until! the? end_of_the_day|end_of_day|eod', () => ({
    doubt: {
      slot: 'length',
      question: 'Until what time?',
      chips: ['Until 5pm', 'Until 6pm', 'Until midnight'],
    },
  })).where(standsAlone),
  clause('time', 'until late|whenever', () => ({})),
  clause('length', 'for|lasting? all_day|all_-_day|the_whole_day|all_day_long', () => ({})),
];

export const CLOCK_RULES = [...FACES, ...SPOKEN, ...HALVES_OF_DAY, ...RANGES_AND_LISTS, ...CLAUSES];

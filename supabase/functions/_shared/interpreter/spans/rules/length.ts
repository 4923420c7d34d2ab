import { countOf, formatMinutes } from '../../../time/format.ts';
import { clause, phrase, WEAK } from '../rule.ts';
import {
  after,
  endsGlued,
  lastWord,
  not,
  saidEarlier,
  standsAlone,
  wordAfter,
  wordSet,
  wordsIn,
  type Site,
} from '../site.ts';
import type { Length, Said } from '../values.ts';

const ROUGHLY = 'about|around|approximately|roughly|like|exactly|just|only|at_least|another|maybe|say|~';
const LASTING =
  'for|during|lasting|lasts|lasting_for|lasts_for|takes|taking|runs_for|duration|duration_:|duration_of';

/** "Check in 24 hours before" counts back from something, and not on from now. */
const opensLead = (site: Site) =>
  after('check', 'sign', 'log', 'clock', 'dial', '-')(site) &&
  ['before', 'prior', 'ahead', 'beforehand'].includes(wordAfter(site));

export const MOVING = wordSet(
  'move moved shift bump push pushed bring pull make reschedule postpone delay change',
);
const afterTimer = after('reminder', 'alarm', 'timer', 'alert');
const TOWARDS_EARLIER = wordSet('bring brought pull pulled prepone preponed earlier sooner advance up');
const TOWARDS_LATER = wordSet('push pushed postpone postponed delay delayed');
const ME = wordSet('me');
const FORWARD = wordSet('forward forwards ahead');

const startsRange = (site: Site) =>
  ['-', 'to', 'until'].includes(wordAfter(site)) && site.sentence.tokens[site.to + 1]?.kind === 'digits';

const minutes = (count: number): Length => ({ count, unit: 'minute' });

/** True for a `count` that can stand for minutes without a unit: a multiple of 5, up to 90. */
const isRoundMinutes = (count: number) => count % 5 === 0 && count > 0 && count <= 90;

/** Fractions are kept only where a smaller unit can hold them. */
function times(factor: number, { count, unit }: Length): Length | false {
  const total = factor * count;
  if (unit === 'minute' || Number.isInteger(total)) return { count: total, unit };
  if (unit === 'year') return times(total, { count: 12, unit: 'month' });
  return unit === 'day' && minutes(total * 1440);
}

const MINUTES_IN = { minute: 1, day: 1440, workday: 1440, week: 10_080, month: 43_200, year: 525_600 };

/** Months and years are approximate. */
export const minutesIn = ({ count, unit }: Length): number => Math.ceil(count * MINUTES_IN[unit]);

function lasts(length: Length) {
  const amount = minutesIn(length);
  return length.unit === 'minute' ? { lengthMin: amount, amount } : { lasting: length, amount };
}

const fromNow = (length: Length) =>
  length.unit === 'minute' && { fromNowMin: minutesIn(length), amount: minutesIn(length) };
const lead = (length: Length) => ({ amount: minutesIn(length) });
const later = (shift: Length) => ({ shift, amount: minutesIn(shift) });
const earlier = ({ count, unit }: Length) => later({ count: -count, unit });

/** Half of all people hear "move it forward" as earlier, and half as later. */
function eitherWay(shift: Length): Said {
  const words = shift.unit === 'minute' ? formatMinutes(minutesIn(shift)) : countOf(shift.count, shift.unit);
  const chips = [`${words} earlier`, `${words} later`];
  return { shift, doubt: { slot: 'time', question: 'Earlier or later?', chips } };
}

const goesEarlier = (site: Site) => saidEarlier(site, TOWARDS_EARLIER) && !saidEarlier(site, TOWARDS_LATER);
const goesLater = (site: Site) => saidEarlier(site, TOWARDS_LATER);

const LENGTHS = [
  phrase('unit', 'working|business|work day|days', () => ({ count: 1, unit: 'workday' })).as(WEAK),
  phrase('length', '<number> -|more|full|whole|straight? <unit>', times).where(
    (site) => !wordsIn(site).join('').endsWith('-h'),
  ),
  phrase('length', '<number> m', minutes).where(endsGlued),
  phrase('length', '<number> d', (count) => times(count, { count: 1, unit: 'day' })).where(endsGlued),
  phrase('length', '<number> nights', (count) => times(count, { count: 1, unit: 'day' })),
  phrase('length', 'a|an|another full|whole? <unit>', (unit) => unit),
  phrase('length', 'a? couple of? <unit>', (unit) => times(2, unit)),
  phrase('length', 'a? half|1/2 -? a|an? -? <unit>', (unit) => times(0.5, unit)),
  phrase('length', 'a? quarter|1/4 of? an? hour', () => minutes(15)).as(WEAK),
  phrase('length', 'three_quarters|3_quarters|3/4 of? an? hour', () => minutes(45)).as(WEAK),
  phrase('length', 'a|an? <unit> and a? half', (unit) => times(1.5, unit)),
  phrase('length', 'a|an hour and a quarter', () => minutes(75)).as(WEAK),
  phrase('length', '<number> <unit> and a? half', (count, unit) => times(count + 0.5, unit)),
  phrase('length', '<length> and? <length>', (large, small) => {
    if (large.unit === 'week' && small.unit === 'day')
      return { count: large.count * 7 + small.count, unit: 'day' };
    const whole = large.unit === 'day' ? 1440 : 60;
    const fits = small.unit === 'minute' && small.count < whole && minutesIn(large) % whole === 0;
    return fits && ['day', 'minute'].includes(large.unit) && minutes(minutesIn(large) + small.count);
  }),
  phrase(
    'length',
    '<number> h|hour|hours <number>',
    (hours, rest) => rest % 5 === 0 && rest < 60 && minutes(hours * 60 + rest),
  ).where((site) => standsAlone(site) && !startsRange(site)),
];

const CLAUSES = [
  clause('fromNow', `for! ${ROUGHLY}? <length>`, fromNow).where(afterTimer),
  clause('fromNow', `in|after|within! ${ROUGHLY}? <length> time|'_time|or_so|from_now?`, fromNow).where(
    not(opensLead),
  ),
  clause('fromNow', `for? ${ROUGHLY}? <length> from_now!`, fromNow),
  clause('fromNow', 'right_now|straight_away|right_away|starting_now|starting_from_now|beginning_now', () =>
    fromNow(minutes(0)),
  ),
  // "Remind me in 10"
  clause('fromNow', 'in! <number>', (count) => isRoundMinutes(count) && fromNow(minutes(count))).where(
    (site) => standsAlone(site) && saidEarlier(site, ME),
  ),
  clause('fromNow', 'now', () => fromNow(minutes(0))).as(WEAK),

  clause('length', '<length>', lasts).as(WEAK),
  clause('length', `${LASTING}! ${ROUGHLY}? <length> or_so|straight|in_a_row|only|total|each_time?`, lasts),
  clause('length', `it|that? will|should|to last|take|be! for? ${ROUGHLY}? <length> long?`, lasts),
  clause('length', `and last! for? ${ROUGHLY}? <length>`, lasts),
  clause('length', 'for? <length> -? long|in_a_row|straight!', lasts),
  clause('length', 'for! the next|coming <unit>', lasts),
  clause('length', 'for! the? next|coming|following|first <length>', lasts).where(
    (site) => lastWord(site) !== 'nights',
  ),

  clause(
    'lead',
    `${ROUGHLY}? <length> before|beforehand|ahead|ahead_of|ahead_of_time|prior|prior_to|in_advance|in_advance_of|early!`,
    lead,
  ),
  clause('lead', "with? <length> '? notice|warning|heads_up|heads_-_up!", lead),
  clause('lead', 'for <length> before|prior|prior_to|ahead_of!', lead).where(afterTimer),
  clause('lead', 'the <unit> before!', lead),
  // "Tell me 20 before"
  clause(
    'lead',
    '<number> before|beforehand|ahead|prior!',
    (count) => isRoundMinutes(count) && lead(minutes(count)),
  ).where(after(...'me check weather rain snow forecast alert warning it that do'.split(' '))),
  clause('lead', `${ROUGHLY}? <length> after|afterwards!`, (length) => ({
    amount: -minutesIn(length),
  })).where(not(after('for', 'every'))),

  clause('shift', 'by? <length> later|back!', later),
  clause('shift', 'by? <length> earlier|sooner!', earlier),
  clause('shift', 'back|later! by? <length>', later).where(
    (site) => wordAfter(site) !== 'from' || saidEarlier(site, MOVING),
  ),
  clause('shift', 'out|on! by? <length>', later).where(goesLater),
  clause('shift', 'earlier! by? <length>', earlier),
  clause('shift', 'up! by? <length>', earlier).where(
    (site) => saidEarlier(site, MOVING) || site.to === site.sentence.words.length,
  ),
  clause('shift', 'by|forward|forwards|forward_by! <length>', earlier).where(goesEarlier),
  clause('shift', 'forward|forwards|ahead! by? <length>', later).where(goesLater),
  clause('shift', 'forward|forwards|ahead! by? <length>', eitherWay),
  clause('shift', 'by? <length> forward|forwards!', earlier).where(goesEarlier),
  clause('shift', 'by? <length> forward|forwards!', eitherWay),
  clause('shift', 'by! <length>', eitherWay).where((site) => saidEarlier(site, FORWARD) && !goesLater(site)),
  clause('shift', 'by! <length>', later),
];

export const LENGTH_RULES = [...LENGTHS, ...CLAUSES];

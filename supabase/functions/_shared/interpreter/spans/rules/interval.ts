// How often: "daily", "every 3 weeks", "twice a month", "4 on, 4 off".
import { DAILY, EVERY, EVERY_OTHER, ONE_DAY, ONE_MONTH, ONE_WEEK, ONE_YEAR, scaled } from '../repeats.ts';
import { clause, phrase, same } from '../rule.ts';
import { after, not, wordsIn, type Site } from '../site.ts';
import type { Length, Repeat, Said } from '../values.ts';
import { isBetween } from './number.ts';

const ALL_DAYS = 'all_days|all_7_days|all_seven_days|every_day_of_the_week|each_day_of_the_week';

const FREQUENCIES: [string, Length][] = [
  ['half_hourly|half_-_hourly', { count: 30, unit: 'minute' }],
  ['hourly', { count: 60, unit: 'minute' }],
  ['daily|everyday', ONE_DAY],
  ['weekly|everyweek', ONE_WEEK],
  ['biweekly|bi_weekly|bi_-_weekly|fortnightly', scaled(2, ONE_WEEK)],
  ['monthly|everymonth', ONE_MONTH],
  ['quarterly', scaled(3, ONE_MONTH)],
  ['half_yearly|half_-_yearly|semiannually|semi_annually|semi_-_annually', scaled(6, ONE_MONTH)],
  ['yearly|annually|annual|per_annum', ONE_YEAR],
];

const every = (length: Length): Repeat =>
  length.unit === 'minute' ? { stepMin: length.count } : { every: length };

/** "Six-weekly", "four hourly". "Two daily" counts tablets. */
const multiple = (count: number, length: Length) =>
  length.unit !== 'day' && isBetween(count, 2, 12) && scaled(count, length);

function often(count: number, per: Length): Repeat | false {
  if (count === 1) return every(per);
  if (per.unit === 'minute') return every(scaled(1 / count, per));
  if (per.unit === 'week' && count === 7) return DAILY;
  return isBetween(count, 2, 48) && { every: per, often: { count, unit: per.unit } };
}

const daysIn = ({ count, unit }: Length) => (unit === 'week' ? count * 7 : count * Number(unit === 'day'));

function rota(on: number, onUnit: Length = ONE_DAY, off: number, offUnit: Length = onUnit): Repeat | false {
  const cycle = { on: daysIn(scaled(on, onUnit)), off: daysIn(scaled(off, offUnit)) };
  return isBetween(cycle.on, 1, 90) && isBetween(cycle.off, 1, 90) && { rota: cycle };
}

const saysQuarter = (site: Site) =>
  wordsIn(site).some((word) => word.startsWith('quarter')) && !wordsIn(site).includes('hour');

const twoMeanings = (word: string, chips: string[]) => (): Said => ({
  repeat: {},
  doubt: { slot: 'days', question: `“${word}” can mean two things. Which is it?`, chips },
});

const INTERVALS = [
  ...FREQUENCIES.map(([words, length]) => phrase('frequency', words, () => length)),
  phrase('frequency', '<number> - <frequency>', multiple),
  phrase('frequency', '<spelled> <frequency>', multiple).where(not(after('at'))),
  phrase('interval', '<frequency>', same),
  phrase('interval', 'on a|an <frequency> basis!', same),
  phrase('interval', `${EVERY}! <unit>`, same),
  phrase('interval', `${EVERY}|once_in! <length>`, same),
  phrase('interval', 'all! <length>', (length) => length.unit !== 'day' && length),
  phrase('interval', `on? ${EVERY_OTHER}! <unit>`, (unit) => scaled(2, unit)),
  phrase('interval', `${EVERY}! <ordinal> <unit>`, (count, unit) => count > 1 && scaled(count, unit)),
  phrase('interval', `${EVERY}|once_a|once_per! quarter`, () => scaled(3, ONE_MONTH)),
  phrase('interval', 'at|in|with? <length> intervals!', same),
  phrase('interval', `on|for? ${ALL_DAYS}!`, () => ONE_DAY),
  phrase('repeat', '<interval>', (length) => ({ every: length, quarterly: true })).where(saysQuarter),
  phrase('repeat', '<interval>', every),
];

const COUNTS = [
  phrase('howOften', 'once', () => 1),
  phrase('howOften', 'twice', () => 2),
  phrase('howOften', 'thrice', () => 3),
  phrase('howOften', '<number> times|time|x|×', same),
  phrase('repeat', '<howOften> a|an|per|each|every|/|in_a! <unit>', often),
  phrase('repeat', '<howOften> -? <frequency>', often),
  phrase('repeat', '<number> days|day|nights|mornings|evenings a|per|each|every|/|in_a! <unit>', often),
  phrase('repeat', 'semimonthly|semi_monthly|semi_-_monthly', () => often(2, ONE_MONTH)),
  // Indian English
  phrase('repeat', '<frequency> once', (per) => often(1, per)),
  phrase('repeat', '<frequency> twice', (per) => often(2, per)),
  phrase('repeat', '<frequency> thrice', (per) => often(3, per)),
];

const ROTAS = [
  phrase('repeat', '<number> <unit>? -? on! ,|/|-|and|then|,_then? <number> <unit>? -? off', rota),
  phrase('repeat', '<number> nights|shifts on! ,|/|and|then? <number> nights|days? off', (on, off) =>
    rota(on, ONE_DAY, off),
  ),
  phrase('repeat', '<length> on! ,|and|then|,_then? <length> off', (on, off) => rota(1, on, 1, off)),
  phrase('repeat', 'a? <unit> on! ,|/|and? a? <unit> off', (on, off) => rota(1, on, 1, off)),
];

const AMBIGUOUS = [
  clause(
    'repeat',
    'bimonthly|bi_monthly|bi_-_monthly',
    twoMeanings('Bimonthly', ['Every 2 months', 'Twice a month']),
  ),
  clause(
    'repeat',
    'biannually|bi_annually|bi_-_annually|biyearly|bi_-_yearly',
    twoMeanings('Biannually', ['Every 6 months', 'Every 2 years']),
  ),
];

export const INTERVAL_RULES = [...INTERVALS, ...COUNTS, ...ROTAS, ...AMBIGUOUS];

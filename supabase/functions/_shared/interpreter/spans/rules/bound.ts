// Where a series, or a plan of several days, starts and ends.
import { hasSense } from '../lexicon.ts';
import { DAILY } from '../repeats.ts';
import { clause, PLAIN, WEAK } from '../rule.ts';
import { after, beforeContentWord, countsSomething, isPossessive, not, wordsIn, type Site } from '../site.ts';
import type { Days, Said } from '../values.ts';
import { offset, TODAY } from '../days.ts';
import { isBetween } from './number.ts';

const STARTING =
  'starting|starts|start|started|beginning|begins|begin|commencing|commences|effective|kicking_off|kicks_off|resumes|resuming|starts_back|starting_back';
const SEASON = 'term|semester|season|course|league|block|contract';
const FIRST_ONE = 'first|next|1_st';
const ENDING =
  'ending|ends|end|finishing|finishes|finish|stopping|stops|stop|wraps_up|wrapping_up|concludes|concluding';
const UNTIL = 'until|up_until|up_to|upto|from_now_until|from_now_to|now_until';
const THROUGH =
  'through|through_to|through_until|from_now_through|now_through|up_to_and_including|until_and_including';
const ONE = 'one|session|class|lesson|day|day_back|night|time|date|meeting|shift|dose|payment|occurrence';
const SESSIONS =
  'times|occurrences|sessions|classes|lessons|visits|appointments|meetings|doses|payments|treatments|reminders|repeats|installments|instalments';

const startsOn = (start: Days): Said | false => start.type !== 'range' && { start };
const through = (days: Days): Said => ({ end: { days } });

/** "Until the end of the week" takes the whole of it. "Until next week" stops short. */
const namesEnd = (site: Site) => wordsIn(site).includes('end');
const counted = (count: number): Said | false => isBetween(count, 0, 100_000) && { count };

/** "The next 3 weekends" has six days, and "the next 3 weekdays" three. */
function countedDays(count: number, weekdays: number[]): Said | false {
  return (
    isBetween(count, 1, 1000) && {
      repeat: { weekdays },
      count: weekdays.length === 5 ? count : count * weekdays.length,
    }
  );
}

/** Not the verb of "remind me to finish by Friday", nor the noun of "the end of June". */
const endsSeries = not(after('to', 'the', 'bus'));

const followsStart = ({ sentence, from }: Site) =>
  sentence.words.slice(Math.max(0, from - 8), from).some((word) => word === 'from' || word === 'starting');

const opensClause = after(',', '.', ';', '(', '-', 'and', 'am', 'pm');

const BOUNDS = [
  clause('bound', `${STARTING}! on|from|in|with|at|as_of|:? <days> onwards|onward?`, startsOn),
  clause(
    'bound',
    `${STARTING}! on|from? <period>`,
    (period) => period.type === 'range' && { start: period.from, end: { days: period.to } },
  ).where((site) => !wordsIn(site).some((word) => word === 'until' || word === 'through')),
  clause('bound', `${STARTING}|from! from? tonight`, () => ({ start: TODAY, dayParts: ['night'] })),
  clause('bound', `${STARTING}|from! from? this <dayPart>`, (part) => ({ start: TODAY, dayParts: [part] })),
  clause(
    'bound',
    'from|since|as_of|as_from|wef|with_effect_from! <days> onwards|onward|forward|on?',
    startsOn,
  ).where(not(isPossessive)),
  clause('bound', `the? ${SEASON} ${STARTING}! on? <days>`, startsOn).inSeries().where(opensClause),
  clause('bound', `the? ${SEASON} ${ENDING}! on|in? <days>`, through).where(opensClause),
  clause('bound', '<days> onwards|onward!', startsOn),
  clause('bound', 'but? not starting? until|before! <days>', startsOn),
  clause('bound', 'but? not after|beyond|past! <days>', through),
  clause('time', `${STARTING}|from! at|from? <clock> on? <date>`, (clock, start) => ({
    start,
    times: [{ start: clock }],
  }))
    .where(({ sentence }) => sentence.words.some((word) => ['hours', 'minutes', 'hourly'].includes(word)))
    .inSeries(),
  clause(
    'bound',
    `with? the? ${FIRST_ONE} ${ONE}|one's! is|being|will_be|:? on? <date>`,
    startsOn,
  ).inSeries(),
  clause('bound', 'with? the|his|her|my|our? first|next! <word> is|being|will_be|:? on? <date>', (_, date) =>
    startsOn(date),
  )
    .inSeries()
    .where(opensClause),
  clause('bound', 'with? the? last|final! <word> is|being|will_be|:? on? <date>', (_, date) => through(date))
    .inSeries()
    .where(opensClause),
  clause('bound', 'next|first! on|due|is|due_on <date>', startsOn).inSeries(),
  clause('bound', 'the? next|first! is|being|will_be|:? on? <date>', startsOn).inSeries().where(opensClause),
  clause('bound', `${STARTING}? after! <days>`, (days) => ({ start: offset(days, 1) })).where(
    not(isPossessive),
  ),

  clause('bound', `only? ${UNTIL}! <days>`, through).where(namesEnd),
  clause('bound', `only? ${UNTIL}! <days>`, (days) => ({ end: { days, short: true } })).where(
    not(isPossessive),
  ),
  clause('bound', `${UNTIL}! <days> inclusive|included|(_inclusive_)`, through),
  clause('bound', `only? ${THROUGH}! <days> inclusive?`, through),
  clause('bound', `${ENDING}! on|by|at|in|after|:? <days>`, through).where(endsSeries),
  clause('bound', `with? the? last|final ${ONE}|one's! is|being|will_be|:? on? <date>`, through),
  clause('bound', 'to <days>', through)
    .inSeries()
    .where((site) => !beforeContentWord(site) && followsStart(site)),
  clause('bound', 'before! <days>', (days) => ({ end: { days: offset(days, -1), deadline: true } })).where(
    not(isPossessive),
  ),
  clause(
    'bound',
    'forever|indefinitely|ongoing|until_further_notice|until_i_say_stop|until_i_cancel',
    () => ({ end: null }),
  ).inSeries(),
  clause('bound', 'just_once|only_once|once_only|one_time_only', () => ({ count: 1 })),
  clause('bound', 'once|one_off|one_-_off', () => ({ count: 1 })).as(WEAK),
  clause('bound', 'with? no end date?', () => ({ end: null })),

  clause(
    'bound',
    `for|a_total_of|for_a_total_of|only|just? the_next|next? <number> more? ${SESSIONS} in_total|total|in_all|only|altogether?`,
    counted,
  )
    .as(PLAIN)
    .inSeries(),
  clause('bound', `for? a? block|course|pack|series of <number> ${SESSIONS}?`, counted).as(PLAIN).inSeries(),
  clause('bound', `${ENDING} after! <number> more? ${SESSIONS}?`, counted),
  clause('bound', `${ENDING} after|in! <length>`, (lasting) => lasting.unit !== 'minute' && { lasting }),
  clause(
    'bound',
    'for|repeat|repeated|repeating|repeat_it!? <number> more? times in_total|total|only?',
    counted,
  ),
  clause('bound', '<number> in_total|total|in_all|of_them|x', counted).as(PLAIN).inSeries(),
  clause('bound', 'x|× <number>', counted).as(PLAIN).inSeries(),
  clause('bound', 'x|× <length>', (lasting) => lasting.unit !== 'minute' && { lasting })
    .as(PLAIN)
    .inSeries(),
  clause('repeat', 'for|on? the? next|coming|for! <number> <pluralWeekdays>', countedDays),
  clause('repeat', 'for|on? <number> consecutive|straight! <pluralWeekdays>', countedDays),
  clause('repeat', 'for? <number> <pluralWeekdays> in_a_row|running!', countedDays),
  clause('repeat', 'for|for_the_next|the_next! <number> <pluralDayPart>', (count, part) => ({
    repeat: DAILY,
    dayParts: [part],
    count,
  })).where((site) => wordsIn(site).includes('next') || !wordsIn(site).includes('nights')),
];

const LATER_DAY = [
  clause('time', 'to|-! <date> ,? at? <clock>', (days, endClock) => ({ end: { days }, endClock })).where(
    followsTime,
  ),
  clause('time', `${UNTIL}|to! <clock> on? <date>`, (endClock, days) => ({ end: { days }, endClock })).where(
    (site) => followsTime(site) && followsDay(site) && !countsSomething(site),
  ),
  clause('time', 'to! <clock>', (endClock) => endClock.notation !== 'bare' && { endClock }).where(
    followsTime,
  ),
  clause(
    'date',
    'from|on? <date> at|from? <range> on? <date>',
    (first, { start, end }, last) =>
      (first.type === last.type || last.type === 'tomorrow') && {
        days: [first],
        times: [{ start }],
        end: { days: last },
        endClock: end,
      },
  ),
  clause('time', 'at|from? <range> the? next|following day|morning', (time) => ({ times: [time] })).as(PLAIN),
];

function followsDay({ sentence, from }: Site): boolean {
  const namesDay = (word: string) =>
    hasSense(word, 'weekday') ||
    hasSense(word, 'pluralWeekday') ||
    hasSense(word, 'month') ||
    ['today', 'tonight', 'tomorrow', 'st', 'nd', 'rd', 'th'].includes(word);
  return sentence.words.slice(Math.max(0, from - 6), from).some(namesDay);
}

/** A start time stands a few words back, as in "from 6pm on Friday to 2pm on Sunday". */
function followsTime({ sentence, from }: Site): boolean {
  return sentence.words
    .slice(Math.max(0, from - 5), from)
    .some(
      (word) => ['am', 'pm', 'noon', 'midnight'].includes(word) || (word.length > 3 && word.includes(':')),
    );
}

export const BOUND_RULES = [...BOUNDS, ...LATER_DAY];

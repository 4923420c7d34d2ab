// Repetition on days of the week, and the clauses that any repetition can stand in.
import { DAILY, EVERY, EVERY_OTHER, ONE_DAY, ONE_WEEK, scaled } from '../repeats.ts';
import { clause, phrase, PLAIN, WEAK } from '../rule.ts';
import { firstWord, not, standsAlone, wordAfter, wordBefore, type Site } from '../site.ts';
import type { DayPart, Repeat, Said } from '../values.ts';
import { WEEKEND, WORKING_DAYS } from './day-set.ts';
import { isBetween } from './number.ts';

const REPEATING = 'repeat|repeats|repeating|repeated|recurring|recurs|reoccurring|reoccuring|recuring';

const repeating = (repeat: Repeat): Said => ({ repeat });
const during = (repeat: Repeat, dayParts: DayPart[]): Said => ({ repeat, dayParts });
const everyDays = (count: number): Repeat => ({ every: scaled(count, ONE_DAY) });
const everyWeeks = (count: number, weekdays: number[]): Repeat => ({
  every: scaled(count, ONE_WEEK),
  weekdays,
});

/** "Mon-Fri" and "mon wed fri" are timetables. "Friday to Sunday" is more often one trip. */
function timetable(weekdays: number[]): Said | false {
  const isRun = weekdays.every((day, index) => day === ((weekdays[0] ?? 0) + index) % 7);
  return weekdays.length >= (isRun && weekdays.includes(6) ? 5 : 3) && repeating({ weekdays });
}

const isOneWorkday = (site: Site) =>
  wordBefore(site) === 'a' && firstWord(site).startsWith('work') && standsAlone(site);
const hasNoOwnTime = (site: Site) => !['at', 'from'].includes(wordAfter(site));

const WEEKLY = [
  phrase('repeat', `${EVERY}! <weekdays>`, (weekdays) => everyWeeks(1, weekdays)),
  phrase('repeat', `${EVERY_OTHER}! weekday|workday`, () => ({ every: { count: 2, unit: 'workday' } })),
  phrase('repeat', `${EVERY_OTHER}! <weekdays>`, (weekdays) => everyWeeks(2, weekdays)),
  phrase('repeat', `${EVERY}! <ordinal> weekend`, (count) => count > 1 && everyWeeks(count, WEEKEND)),
  phrase('repeat', `${EVERY}! second|2_nd <weekdays>`, (weekdays) => ({ weekdays, everySecond: true })),
  phrase(
    'repeat',
    `${EVERY}! <number> <pluralWeekday>`,
    (count, day) => isBetween(count, 2, 12) && everyWeeks(count, [day]),
  ),
  phrase('repeat', `${EVERY}! <ordinal> <weekday>`, (count, day) => count > 5 && everyWeeks(count, [day])),
  phrase('repeat', 'all? <pluralWeekdays>', (weekdays) => ({ weekdays })),
];

const CLAUSES = [
  clause(
    'repeat',
    `${REPEATING}|always|only|just|but_only!? on|at!? <repeat> only|thereafter|after_that?`,
    repeating,
  ),
  clause('repeat', `that|which|to|that_is|and ${REPEATING}! it|this? on? <repeat>`, repeating),
  clause('repeat', 'for|of|during <repeat>', repeating),
  clause('repeat', 'only|but_only? on|from!? <weekdays> only?', timetable).where(not(isOneWorkday)),
  clause('repeat', 'on!? <weekday> / <weekday>', (...weekdays) => repeating({ weekdays })).as(PLAIN),
  clause('repeat', `${REPEATING}|on_repeat|regularly`, () => repeating({})).as(WEAK),
];

const IN_SERIES = [
  clause('dayPart', 'in_the! <pluralDayPart>', (part) => ({ dayParts: [part] })),
  clause('repeat', 'including|incl|inc|even! .? on|at? <weekdays>', (alsoOn) => repeating({ alsoOn })),
  clause('repeat', 'on? <weekdays> too|included|as_well|also!', (alsoOn) => repeating({ alsoOn })).where(
    hasNoOwnTime,
  ),
  clause('repeat', 'only? during|in! the work|working? week', () => repeating({ weekdays: WORKING_DAYS })),
  clause('repeat', 'on_the_hour|at_the_top_of_the_hour', () => repeating({ pastHour: 0 })),
  clause('repeat', 'on_the_half_hour|at_half_past', () => repeating({ pastHour: 30 })),
  clause('repeat', 'at quarter past the_hour?', () => repeating({ pastHour: 15 })),
  clause(
    'repeat',
    'at! <number> minutes? past the_hour?',
    (pastHour) => isBetween(pastHour, 1, 59) && repeating({ pastHour }),
  ),
].map((rule) => rule.inSeries());

const WITH_DAY_PARTS = [
  clause('repeat', 'for|only? on!? <repeat> <dayParts>', during),
  clause('repeat', 'for|only? on!? <weekdays> <pluralDayPart>', (weekdays, part) =>
    during({ weekdays }, [part]),
  ).as(PLAIN),
  clause('repeat', `for? ${EVERY}! <dayParts>`, (parts) => during(DAILY, parts)),
  clause('repeat', `on? ${EVERY_OTHER}! <dayParts>`, (parts) => during(everyDays(2), parts)),
  clause('repeat', `${EVERY}! <ordinal> <dayPart>`, (count, part) => during(everyDays(count), [part])),
  clause('repeat', 'in_the!? <pluralDayPart>', (part) => during(DAILY, [part])),
  clause('repeat', 'nightly|everynight', () => during(DAILY, ['night'])),
  clause('repeat', 'on|every|each!? weeknight|weeknights|week_nights', () =>
    during({ weekdays: WORKING_DAYS }, ['night']),
  ),
];

export const REPETITION_RULES = [...WEEKLY, ...CLAUSES, ...IN_SERIES, ...WITH_DAY_PARTS];

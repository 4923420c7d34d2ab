// A series in plain words, which the interpreter can read back.
import type { Series } from '../schemas/item.ts';
import {
  capitalised,
  countOf,
  formatDayTime,
  formatTime,
  joinWords,
  MONTHS,
  ordinal,
  zoneName,
  type DateStyle,
} from '../time/format.ts';
import { DAY, localOf, midnightOf, timeOf, wallOf } from '../time/local.ts';
import { instantToWall, isoOf, toInstant, toLastInstant, toLocal } from '../time/zone.ts';
import { skippedStarts } from './expand.ts';
import { dailyTimes, wallFinder, withDaysOf } from './pattern.ts';
import { lastEndOf, rotasIn, type Rota } from './rota.ts';
import { isSubDaily, parseRule, type Rule } from './rule.ts';
import { ruleWords } from './rule-words.ts';
import type { Finder } from './search.ts';
import { missingDays, unclamped } from './short-months.ts';
import { firstWallOf, intendedWall } from './starts.ts';

const MOST_LISTED_SKIPS = 4;

/** What the clauses of one description share. All times are on the series' wall clock. */
interface Subject {
  series: Series;
  rule: Rule;
  style: DateStyle;
  start: number;
  wallFrom: Finder;
}

interface Reader {
  timeZone: string;
  now: number;
}

const zoneWords = ({ timeZone }: Series, reader?: Reader): string =>
  reader && reader.timeZone !== timeZone ? ` ${zoneName(timeZone)} time` : '';

/** "30 June", or "30 June 2028 at 5:00 PM". */
function dateWords(wall: number, style: DateStyle, withTime: boolean): string {
  const date = new Date(wall);
  const year = String(date.getUTCFullYear());
  const words = [date.getUTCDate(), MONTHS[date.getUTCMonth()]];
  if (!style.today.startsWith(year)) words.push(year);
  if (withTime) words.push('at', formatTime(timeOf(localOf(wall)), style.clock24));
  return words.join(' ');
}

const isFirstOfDay = (wallFrom: Finder, wall: number) => wallFrom(midnightOf(wall)) >= wall;
const isLastOfDay = (wallFrom: Finder, wall: number) => wallFrom(wall + 1) >= midnightOf(wall) + DAY;

/** Said when the rule alone would suggest another first occurrence. */
function startClause({ rule, style, start, wallFrom }: Subject, nowWall: number | undefined): string | null {
  const today = wallOf(style.today);
  const setsTheTimes = isSubDaily(rule) && !(rule.byHour && dailyTimes(rule, start));
  if (!setsTheTimes) {
    const setsTheDays = rule.interval > 1 && !isSubDaily(rule);
    if (start < today || (!setsTheDays && wallFrom(nowWall ?? today + DAY) >= start)) return null;
  }
  return `starting ${dateWords(start, style, setsTheTimes || !isFirstOfDay(wallFrom, start))}`;
}

function endClause({ series, rule, style, wallFrom }: Subject): string | null {
  if (rule.count) return countOf(rule.count - skippedStarts(series).length, 'time');
  const until = series.until ?? rule.until;
  if (!until) return null;
  const wall = instantToWall(toLastInstant(until, series.timeZone), series.timeZone);
  return `until ${dateWords(wall, style, !isLastOfDay(wallFrom, wall))}`;
}

function skipClause({ series, style, wallFrom }: Subject): string | null {
  const today = toInstant(style.today, series.timeZone);
  const runs: { from: number; to: number }[] = [];
  for (const at of skippedStarts(series).filter((start) => start >= today)) {
    const wall = intendedWall(series, at);
    const run = runs.at(-1);
    if (run && wallFrom(run.to + 1) === wall) run.to = wall;
    else runs.push({ from: wall, to: wall });
  }
  if (runs.length === 0) return null;

  const listed = runs.slice(0, MOST_LISTED_SKIPS).map(({ from, to }) => {
    const withTime = !isFirstOfDay(wallFrom, from) || !isLastOfDay(wallFrom, to);
    const ends = new Set([from, to].map((wall) => dateWords(wall, style, withTime)));
    return [...ends].join(' to ');
  });
  if (runs.length > listed.length) listed.push('some later dates');
  return `except ${joinWords(listed)}`;
}

/**
 * "Second Monday of each month at 7:00 PM, until 30 June", on the clock of the series' own zone.
 * With a reader, it names a zone that is not theirs, and knows whether today's occurrence is still to come.
 */
export function describeSeries(series: Series, style: DateStyle, reader?: Reader): string {
  const { timeZone } = series;
  const zone = zoneWords(series, reader);
  if (!series.rrule) return formatDayTime(toLocal(Date.parse(series.startAt), timeZone), style) + zone;

  const rule = parseRule(series.rrule);
  const start = firstWallOf(series);
  const subject = { series, rule, style, start, wallFrom: wallFinder(rule, start) };
  const clauses = [
    capitalised(ruleWords(rule, start, style.clock24, zone)),
    startClause(subject, reader && instantToWall(reader.now, timeZone)),
    endClause(subject),
    skipClause(subject),
  ];
  return clauses.filter(Boolean).join(', ');
}

/** A rota is checked against the first day of a run, so one is always named while there is one ahead. */
function runClause({ series, style, start, wallFrom }: Subject): string | null {
  let opens = wallFrom(Math.max(start, wallOf(style.today)));
  while (wallFrom(opens - DAY) < opens) opens = wallFrom(opens + 1);
  if (opens === start) return `starting ${dateWords(start, style, false)}`;
  const isPastEnd = series.until && opens > instantToWall(Date.parse(series.until), series.timeZone);
  return isPastEnd ? null : `next run from ${dateWords(opens, style, false)}`;
}

function describeRota({ parts, daysOn, daysOff, wallFrom }: Rota, style: DateStyle, reader?: Reader): string {
  const end = lastEndOf(parts);
  const exceptions = parts.flatMap((part) => part.exceptions);
  const series = { ...parts[0], until: end < Infinity ? isoOf(end) : null, exceptions };
  const start = firstWallOf(series);
  const subject: Subject = {
    series,
    rule: { freq: 'DAILY', interval: daysOn + daysOff },
    style,
    start,
    wallFrom,
  };
  const clauses = [
    `${countOf(daysOn, 'day')} on, ${countOf(daysOff, 'day')} off`,
    `at ${formatTime(timeOf(localOf(start)), style.clock24)}${zoneWords(series, reader)}`,
    runClause(subject),
    endClause(subject),
    skipClause(subject),
  ];
  return clauses.filter(Boolean).join(', ');
}

/** One group of `schedulesIn`. A rota reads "4 days on, 4 days off, at 7:00 PM, starting 19 October". */
export function describeSchedule(parts: [Series, ...Series[]], style: DateStyle, reader?: Reader): string {
  const [rota] = rotasIn(parts);
  return rota ? describeRota(rota, style, reader) : describeSeries(parts[0], style, reader);
}

/** What a series does in months that lack its day. */
export function seriesNotes(series: Series): string[] {
  if (!series.rrule) return [];
  const saved = withDaysOf(
    parseRule(series.rrule),
    instantToWall(Date.parse(series.startAt), series.timeZone),
  );
  const plain = unclamped(saved);
  const days = joinWords(missingDays(plain ?? saved).map(ordinal), 'or');
  if (plain && days) {
    return plain.freq === 'YEARLY' && plain.byMonth?.[0] === 2
      ? ['In years with no 29 February, it falls on 28 February.']
      : [`In a month with no ${days}, such as February, it falls on the last day.`];
  }
  if (days && !saved.bySetPos) return [`The ${days} is left out in a month that has none.`];
  const needsFifth = saved.freq === 'MONTHLY' && saved.byDay?.some((day) => day.nth === 5);
  return needsFifth ? ['Only some months have a fifth one.'] : [];
}

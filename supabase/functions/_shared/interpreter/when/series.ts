// Repeating plans: the strands of every timing, cut to the bounds that they share.
import { formatRule } from '../../recurrence/rule.ts';
import { lastMatchBefore } from '../../recurrence/starts.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { Schedule } from '../../schemas/tools.ts';
import { DAY, localOf, midnightOf, MINUTE } from '../../time/local.ts';
import type { Repeat, Timing } from '../spans/values.ts';
import { ask } from './ask.ts';
import { resolveBounds, endOfDay, type Bounds } from './bounds.ts';
import { dateOfDay, plus, rangeOf, type Run } from './calendar.ts';
import { buildDayRules } from './day-rules.ts';
import { inCalendar } from './days.ts';
import { defined } from './lists.ts';
import { patternOf } from './pattern.ts';
import type { Request } from './starts.ts';
import { checkStep, dailyStarts, steadySteps } from './steps.ts';
import { strandsOf, type Strand } from './strands.ts';

const MOST_COUNTED = 10_000;
const MOST_SKIPPED_RUNS = 60;

export type RepeatingTiming = Timing & { repeat: Repeat };

interface BoundStrand extends Strand, Pick<Bounds, 'to' | 'skip'> {
  first: number;
}

export function tooManyRules(): never {
  return ask('days', `That takes more than ${LIMITS.itemsPerMessage} entries. Can you say it more simply?`);
}

function boundStrands(timing: RepeatingTiming, request: Request): BoundStrand[] {
  const { when, calendar } = request;
  const pattern = patternOf(timing.repeat, timing.days, request);
  if (pattern.everyYear && pattern.within) ask('date', 'In which months each year?');
  const bounds = resolveBounds(pattern, when, calendar);
  const earliest = Math.max(bounds.from ?? -Infinity, calendar.now + 1);
  const bound = (strand: Strand, to: number) => ({
    ...strand,
    first: strand.wallFrom(earliest),
    to,
    skip: bounds.skip,
  });

  if (pattern.stepMin !== undefined) {
    checkStep(pattern.stepMin);
    const steady = steadySteps(pattern.stepMin, timing, pattern, bounds, request);
    if (steady) return [bound(steady.strand, steady.to)];
  }
  const frame = { firstDay: bounds.firstDay, earliestDay: midnightOf(earliest), except: when.except ?? [] };
  const dayRules = buildDayRules(pattern, frame);
  if (dayRules.length > LIMITS.itemsPerMessage) tooManyRules();
  const starts = dailyStarts(timing, pattern, request);
  return strandsOf(dayRules, starts, bounds.from ?? earliest).map((strand) => bound(strand, bounds.to));
}

const isSkipped = (wall: number, skip: Run[]) => skip.some(({ from, to }) => wall >= from && wall < to + DAY);

/** The wall time of the last of `count` occurrences, across all strands. */
function countedEnd(strands: BoundStrand[], count: number): number {
  const cursors = strands.map((strand) => ({ strand, wall: strand.first }));
  for (let left = count; ;) {
    const next = cursors.reduce((earliest, cursor) => (cursor.wall < earliest.wall ? cursor : earliest));
    if (!isSkipped(next.wall, next.strand.skip)) left -= 1;
    if (left === 0 || next.wall === Infinity) return next.wall;
    next.wall = next.strand.wallFrom(next.wall + 1);
  }
}

/** "For 6 weeks" is 42 days from the first occurrence, the last excluded. "10 times" counts occurrences. */
function sharedEnd(strands: BoundStrand[], { when: { lasting, count } }: Request): number {
  if (count !== undefined && (count < 1 || count > MOST_COUNTED)) {
    ask('end', 'I can count from 1 to 10,000 times. How many times?', ['5 times', '10 times']);
  }
  const first = Math.min(...strands.map((strand) => strand.first));
  const byLength = lasting ? inCalendar(plus(first, lasting), 'end') - MINUTE : Infinity;
  return count && strands.length > 1 ? Math.min(byLength, countedEnd(strands, count)) : byLength;
}

const lastBy = ({ wallFrom, first }: BoundStrand, end: number): number =>
  lastMatchBefore((from) => wallFrom(Math.max(from, first)), end + 1) ?? first;

/** A day where that says the same as the moment, since a day reads better. */
function untilOf({ wallFrom }: Strand, end: number): Schedule['until'] {
  if (end === Infinity) return undefined;
  const day = midnightOf(end);
  if (wallFrom(end + 1) > endOfDay(day)) return dateOfDay(day);
  return wallFrom(day) > end ? dateOfDay(day - DAY) : localOf(end);
}

export function seriesSchedules(timings: RepeatingTiming[], request: Request): Schedule[] {
  const strands = timings
    .flatMap((timing) => boundStrands(timing, request))
    .filter(({ first }) => first < Infinity);
  if (strands.length === 0) ask('days', 'No date fits that repetition. On which days should it be?');
  if (strands.length > LIMITS.itemsPerMessage) tooManyRules();
  const shared = sharedEnd(strands, request);
  const count = strands.length === 1 ? request.when.count : undefined;

  const schedules = strands.flatMap((strand) => {
    const { rule, first, to, skip, durationMin } = strand;
    if (first > Math.min(to, shared)) return [];
    const end = shared < to ? lastBy(strand, shared) : to;
    if (skip.length > MOST_SKIPPED_RUNS)
      ask('exclusion', `I can leave out up to ${MOST_SKIPPED_RUNS} dates at once. Which ones?`);
    return defined({
      start: localOf(first),
      rrule: formatRule({ ...rule, count }),
      until: untilOf(strand, end),
      durationMin,
      skip: skip.length > 0 ? skip.map(rangeOf) : undefined,
    });
  });
  if (schedules.length > 0) return schedules;
  if (request.when.end) return ask('end', 'That ends before it first happens. When should it end?');
  return ask('date', 'None of those times is still ahead. Which days do you mean?', [
    'Tomorrow',
    'Next week',
  ]);
}

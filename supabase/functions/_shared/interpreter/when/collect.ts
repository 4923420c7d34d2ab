// Gathers spans into one When, whatever their order, and pairs days with their times.
import { periodAround } from '../spans/days.ts';
import { ONE_DAY, ONE_YEAR } from '../spans/repeats.ts';
import type { Span } from '../spans/span.ts';
import type { Ask, DayPart, Days, Details, Repeat, Said, Slot, TimeOfDay, Timing } from '../spans/values.ts';
import { defined, isSame } from './lists.ts';
import { pairUp, withOtherTimes } from './pairs.ts';
import { asNthDays, asWeekdays } from './pattern.ts';
import type { When } from './types.ts';

const SLOTS: Partial<Record<keyof Details, Slot>> = {
  start: 'start',
  end: 'end',
  count: 'end',
  lasting: 'end',
  lengthMin: 'length',
  zones: 'zone',
};

const TWO_SERIES: Ask = {
  slot: 'days',
  question: 'That is one series after another, and I can add one at a time. On which days is the first?',
  chips: [],
};

/** A second value for a slot that is filled. */
function clash(slot: Slot, first: Span, second: Span): Ask {
  const chips = [first.text, second.text].map((text) => text.slice(0, 200));
  return { slot, question: `I read both “${chips[0]}” and “${chips[1]}”. Which should I use?`, chips };
}

const concat = <Item>(first?: Item[], second?: Item[]) =>
  first && second ? [...first, ...second] : (first ?? second);

/** "Every Monday" and "every day" give way to "every other week". Null when the two contradict each other. */
function bothRepeats(first: Repeat, second: Repeat, link: Span['link']): Repeat | null {
  const merged = defined({
    ...first,
    ...second,
    weekdays: concat(first.weekdays, second.weekdays),
    nthDays: concat(first.nthDays, second.nthDays),
    months: concat(first.months, second.months),
  });
  // "Weekdays, Monday to Thursday" narrows.
  const narrows = second.weekdays?.every((day) => first.weekdays?.includes(day));
  if (narrows && link !== 'and') merged.weekdays = second.weekdays;
  if (!first.every || !second.every || isSame(first.every, second.every)) return merged;

  for (const [one, other] of [
    [first, second],
    [second, first],
  ] as const) {
    if (isSame(one.every, ONE_YEAR)) return { ...merged, every: other.every, everyYear: true };
    if (isSame(one.every, ONE_DAY) && other.weekdays) return { ...merged, every: other.every };
    if (one.weekdays && one.every?.count === 1 && !other.weekdays && other.every?.unit === 'week')
      return { ...merged, every: other.every };
  }
  return null;
}

/** Two mentions add up when joined by "and". Otherwise they describe the same days. */
function bothDays(first: Days[], second: Days[], link: Span['link']): Days[] | null {
  if (link === 'and' || link === 'or') return [...first, ...second];
  if (isSame(first, second)) return first;
  if (asWeekdays(first) && asWeekdays(second)) return link ? [...first, ...second] : null;
  if (first.length > 1 && second.length > 1) return null;
  return first.flatMap((one) => second.map((other): Days => ({ type: 'both', first: one, second: other })));
}

function bothTimes(first: TimeOfDay[], second: TimeOfDay[], link: Span['link']): TimeOfDay[] | null {
  if (link === 'and') return [...first, ...second];
  return isSame(first, second) ? first : null;
}

function bothDayParts(first: DayPart[], second: DayPart[], link: Span['link']): DayPart[] {
  if (link === 'and') return [...first, ...second];
  return second.includes('later') ? first : second;
}

/** In "weekly on Tuesday in March" and "monthly on the 5th this year", the day repeats within the period. */
function withDaysRepeating(spans: Span[]): Span[] {
  const repeat = spans.find(({ said }) => said.repeat && !said.repeat.stepMin)?.said.repeat;
  if (!repeat) return spans;
  const hasPeriod = spans.some(({ kind }) => kind === 'period');
  return spans.map((span) => {
    const { days = [] } = span.said;
    const period = days[0] && periodAround(days[0]);
    // "Every other week, Tuesday next week" names a start.
    const isInLongPeriod =
      period?.type === 'current' && period.unit === (repeat.every?.unit === 'month' ? 'year' : 'month');
    if (days.length === 0 || !(hasPeriod || isInLongPeriod)) return span;
    const open = isInLongPeriod ? days.map((day) => (day.type === 'both' ? day.first : day)) : days;
    const own = defined(
      repeat.every?.unit === 'month' ? { nthDays: asNthDays(open) } : { weekdays: asWeekdays(open) },
    );
    if (Object.keys(own).length === 0) return span;
    return { ...span, said: { ...span.said, days: isInLongPeriod ? [period] : undefined, repeat: own } };
  });
}

function timingOf(group: Span[], doubts: Ask[]): Timing {
  const spans = withDaysRepeating(group);

  /** One value from all the spans that give one. `join` returns null for two that contradict each other. */
  function gathered<Value>(
    slot: Slot,
    valueOf: (said: Said) => Value | undefined,
    join: (first: Value, second: Value, link: Span['link']) => Value | null,
  ): Value | undefined {
    let found: { value: Value; span: Span } | undefined;
    for (const span of spans) {
      const said = valueOf(span.said);
      if (said === undefined) continue;
      const value = found && span.link !== 'instead' ? join(found.value, said, span.link) : said;
      if (found && (value === null || span.link === 'or')) doubts.push(clash(slot, found.span, span));
      if (value !== null) found = { value, span };
    }
    return found?.value;
  }

  return defined({
    repeat: gathered('days', (said) => said.repeat, bothRepeats),
    days: gathered('date', (said) => said.days, bothDays),
    dayParts: gathered('time', (said) => said.dayParts, bothDayParts),
    times: gathered('time', (said) => said.times, bothTimes),
  });
}

function detailsOf(spans: Span[], doubts: Ask[]): Details {
  const details: Details = {};
  const sources = new Map<string, Span>();
  for (const span of spans) {
    const { days, repeat, times, dayParts, except, doubt, ...single } = span.said;
    // A date that may or may not be monthly is settled by any repetition.
    if (doubt && !(days && spans.some(({ said }) => said.repeat))) doubts.push(doubt);
    if (except) details.except = concat(details.except, except);
    for (const [key, value] of Object.entries(single) as [keyof Details, unknown][]) {
      const source = sources.get(key);
      if (source && span.link !== 'instead' && !isSame(details[key], value))
        doubts.push(clash(SLOTS[key] ?? 'time', source, span));
      sources.set(key, span);
    }
    Object.assign(details, single);
  }
  return details;
}

/** In "…at 9, until Friday at 5" the second time belongs to the end. */
function withBoundTimes(spans: Span[]): Span[] {
  const boundBefore = (index: number) => {
    const { kind, said } = spans[index - 1] ?? {};
    const [time, other] = spans[index]?.said.times ?? [];
    const isOneClock = time && !time.end && !other && spans[index]?.link === 'beside';
    return isOneClock && kind === 'bound' && (said?.start ?? said?.end)
      ? { said, clock: time.start }
      : undefined;
  };
  const ownTimes = spans.filter(({ said }, index) => said.times && !boundBefore(index)).length;
  const dayMentions = spans.filter(({ kind, said }) => kind === 'date' || said.repeat?.weekdays).length;
  return spans.map((span, index) => {
    const bound = boundBefore(index);
    if (!bound || dayMentions > Math.max(ownTimes, 1)) return span;
    if (bound.said?.end && spans.slice(0, index).some(({ said }) => said.times))
      return { ...span, said: { endClock: bound.clock } };
    return bound.said?.start && ownTimes > 0 ? { ...span, said: { startClock: bound.clock } } : span;
  });
}

/** "Wednesdays until March, then Thursdays". The timings of one plan share their bounds. */
function followsAnEnd({ said, link }: Span, index: number, spans: Span[]): boolean {
  const { end, lasting, count } = spans[index - 1]?.said ?? {};
  return (
    link === 'and' &&
    !!said.repeat &&
    !!(end ?? lasting ?? count) &&
    spans.slice(0, index).some((span) => span.said.repeat)
  );
}

export function collectWhen(spans: readonly Span[]): When {
  const used = withOtherTimes(
    withBoundTimes(spans.filter(({ latent, alsoCounts }) => !latent || alsoCounts)),
  );
  const doubts: Ask[] = [];
  const timings = pairUp(used).map((group) => timingOf(group, doubts));
  const details = detailsOf(used, doubts);
  if (used.some(followsAnEnd)) doubts.push(TWO_SERIES);
  return defined({ ...details, timings, doubt: doubts[0] });
}

/** Which kinds of thing a When holds. */
export function says({ timings, ...details }: When) {
  const time = timings.some(({ times }) => times) || details.fromNowMin !== undefined;
  const day = timings.some(({ days }) => days) || !!details.start;
  const repeat = timings.some((timing) => timing.repeat);
  const anything = [details, ...timings].some((part) => Object.keys(defined(part)).length > 0);
  return { time, day, repeat, anything };
}

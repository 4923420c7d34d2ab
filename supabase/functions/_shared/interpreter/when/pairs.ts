// Which times go with which days, in "Mondays at 5 and Thursdays at 6:30" and its many other orders.
import type { Span } from '../spans/span.ts';
import type { Said } from '../spans/values.ts';
import { ALL_WEEKDAYS } from './day-rules.ts';
import { isSame } from './lists.ts';
import { asWeekdays } from './pattern.ts';

const isDaily = ({ said }: Span) => isSame(said.repeat, { every: { count: 1, unit: 'day' } });
const hasTimes = ({ said }: Span) => !!said.times;
const namesDays = ({ kind, said }: Span) =>
  !!(said.repeat?.weekdays ?? said.repeat?.nthDays) ||
  (!!said.days && (kind !== 'period' || !!asWeekdays(said.days)));
const hasDays = (span: Span) => namesDays(span) || isDaily(span) || !!span.said.dayParts;
const weekdaysOf = ({ said }: Span) => said.repeat?.weekdays ?? (said.days && asWeekdays(said.days));
const saying = (span: Span, said: Said, link = span.link): Span => ({
  ...span,
  said: { ...span.said, ...said },
  link,
});

/** Both name whole days of the same sort, where "Friday … 12 March" would name one day twice. */
const areRivals = (first: Span, second: Span) =>
  (!!weekdaysOf(first) || isDaily(first)) === !!weekdaysOf(second) ||
  (!!first.said.repeat === !!second.said.repeat && !!first.said.repeat);

/** A list between two partners belongs half to each: "weekdays at [7 and 9] on weekends". */
function splitSharedList(span: Span, before?: Span, after?: Span, afterThat?: Span): Span[] {
  if (!before || after?.link !== 'beside' || after.from !== span.to) return [span];
  const { times = [], days = [], repeat } = span.said;
  const isTaken =
    afterThat?.link === 'beside' &&
    hasTimes(afterThat) === hasTimes(span) &&
    (hasTimes(afterThat) || namesDays(afterThat));
  if (isTaken) return [span];
  if (times.length > 1 && namesDays(before) && namesDays(after) && areRivals(before, after)) {
    return [saying(span, { times: times.slice(0, -1) }), saying(span, { times: times.slice(-1) }, 'and')];
  }
  if (!hasTimes(before) || !hasTimes(after) || span.link !== 'beside' || before.to !== span.from)
    return [span];
  if (days.length > 1)
    return [saying(span, { days: days.slice(0, -1) }), saying(span, { days: days.slice(-1) }, 'and')];
  const { weekdays = [] } = repeat ?? {};
  if (weekdays.length !== 2) return [span];
  return weekdays.map((weekday) => saying(span, { repeat: { ...repeat, weekdays: [weekday] } }, 'and'));
}

/** A group closes once it has days and times, if the spans that are left can fill another. */
function inGroups(spans: Span[]): Span[][] {
  const lastTimes = spans.findLastIndex(hasTimes);
  const lastDays = spans.findLastIndex(hasDays);
  let group: Span[] = [];
  const groups = [group];
  for (const [index, span] of spans.entries()) {
    const isFull = group.some(hasDays) && group.some(hasTimes);
    if (isFull && index <= lastTimes && index <= lastDays) groups.push((group = []));
    group.push(span);
  }
  return groups;
}

/** "Every Monday and every other Thursday at 6" is two patterns that share a time. */
function byPattern(group: Span[]): Span[][] {
  const patterns = group.filter(({ said }) => said.repeat?.weekdays ?? said.repeat?.nthDays);
  const kinds = new Set(
    patterns.map(({ said: { repeat } }) => `${!repeat?.weekdays} ${repeat?.every?.count ?? 1}`),
  );
  if (kinds.size < 2 || !patterns.slice(1).every(({ link }) => link === 'and')) return [group];
  return patterns.map((pattern) => group.filter((span) => span === pattern || !patterns.includes(span)));
}

/** "Every day at 7 except Sundays at 9" gives Sundays another time. It does not leave them out. */
function exceptionAsPattern(span: Span, index: number, spans: Span[]): Span {
  const [only, other] = span.said.except ?? [];
  const next = spans[index + 1];
  const hasOwnTime = next?.link === 'beside' && hasTimes(next) && spans.slice(0, index).some(hasTimes);
  if (!only?.weekdays || other || !hasOwnTime) return span;
  return { ...span, kind: 'repeat', link: 'beside', said: { repeat: { weekdays: only.weekdays } } };
}

export const withOtherTimes = (spans: Span[]): Span[] => spans.map(exceptionAsPattern);

/** Days with a time of their own drop out of a wider pattern, unless "and" adds them to it. */
function withoutOverridden(group: Span[], later: Span[][]): Span[] {
  const overridden = later
    .filter(([first]) => first?.link !== 'and')
    .flatMap((other) => other.flatMap((span) => weekdaysOf(span) ?? []));
  if (overridden.length === 0) return group;
  return group.map((span) => {
    const own = isDaily(span) && !group.some(namesDays) ? ALL_WEEKDAYS : span.said.repeat?.weekdays;
    const weekdays = own?.filter((day) => !overridden.includes(day)) ?? [];
    return own && own.length >= 5 && weekdays.length > 0
      ? saying(span, { repeat: { ...span.said.repeat, weekdays } })
      : span;
  });
}

/** What a group takes over from the first: its days, or the "every other" of "every other Monday … and Thursday". */
function inherited(group: Span[], groups: Span[][]): Span[] {
  const others = groups.filter((other) => other !== group).flat();
  if (!group.some((span) => namesDays(span) || isDaily(span))) {
    const source = others.find((span) => namesDays(span) || isDaily(span));
    return source ? [saying(source, { dayParts: undefined })] : [];
  }
  const source = others.find(({ said }) => said.repeat);
  if (!source || group.some(({ said }) => said.repeat) || !group.some(weekdaysOf)) return [];
  const every = source.said.repeat?.every;
  return [{ ...source, said: { repeat: every?.unit === 'week' ? { every } : {} } }];
}

/** The spans of each timing. What no timing owns, such as "fortnightly" or "in March", goes to all of them. */
export function pairUp(spans: Span[]): Span[][] {
  const isOwned = (span: Span) => hasDays(span) || hasTimes(span);
  const shared = spans.filter((span) => !isOwned(span));
  const owned = spans.filter(isOwned);
  const split = owned.flatMap((span, index) =>
    splitSharedList(span, owned[index - 1], owned[index + 1], owned[index + 2]),
  );
  const plain = inGroups(owned);
  const groups = plain.length > 1 && plain.every((group) => group.length === 2) ? plain : inGroups(split);

  // Other words between two one-time groups mean that the second is about something else: "…returning Friday at 5".
  const repeats = spans.some(({ said }) => said.repeat);
  const isList = groups
    .slice(1)
    .every(([first]) => first?.link === 'and' || first?.link === 'beside' || (repeats && !first?.link));
  if (groups.length === 1 || !isList) return byPattern(spans);
  return groups.flatMap((group, index) =>
    byPattern([
      ...inherited(group, groups),
      ...withoutOverridden(group, groups.slice(index + 1)),
      ...shared.map((span) => ({ ...span, link: undefined })),
    ]),
  );
}

// Which times go with which days, in "Mondays at 5 and Thursdays at 6:30" and its many other orders.
import { DAILY } from '../spans/repeats.ts';
import type { Span } from '../spans/span.ts';
import type { Said } from '../spans/values.ts';
import { ALL_WEEKDAYS } from './day-rules.ts';
import { isSame } from './lists.ts';
import { asWeekdays } from './pattern.ts';

const isDaily = ({ said }: Span) => isSame(said.repeat, DAILY);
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

/** They name different days, where "Friday … 12 March" would name one day twice. */
const areRivals = (first: Span, second: Span) =>
  !!first.said.repeat || !weekdaysOf(first) === !weekdaysOf(second);

/** The last item of a list, as a span apart from the others. */
function lastApart<Item>(span: Span, items: Item[], saidOf: (items: Item[]) => Said): Span[] {
  if (items.length < 2) return [span];
  return [saying(span, saidOf(items.slice(0, -1))), saying(span, saidOf(items.slice(-1)), 'and')];
}

/** A list between two partners belongs partly to each: "weekdays at [7 and 9] on weekends". */
function splitSharedList(span: Span, index: number, spans: Span[]): Span[] {
  const [before, after, afterThat] = [spans[index - 1], spans[index + 1], spans[index + 2]];
  if (!before || after?.from !== span.to) return [span];
  const hasOtherPartner =
    afterThat?.link === 'beside' && (hasTimes(span) ? hasTimes(afterThat) : namesDays(afterThat));
  if (hasOtherPartner) return [span];

  const { times, days, repeat } = span.said;
  if (times) {
    const isShared = namesDays(before) && namesDays(after) && areRivals(before, after);
    return isShared ? lastApart(span, times, (some) => ({ times: some })) : [span];
  }
  if (!hasTimes(before) || !hasTimes(after) || before.to !== span.from) return [span];
  if (days) return lastApart(span, days, (some) => ({ days: some }));
  const isPair = repeat?.weekdays?.length === 2;
  return isPair
    ? lastApart(span, repeat.weekdays ?? [], (weekdays) => ({ repeat: { ...repeat, weekdays } }))
    : [span];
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

/** What a group takes over from earlier ones: its days, or the "every other" of "every other Monday … and Thursday". */
function inherited(group: Span[], groups: Span[][]): Span[] {
  const others = groups.slice(0, groups.indexOf(group)).flat();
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

  const plain = inGroups(owned);
  const pairsEvenly = plain.length > 1 && plain.every((group) => group.length === 2);
  const groups = pairsEvenly ? plain : inGroups(owned.flatMap(splitSharedList));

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

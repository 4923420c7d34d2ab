// A reminder a set time before something: a saved item, one made by the same message, or a time given with it.
import { earliestAcross } from '../../recurrence/merge.ts';
import { onceAt, toSeries } from '../../recurrence/series.ts';
import { leadingUpTo, shiftInstant, toSchedules } from '../../recurrence/shift.ts';
import type { Lead as Offset, Series } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import { NEW_ITEM } from '../../schemas/tools.ts';
import { formatMinutes } from '../../time/format.ts';
import { dateOf, MINUTE, minuteOfDay, timeOf, wallOf } from '../../time/local.ts';
import { toLocal } from '../../time/zone.ts';
import { isKnown, isSaved } from '../find/targets.ts';
import { IT, meansIt, type CreateRequest, type Lead, type Reference } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { DAY_MIN } from '../when/hours.ts';
import { says, type Plan } from '../when/index.ts';
import { shortened } from '../words/words.ts';
import { choosePlan, liveItems } from './choose.ts';
import { creation, planOf, type NewItem } from './create.ts';
import { askAbout, callsOf, type Outcome } from './outcome.ts';

interface Anchor {
  title: string;
  series: Series[];
  /** Absent when it is not in the schedule. */
  itemId?: string;
}

const seriesOf = ({ schedules, timeZone }: Plan, { user }: Scene): Series[] =>
  schedules.map((schedule) => toSeries(schedule, timeZone ?? user.timeZone));

function minuteOfNext(series: Series[], { now, user }: Scene): number {
  const [next] = earliestAcross(series, now, Infinity, 1);
  return minuteOfDay(timeOf(toLocal(next?.start ?? now, user.timeZone)));
}

const askLead = (problem: string): Outcome => ({
  question: {
    text: `${problem} How long before should I remind you?`.trim(),
    awaits: 'lead',
    chips: problem
      ? ['5 minutes before', '15 minutes before']
      : ['15 minutes before', '1 hour before', '1 day before'],
  },
});

/** It must stay true when the anchor moves, so a reminder with a time of its own counts in days. */
function endingFor({ leadMin, time }: Offset): string {
  const day = time && [' today', ' tomorrow'][leadMin / DAY_MIN];
  return day ?? ` in ${formatMinutes(leadMin)}`;
}

function remindBefore(
  { title, series, itemId }: Anchor,
  minutes: number,
  request: CreateRequest,
  scene: Scene,
  offset: Offset = { leadMin: minutes },
): Outcome {
  const parts = leadingUpTo(series, offset, scene.now);
  const schedules = parts?.flatMap(toSchedules) ?? [];
  const gap = formatMinutes(Math.abs(minutes));
  if (!parts || schedules.length > LIMITS.itemsPerMessage) {
    return askLead(`${gap} before each date follows no rule that I can keep.`);
  }
  if (schedules.length === 0) return askLead(`${gap} before that has already passed.`);

  const ending = title && minutes > 0 ? endingFor(offset) : '';
  const ownTitle = shortened(title, LIMITS.titleLength - ending.length) + ending;
  const timeZone = series[0]?.timeZone === scene.user.timeZone ? undefined : series[0]?.timeZone;
  const plan = { schedules, timeZone, ...(itemId && { before: { itemId, ...offset } }) };
  return creation({ ...request, title: request.title || ownTitle }, plan);
}

/** Whole days and a time on the anchor's clock, so that the time holds whenever the anchor starts. */
function offsetWithTime(
  series: Series[],
  daysMin: number,
  earlierMin: number,
  now: number,
): Offset | undefined {
  const [next] = earliestAcross(series, now, Infinity, 1);
  if (!next) return undefined;
  const { timeZone } = next.item;
  const rings = toLocal(shiftInstant(next.start, -daysMin, timeZone) - earlierMin * MINUTE, timeZone);
  const leadMin = (wallOf(dateOf(toLocal(next.start, timeZone))) - wallOf(dateOf(rings))) / MINUTE;
  return { leadMin, time: timeOf(rings) };
}

function beforeOwnTime(request: CreateRequest, { minutes, anchorTitle = '' }: Lead, scene: Scene): Outcome {
  const { value, ask } = planOf(request, scene);
  if (value) {
    return remindBefore({ title: anchorTitle, series: seriesOf(value, scene) }, minutes, request, scene);
  }
  const why = anchorTitle ? `“${anchorTitle}” isn't in your schedule, so I need to know when it is. ` : '';
  return askAbout({ ...ask, question: why + ask.question });
}

function beforeSaved(request: CreateRequest, lead: Lead, anchor: Reference, scene: Scene): Outcome {
  // In "the day before the dentist at 6pm" the time is the reminder's own.
  const wholeDays = lead.minutes % DAY_MIN === 0;
  const hasOwnTime = lead.eve || (wholeDays && says(request.when).time && !isSaved(anchor, scene));
  const ref = hasOwnTime ? { ...anchor, when: undefined } : anchor;
  const chosen = choosePlan(
    ref,
    (exact) => ({ ...request, lead: { ...lead, anchor: exact, eve: hasOwnTime } }),
    scene,
  );
  if (chosen.outcome) return chosen.outcome;

  const { title, items, occurrences } = chosen.target;
  const named = meansIt(anchor) ? [] : occurrences.map(({ item, start }) => onceAt(start, item.timeZone));
  const series = named.length > 0 ? named : liveItems(chosen.target, scene.now);
  return beforeAnchor({ title, series, itemId: items[0]?.id }, request, { ...lead, eve: hasOwnTime }, scene);
}

function beforeAnchor(anchor: Anchor, request: CreateRequest, { minutes, eve }: Lead, scene: Scene): Outcome {
  if (!eve) return remindBefore(anchor, minutes, request, scene);
  const { value, ask } = planOf(request, scene);
  if (ask) return askAbout(ask);
  const earlier = minuteOfNext(anchor.series, scene) - minuteOfNext(seriesOf(value, scene), scene);
  const offset = offsetWithTime(anchor.series, minutes, earlier, scene.now);
  return remindBefore(anchor, minutes + earlier, request, scene, offset);
}

function createWithLead(request: CreateRequest, lead: Lead, scene: Scene, made?: NewItem): Outcome {
  if (lead.minutes === 0) return askLead('');
  const { time, day } = says(request.when);
  const isEve = lead.eve || (time && !day && lead.minutes % DAY_MIN === 0);
  const anchor = lead.anchor ?? ((time || day) && !isEve ? null : IT);
  if (anchor && made && meansIt(anchor)) {
    const eve = lead.eve || (time && lead.minutes % DAY_MIN === 0);
    return beforeAnchor(
      { title: made.title, series: seriesOf(made, scene), itemId: NEW_ITEM },
      request,
      { ...lead, eve },
      scene,
    );
  }
  const namesSaved = anchor && (time && day ? isSaved(anchor, scene) : isKnown(anchor, scene));
  return anchor && (namesSaved || anchor.itemIds || (anchor.next && !anchor.name))
    ? beforeSaved(request, lead, anchor, scene)
    : beforeOwnTime(request, lead, scene);
}

/** `made` is what an earlier part of the same message created, which "it" then means. */
export function createWithLeads(request: CreateRequest, lead: Lead, scene: Scene, made?: NewItem): Outcome {
  const each = [lead.minutes, ...(lead.more ?? [])];
  const outcomes = each.map((minutes) => createWithLead(request, { ...lead, minutes }, scene, made));
  return outcomes.find(({ calls }) => !calls) ?? { calls: callsOf(outcomes) };
}

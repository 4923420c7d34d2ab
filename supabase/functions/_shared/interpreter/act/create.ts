// New items, among them reminders that hang on another item, and snoozes.
import { toSeries } from '../../recurrence/series.ts';
import { shiftSeries } from '../../recurrence/shift.ts';
import type { Series } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { Schedule, ToolArguments, ToolCall } from '../../schemas/tools.ts';
import { formatMinutes } from '../../time/format.ts';
import { minuteOfDay, timeOf } from '../../time/local.ts';
import { isoOf, toLocal } from '../../time/zone.ts';
import { categoryOf } from '../find/category.ts';
import { isSaved } from '../find/targets.ts';
import { IT, meansIt, type CreateRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { resolvePlan, says, type Plan, type Resolved } from '../when/index.ts';
import { shortened } from '../words/words.ts';
import { choosePlan, liveItems } from './choose.ts';
import { askAbout, quoted, type Outcome } from './outcome.ts';
import { askAboutUnread } from './unread.ts';

export type NewItem = ToolArguments<'create_item'>;

const MINUTES_IN_DAY = 1440;

function titleOf({ title, kind, alarm }: CreateRequest): string {
  const plain = alarm ? 'Alarm' : kind === 'reminder' ? 'Reminder' : 'Event';
  if (!title) return plain;
  return /^with /i.test(title) ? shortened(`${plain} with ${title.slice(5)}`, LIMITS.titleLength) : title;
}

function creation(request: CreateRequest, plan: Plan): ToolCall {
  const { kind, location } = request;
  const title = titleOf(request);
  return { name: 'create_item', args: { kind, category: categoryOf(title, kind), title, location, ...plan } };
}

function planOf({ title, cue, alarm = false, when, lead }: CreateRequest, scene: Scene): Resolved<Plan> {
  const text = [title, lead?.anchorTitle, cue].join(' ').trim();
  return resolvePlan(when, { text, alarm, facts: scene.facts.map((fact) => fact.text) }, scene.setting);
}

interface Anchor {
  title: string;
  series: Series[];
}

const anchorIn = ({ schedules, timeZone }: Plan, title: string, scene: Scene): Anchor => ({
  title,
  series: schedules.map((schedule) => toSeries(schedule, timeZone ?? scene.user.timeZone)),
});

function reminderBefore(request: CreateRequest, anchor: Anchor, minutes: number, scene: Scene): Outcome {
  const shifted = anchor.series.map((series) => shiftSeries(series, -minutes, scene.now));
  const schedules = shifted.flatMap((each): Schedule[] => each ?? []);
  const gap = formatMinutes(Math.abs(minutes));
  if (shifted.includes(null) || schedules.length === 0 || schedules.length > LIMITS.itemsPerMessage) {
    const problem = schedules.length === 0 && !shifted.includes(null) ? 'has already passed' : 'follows no rule that I can keep';
    const text = `${gap} before ${quoted(anchor.title)} ${problem}. How long before should I remind you?`;
    return { question: { text, awaits: 'lead', chips: ['5 minutes before', '15 minutes before'] } };
  }
  const ownTitle = minutes > 0 && anchor.title ? `${shortened(anchor.title, LIMITS.titleLength - 40)} in ${gap}` : anchor.title;
  const timeZone = anchor.series[0]?.timeZone;
  const plan = { schedules, ...(timeZone !== scene.user.timeZone && { timeZone }) };
  return { calls: [creation({ ...request, title: request.title || ownTitle }, plan)] };
}

function createWithLead(request: CreateRequest, lead: NonNullable<CreateRequest['lead']>, scene: Scene, made?: NewItem): Outcome {
  const { minutes, anchorTitle = '' } = lead;
  const timed = says(request.when).time;
  let anchor = lead.anchor ?? (timed || says(request.when).day ? undefined : IT);
  if (anchor && meansIt(anchor) && made) return reminderBefore(request, anchorIn(made, made.title, scene), minutes, scene);

  // In "the day before the dentist at 6pm" the time is the reminder's own.
  const anyTime = anchor && { ...anchor, when: undefined };
  const ownTime = timed && minutes % MINUTES_IN_DAY === 0 && anchor && !isSaved(anchor, scene) && anyTime && isSaved(anyTime, scene);
  if (ownTime) anchor = anyTime;

  const unsaved = !anchor || (!anchor.itemIds && !meansIt(anchor) && !anchor.next && !isSaved(anchor, scene));
  const own = unsaved || ownTime ? planOf(request, scene) : null;
  if (own?.ask) {
    const about = anchorTitle ? `${quoted(anchorTitle)} isn't in your schedule, so I need to know when it is. ` : '';
    return askAbout({ ...own.ask, question: about + own.ask.question });
  }
  if (!anchor || (own && !ownTime)) return reminderBefore(request, anchorIn(own?.value ?? { schedules: [] }, anchorTitle, scene), minutes, scene);

  const chosen = choosePlan(anchor, (ref) => ({ ...request, lead: { ...lead, anchor: ref } }), scene);
  if (chosen.outcome) return chosen.outcome;
  const { title, occurrences } = chosen.target;
  const singles = meansIt(anchor) ? [] : occurrences.map(({ item, start }) => toSeries({ start: isoOf(start) }, item.timeZone));
  const series = singles.length > 0 ? singles : liveItems(chosen.target, scene.now);
  const clockOf = (each?: Series) => minuteOfDay(timeOf(toLocal(Date.parse(each?.startAt ?? ''), scene.user.timeZone)));
  const earlier = own ? clockOf(series[0]) - clockOf(anchorIn(own.value, '', scene).series[0]) : 0;
  return reminderBefore(request, { title, series }, minutes + earlier, scene);
}

/** `made` is what an earlier part of the same message created, which "it" then means. */
export function create(request: CreateRequest, scene: Scene, made?: NewItem): Outcome {
  const unread = askAboutUnread(request);
  if (unread) return unread;
  if (request.lead) return createWithLead(request, request.lead, scene, made);
  const { value, ask } = planOf(request, scene);
  return ask ? askAbout(ask) : { calls: [creation(request, value)] };
}

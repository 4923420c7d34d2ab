// Offers three free times, ranked by what the user is known to prefer.
import { startsWithin, timeScorer } from '../../memory/preferences.ts';
import type { Item } from '../../schemas/item.ts';
import type { ModelContext } from '../../schemas/model.ts';
import type { LocalDate, LocalDateTime } from '../../schemas/time.ts';
import { capitalised, formatDayTime, formatMinutes, joinWords } from '../../time/format.ts';
import { addDays, dateOf, HOUR, MINUTE, timeAtMinute, weekdayOf } from '../../time/local.ts';
import { dateStyleOf, toInstant, toLocal } from '../../time/zone.ts';
import { quoted } from '../wording.ts';
import { firstUnderWay, runsFor, walk } from './busy.ts';
import { periodInWords, stretchesOf, type Query, type Stretch } from './period.ts';

const OFFERS = 3;
const STEP_MIN = 30;
const DAYS_WITHOUT_END = 7;
const MOST_DAYS = 31;
/** Of two equally good times, the sooner wins. */
const COST_OF_A_DAY = 0.03;
const ALL_DAY = { from: '00:00', to: '00:00' };

interface Slot extends Stretch {
  local: LocalDateTime;
  score: number;
}

/** Every start that fits the period, whether free or not, best first. */
function rankedSlots(query: Query, length: number, context: ModelContext): Slot[] {
  const { user, now, facts } = context;
  const stretches = stretchesOf(query, context);
  const fits = (slot: Slot) =>
    slot.from > now && stretches.some(({ from, to }) => from <= slot.from && slot.to <= to);
  const score = timeScorer({ facts: facts.map(({ text }) => text), subject: query.about ?? '' });

  const firstDay = dateOf(toLocal(stretches[0]?.from ?? now, user.timeZone));
  const end = stretches.at(-1)?.to ?? now;
  const dayCount = query.to || query.days ? MOST_DAYS : DAYS_WITHOUT_END;
  const days = Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index)).filter(
    (day) => toInstant(day, user.timeZone) < end,
  );
  const slotAt = (day: LocalDate, daysAway: number, minute: number): Slot => {
    const local = `${day}T${timeAtMinute(minute)}`;
    const from = toInstant(local, user.timeZone);
    return {
      local,
      from,
      to: from + length,
      score: score(minute, weekdayOf(day)) - daysAway * COST_OF_A_DAY,
    };
  };
  const slotsAt = (minutes: number[]) =>
    days.flatMap((day, daysAway) => minutes.map((minute) => slotAt(day, daysAway, minute))).filter(fits);

  // Nights are offered only to someone who asks about nothing else.
  const waking = slotsAt(startsWithin(STEP_MIN));
  const slots = waking.length > 0 ? waking : slotsAt(startsWithin(STEP_MIN, ALL_DAY));
  return slots.sort((one, other) => other.score - one.score);
}

/** The events that could block a slot on each of the slots' days, so that no slot is tried against the rest. */
function eventsByDay(slots: Slot[], length: number, { items, user }: ModelContext): Map<LocalDate, Item[]> {
  const days = [...new Set(slots.map(({ local }) => dateOf(local)))].sort();
  const stretches = days.map((day) => ({
    from: toInstant(day, user.timeZone),
    to: toInstant(addDays(day, 1), user.timeZone) + length,
  }));
  const events = items.filter(({ kind }) => kind === 'event');
  const byDay = new Map<LocalDate, Item[]>();
  for (const { from, firsts } of walk(events, stretches, runsFor)) {
    const present = firsts.map(({ item }) => item);
    byDay.set(dateOf(toLocal(from, user.timeZone)), present);
  }
  return byDay;
}

function freeSlots(query: Query, length: number, context: ModelContext): Slot[] {
  const slots = rankedSlots(query, length, context);
  const events = eventsByDay(slots, length, context);
  // A series that blocked one slot tends to block the same time on other days, so it is tried first.
  const blockers = new Set<Item>();
  const chosen: Slot[] = [];
  for (const slot of slots) {
    if (chosen.some(({ from }) => Math.abs(from - slot.from) < Math.max(length, HOUR))) continue;
    const clash = firstUnderWay(blockers, slot) ?? firstUnderWay(events.get(dateOf(slot.local)) ?? [], slot);
    if (clash?.item.rrule) blockers.add(clash.item);
    if (!clash) chosen.push(slot);
    if (chosen.length === OFFERS) break;
  }
  return chosen;
}

/** Each chip is a whole request, so tapping it books the slot. */
export function offerFreeSlots(
  query: Query,
  minutes: number,
  context: ModelContext,
): { text: string; chips: string[] } {
  const style = dateStyleOf(context.user, context.now);
  const length = formatMinutes(minutes);
  const times = freeSlots(query, minutes * MINUTE, context).map(({ local }) => formatDayTime(local, style));
  if (times.length === 0) {
    const period = periodInWords(query, context) || `in the next ${DAYS_WITHOUT_END} days`;
    return { text: `You don't have ${length} free ${period}. Try other days or a shorter time.`, chips: [] };
  }
  // Unquoted, a subject such as "cancel the gym" would read as a command.
  const subject = query.about ? `Add ${quoted(capitalised(query.about))}` : 'Event';
  const [best, ...others] = times;
  const also = others.length > 0 ? `, and also on ${joinWords(others)}` : '';
  return {
    text: `You have ${length} free on ${best}${also}. Pick one to book it.`,
    chips: times.map((time) => `${subject} on ${time} for ${length}`),
  };
}

// Offers three free times, ranked by what the user is known to prefer.
import { startsWithin, timeScorer } from '../../memory/preferences.ts';
import type { Item } from '../../schemas/item.ts';
import type { ModelContext } from '../../schemas/model.ts';
import type { LocalDateTime } from '../../schemas/time.ts';
import { capitalised, formatDayTime, formatMinutes, joinWords } from '../../time/format.ts';
import { addDays, dateOf, HOUR, MINUTE, timeAtMinute, weekdayOf } from '../../time/local.ts';
import { dateStyleOf, toInstant, toLocal } from '../../time/zone.ts';
import { firstClash } from './busy.ts';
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
  const stretches = stretchesOf(query, context).filter(({ to }) => to > now);
  const [first] = stretches;
  if (!first) return [];

  // Nights are offered only to someone who asks about nothing else.
  const startsFor = (minutes: number[]): Slot[] => {
    const score = timeScorer({ facts: facts.map(({ text }) => text), subject: query.about ?? '' });
    const firstDay = dateOf(toLocal(first.from, user.timeZone));
    const dayCount = query.to || query.days ? MOST_DAYS : DAYS_WITHOUT_END;
    return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index))
      .flatMap((day, index) =>
        minutes.map((minute) => {
          const local = `${day}T${timeAtMinute(minute)}`;
          const from = toInstant(local, user.timeZone);
          return {
            local,
            from,
            to: from + length,
            score: score(minute, weekdayOf(day)) - index * COST_OF_A_DAY,
          };
        }),
      )
      .filter(
        (slot) => slot.from > now && stretches.some(({ from, to }) => from <= slot.from && slot.to <= to),
      );
  };
  const waking = startsFor(startsWithin(STEP_MIN));
  const slots = waking.length > 0 ? waking : startsFor(startsWithin(STEP_MIN, ALL_DAY));
  return slots.sort((one, other) => other.score - one.score);
}

function freeSlots(query: Query, length: number, context: ModelContext): Slot[] {
  const events = context.items.filter(({ kind, status }) => kind === 'event' && status === 'active');
  // What blocked one slot tends to block the next, so those events are tried first.
  const blockers = new Set<Item>();
  const chosen: Slot[] = [];
  for (const slot of rankedSlots(query, length, context)) {
    if (chosen.some(({ from }) => Math.abs(from - slot.from) < Math.max(length, HOUR))) continue;
    const clash = firstClash([...blockers], slot) ?? firstClash(events, slot);
    if (clash) blockers.add(clash.item);
    else if (chosen.push(slot) === OFFERS) break;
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
  return {
    text: `You have ${length} free on ${joinWords(times, 'or')}. Pick one to book it.`,
    chips: times.map((time) => `${capitalised(query.about ?? 'Event')} on ${time} for ${length}`),
  };
}

// update_item for one occurrence of a series: move it, put it back, or give it details of its own.
import { hasEnded, occurrencesBetween, type Occurrence } from '../recurrence/expand.ts';
import { exceptionFor, onceAt } from '../recurrence/series.ts';
import { skipping } from '../recurrence/split.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Item } from '../schemas/item.ts';
import { joinWords } from '../time/format.ts';
import { isoOf } from '../time/zone.ts';
import { isSameSchedule } from './change-words.ts';
import { detailChanges, withDetails } from './details.ts';
import { notesOn, type Update } from './new-times.ts';
import { reschedule } from './reschedule.ts';
import { isDetached, movesAt, occurrencesAt, skipsAt, whyNoOccurrence } from './selection.ts';
import { done, NeedsAnswer, siblingOf, spreadOver, unchanged, withTimes } from './step.ts';
import type { Situation, Step } from './step.ts';
import { named, timeWords } from './words.ts';

const MOST_CHOICES = 4;

function askWhich(item: Item, starts: number[], situation: Situation): never {
  const times = starts.slice(0, MOST_CHOICES).map((start) => timeWords(start, situation));
  if (starts.length > MOST_CHOICES) times.push('a later one');
  throw new NeedsAnswer(`Which ${named(item)} do you mean: ${joinWords(times, 'or')}?`);
}

/** The item with these occurrences at these starts, whatever their exceptions were. */
function placing(item: Item, occurrences: Occurrence[]): Item {
  const placed = new Set(occurrences.map(({ originalStart }) => originalStart));
  const others = item.exceptions.filter(({ originalStart }) => !placed.has(Date.parse(originalStart)));
  const moves = occurrences
    .filter(({ start, originalStart }) => start !== originalStart)
    .map(({ start, originalStart }) => exceptionFor(originalStart, start));
  return { ...item, exceptions: [...others, ...moves] };
}

/** `plan` holds the active items of the same plan. */
export function restoreOne(item: Item, { occurrence }: Update, plan: Item[], situation: Situation): Step {
  const moved = movesAt(item, occurrence, situation);
  const skipped = skipsAt(item, occurrence, situation).filter((at) => !isDetached(item, at, plan));
  const originals = [...skipped, ...moved].sort((a, b) => a - b);
  if (originals.length === 0) return unchanged(`${named(item)} has nothing skipped or moved to put back.`);
  if (!occurrence && originals.length > 1) askWhich(item, originals, situation);

  const ahead = originals.filter((at) => at >= situation.now);
  const [first] = ahead;
  if (first === undefined) return unchanged(`The usual time of that ${named(item)} has already passed.`);
  const restored = ahead.map((at) => ({ start: at, originalStart: at }));
  const more = ahead.length > 1 ? ' and for the rest of that day' : '';
  return done('changed', [placing(item, restored)], {
    changes: [`back on ${timeWords(first, situation)}${more}`],
    originalStart: isoOf(first),
  });
}

function chooseOne(item: Item, { occurrence }: Update, situation: Situation): Occurrence | undefined {
  const found = occurrencesAt(item, occurrence, situation);
  const starts = found.map(({ start }) => start);
  return found.length > 1 ? askWhich(item, starts, situation) : found[0];
}

export function updateOne(item: Item, update: Update, situation: Situation): Step {
  if (update.until !== undefined) {
    throw new BrollyError('refused', 'An end date belongs to the whole series, not to one of its dates.');
  }
  const occurrence = chooseOne(item, update, situation);
  if (!occurrence) return unchanged(whyNoOccurrence(item, update.occurrence, situation));

  const { originalStart } = occurrence;
  const single = onceAt(occurrence.start, item.timeZone);
  const parts = reschedule(single, update, situation);
  const edited = withDetails(item, update, situation);
  const ownDetails = parts.flatMap((part) => detailChanges(item, withTimes(edited, part)));
  const newTimes = { old: single, parts };
  const changes = isSameSchedule(newTimes, situation) ? ownDetails : [...ownDetails, newTimes];
  if (changes.length === 0) return unchanged(`${named(item)} is already set that way.`);

  const [only] = parts.length === 1 && ownDetails.length === 0 ? parts : [];
  if (only && !only.rrule && only.timeZone === item.timeZone) {
    const start = Date.parse(only.startAt);
    if (occurrencesBetween(item, start, start + 1).some((other) => other.originalStart !== originalStart)) {
      throw new NeedsAnswer(
        `${named(item)} is already on ${timeWords(start, situation)}. When should this one be?`,
      );
    }
    const moved = placing(item, [{ start, originalStart }]);
    return done('changed', [moved], { changes, originalStart: isoOf(originalStart) });
  }

  // An exception holds only a new start. For anything more, the occurrence becomes an item of the plan.
  const rest = withTimes(item, skipping(item, [originalStart]));
  if (hasEnded(rest, -Infinity)) return done('changed', spreadOver(edited, parts), { changes });
  const detached = parts.map((part) => siblingOf(edited, part));
  const notes = [...notesOn(parts), 'The other dates stay as they were.'];
  return { ...done('changed', detached, { changes, notes }), items: [rest, ...detached] };
}

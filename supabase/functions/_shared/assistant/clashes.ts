// What else is in the calendar that the user would want to hear about. It never blocks a save.
import { countShared, keywordsOf } from '../memory/keywords.ts';
import { toEntry } from '../planning/entry.ts';
import { Cursor } from '../recurrence/cursor.ts';
import { earliestAcross } from '../recurrence/merge.ts';
import type { Item } from '../schemas/item.ts';
import type { ModelContext } from '../schemas/model.ts';
import { joinWords } from '../time/format.ts';
import { addDays, dateOf } from '../time/local.ts';
import { dateStyleOf, toInstant, toLocal } from '../time/zone.ts';
import { firstUnderWay, foundAt, runsFor, type Found } from './answers/busy.ts';
import { entryInWords, quoted } from './wording.ts';

const MOST_MENTIONED = 2;
/** These titles say nothing, so only the same time makes two of them alike. */
const UNTITLED = ['Reminder', 'Alarm', 'Event'];
/** Each round passes at least one occurrence of both events. A full calendar gets fewer, to stay quick. */
const roundsFor = (eventCount: number) => (eventCount > 100 ? 1 : 8);

/** The other event's first occurrence that overlaps one of ours. Each leaps to where the other stands. */
function firstOverlap(ours: Cursor<Item>, other: Item, from: number, rounds: number): Found | undefined {
  const theirs = new Cursor(other, from - runsFor(other));
  for (let round = 1; theirs.start < Infinity; round++) {
    const start = ours.seek(Math.max(from, theirs.start - runsFor(ours.series)));
    if (start <= theirs.start + runsFor(other)) return foundAt(theirs);
    if (start === Infinity || round === rounds) break;
    theirs.seek(start - runsFor(other));
  }
  return undefined;
}

function overlaps(plan: Item[], others: Item[], from: number): Found[] {
  const events = others.filter(({ kind }) => kind === 'event');
  const found: Found[] = [];
  for (const item of plan.filter(({ kind }) => kind === 'event')) {
    const ours = new Cursor(item, from);
    const first = ours.start;
    for (const other of first < Infinity ? events : []) {
      const overlap = firstOverlap(ours, other, first, roundsFor(events.length));
      if (overlap && found.push(overlap) === MOST_MENTIONED) return found;
    }
  }
  return found;
}

/** An item of the same kind on the same day, whose title holds all the words of ours or the other way round. */
function nearDuplicate(
  { item, start }: Found,
  others: Item[],
  { user, now }: ModelContext,
): Found | undefined {
  const day = dateOf(toLocal(start, user.timeZone));
  const sameDay = {
    from: Math.max(now, toInstant(day, user.timeZone)),
    to: toInstant(addDays(day, 1), user.timeZone),
  };
  const ours = keywordsOf(item.title);
  const isAlike = ({ title }: Item) => {
    const theirs = keywordsOf(title);
    return countShared(ours, theirs) >= Math.max(1, Math.min(ours.size, theirs.size));
  };
  const alike = others.filter((other) => other.kind === item.kind && isAlike(other));
  return firstUnderWay(alike, UNTITLED.includes(item.title) ? { from: start, to: start + 1 } : sameDay);
}

/** Sentences about a plan's occurrences from `from` on. */
export function clashNotes(plan: Item[], from: number, context: ModelContext): string[] {
  const [first] = earliestAcross(plan, from, Infinity, 1);
  if (!first) return [];
  const others = context.items.filter(({ planId }) => planId !== first.item.planId);
  const inWords = (found: Found) =>
    entryInWords(toEntry(found.item, found, context.user), dateStyleOf(context.user, context.now));

  const duplicate = nearDuplicate(first, others, context);
  const overlapping = overlaps(plan, others, from).filter(({ item }) => item !== duplicate?.item);
  const notes = duplicate ? [`You already have ${inWords(duplicate)}.`] : [];
  const names = joinWords([...new Set(overlapping.map(inWords))]);
  if (names) notes.push(`${quoted(first.item.title)} overlaps ${names}.`);
  return notes;
}

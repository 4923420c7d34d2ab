// delete_item: a whole item, some of its occurrences, or the rest of a series.
import { lastOccurrenceBefore, occurrencesBetween, type Occurrence } from '../recurrence/expand.ts';
import { checkInCalendar } from '../recurrence/series.ts';
import { skipping, splitSeries } from '../recurrence/split.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Invite, Item, Series } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { ToolArguments } from '../schemas/tools.ts';
import { isoOf, toInstant, toLastInstant } from '../time/zone.ts';
import type { Done } from './outcome.ts';
import { cutAt, occurrencesAt, whyNoOccurrence } from './selection.ts';
import { done, spreadOver, unchanged, withTimes, type Situation, type Step } from './step.ts';
import { dayWords, named } from './words.ts';

type Removal = ToolArguments<'delete_item'>;

export function cancelled(item: Item): Item {
  const close = (invite: Invite): Invite =>
    invite.state === 'pending' ? { ...invite, state: 'cancelled' } : invite;
  return { ...item, status: 'cancelled', invites: item.invites.map(close) };
}

const cancel = (item: Item): Step => done('deleted', [cancelled(item)]);

/** An item with no occurrence left, past or future, is deleted. */
function keepOnly(item: Item, parts: Series[], details: Partial<Done>): Step {
  return parts.length > 0 ? done('changed', spreadOver(item, parts), details) : cancel(item);
}

function skipOccurrences(item: Item, occurrences: Occurrence[]): Step {
  if (!item.rrule) return cancel(item);
  const originals = occurrences.map(({ originalStart }) => originalStart);
  const [only] = originals.length === 1 ? originals : [];
  return done('changed', [withTimes(item, skipping(item, originals))], {
    changes: [{ skipped: occurrences.map(({ start }) => start) }],
    ...(only !== undefined && { originalStart: isoOf(only) }),
  });
}

function skipOne(item: Item, { occurrence }: Removal, situation: Situation): Step {
  const found = occurrencesAt(item, occurrence, situation);
  return found.length > 0
    ? skipOccurrences(item, found)
    : unchanged(whyNoOccurrence(item, occurrence, situation));
}

function skipRange(item: Item, { range }: Removal, situation: Situation): Step {
  if (!range || range.to < range.from) {
    throw new BrollyError('refused', 'To skip some days, I need the first and then the last of them.');
  }
  const { user, now } = situation;
  const opens = toInstant(range.from, user.timeZone);
  const to = toLastInstant(range.to, user.timeZone) + 1;
  [opens, to].forEach(checkInCalendar);
  // "This week" leaves alone what has already happened in it.
  const from = now < to ? Math.max(opens, now) : opens;
  const days = `from ${dayWords(from, situation)} to ${dayWords(to - 1, situation)}`;

  const found = occurrencesBetween(item, from, to);
  if (found.length === 0) return unchanged(`${named(item)} has nothing to skip ${days}.`);
  if (found.length < LIMITS.occurrencesAhead) return skipOccurrences(item, found);

  // Too many to skip one by one, so the series stops and a new one takes up after the break.
  const { before, after } = splitSeries(item, from);
  const resumed = after.flatMap((part) => splitSeries(part, to).after);
  return keepOnly(item, [...before, ...resumed], { changes: [`paused ${days}`] });
}

function end(item: Item, { occurrence }: Removal, situation: Situation): Step {
  const cut = cutAt(item, occurrence, situation);
  const { before, after } = splitSeries(item, cut);
  if (after.length === 0)
    return unchanged(`${named(item)} has no dates from ${dayWords(cut, situation)} on.`);

  const last = Math.max(...before.map((part) => lastOccurrenceBefore(part, Infinity)?.start ?? -Infinity));
  const change = last < situation.now ? 'stopped from now on' : { endsAfter: last };
  return keepOnly(item, before, { changes: [change] });
}

const BY_SCOPE = { one: skipOne, range: skipRange, following: end, all: cancel };

export const deleteItem = (item: Item, args: Removal, situation: Situation): Step =>
  BY_SCOPE[args.scope](item, args, situation);

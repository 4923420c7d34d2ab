import type { Anchor, Item } from '../schemas/item.ts';
import type { Schedule, ToolArguments } from '../schemas/tools.ts';
import { formatTime } from '../time/format.ts';
import { timeOf } from '../time/local.ts';
import { toInstant, toLocal } from '../time/zone.ts';
import { notesOn, partOf } from './new-times.ts';
import { cityOfPlace, inCity } from './place.ts';
import { done, type Situation, type Step } from './step.ts';

function skippedHourNote({ start }: Schedule, timeZone: string, clock24: boolean): string[] {
  const shown = toLocal(toInstant(start, timeZone), timeZone);
  if (start.length !== shown.length || start === shown) return [];
  const [asked, actual] = [start, shown].map((local) => formatTime(timeOf(local), clock24));
  return [`The clocks skip ${asked} that day, so it is at ${actual}.`];
}

export function createItem(
  args: ToolArguments<'create_item'>,
  anchor: Anchor | null,
  situation: Situation,
): Step {
  const { user } = situation;
  const { kind, category, title, timeZone = user.timeZone, location = null } = args;
  const plan = {
    planId: crypto.randomUUID(),
    ownerId: user.id,
    kind,
    category,
    title,
    locationText: location,
    ...inCity(cityOfPlace(location, user)),
  };
  const parts = args.schedules.map((schedule) => partOf(schedule, timeZone, situation));
  // A schedule that is given twice would remind twice.
  const distinct = new Map(parts.map((part) => [JSON.stringify(part), part]));

  const items = [...distinct.values()].map(({ ownLengthMin = null, ...series }): Item => ({
    id: crypto.randomUUID(),
    ...plan,
    ...series,
    durationMin: kind === 'event' ? ownLengthMin : null,
    status: 'active',
    version: 1,
    anchor,
    conditions: [],
    invites: [],
  }));
  const skippedHours = args.schedules.flatMap((schedule) =>
    skippedHourNote(schedule, timeZone, user.clock24),
  );
  return done('created', items, { notes: [...notesOn(items), ...skippedHours] });
}

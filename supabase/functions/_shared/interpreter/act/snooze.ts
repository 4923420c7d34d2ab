import { dateOf, MINUTE, timeOf } from '../../time/local.ts';
import { isoOf, toInstant, toLocal } from '../../time/zone.ts';
import type { SnoozeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { whenOf } from '../words/timing.ts';
import { choosePlan, nextOf, referIn } from './choose.ts';
import { create } from './create.ts';
import type { Outcome } from './outcome.ts';

const USUAL_SNOOZE_MIN = 10;

/** A one-time reminder moves. An event or a series stays where it is, and gets one extra reminder. */
export function snooze(request: SnoozeRequest, scene: Scene): Outcome {
  const chosen = choosePlan(request.ref, referIn(request), scene);
  if (chosen.outcome) return chosen.outcome;
  const { title, items } = chosen.target;
  const minutes = Math.max(Math.round(request.minutes ?? USUAL_SNOOZE_MIN), 1);

  // A reminder that has not rung yet is put off from its own time.
  const next = scene.focus?.cause === 'alerted' ? undefined : nextOf(chosen.target, scene.now);
  const waiting = next?.item.kind === 'reminder' && next.start >= scene.now ? next : undefined;
  const delay = minutes + (waiting ? Math.round((waiting.start - scene.typedAt) / MINUTE) : 0);
  const when = request.until ?? whenOf(`in ${delay} minutes`);
  const outcome = create({ type: 'create', form: 'command', kind: 'reminder', title, when }, scene);

  const [call] = outcome.calls ?? [];
  const item = waiting?.item ?? items.find(({ kind, rrule }) => kind === 'reminder' && !rrule);
  if (!item || call?.name !== 'create_item') return outcome;
  const start = toLocal(toInstant(call.args.schedules[0]?.start ?? '', scene.user.timeZone), item.timeZone);
  const which = waiting && item.rrule ? ({ scope: 'one', occurrence: isoOf(waiting.originalStart) } as const) : ({ scope: 'all' } as const);
  return { calls: [{ name: 'update_item', args: { itemId: item.id, ...which, date: dateOf(start), time: timeOf(start) } }] };
}

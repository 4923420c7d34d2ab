import { dateOf, MINUTE, timeOf } from '../../time/local.ts';
import { toInstant, toLocal } from '../../time/zone.ts';
import type { CreateRequest, SnoozeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { whenOf } from '../words/timing.ts';
import { choosePlan, nextOf, referIn } from './choose.ts';
import { creation, planOf } from './create.ts';
import { askAbout, type Outcome } from './outcome.ts';
import { firstOf, justThis } from './updates.ts';

const USUAL_SNOOZE_MIN = 10;

/** A reminder moves. An event, or a series that has just rung, stays as it is and gets one extra reminder. */
export function snooze(request: SnoozeRequest, scene: Scene): Outcome {
  const chosen = choosePlan(request.ref, referIn(request), scene);
  if (chosen.outcome) return chosen.outcome;
  const { title, items } = chosen.target;

  // A reminder that has not rung yet is put off from its own time.
  const next = scene.focus?.cause === 'alerted' ? undefined : nextOf(chosen.target, scene.now);
  const waiting = next?.item.kind === 'reminder' && next.start >= scene.now ? next : undefined;
  const minutes =
    (request.minutes ?? USUAL_SNOOZE_MIN) + (waiting ? (waiting.start - scene.typedAt) / MINUTE : 0);
  const when = request.until ?? whenOf(`in ${Math.max(Math.ceil(minutes), 1)} minutes`);
  const reminder: CreateRequest = { type: 'create', form: 'command', kind: 'reminder', title, when };
  const { value: plan, ask } = planOf(reminder, scene);
  if (ask) return askAbout(ask);

  const moved = waiting ?? items.filter(({ kind, rrule }) => kind === 'reminder' && !rrule).map(firstOf)[0];
  const [schedule] = plan.schedules;
  if (!moved || !schedule) return creation(reminder, plan);
  const start = toLocal(toInstant(schedule.start, plan.timeZone ?? scene.user.timeZone), moved.item.timeZone);
  return {
    calls: [{ name: 'update_item', args: { ...justThis(moved), date: dateOf(start), time: timeOf(start) } }],
  };
}

// A planner for tests. It is Tuesday 12 January 2027, 10:00 in London.
import { describeChanges } from '../../supabase/functions/_shared/planning/change-words.ts';
import { Planner } from '../../supabase/functions/_shared/planning/planner.ts';
import { earliestAcross } from '../../supabase/functions/_shared/recurrence/merge.ts';
import { toSeries } from '../../supabase/functions/_shared/recurrence/series.ts';
import { toolCall } from '../../supabase/functions/_shared/schemas/tools.ts';
import { toLocal } from '../../supabase/functions/_shared/time/zone.ts';

const NOW = Date.parse('2027-01-12T10:00Z');
export const TUESDAYS = { start: '2027-01-05T17:00', rrule: 'FREQ=WEEKLY;BYDAY=TU' };

/** Holds one saved item: by default an hour of guitar on Tuesdays, which began last week. */
export function planWith({ schedule = TUESDAYS, fields = {}, friends = [], home = true, now = NOW } = {}) {
  const [homeLat, homeLon] = home ? [51.51, -0.13] : [null, null];
  const context = {
    now,
    user: {
      id: 'robin',
      timeZone: 'Europe/London',
      clock24: false,
      units: 'C',
      weatherLeadMin: 60,
      homeLat,
      homeLon,
    },
    friends: friends.map((displayName, index) => ({
      id: displayName,
      displayName,
      username: `friend${index}`,
    })),
  };
  const item = {
    id: crypto.randomUUID(),
    planId: crypto.randomUUID(),
    ownerId: context.user.id,
    kind: 'event',
    category: 'lesson',
    title: 'Guitar',
    durationMin: 60,
    locationText: null,
    city: null,
    lat: null,
    lon: null,
    status: 'active',
    version: 3,
    anchor: null,
    conditions: [],
    invites: [],
    ...toSeries(schedule, context.user.timeZone),
    ...fields,
  };
  const planner = new Planner({ ...context, items: [item] });
  const tool = (name, defaults) => (args) => {
    const outcome = planner.apply(toolCall.parse({ name, args: { ...defaults, ...args } }));
    return 'changes' in outcome ? { ...outcome, changes: describeChanges([outcome], context) } : outcome;
  };
  const itemId = item.id;

  return {
    context,
    item,
    planner,
    create: tool('create_item', { kind: 'event', category: 'event', title: 'Quiz night' }),
    update: tool('update_item', { itemId, scope: 'all' }),
    remove: tool('delete_item', { itemId, scope: 'all' }),
    check: tool('add_condition', { itemId, rule: 'rain' }),
    invite: tool('invite_friend', { itemId }),
    /** The coming starts of all items, without their year: "01-12T17:00 01-19T17:00". */
    starts: (count = 3, from = context.now) =>
      earliestAcross(planner.items, from, Infinity, count)
        .map(({ start }) => toLocal(start, context.user.timeZone).slice(5))
        .join(' '),
  };
}

// What a conversation came to, in one line that no persona's wording affects.
import { describeSeries } from '../../supabase/functions/_shared/recurrence/describe.ts';
import { hasEnded } from '../../supabase/functions/_shared/recurrence/expand.ts';
import type { Item } from '../../supabase/functions/_shared/schemas/item.ts';
import type { ModelContext } from '../../supabase/functions/_shared/schemas/model.ts';
import {
  capitalised,
  formatDay,
  formatDayTime,
  formatMinutes,
} from '../../supabase/functions/_shared/time/format.ts';
import { dateStyleOf, toLocal } from '../../supabase/functions/_shared/time/zone.ts';
import { describeCondition } from '../../supabase/functions/_shared/weather/describe.ts';
import { chatInMemory } from './chat-in-memory.ts';

/** The account that the examples start from, on Tuesday 12 January 2027 at 10:00 in London. */
export const BUSY_WEEK = {
  friends: ['Sam Lee', 'Priya Nair', 'Alex Kim', 'Alex Romero'],
  facts: ["My dog's name is Pickle", 'I prefer mornings'],
  items: [
    { title: 'Guitar lesson', category: 'lesson', start: '2027-01-05T17:00', rrule: 'FREQ=WEEKLY;BYDAY=TU' },
    { title: 'Gym', start: '2027-01-04T07:00', rrule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' },
    { title: 'Tennis', start: '2027-01-09T10:00', rrule: 'FREQ=WEEKLY;BYDAY=SA' },
    { title: 'Dentist', category: 'appointment', start: '2027-01-14T09:30' },
    { title: 'Lunch with Omar', start: '2027-01-15T12:30' },
    { title: 'Game night', start: '2027-01-22T19:30' },
    { title: 'Flight to Lisbon', start: '2027-01-28T14:10' },
    { title: 'Call the bank', kind: 'reminder', start: '2027-01-12T14:00' },
    { title: 'Pay rent', kind: 'reminder', start: '2027-01-01T09:00', rrule: 'FREQ=MONTHLY;BYMONTHDAY=1' },
  ].map((item) => ({ kind: 'event', ...item })),
};

const TURN_BREAK = ' » ';

function timesOf(item: Item, { user, now }: ModelContext): string {
  const style = dateStyleOf(user, now);
  const local = (instant: string) => toLocal(Date.parse(instant), user.timeZone);
  const exceptions = item.exceptions.map(({ originalStart, newStart }) => {
    const day = formatDay(local(originalStart), style.today);
    return newStart ? `${day} moved to ${formatDayTime(local(newStart), style)}` : `not ${day}`;
  });
  const rule = describeSeries({ ...item, exceptions: [] }, style, { timeZone: user.timeZone, now });
  return [rule, ...exceptions].join(', ');
}

/** One line for each title that still has dates ahead. */
function plansOf(context: ModelContext): Map<string, string> {
  const live = context.items.filter((item) => !hasEnded(item, context.now));
  const nameOf = ({ kind, title }: Item) => `${capitalised(kind)} “${title}”`;
  return new Map(
    live.map((item) => {
      const parts = live.filter((other) => nameOf(other) === nameOf(item));
      const details = [
        parts.map((part) => timesOf(part, context)).join(' + '),
        item.durationMin && formatMinutes(item.durationMin),
        item.locationText && `at ${item.locationText}`,
        ...item.conditions.map((condition) => describeCondition(condition, context.user.units)),
        item.conditions.length > 0 && item.city && `for ${item.city}`,
        ...item.invites.map(({ displayName }) => `invites ${displayName}`),
      ];
      return [nameOf(item), details.filter(Boolean).join('; ')];
    }),
  );
}

/** `conversation` holds the user's messages, with " » " between them. */
export async function gistOf(
  conversation: string,
  setUp: Parameters<typeof chatInMemory>[0] = { given: BUSY_WEEK },
) {
  const { context, say } = chatInMemory(setUp);
  const [plansBefore, factsBefore] = [plansOf(context), context.facts];
  let last;
  for (const text of conversation.split(TURN_BREAK)) last = await say(text);

  const plans = plansOf(context);
  const { asks, chips = [], results } = last?.attachments ?? {};
  const today = dateStyleOf(context.user, context.now).today;
  const listed = results?.map(({ title, local }) => `${title} (${formatDay(local, today)})`);
  const lines = [
    ...[...plansBefore.keys()].filter((name) => !plans.has(name)).map((name) => `${name} is gone`),
    ...[...plans]
      .filter(([name, plan]) => plansBefore.get(name) !== plan)
      .map(([name, plan]) => `${name}: ${plan}`),
    ...factsBefore.filter((fact) => !context.facts.includes(fact)).map(({ text }) => `Forgets “${text}”`),
    ...context.facts.filter((fact) => !factsBefore.includes(fact)).map(({ text }) => `Remembers “${text}”`),
    ...(listed ? [`Lists ${listed.join(', ') || 'nothing'}`] : []),
    ...(asks || chips.length > 0
      ? [[asks ? 'Asks' : 'Offers', ...chips.map((chip) => `[${chip}]`)].join(' ')]
      : []),
  ];
  return lines.join('. ') || 'Nothing changes';
}

/** Reads a table whose rows are a conversation and, indented below it, its gist. */
export function rowsOf(table: string): string[][] {
  return table
    .trim()
    .split(/\n(?! )/)
    .map((row) => row.split(/\n +/));
}

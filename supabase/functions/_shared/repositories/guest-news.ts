// What guests are told about a commit: at most one invitation and one piece of news for each plan.
// The database adds the owner's name and picks the guests, since only it knows their latest answers.
import type { ItemChange } from '../planning/outcome.ts';
import { describeSeries } from '../recurrence/describe.ts';
import type { Item } from '../schemas/item.ts';
import type { Instant } from '../schemas/time.ts';
import { formatDayTime, formatMinutes, zoneName, type DateStyle } from '../time/format.ts';
import { dateOf } from '../time/local.ts';
import { toLocal } from '../time/zone.ts';

interface GuestNews {
  about: 'invite' | 'change';
  /** The news is for the guests of these items. */
  itemIds: string[];
  /** What a tap opens. Null when nothing is left to open. */
  opens: string | null;
  /** Follows the owner's name, on a 12-hour and on a 24-hour clock. */
  text12: string;
  text24: string;
  timeZone: string;
  /** Added for a guest who lives in another zone. */
  zoneNote: string;
}

const MOST_DETAILS = 4;

const awaitsAnswer = (item: Item): boolean =>
  item.status === 'active' && item.invites.some(({ state }) => state === 'pending');

export function guestNews(changes: ItemChange[], now: number): GuestNews[] {
  const shared = changes.filter(({ before, after }) => after.invites.length > 0 || before?.invites.length);
  const plans = new Map(shared.map(({ after }) => [after.planId, after.timeZone]));

  return [...plans].flatMap(([planId, timeZone]) => {
    const plan = shared.filter(({ after }) => after.planId === planId);
    const today = dateOf(toLocal(now, timeZone));
    const news = (about: GuestNews['about'], subject: ItemChange[], word: typeof wordInvitation) => ({
      about,
      itemIds: subject.map(({ after }) => after.id),
      opens: subject.findLast(({ after }) => after.status === 'active')?.after.id ?? null,
      text12: word(subject, { clock24: false, today }),
      text24: word(subject, { clock24: true, today }),
      timeZone,
      zoneNote: `Times are ${zoneName(timeZone)} time.`,
    });
    const invited = plan.filter(({ after }) => awaitsAnswer(after));
    return [news('invite', invited, wordInvitation), news('change', plan, wordChange)].filter(
      ({ text24 }) => text24 !== '',
    );
  });
}

function wordInvitation(invited: ItemChange[], style: DateStyle): string {
  const title = invited.at(-1)?.after.title;
  const schedules = invited.map(({ after }) => describeSeries(after, style));
  return title ? `invited you to “${title}”. ${sentences(schedules)}` : '';
}

/** Empty when guests would see no difference, as after a new weather check or another's invite. */
function wordChange(plan: ItemChange[], style: DateStyle): string {
  const title = plan.findLast(({ before }) => before)?.before?.title;
  if (!title) return '';
  if (plan.every(({ after }) => after.status === 'cancelled')) {
    return `cancelled “${title}” (${plan.map(({ after }) => describeSeries(after, style)).join('; ')}).`;
  }

  const details = [...new Set(plan.flatMap((change) => differences(change, style)))];
  const verb = plan.every(({ before }) => before?.status === 'cancelled') ? 'brought back' : 'changed';
  return details.length > 0 ? `${verb} “${title}”. ${sentences(details)}` : '';
}

function differences({ before, after }: ItemChange, style: DateStyle): string[] {
  if (after.status === 'cancelled') return [`Cancelled: ${describeSeries(after, style)}`];
  if (before?.status !== 'active') return [describeSeries(after, style)];

  const differs = (...fields: (keyof Item)[]) => fields.some((field) => before[field] !== after[field]);
  const { title, locationText, durationMin } = after;
  const details: string[] = [];
  if (differs('title')) details.push(`It is now called “${title}”`);
  if (differs('startAt', 'rrule', 'until', 'timeZone')) details.push(describeSeries(after, style));
  else details.push(...changedOccurrences(before, after, style));
  if (differs('locationText')) details.push(locationText ? `Place: ${locationText}` : 'No place is set');
  if (differs('durationMin'))
    details.push(durationMin ? `It lasts ${formatMinutes(durationMin)}` : 'No length is set');
  return details;
}

function changedOccurrences(before: Item, after: Item, style: DateStyle): string[] {
  const when = (at: Instant) => formatDayTime(toLocal(Date.parse(at), after.timeZone), style);
  const startIn = ({ exceptions }: Item, original: Instant) => {
    const exception = exceptions.find(({ originalStart }) => originalStart === original);
    return exception ? exception.newStart : original;
  };
  const originals = [...before.exceptions, ...after.exceptions].map(({ originalStart }) => originalStart);

  return [...new Set(originals)].sort().flatMap((original) => {
    const [was, is] = [startIn(before, original), startIn(after, original)];
    if (was === is) return [];
    if (!is) return `${when(was ?? original)} is off`;
    return was ? `${when(was)} moves to ${when(is)}` : `${when(is)} is back on`;
  });
}

function sentences(details: string[]): string {
  const hidden = details.length - MOST_DETAILS;
  const shown = hidden > 0 ? [...details.slice(0, MOST_DETAILS), `And ${hidden} more`] : details;
  return `${shown.join('. ')}.`;
}

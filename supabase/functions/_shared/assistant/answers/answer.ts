// Answers list_upcoming from the stored items.
import { toEntry } from '../../planning/entry.ts';
import type { Entry, InviteState, Item } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ModelContext } from '../../schemas/model.ts';
import { countOf, formatMinutes, joinWords } from '../../time/format.ts';
import { MINUTE } from '../../time/local.ts';
import { dateStyleOf } from '../../time/zone.ts';
import { runCheck } from '../../weather/check.ts';
import { impatient, type Forecaster } from '../../weather/forecaster.ts';
import { withinForecast } from '../../weather/outlook.ts';
import { placeKnownTo } from '../../weather/place.ts';
import { entryInWords, firstFew, quoted, startInWords } from '../wording.ts';
import type { Found } from './busy.ts';
import { offerFreeSlots } from './free-slots.ts';
import { periodInWords, type Query } from './period.ts';
import { search } from './search.ts';

export interface Answer {
  text: string;
  results?: Entry[];
  chips?: string[];
}

/** The rest are only rows under the reply. */
const MOST_DESCRIBED = 3;

const GUEST_STATES: Record<InviteState, string> = {
  pending: "hasn't answered",
  accepted: 'is going',
  declined: 'has declined',
  cancelled: 'is no longer invited',
};

function guestsInWords(item: Item, { user, friends }: ModelContext): string {
  const host = friends.find(({ id }) => id === item.ownerId);
  const people = item.invites
    .filter(({ toId }) => toId !== user.id)
    .map(({ displayName, state }) => `${displayName} ${GUEST_STATES[state]}`);
  if (host) people.unshift(`${host.displayName} is the host`);
  return people.length > 0 ? `${joinWords(people)}.` : 'Nobody else is invited.';
}

async function forecastInWords(
  { item, start }: Found,
  { user, now }: ModelContext,
  forecaster: Forecaster | null,
): Promise<string> {
  const place = placeKnownTo(user, item);
  if (!forecaster) return "No forecast service is set up, so I can't tell you the weather.";
  if (!place) return "I need the item's city, or your location in Settings, to get a forecast.";
  if (!withinForecast(start, now)) return `A forecast reaches only ${LIMITS.forecastDays} days ahead.`;

  const check = { rule: 'any_summary', threshold: null } as const;
  const verdict = await runCheck({
    check,
    item,
    start,
    place,
    reader: user,
    forecaster: impatient(forecaster),
  });
  return `${place.name}: ${verdict.text}.`;
}

/** What the question wanted to know about an occurrence, besides its time. */
function detailInWords({ item, start }: Found, { focus }: Query, context: ModelContext): string {
  switch (focus) {
    case 'where':
      return (item.locationText ?? item.city)
        ? `Place: ${item.locationText ?? item.city}.`
        : 'No place is saved for it.';
    case 'who':
      return guestsInWords(item, context);
    case 'length':
      return item.durationMin ? `It lasts ${formatMinutes(item.durationMin)}.` : 'No length is saved for it.';
    case 'countdown':
      return start > context.now
        ? `That is in ${formatMinutes(Math.ceil((start - context.now) / MINUTE))}.`
        : '';
    default:
      return '';
  }
}

/** "lessons", or "plans for “dentist”". */
function soughtInWords({ about, itemIds, kind, category }: Query, count?: number): string {
  const noun = category && category !== 'other' ? category : (kind ?? 'plan');
  const things = count === undefined ? `${noun}s` : countOf(count, noun);
  return about && (itemIds || !category) ? `${things} for ${quoted(about)}` : things;
}

function availabilityInWords(results: Entry[], period: string, context: ModelContext): string {
  const style = dateStyleOf(context.user, context.now);
  const events = results.filter(({ kind }) => kind === 'event');
  if (events.length > 0)
    return `You're busy with ${firstFew(events.map((entry) => entryInWords(entry, style)))}.`;
  const reminders = results.length > 0 ? `, apart from ${countOf(results.length, 'reminder')}` : '';
  return `You're free ${period || 'from now on'}${reminders}.`;
}

export async function answerQuery(
  query: Query,
  context: ModelContext,
  forecaster: Forecaster | null,
): Promise<Answer> {
  if (query.freeSlotMin) return offerFreeSlots(query, query.freeSlotMin, context);

  const style = dateStyleOf(context.user, context.now);
  const { found, more } = search(query, context);
  const entryOf = (occurrence: Found) => toEntry(occurrence.item, occurrence, context.user);
  const results = found.map(entryOf);
  const period = periodInWords(query, context);
  const [first] = results;

  if (query.focus === 'availability') return { text: availabilityInWords(results, period, context), results };
  if (!first) return { text: `You have no ${soughtInWords(query)} ${period || 'coming up'}.`, results };

  const wantsDetail = query.focus && query.focus !== 'when' && query.focus !== 'count';
  if (!wantsDetail && query.limit !== 1) {
    const things = `${more ? 'more than ' : ''}${soughtInWords(query, results.length)}`;
    const opening = results.length === query.limit ? `Here are the next ${things}` : `You have ${things}`;
    const lead = results.length === 1 ? ':' : ', starting with';
    return { text: `${opening} ${period || 'coming up'}${lead} ${entryInWords(first, style)}.`, results };
  }

  const lines = found.slice(0, MOST_DESCRIBED).map(async (occurrence) => {
    const { item, start } = occurrence;
    const verb = start < context.now ? 'was' : item.rrule && !period ? 'is next' : 'is';
    const detail =
      query.focus === 'weather'
        ? await forecastInWords(occurrence, context, forecaster)
        : detailInWords(occurrence, query, context);
    return `${quoted(item.title)} ${verb} on ${startInWords(entryOf(occurrence), style)}. ${detail}`.trim();
  });
  return { text: (await Promise.all(lines)).join('\n'), results };
}

// Answers list_upcoming from the stored items.
import { toEntry } from '../../planning/entry.ts';
import type { Entry } from '../../schemas/item.ts';
import type { ModelContext } from '../../schemas/model.ts';
import { countOf, joinWords, type DateStyle } from '../../time/format.ts';
import { dateOf, DAY } from '../../time/local.ts';
import { dateStyleOf } from '../../time/zone.ts';
import type { Forecaster } from '../../weather/forecaster.ts';
import { entryInWords, firstFew, quoted, startInWords, timeInWords } from '../wording.ts';
import type { Found } from './busy.ts';
import { detailInWords } from './details.ts';
import { offerFreeSlots } from './free-slots.ts';
import { onlyDayOf, periodInWords, stretchesOf, type Query } from './period.ts';
import { search } from './search.ts';

export interface Answer {
  text: string;
  results?: Entry[];
  chips?: string[];
}

/** The rest are only rows under the reply. */
const MOST_NAMED = 3;
/** A turn loads no item that ended before this, so an answer about older days would have gaps. */
const LOOK_BACK = 31 * DAY;

/** "lessons", or "2 plans matching “dentist”". */
function soughtInWords({ about, kind, category }: Query, count?: number): string {
  const noun = category && category !== 'other' ? category : (kind ?? 'plan');
  const things = count === undefined ? `${noun}s` : countOf(count, noun);
  return about ? `${things} matching ${quoted(about)}` : things;
}

function availabilityInWords(results: Entry[], period: string, style: DateStyle): string {
  const events = results.filter(({ kind }) => kind === 'event').map((entry) => entryInWords(entry, style));
  if (events.length > 0) return `You're busy with ${firstFew(events)}.`;
  const reminders = results.length > 0 ? `, apart from ${countOf(results.length, 'reminder')}` : '';
  return `You're free ${period || 'right now'}${reminders}.`;
}

function listInWords(results: Entry[], more: boolean, query: Query, context: ModelContext): string {
  const style = dateStyleOf(context.user, context.now);
  const period = periodInWords(query, context);
  const verb = stretchesOf(query, context).every(({ to }) => to <= context.now) ? 'had' : 'have';
  if (results.length === 0) return `You ${verb} no ${soughtInWords(query)} ${period || 'coming up'}.`;

  const day = onlyDayOf(query, context);
  const inWords = (entry: Entry) =>
    dateOf(entry.local) === day
      ? `${quoted(entry.title)} at ${timeInWords(entry, style)}`
      : entryInWords(entry, style);
  const names = results.slice(0, MOST_NAMED).map(inWords);
  const listed = results.length > MOST_NAMED ? `, starting with ${names[0]}` : `: ${joinWords(names)}`;

  const things = soughtInWords(query, results.length);
  if (results.length === query.limit) return `Here are your next ${things} ${period}`.trim() + `${listed}.`;
  return `You ${verb} ${more ? 'more than ' : ''}${things} ${period || 'coming up'}${listed}.`;
}

function occurrenceInWords(entry: Entry, query: Query, context: ModelContext): string {
  const style = dateStyleOf(context.user, context.now);
  const isNext = query.limit === 1 && !periodInWords(query, context);
  if (isNext && !query.about && !query.itemIds) return `Next up is ${entryInWords(entry, style)}.`;
  const tense = Date.parse(entry.start) < context.now ? 'was' : 'is';
  return `${quoted(entry.title)} ${isNext && entry.repeats ? 'is next' : tense} on ${startInWords(entry, style)}.`;
}

export async function answerQuery(
  query: Query,
  context: ModelContext,
  forecaster: Forecaster | null,
): Promise<Answer> {
  if (query.freeSlotMin) return offerFreeSlots(query, query.freeSlotMin, context);
  if (stretchesOf(query, context).some(({ from }) => from < context.now - LOOK_BACK)) {
    return { text: 'I can look back only a month. Calendar has the days before that.' };
  }

  const { focus = 'when' } = query;
  const { found, more } = search(query, context);
  const entryOf = (occurrence: Found) => toEntry(occurrence.item, occurrence, context.user);
  const results = found.map(entryOf);

  if (focus === 'availability') {
    const style = dateStyleOf(context.user, context.now);
    return { text: availabilityInWords(results, periodInWords(query, context), style), results };
  }
  if (results.length === 0 || focus === 'count' || (focus === 'when' && query.limit !== 1)) {
    return { text: listInWords(results, more, query, context), results };
  }
  const lines = found.slice(0, MOST_NAMED).map(async (occurrence) => {
    const detail = await detailInWords(occurrence, focus, context, forecaster);
    return `${occurrenceInWords(entryOf(occurrence), query, context)} ${detail}`.trim();
  });
  return { text: (await Promise.all(lines)).join('\n'), results };
}

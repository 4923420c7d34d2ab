// What a question wants to know about an occurrence, besides its time.
import type { InviteState, Item } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ModelContext } from '../../schemas/model.ts';
import { formatMinutes, joinWords } from '../../time/format.ts';
import { MINUTE } from '../../time/local.ts';
import { runCheck } from '../../weather/check.ts';
import { impatient, type Forecaster } from '../../weather/forecaster.ts';
import { withinForecast } from '../../weather/outlook.ts';
import { placeKnownTo } from '../../weather/place.ts';
import type { Found } from './busy.ts';
import type { Query } from './period.ts';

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

export async function detailInWords(
  found: Found,
  focus: Query['focus'],
  context: ModelContext,
  forecaster: Forecaster | null,
): Promise<string> {
  const { item, start } = found;
  const place = item.locationText ?? item.city;
  const minutesAway = Math.ceil((start - context.now) / MINUTE);
  switch (focus) {
    case 'where':
      return place ? `Place: ${place}.` : 'No place is saved for it.';
    case 'who':
      return guestsInWords(item, context);
    case 'length':
      return item.durationMin ? `It lasts ${formatMinutes(item.durationMin)}.` : 'No length is saved for it.';
    case 'countdown':
      return minutesAway > 0 ? `That is in ${formatMinutes(minutesAway)}.` : '';
    case 'weather':
      return forecastInWords(found, context, forecaster);
    default:
      return '';
  }
}

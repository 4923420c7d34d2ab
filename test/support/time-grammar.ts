// Drives the time grammar alone, and puts its results in words that a table of cases can hold.
import { textOf, tokenise } from '../../supabase/functions/_shared/interpreter/text/tokenise.ts';
import {
  collectWhen,
  findUnread,
  mergeWhen,
  readSpans,
  resolvePlan,
} from '../../supabase/functions/_shared/interpreter/when/index.ts';
import { nextOccurrences } from '../../supabase/functions/_shared/recurrence/expand.ts';
import { toSeries } from '../../supabase/functions/_shared/recurrence/series.ts';
import { formatDay } from '../../supabase/functions/_shared/time/format.ts';
import { toInstant, toLocal } from '../../supabase/functions/_shared/time/zone.ts';

/** Unless a test says otherwise, it is Tuesday 12 January 2027, 10:00, in London. */
export function settingAt({
  now = '2027-01-12T10:00',
  typedAt = now,
  timeZone = 'Europe/London',
  clock24 = false,
} = {}) {
  return { now: toInstant(now, timeZone), typedAt: toInstant(typedAt, timeZone), timeZone, clock24 };
}

export function read(message, expect?) {
  const tokens = tokenise(message);
  const spans = readSpans(tokens, { expect });
  const isSchedule = (index) => spans.some(({ from, to, latent }) => !latent && from <= index && index < to);
  return {
    spans,
    when: JSON.parse(JSON.stringify(collectWhen(spans))),
    rest: textOf(tokens.filter((_, index) => !isSchedule(index))),
    unread: findUnread(tokens, spans).map(({ from, to }) => textOf(tokens, from, to)),
  };
}

/** Resolves a message, and then each answer to the question that it brings. */
export function plan(turns, options?) {
  const [message, ...answers] = [turns].flat();
  const first = read(message);
  const subject = { text: first.rest, alarm: /alarm/.test(message), facts: options?.facts ?? [] };
  let { when } = first;
  let result = resolvePlan(when, subject, settingAt(options));
  for (const answer of answers) {
    const slot = result.ask?.slot;
    when = JSON.parse(JSON.stringify(mergeWhen(when, read(answer, slot).when, slot)));
    result = resolvePlan(when, subject, settingAt(options));
  }
  return { ...result, unread: first.unread };
}

/** The first occurrences of a plan, on the user's clock. */
export function occurrencesOf({ schedules, timeZone }, count, options?) {
  const setting = settingAt(options);
  const all = schedules.flatMap((schedule) =>
    nextOccurrences(toSeries(schedule, timeZone ?? setting.timeZone), setting.now, count).map(
      ({ start }) => ({
        local: toLocal(start, setting.timeZone),
        durationMin: schedule.durationMin,
      }),
    ),
  );
  return all.sort((a, b) => a.local.localeCompare(b.local)).slice(0, count);
}

export const askWords = ({ slot, chips }) => `${slot}? ${chips.join(' / ')}`.trim();

const SHOWN = 4;
const ENDLESS = 80;

/**
 * "Tue 12 Jan 17:00 +60, Tue 19 Jan, …". A time or a day is given only where it changes.
 * A long series that ends adds its count and its last day.
 */
export function outcome(turns, options?) {
  const { value, ask, unread } = plan(turns, options);
  if (unread.length > 0) return `unread: ${unread.join(' / ')}`;
  if (ask) return askWords(ask);

  const all = occurrencesOf(value, ENDLESS, options).map(({ local, durationMin }) => [
    formatDay(local, '2027'),
    local.slice(11) + (durationMin ? ` +${durationMin}` : ''),
  ]);
  const changes = all.map((parts, index) =>
    parts.filter((part) => !all[index - 1]?.includes(part)).join(' '),
  );
  const shown = changes.slice(0, SHOWN).join(', ');
  if (all.length <= SHOWN) return shown;
  return all.length === ENDLESS ? `${shown}…` : `${shown}… ${all.length} to ${all.at(-1)[0]}`;
}

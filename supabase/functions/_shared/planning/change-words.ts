// Puts what some calls did to one plan into phrases, as if one call had done it all.
import { getLastStart } from '../recurrence/expand.ts';
import { schedulesIn } from '../recurrence/rota.ts';
import { splitSeries } from '../recurrence/split.ts';
import type { Series } from '../schemas/item.ts';
import { joinWords, zoneName } from '../time/format.ts';
import { DAY } from '../time/local.ts';
import type { Done, Replacement } from './outcome.ts';
import { midSentence, scheduleWords, timeWords, type Reader } from './words.ts';

const MOST_LISTED = 3;

/** Two spellings of one rule, or one rule with and without its past, are the same schedule. */
export function isSameSchedule({ old, parts }: Replacement, reader: Reader): boolean {
  const from = Math.min(reader.now, ...parts.map((part) => Date.parse(part.startAt)));
  const summary = (all: Series[]) =>
    all
      .flatMap((series) => splitSeries(series, from).after)
      .map((rest) => [Date.parse(rest.startAt), scheduleWords([rest], reader), rest.exceptions.length])
      .join();
  return summary([old]) === summary(parts);
}

/** A change to what an earlier change made is one change, from the first times to the last. */
function chained(replacements: Replacement[], reader: Reader): Replacement[] {
  const chains: Replacement[] = [];
  for (const { old, parts } of replacements) {
    const isOld = (part: Series) => isSameSchedule({ old, parts: [part] }, reader);
    const earlier = chains.find((chain) => chain.parts.some(isOld));
    if (earlier) earlier.parts = [...earlier.parts.filter((part) => !isOld(part)), ...parts];
    else chains.push({ old, parts });
  }
  return chains;
}

function skipPhrase(starts: number[], reader: Reader): string {
  const times = starts.sort((a, b) => a - b).map((start) => timeWords(start, reader));
  return times.length > MOST_LISTED
    ? `skipped ${times.length} times, from ${times[0]} to ${times.at(-1)}`
    : `skipped ${joinWords(times)}`;
}

function movePhrases(old: Series, moved: Series, reader: Reader): string[] {
  const [from, to] = [old, moved].map(({ startAt }) => timeWords(Date.parse(startAt), reader));
  const zone = moved.timeZone === old.timeZone ? [] : [`now on ${zoneName(moved.timeZone)} time`];
  const stays = Date.parse(old.startAt) === Date.parse(moved.startAt);
  return stays ? zone : [`moved from ${from} to ${to}`, ...zone];
}

function patternPhrase(parts: Series[], reader: Reader): string {
  const schedules = schedulesIn(parts).map((schedule) => {
    const words = scheduleWords(schedule, reader);
    return schedule[0].rrule ? midSentence(words) : `once, on ${words}`;
  });
  return `now ${joinWords([...new Set(schedules)])}`;
}

const endPhrase = (last: number, reader: Reader): string =>
  last === Infinity ? 'now has no end date' : `now ends after ${timeWords(last, reader)}`;

export function describeChanges(outcomes: Done[], reader: Reader): string[] {
  const phrases: string[] = [];
  const skipped: number[] = [];
  const ends: number[] = [];
  const replacementsByItem = new Map<string | undefined, Replacement[]>();
  for (const { itemIds, changes } of outcomes) {
    const [id] = itemIds;
    for (const change of changes) {
      if (typeof change === 'string') phrases.push(change);
      else if ('skipped' in change) skipped.push(...change.skipped);
      else if ('endsAfter' in change) ends.push(change.endsAfter);
      else replacementsByItem.set(id, [...(replacementsByItem.get(id) ?? []), change]);
    }
  }

  const patterns: Series[] = [];
  for (const { old, parts } of [...replacementsByItem.values()].flatMap((some) => chained(some, reader))) {
    const [only] = parts.length === 1 ? parts : [];
    if (only && !only.rrule && !old.rrule) phrases.push(...movePhrases(old, only, reader));
    else patterns.push(...parts);
  }
  if (patterns.length > 0) phrases.push(patternPhrase(patterns, reader));
  if (skipped.length > 0) phrases.push(skipPhrase(skipped, reader));
  const lastStart = Math.max(...ends);
  const patternStatesEnd = Math.abs(Math.max(...patterns.map(getLastStart)) - lastStart) < DAY;
  if (ends.length > 0 && !patternStatesEnd) phrases.push(endPhrase(lastStart, reader));
  return [...new Set(phrases)];
}

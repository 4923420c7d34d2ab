// What became of an item's times, in phrases that follow its title.
import { schedulesIn } from '../recurrence/rota.ts';
import { splitSeries } from '../recurrence/split.ts';
import type { Series } from '../schemas/item.ts';
import { joinWords, zoneName } from '../time/format.ts';
import type { Done, Retiming } from './outcome.ts';
import { midSentence, scheduleWords, timeWords, type Reader } from './words.ts';

type Replacement = Extract<Retiming, { old: Series }>;

const MOST_LISTED = 3;

/** Two spellings of one rule, or one rule with and without its past, are the same schedule. */
function isSameSchedule({ old, parts }: Replacement, reader: Reader): boolean {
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

/** None when the new times are the old ones. */
export function timeChanges(retimings: Retiming[], reader: Reader): string[] {
  const phrases: string[] = [];
  const skipped: number[] = [];
  const patterns: Series[] = [];
  for (const retiming of retimings) {
    if ('skipped' in retiming) {
      skipped.push(...retiming.skipped);
    } else if (!isSameSchedule(retiming, reader)) {
      const { old, parts } = retiming;
      const [only] = parts.length === 1 ? parts : [];
      if (only && !only.rrule && !old.rrule) phrases.push(...movePhrases(old, only, reader));
      else patterns.push(...parts);
    }
  }
  if (patterns.length > 0) phrases.unshift(patternPhrase(patterns, reader));
  if (skipped.length > 0) phrases.push(skipPhrase(skipped, reader));
  return phrases;
}

/** What several calls did to one plan, as if one call had done it all. */
export function combinedChanges(outcomes: Done[], reader: Reader): string[] {
  const others = outcomes.flatMap(({ changes, retiming }) => {
    const ofTimes = retiming ? timeChanges([retiming], reader) : [];
    return changes.filter((change) => !ofTimes.includes(change));
  });
  const retimings: Retiming[] = [];
  const byItem = new Map<string | undefined, Replacement[]>();
  for (const {
    itemIds: [id],
    retiming,
  } of outcomes) {
    if (retiming && 'old' in retiming) byItem.set(id, [...(byItem.get(id) ?? []), retiming]);
    else if (retiming) retimings.push(retiming);
  }
  for (const replacements of byItem.values()) retimings.push(...chained(replacements, reader));
  return [...new Set([...others, ...timeChanges(retimings, reader)])];
}

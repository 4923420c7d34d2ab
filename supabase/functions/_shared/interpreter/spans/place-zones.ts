import { zoneOfPlace } from '../../places/find.ts';
import type { Clause } from './chart.ts';
import { PLAIN } from './rule.ts';
import { isContentWord, wordSet, type Sentence } from './site.ts';

const LONGEST_NAME = 3;
const MOST_LOOKUPS = 4;

/** What "… time" usually is. Some of these are towns too. */
const PASTIMES =
  wordSet(`bath reading nice story family quiet nap play screen study tea free quality tummy tee dinner lunch
  snack bed game party prayer focus gym start end next last first long same home office circle break homework pool beach
  mobile split orange union normal college university hope deal sale march date surprise independence spring`);

/** "Tokyo time" right after a time of day, or standing alone. The list of places is slow to open, so other words are not tried. */
export function findPlaceZones(sentence: Sentence, clauses: readonly Clause[]): Clause[] {
  const { words, tokens } = sentence;
  if (!words.includes('time')) return [];
  const afterTimes = clauses
    .filter(({ kind, strength }) => kind !== 'number' && strength >= PLAIN)
    .map(({ to }) => to);
  const named = new Set(clauses.filter(({ kind }) => kind === 'zone').map(({ to }) => to));
  const starts = new Set(words.length <= LONGEST_NAME + 2 ? [0, ...afterTimes] : afterTimes);

  const candidates = [...starts].flatMap((start) => {
    const from = [',', '('].includes(words[start] ?? '') ? start + 1 : start;
    const first = words[from] === 'in' ? from + 1 : from;
    const length = words.slice(first, first + LONGEST_NAME + 1).indexOf('time');
    const name = tokens.slice(first, first + Math.max(length, 0));
    const to = first + length + 1;
    const isName =
      name.length > 0 && name.every((token) => isContentWord(token) && !PASTIMES.has(token.normal));
    return isName && !named.has(to) ? [{ from, to, name: name.map(({ text }) => text).join(' ') }] : [];
  });

  return candidates.slice(0, MOST_LOOKUPS).flatMap(({ from, to, name }): Clause[] => {
    const zone = zoneOfPlace(name);
    return zone
      ? [{ sentence, from, to, kind: 'zone', said: { zones: [zone] }, strength: PLAIN, rank: 0 }]
      : [];
  });
}

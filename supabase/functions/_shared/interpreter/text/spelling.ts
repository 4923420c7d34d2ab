import distance from 'damerau-levenshtein';

const SHORTEST_TYPO = 4;
const LONG_WORD = 8;

/**
 * The candidate that `word` may be a slip for: one edit away, or two from a long word. It cannot tell
 * a slip from another real word ("match" and "march"), so use it only where a candidate could stand.
 */
export function nearestWord(word: string, candidates: Iterable<string>): string | null {
  if (word.length < SHORTEST_TYPO) return null;
  let nearest: { word: string; steps: number } | null = null;
  for (const candidate of candidates) {
    const allowed = candidate.length >= LONG_WORD && candidate[0] === word[0] ? 2 : 1;
    if (Math.abs(candidate.length - word.length) > allowed) continue;
    if (strayLetters(word, candidate) > allowed || strayLetters(candidate, word) > allowed) continue;
    const { steps } = distance(word, candidate);
    if (steps <= allowed && steps < (nearest?.steps ?? Infinity)) nearest = { word: candidate, steps };
  }
  return nearest?.word ?? null;
}

/** A quick lower bound on the distance, which spares most pairs the full comparison. */
function strayLetters(word: string, other: string): number {
  let count = 0;
  for (const letter of word) if (!other.includes(letter)) count += 1;
  return count;
}

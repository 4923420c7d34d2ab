// A message as the weather templates see it: each weather word is one token, and the leads are left out.
import type { Token } from '../../text/tokenise.ts';
import { phrase, without, type Words } from '../../words/phrase.ts';
import { SIGNAL } from './forms.ts';
import type { Signal } from './signals.ts';

export interface Lead {
  words: Words;
  minutes: number;
}

export interface Outline {
  /** As typed. */
  words: Words;
  tokens: Words;
  signals: Map<Token | undefined, Signal>;
  leads: Lead[];
}

export const PAUSE = phrase(',|.|;|!|?|+|and|also|plus');

export function outlineOf(words: Words, found: Signal[], leads: Lead[]): Outline {
  const signals: Outline['signals'] = new Map();
  const startingAt = new Map(found.map((signal) => [signal.from, signal]));
  const marked = words.map((word, index) => {
    const signal = startingAt.get(index);
    const token = signal ? { ...word, normal: SIGNAL } : word;
    if (signal) signals.set(token, signal);
    return token;
  });
  const hidden = [
    ...found.flatMap(({ from, to }) => words.slice(from + 1, to)),
    ...leads.flatMap((lead) => lead.words),
  ];
  return { words, signals, leads, tokens: without(marked, hidden) };
}

/** Finds, for a place in the message, the part with fewest pauses between. Of two as near, it is the earlier. */
export function nearestOf<Part>(
  parts: Part[],
  wordsOf: (part: Part) => Words,
  words: Words,
): (start: number) => Part | undefined {
  const sections = PAUSE.split(words).flatMap(([first]) => first?.start ?? []);
  const sectionAt = (start: number) => sections.findLastIndex((from) => from <= start);
  const reaches = parts.map((part) => ({ part, starts: wordsOf(part).map(({ start }) => start) }));
  return (start) => {
    const distances = reaches.map(({ starts }) => {
      const edge = Math.min(Math.max(start, starts[0] ?? 0), starts.at(-1) ?? 0);
      const pauses = Math.abs(sectionAt(edge) - sectionAt(start));
      return pauses > 0 ? pauses : 1 - 1 / (1 + Math.abs(edge - start));
    });
    return reaches[distances.indexOf(Math.min(...distances))]?.part;
  };
}

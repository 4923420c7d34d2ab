// Phrase templates, matched against tokens:
//   a|b  either     (a b)  a group     [a]  optional     {a}  any number of times
//   _    any word   #      digits      ~ing a word with that ending
import type { Stretch } from '../when/index.ts';
import type { Token } from '../text/tokenise.ts';

/** Tokens in the order typed. Some may have been taken out from between them. */
export type Words = readonly Token[];

/** Gives every index at which a match that begins at `at` can end. */
type Matcher = (words: Words, at: number) => Ends;
type Ends = readonly number[];
const NO_MATCH: Ends = [];

/** Keeps a search linear however often a message repeats one word. */
const MOST_REPEATS = 12;
const CLOSERS = new Set([')', ']', '}']);
const isLiteral = (symbol: string): boolean => !'([{_#~'.includes(symbol.charAt(0));

function oneWord(symbol: string): Matcher {
  const fits = ({ kind, normal }: Token): boolean => {
    if (symbol === '_') return kind !== 'mark';
    if (symbol === '#') return kind === 'digits';
    if (symbol.startsWith('~')) return normal.length > symbol.length + 1 && normal.endsWith(symbol.slice(1));
    return normal === symbol;
  };
  return (words, at) => {
    const word = words[at];
    return word && fits(word) ? [at + 1] : NO_MATCH;
  };
}

function advance(matcher: Matcher, words: Words, starts: Ends): Ends {
  if (starts.length > 1) return [...new Set(starts.flatMap((at) => matcher(words, at)))];
  return starts[0] === undefined ? starts : matcher(words, starts[0]);
}

function upTo(times: number, matcher: Matcher): Matcher {
  return (words, at) => {
    const ends = [at];
    for (let round = 0, latest: Ends = [at]; round < times && latest.length > 0; round += 1) {
      latest = advance(matcher, words, latest);
      ends.push(...latest);
    }
    return ends;
  };
}

/** `symbols` is a stack, with the next one on top. */
function parseSequence(symbols: string[]): Matcher {
  const steps: Matcher[] = [];
  for (
    let symbol = symbols.at(-1);
    symbol && symbol !== '|' && !CLOSERS.has(symbol);
    symbol = symbols.at(-1)
  ) {
    symbols.pop();
    if (symbol === '(') steps.push(parseChoice(symbols));
    else if (symbol === '[') steps.push(upTo(1, parseChoice(symbols)));
    else if (symbol === '{') steps.push(upTo(MOST_REPEATS, parseChoice(symbols)));
    else steps.push(oneWord(symbol));
  }
  const [first, ...rest] = steps;
  if (first && rest.length === 0) return first;
  return (words, at) => {
    let ends = first ? first(words, at) : [at];
    for (const step of rest) {
      if (ends.length === 0) break;
      ends = advance(step, words, ends);
    }
    return ends;
  };
}

/** Alternatives are filed under their first word, so a long list costs one look-up. */
function parseChoice(symbols: string[]): Matcher {
  const byFirstWord = new Map<string, Matcher[]>();
  const others: Matcher[] = [];
  do {
    const first = symbols.at(-1) ?? '';
    const sequence = parseSequence(symbols);
    if (isLiteral(first)) byFirstWord.set(first, [...(byFirstWord.get(first) ?? []), sequence]);
    else others.push(sequence);
  } while (symbols.pop() === '|');
  for (const options of byFirstWord.values()) options.push(...others);

  return (words, at) => {
    let ends = NO_MATCH;
    for (const option of byFirstWord.get(words[at]?.normal ?? '') ?? others) {
      const more = option(words, at);
      if (more.length > 0) ends = ends.length > 0 ? [...ends, ...more] : more;
    }
    return ends;
  };
}

export class Phrase {
  private readonly template: string;
  private matcher: Matcher | undefined;

  constructor(template: string) {
    this.template = template;
  }

  /** Compiles on first use, so that a cold start pays only for the phrases that its message meets. */
  private ends(words: Words, at: number): Ends {
    this.matcher ??= parseChoice((this.template.match(/[()[\]{}|]|[^\s()[\]{}|]+/g) ?? []).reverse());
    return this.matcher(words, at);
  }

  /** The length of the longest match that begins at `at`, or 0. */
  lengthAt(words: Words, at: number): number {
    const ends = this.ends(words, at);
    return ends.length > 0 ? Math.max(...ends) - at : 0;
  }

  opens(words: Words): boolean {
    return this.lengthAt(words, 0) > 0;
  }

  closes(words: Words): boolean {
    return this.trimEnd(words).length < words.length;
  }

  covers(words: Words): boolean {
    return this.ends(words, 0).includes(words.length);
  }

  occursIn(words: Words): boolean {
    return this.find(words) !== null;
  }

  find(words: Words, start = 0): Stretch | null {
    for (let from = start; from < words.length; from += 1) {
      const length = this.lengthAt(words, from);
      if (length > 0) return { from, to: from + length };
    }
    return null;
  }

  findAll(words: Words): Stretch[] {
    const found: Stretch[] = [];
    for (let match = this.find(words); match; match = this.find(words, match.to)) found.push(match);
    return found;
  }

  /** What follows the phrase, or null when the words do not open with it. */
  after(words: Words): Words | null {
    const length = this.lengthAt(words, 0);
    return length > 0 ? words.slice(length) : null;
  }

  /** The words of every match. */
  wordsIn(words: Words): Words {
    return within(words, this.findAll(words));
  }

  cut(words: Words): Words {
    return outside(words, this.findAll(words));
  }

  split(words: Words): Words[] {
    const gaps = this.findAll(words);
    return [...gaps, null].map((gap, index) => words.slice(gaps[index - 1]?.to ?? 0, gap?.from));
  }

  trimStart(words: Words): Words {
    let from = 0;
    for (let length = this.lengthAt(words, 0); length > 0; length = this.lengthAt(words, from)) {
      from += length;
    }
    return words.slice(from);
  }

  trimEnd(words: Words): Words {
    const edges = [words.length];
    let edge = words.length;
    for (let from = edge - 1; from >= 0 && edge - from <= MOST_REPEATS; from -= 1) {
      if (!this.ends(words, from).some((end) => end > from && edges.includes(end))) continue;
      edges.unshift(from);
      edge = from;
    }
    return words.slice(0, edge);
  }

  trim(words: Words): Words {
    return this.trimEnd(this.trimStart(words));
  }
}

export const phrase = (template: string): Phrase => new Phrase(template);

export const within = (words: Words, stretches: Stretch[]): Words =>
  stretches.flatMap(({ from, to }) => words.slice(from, to));

export function without(words: Words, unwanted: Words): Words {
  if (unwanted.length === 0) return words;
  const gone = new Set(unwanted);
  return words.filter((word) => !gone.has(word));
}

export const outside = (words: Words, stretches: Stretch[]): Words =>
  without(words, within(words, stretches));

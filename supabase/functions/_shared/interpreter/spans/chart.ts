// Composes rules into every clause that a sentence could hold. It works from the last word to the
// first, so all phrases to the right of a word are known by the time a rule starts at that word.
import { sensesOf, type Sense } from './lexicon.ts';
import { ANCHORED, FIRST_PART, PLAIN, WEAK, type Part, type Rule } from './rule.ts';
import { isContentWord, type Sentence, type Site } from './site.ts';
import type { SpanKind } from './span.ts';
import type { Said } from './values.ts';

/** Keeps any message quick. A long and intricate request has a few hundred. */
const MOST_PHRASES = 3000;

export interface Clause extends Site {
  kind: SpanKind;
  said: Said;
  amount?: number;
  strength: number;
  needsRepeat?: boolean;
  /** Its rule's place in the grammar, which settles ties. */
  rank: number;
}

interface Phrase extends Sense {
  to: number;
}

/** A rule, entered at one of the parts that can come first. */
interface Opening {
  rule: Rule;
  part: number;
}

export interface Grammar {
  byWord: Map<string, Opening[]>;
  byPhrase: Map<string, Opening[]>;
  ranks: Map<Rule, number>;
}

export function grammarOf(rules: Rule[]): Grammar {
  const grammar: Grammar = { byWord: new Map(), byPhrase: new Map(), ranks: new Map() };
  for (const rule of rules) {
    grammar.ranks.set(rule, grammar.ranks.size);
    for (const [part, { type, choices, optional }] of rule.parts.entries()) {
      const openings = type ? grammar.byPhrase : grammar.byWord;
      const keys = type ? [type] : new Set(choices.map(([first = '']) => first));
      for (const key of keys) {
        if (!openings.get(key)?.push({ rule, part })) openings.set(key, [{ rule, part }]);
      }
      if (!optional) break;
    }
  }
  return grammar;
}

function strengthOf(rule: Rule, parts: (Phrase | undefined)[], anchored: boolean): number {
  if (anchored) return ANCHORED;
  if (rule.strength === FIRST_PART) return parts[0]?.strength ?? WEAK;
  if (rule.strength !== undefined || parts.length === 0) return rule.strength ?? PLAIN;
  return parts.reduce((strongest, part) => Math.max(strongest, part?.strength ?? WEAK), WEAK);
}

class Chart {
  readonly clauses: Clause[] = [];
  private readonly phrases: Phrase[][];
  private size = 0;
  private from = 0;

  constructor(
    private readonly sentence: Sentence,
    private readonly grammar: Grammar,
  ) {
    this.phrases = sentence.words.map(() => []);
  }

  get isFull(): boolean {
    return this.size >= MOST_PHRASES;
  }

  fill(from: number): void {
    this.from = from;
    const word = this.sentence.words[from];
    if (!word) return;
    const to = from + 1;
    const token = this.sentence.tokens[from];
    const senses = sensesOf(word);
    if (token?.kind === 'digits') this.add({ type: 'digits', value: word, strength: WEAK, to });
    if (senses.length === 0 && isContentWord(token))
      this.add({ type: 'word', value: word, strength: WEAK, to });
    for (const { type, value, strength } of senses) this.add({ type, value, strength, to });
    for (const { rule, part } of this.grammar.byWord.get(word) ?? [])
      this.matchWords(rule, part, from, [], false);

    // The list grows while it is walked: each new phrase may open further rules.
    for (const phrase of this.phrases[from] ?? []) {
      for (const { rule, part } of this.grammar.byPhrase.get(phrase.type) ?? []) {
        this.match(rule, part + 1, phrase.to, [phrase], false);
      }
    }
  }

  /** Of two phrases of one type over the same words, the first one found stands. */
  private add(phrase: Phrase): void {
    const here = this.phrases[this.from] ?? [];
    if (this.isFull) return;
    if (here.some((other) => other.to === phrase.to && other.type === phrase.type)) return;
    here.push(phrase);
    this.size += 1;
  }

  private match(rule: Rule, index: number, at: number, found: (Phrase | undefined)[], anchored: boolean) {
    const part = rule.parts[index];
    if (!part) return this.finish(rule, at, found, anchored);
    if (part.type) {
      for (const phrase of this.phrases[at] ?? []) {
        if (phrase.type === part.type) this.match(rule, index + 1, phrase.to, [...found, phrase], anchored);
      }
    } else {
      this.matchWords(rule, index, at, found, anchored);
    }
    if (part.optional) this.match(rule, index + 1, at, part.type ? [...found, undefined] : found, anchored);
  }

  private matchWords(
    rule: Rule,
    index: number,
    at: number,
    found: (Phrase | undefined)[],
    anchored: boolean,
  ) {
    const { choices, anchors } = rule.parts[index] as Part;
    const { words } = this.sentence;
    for (const choice of choices) {
      if (choice[0] === words[at] && choice.every((word, offset) => word === words[at + offset])) {
        this.match(rule, index + 1, at + choice.length, found, anchored || anchors);
      }
    }
  }

  private finish(rule: Rule, to: number, found: (Phrase | undefined)[], anchored: boolean): void {
    const { sentence, from } = this;
    if (rule.fits && !rule.fits({ sentence, from, to })) return;
    const value = rule.build(...(found.map((phrase) => phrase?.value) as never));
    if (value === false) return;
    const strength = strengthOf(rule, found, anchored);
    if ('phrase' in rule.makes) return this.add({ type: rule.makes.phrase, value, strength, to });
    const { amount, ...said } = value as Said & { amount?: number };
    const { needsRepeat } = rule;
    const rank = this.grammar.ranks.get(rule) ?? 0;
    this.clauses.push({
      sentence,
      from,
      to,
      kind: rule.makes.clause,
      said,
      amount,
      strength,
      needsRepeat,
      rank,
    });
  }
}

/** Null when the sentence is too tangled to read. */
export function findClauses(sentence: Sentence, grammar: Grammar): Clause[] | null {
  const chart = new Chart(sentence, grammar);
  for (let from = sentence.words.length - 1; from >= 0 && !chart.isFull; from -= 1) chart.fill(from);
  return chart.isFull ? null : chart.clauses;
}

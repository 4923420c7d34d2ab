// The time grammar's reading of some words, and the words that it leaves.
import { tokenise } from '../text/tokenise.ts';
import { collectWhen, findUnread, readSpans, says } from '../when/index.ts';
import type { Slot, Span, SpanKind, When } from '../when/index.ts';
import { outside, within, type Words } from './phrase.ts';

export interface TimingOptions {
  /** What an open question asked for, so that a bare "8" counts. */
  expect?: Slot;
  /** Words that are known to be no date or time. */
  spare?: Words;
  /** Latent spans that the caller knows to be part of the schedule. */
  firm?: (span: Span) => boolean;
  /** The command that the words follow: "bring … forward" is earlier, where "push … forward" may not be. */
  verb?: Words;
}

export const DAY_KINDS: SpanKind[] = ['date', 'period', 'repeat'];

export class Timing {
  readonly words: Words;
  /** The spans that make up the schedule. */
  readonly spans: Span[];
  readonly latent: Span[];
  readonly when: When;
  readonly says: ReturnType<typeof says>;
  /** The words outside the schedule. */
  readonly rest: Words;
  private readonly all: Span[];
  private readonly spare: Words;

  constructor(words: Words, { expect, spare = [], firm, verb = [] }: TimingOptions = {}) {
    const sentence = [...verb, ...words];
    const taken = new Set([...verb, ...spare].map((word) => sentence.indexOf(word)));
    this.words = words;
    this.spare = spare;
    this.all = readSpans(sentence, { taken, expect })
      .map((span) => ({ ...span, from: span.from - verb.length, to: span.to - verb.length }))
      .map((span) =>
        span.latent && span.kind !== 'number' && firm?.(span) ? { ...span, latent: false } : span,
      );
    this.spans = this.all.filter((span) => !span.latent);
    this.latent = this.all.filter((span) => span.latent);
    this.when = collectWhen(this.all);
    this.says = says(this.when);
    this.rest = outside(words, this.spans);
  }

  /** Words that limit the schedule and were not understood. */
  get unread(): Words {
    const taken = new Set(this.spare.map((word) => this.words.indexOf(word)));
    return within(this.words, findUnread(this.words, this.all, taken));
  }

  ofKind(...kinds: SpanKind[]): Span[] {
    return this.spans.filter((span) => kinds.includes(span.kind));
  }

  wordsOf(...kinds: SpanKind[]): Words {
    return within(this.words, this.ofKind(...kinds));
  }

  /** The first amount of these kinds, counting a bare "10 minutes" too. */
  amountOf(...kinds: SpanKind[]): number | undefined {
    return [...this.spans, ...this.latent].find((span) => kinds.includes(span.kind))?.amount;
  }
}

/** The meaning of a phrase that the interpreter words itself. */
export const whenOf = (text: string): When => new Timing(tokenise(text), { firm: () => true }).when;

export const NO_TIME = collectWhen([]);

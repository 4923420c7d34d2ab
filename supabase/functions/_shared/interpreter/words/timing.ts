// The time grammar's reading of some words, and the words that it leaves.
import type { Slot, Span, SpanKind } from '../when/index.ts';
import { tokenise } from '../text/tokenise.ts';
import { collectWhen, findUnread, readSpans, says, type When } from '../when/index.ts';
import { outside, within, type Words } from './phrase.ts';

export interface TimingOptions {
  /** What an open question asked for, so that a bare "8" counts. */
  expect?: Slot;
  /** Words that are known to be no date or time. */
  spare?: Words;
  /** Latent spans that the caller knows to be part of the schedule. */
  firm?: (span: Span) => boolean;
}

export const DAY_KINDS: SpanKind[] = ['date', 'period', 'repeat'];

export class Timing {
  readonly words: Words;
  /** The spans that make up the schedule. */
  readonly spans: Span[];
  readonly latent: Span[];
  readonly when: When;
  /** The words outside the schedule. */
  readonly rest: Words;
  private readonly taken: ReadonlySet<number>;

  constructor(words: Words, { expect, spare = [], firm }: TimingOptions = {}) {
    this.words = words;
    this.taken = new Set(spare.map((word) => words.indexOf(word)));
    const spans = readSpans(words, { taken: this.taken, expect }).map((span) =>
      span.latent && span.kind !== 'number' && firm?.(span) ? { ...span, latent: false } : span,
    );
    this.spans = spans.filter((span) => !span.latent);
    this.latent = spans.filter((span) => span.latent);
    this.when = collectWhen(spans);
    this.rest = outside(words, this.spans);
  }

  get says(): ReturnType<typeof says> {
    return says(this.when);
  }

  /** Words that limit the schedule and were not understood. */
  get unread(): Words {
    const spans = [...this.spans, ...this.latent].sort((first, second) => first.from - second.from);
    return within(this.words, findUnread(this.words, spans, this.taken));
  }

  ofKind(...kinds: SpanKind[]): Span[] {
    return this.spans.filter((span) => kinds.includes(span.kind));
  }

  /** The first amount of these kinds, counting a bare "10 minutes" too. */
  amountOf(...kinds: SpanKind[]): number | undefined {
    return [...this.spans, ...this.latent].find((span) => kinds.includes(span.kind))?.amount;
  }
}

/** The meaning of a phrase that the interpreter words itself. */
export const whenOf = (text: string): When => new Timing(tokenise(text), { firm: () => true }).when;

import type { Question } from './outcome.ts';
import type { Request } from '../requests.ts';

/** Raise it when the shape of a request changes, so that a draft stored before a deploy is dropped. */
const VERSION = 1;

/** What the server keeps between a question and its answer. */
export interface Draft {
  version: typeof VERSION;
  question: Question;
  /** The question is about the first. The others wait behind it. */
  requests: Request[];
}

export const draftOf = (question: Question, requests: Request[]): Draft => ({
  version: VERSION,
  question,
  requests,
});

export const isDraft = (stored: unknown): stored is Draft =>
  typeof stored === 'object' && stored !== null && 'version' in stored && stored.version === VERSION;

export const chipsOf = ({ chips = [], choices = [] }: Question): string[] => [
  ...choices.map(({ label }) => label),
  ...chips,
];

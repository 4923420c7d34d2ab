// A selected clause while it is judged by its neighbours: is it schedule, or part of the title?
import type { Clause } from './chart.ts';
import { wordSet } from './site.ts';
import type { Span } from './span.ts';
import type { Days } from './values.ts';

export interface Candidate extends Clause {
  /** `weak` waits for support. `both` stays in the title and sets the day. */
  role: 'schedule' | 'weak' | 'title' | 'both';
  previous?: Candidate;
  next?: Candidate;
}

const LINKS = new Map<string, Span['link']>();
for (const word of wordSet(", ; : - ( ) / . but when it's is")) LINKS.set(word, 'beside');
for (const word of wordSet('and + plus then also again')) LINKS.set(word, 'and');
for (const word of wordSet('no sorry actually wait oops i mean meant make it that rather'))
  LINKS.set(word, 'instead');
LINKS.set('or', 'or').set('\n', 'beside');

const CORRECTS = wordSet('no sorry actually wait oops mean meant rather');
const REMINDING = wordSet('remind reminder reminders forget remember ping nudge alert notify tell alarm');
const LONGEST_LINK = 6;

export const isSchedule = (candidate: Candidate | undefined): candidate is Candidate & { role: 'schedule' } =>
  candidate?.role === 'schedule';

export const namesDay = ({ said }: Candidate): boolean => !!(said.days ?? said.repeat ?? said.start);
export const namesTime = ({ said }: Candidate): boolean => !!said.times || said.fromNowMin !== undefined;

export const onlyDay = ({ said }: Candidate): Days | undefined =>
  said.days?.length === 1 ? said.days[0] : undefined;

export function linkBetween(first: Candidate, second: Candidate): Span['link'] {
  if (second.from - first.to > LONGEST_LINK) return undefined;
  const words = first.sentence.tokens.slice(first.to, second.from).map(({ normal }) => normal);
  const links = words.map((word) => LINKS.get(word));
  if (links.includes(undefined)) return undefined;
  if (links.includes('instead')) return words.some((word) => CORRECTS.has(word)) ? 'instead' : undefined;
  return links.find((link) => link !== 'beside') ?? 'beside';
}

/** The schedule span right before this one, with at most punctuation between. */
export const justBefore = (candidate: Candidate): Candidate | undefined =>
  isSchedule(candidate.previous) && linkBetween(candidate.previous, candidate) === 'beside'
    ? candidate.previous
    : undefined;

export const justAfter = (candidate: Candidate): Candidate | undefined =>
  isSchedule(candidate.next) && linkBetween(candidate, candidate.next) === 'beside'
    ? candidate.next
    : undefined;

export function isBeside(candidate: Candidate, fits: (other: Candidate) => boolean): boolean {
  return [justBefore(candidate), justAfter(candidate)].some((other) => other && fits(other));
}

/** Where the command and the task of "remind me … to …" begin, or Infinity. */
export function reminderParts(candidates: readonly Candidate[]) {
  const tokens = candidates[0]?.sentence.tokens ?? [];
  const command = tokens.findIndex(({ normal }) => REMINDING.has(normal));
  const marker = tokens.findIndex(
    ({ normal }, index) =>
      index > command &&
      ['to', 'that', 'about'].includes(normal) &&
      !candidates.some(({ from, to, role }) => role === 'schedule' && from <= index && index < to),
  );
  return {
    command: command < 0 ? Infinity : command,
    taskStart: command < 0 || marker < 0 ? Infinity : marker,
  };
}

// Finds words that bear on the schedule and were not understood. Saving without them would be a guess.
import { impliesRepeat } from '../spans/select.ts';
import { gluedAt } from '../spans/site.ts';
import type { Span, Stretch } from '../spans/span.ts';
import { sentenceOf } from '../spans/words.ts';
import type { Token } from '../text/tokenise.ts';
import { bearsOnSchedule, type Leftover } from './leftovers.ts';

const LONGEST_QUOTE = 8;
const NEARBY = 4;
const STOPS = new Set([',', '.', ';', '!', '?', ')', '\n']);

export function findUnread(
  tokens: readonly Token[],
  spans: readonly Span[],
  taken?: ReadonlySet<number>,
): Stretch[] {
  const schedule = spans.filter(({ latent, alsoCounts }) => !latent || alsoCounts);
  const sentence = sentenceOf(tokens, taken);
  const words = [...sentence.words];
  // A time that was given to the title has been read too: "the 3pm train".
  for (const { from, to } of [...schedule, ...spans.filter(({ kind }) => kind === 'time')])
    words.fill('', from, to);

  // So have the words that link two spans: "except Wednesdays, when it's at 10".
  for (const [index, { link, from }] of schedule.entries()) {
    if (link) words.fill('', schedule[index - 1]?.to ?? from, from);
  }

  const endingAt = new Map(schedule.map((span) => [span.to, span]));
  const startingAt = new Map(schedule.map((span) => [span.from, span]));
  const repeats = schedule.some(({ said }) => impliesRepeat(said));
  const hasDay = schedule.some(({ said }) => said.days ?? said.fromNowMin);
  const narrowing = new Set(
    schedule.filter(({ said }) => said.days ?? said.repeat ?? said.start ?? said.end).slice(1),
  );

  /** Where the run of unread words that holds `index` gives out, in one direction. */
  function edgeFrom(index: number, step: number, most: number): number {
    let edge = index + step;
    while (Math.abs(edge - index) < most && words[edge] && !STOPS.has(words[edge] ?? '')) edge += step;
    return edge;
  }

  function narrowsNearby(index: number, step: number): boolean {
    const edge = edgeFrom(index, step, NEARBY);
    const span = step > 0 ? startingAt.get(edge) : endingAt.get(edge + 1);
    const isInTask = words.slice(Math.min(index, edge), Math.max(index, edge)).includes('to');
    return !!span && narrowing.has(span) && !isInTask;
  }

  const unread: Stretch[] = [];
  for (const [from, token] of tokens.entries()) {
    const word = words[from] ?? '';
    if (word === '' || from < (unread.at(-1)?.to ?? 0)) continue;
    const leftover: Leftover = {
      word,
      token,
      glued: gluedAt(sentence, from),
      at: (distance) => words[from + distance] ?? '',
      kindAt: (distance) => tokens[from + distance]?.kind,
      spanBefore:
        endingAt.get(from) ?? (tokens[from - 1]?.kind === 'mark' ? endingAt.get(from - 1) : undefined),
      spanAfter: startingAt.get(from + 1),
      narrowsNearby: (step) => narrowsNearby(from, step),
      repeats,
      hasDay,
    };
    if (bearsOnSchedule(leftover)) unread.push({ from, to: edgeFrom(from, 1, LONGEST_QUOTE) });
  }
  return unread;
}

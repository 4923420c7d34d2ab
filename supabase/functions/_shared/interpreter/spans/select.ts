import type { Clause } from './chart.ts';
import { WEAK } from './rule.ts';
import type { Said } from './values.ts';

const WORD = 10;
const JOINER = 2;
const WEAK_SHARE = 0.3;
/** Less than a word, so one span beats two over the same words, and two beat one that leaves a word out. */
const SPAN_COST = 4;

function worth({ sentence, from, to, strength, rank }: Clause): number {
  let covered = -SPAN_COST;
  for (let index = from; index < to; index += 1)
    covered += sentence.tokens[index]?.kind === 'mark' || sentence.words[index] === 'and' ? JOINER : WORD;
  return (strength === WEAK ? covered * WEAK_SHARE : covered + strength / 2) - rank / 10_000;
}

/** "Tuesday at 6 until June" repeats without saying so. */
export const impliesRepeat = ({ repeat, end, lasting }: Said): boolean =>
  !!(repeat ?? lasting) || (!!end && !end.deadline);

/** Drops clauses such as "10 sessions" unless a repetition stands elsewhere in the message. */
function meaningful(clauses: readonly Clause[]): Clause[] {
  let firstEnd = Infinity;
  let lastStart = -1;
  for (const { said, strength, needsRepeat, from, to } of clauses) {
    if (!impliesRepeat(said) || strength === WEAK || needsRepeat) continue;
    firstEnd = Math.min(firstEnd, to);
    lastStart = Math.max(lastStart, from);
  }
  return clauses.filter(({ needsRepeat, from, to }) => !needsRepeat || firstEnd <= from || lastStart >= to);
}

/** The clauses that together explain the most, in order and without overlap. */
export function selectClauses(clauses: readonly Clause[], length: number, repeats: boolean): Clause[] {
  const candidates = (repeats ? [...clauses] : meaningful(clauses)).sort((a, b) => a.from - b.from);
  const best: { total: number; clause?: Clause }[] = Array.from({ length: length + 1 }, () => ({ total: 0 }));
  const totalFrom = (index: number) => best[index]?.total ?? 0;

  for (let from = length - 1; from >= 0; from -= 1) {
    best[from] = { total: totalFrom(from + 1) };
    while (candidates.at(-1)?.from === from) {
      const clause = candidates.pop() as Clause;
      const total = worth(clause) + totalFrom(clause.to);
      if (total > totalFrom(from)) best[from] = { total, clause };
    }
  }

  const chosen: Clause[] = [];
  for (let from = 0; from < length;) {
    const clause = best[from]?.clause;
    if (clause) chosen.push(clause);
    from = clause?.to ?? from + 1;
  }
  return chosen;
}

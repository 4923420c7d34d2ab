import type { Fact } from '../../schemas/account.ts';
import { termsOf } from './terms.ts';

/** Words of asking and of liking, which fit almost any fact. */
const VAGUE = new Set(
  termsOf('whats name called like likes prefer preference love know remember tell again').all,
);

/** The facts that share most with some words. */
export function factsAbout(text: string, facts: Fact[]): Fact[] {
  const { all } = termsOf(text);
  const topic = all.some((term) => !VAGUE.has(term)) ? all.filter((term) => !VAGUE.has(term)) : all;
  const scores = facts.map((fact) => {
    const known = termsOf(fact.text).all;
    const onTopic = topic.some((term) => known.includes(term));
    return onTopic ? all.filter((term) => known.includes(term)).length : 0;
  });
  const best = Math.max(1, ...scores);
  return facts.filter((_, index) => scores[index] === best);
}

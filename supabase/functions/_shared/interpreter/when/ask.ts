// A reading rule that cannot decide stops the whole resolution with its question.
import type { Ask, Slot } from '../spans/values.ts';
import type { Resolved } from './types.ts';

const LONGEST_CHIP = 200;

class Undecided extends Error {
  constructor(readonly ask: Ask) {
    super(ask.question);
  }
}

export function ask(slot: Slot, question: string, chips: string[] = []): never {
  throw new Undecided({
    slot,
    question,
    chips: [...new Set(chips)].filter((chip) => chip.length <= LONGEST_CHIP),
  });
}

export function resolved<Value>(resolve: () => Value): Resolved<Value> {
  try {
    return { value: resolve() };
  } catch (error) {
    if (error instanceof Undecided) return { ask: error.ask };
    throw error;
  }
}

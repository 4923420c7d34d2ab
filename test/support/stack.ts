import { connect } from '../../dev/accounts.ts';
import { functionEnvOf, runningScratchStack } from '../../dev/scratch-stack.ts';

export const stack = runningScratchStack();
export const functionEnv = functionEnvOf(stack);
/** Sees every row, for arranging and checking what the API hides. */
export const sql = connect(stack);

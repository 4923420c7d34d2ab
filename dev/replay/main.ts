// `npm run -s replay`: reads conversations as JSON lines, and prints the state after each as a JSON line.
import { text } from 'node:stream/consumers';
import { connect } from '../accounts.ts';
import { scratchSupabase, startScratchStack } from '../scratch-stack.ts';
import { conversation } from './conversation.ts';
import { replay } from './replay.ts';

const AT_ONCE = 8;

const lines = (await text(process.stdin)).split('\n').filter((line) => line.trim());
const stack = await startScratchStack();
const sql = connect(stack);

// The workers share one iterator, so each line goes to one of them.
const waiting = lines.values();
async function work(): Promise<void> {
  for (const line of waiting) {
    try {
      console.log(JSON.stringify(await replay(conversation.parse(JSON.parse(line)), stack, sql)));
    } catch (error) {
      console.error(`Could not replay ${line.slice(0, 80)}`, error);
      process.exitCode = 1;
    }
  }
}

await Promise.all(Array.from({ length: AT_ONCE }, work));
await sql.end();
scratchSupabase().stop();

// Picks a chip from a typed answer: "the later one", "second", "yes".
import { CORRECTION, THANKS, trimCourtesy } from '../words/courtesy.ts';
import { DO_NOT } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { toWords, withoutMarks } from '../words/words.ts';

const choosing = (words: string) => phrase(`[go with|take|pick|use|it's] [the] (${words}) [one|option|date|day|time]`);

const POSITIONS: [number, ReturnType<typeof phrase>][] = [
  [0, choosing('first|1 st one|earlier|earliest|sooner|soonest|former|top|nearer|nearest|closer|closest|option 1')],
  [1, choosing('second|2 nd one|option 2')],
  [2, choosing('third|3 rd one|option 3')],
  [-1, choosing('last|later|latest|latter|bottom|further|one after [that]|following|other')],
];
/** Without "one", these answer "Which day of the month?" and "When?". */
const ALSO_A_DATE = phrase('[the] (first|second|third|last [day])|later');

const AGREEING = `yes|y|sure|okay|alright|please|correct|right|that's right|exactly|confirm|confirmed|definitely|absolutely|of course|fine
  |go (ahead|on|for it)|do it|please do|sounds good|that one|that's (it|the one|fine)|i'm sure|i am|${THANKS}`;
export const YES = phrase(`(${AGREEING}|(delete|remove|clear|cancel|add|forget) [it|them] [all|both]|all [of them]|both) {${AGREEING}|(delete|remove|clear|cancel|add|forget) [it|them|everything] [all|both]|all [of them]|both}`);
export const NO = phrase(`{${CORRECTION}|oh|hmm} (no|n|${DO_NOT}|neither|none|keep (it|them)) {no|${THANKS}|${DO_NOT} [do (it|that)]|of (them|those)|(keep|leave) (it|them|everything) [all]|wait|stop}`);

const spelling = (words: Words): string => withoutMarks(words).map(({ normal }) => normal).join(' ');

/** The index of the chip, or -1. `byPosition` is false where "the first" could be a date. */
export function pickChip(text: string, chips: string[], byPosition: boolean): number {
  if (chips.includes(text)) return chips.indexOf(text);
  const words = toWords(text);
  const exact = chips.findIndex((chip) => spelling(toWords(chip)) === spelling(words));
  if (exact >= 0) return exact;
  if (chips.length === 1 && YES.covers(withoutMarks(words))) return 0;

  const said = withoutMarks(trimCourtesy(words));
  const position = POSITIONS.find(([, wording]) => wording.covers(said))?.[0];
  if (position === undefined || position >= chips.length || (!byPosition && ALSO_A_DATE.covers(said))) return -1;
  return position < 0 ? chips.length - 1 : position;
}

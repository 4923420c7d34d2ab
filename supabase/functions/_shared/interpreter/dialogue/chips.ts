// Picks a chip from a typed answer: "the later one", "second", "yes".
import { CORRECTION, THANKS, trimCourtesy } from '../words/courtesy.ts';
import { DO_NOT } from '../words/fragments.ts';
import { phrase, type Phrase, type Words } from '../words/phrase.ts';
import { toWords, withoutMarks } from '../words/words.ts';

const PICKING = phrase("go with|take|pick|use|do|book|it's|the|in|one|option");
const choosing = (words: string) =>
  phrase(
    `[not (this|that) _] [go with|take|pick|use|do|book|it's] [the] (${words}) [one|option|date|day|time|slot]`,
  );

const POSITIONS: [number, Phrase][] = [
  [
    0,
    choosing(
      `first|1 st one|earlier|earliest|sooner|soonest|former|top|nearer|nearest|closer|closest
      |[this] (coming|upcoming)|option 1`,
    ),
  ],
  [1, choosing('second|2 nd one|middle|option 2')],
  [2, choosing('third|3 rd one|option 3')],
  [-1, choosing('last|later|latest|latter|bottom|further|(one|week) after [that]|following [week]|other')],
];
/** Without "one", these also answer "Which day of the month?" and "When?". */
const ALSO_A_DATE = phrase('[the] (first|second|third|last [day])|later');

const AGREEING = `yes|y|sure|okay|alright|please|correct|right|that's right|exactly|confirm|confirmed
  |definitely|absolutely|of course|fine|go (ahead|on|for it)|do it|please do|sounds good|that one
  |that's (it|the one|fine)|i'm sure|i am|${THANKS}
  |(delete|remove|clear|cancel|add|forget) [it|them|everything] [all|both]|all [of them]|both`;
const YES = phrase(`(${AGREEING}) {${AGREEING}}`);
const NO = phrase(`{${CORRECTION}|oh|hmm} (no|${DO_NOT}|neither|none|keep (it|them))
  {no|${THANKS}|${DO_NOT} [do (it|that)]|of (them|those)|(keep|leave) (it|them|everything) [all]|wait|stop}`);

const UNSURE =
  phrase(`[i] (dunno|don't (know|mind|care))|idk|[i'm] not sure [yet]|no idea|whenever|any time|anytime
  |you (pick|choose|decide)|what|huh|#|not _`);

export const isUnsure = (words: Words): boolean => UNSURE.covers(withoutMarks(trimCourtesy(words)));
export const isYes = (words: Words): boolean => YES.covers(withoutMarks(words));
export const isNo = (words: Words): boolean => NO.covers(withoutMarks(words));

const spelling = (words: Words): string =>
  ` ${withoutMarks(words)
    .map(({ normal }) => normal)
    .join(' ')} `;

/** The index of the chip, or -1. `byPosition` is false where "the first" could be a date. */
export function pickChip(text: string, chips: string[], byPosition = true): number {
  if (chips.includes(text)) return chips.indexOf(text);
  const words = toWords(text);
  const exact = chips.findIndex((chip) => spelling(toWords(chip)) === spelling(words));
  if (exact >= 0 || chips.length === 0) return exact;
  if (chips.length === 1 && isYes(words)) return 0;

  const said = withoutMarks(trimCourtesy(words));
  const position = POSITIONS.find(([, wording]) => wording.covers(said))?.[0];
  if (position === undefined || position >= chips.length || (!byPosition && ALSO_A_DATE.covers(said))) {
    return -1;
  }
  return position < 0 ? chips.length - 1 : position;
}

/** "The Maine one" picks the only chip that holds those words. */
export function pickByWords(words: Words, chips: string[]): number {
  const said = PICKING.trim(trimCourtesy(words));
  const holds = (chip: string) => said.length > 0 && spelling(toWords(chip)).includes(spelling(said));
  return chips.filter(holds).length === 1 ? chips.findIndex(holds) : -1;
}

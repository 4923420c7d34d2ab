// From a message to the words that the readers work on.
import type { Stretch } from '../when/index.ts';
import { wordSet } from '../spans/site.ts';
import { nearestWord } from '../text/spelling.ts';
import { tokenise, type Token } from '../text/tokenise.ts';
import { phrase, type Words } from './phrase.ts';

/** Turns `{word: 'its other forms'}` into a look-up from each form to the word. */
export const formsOf = (table: Record<string, string>): ReadonlyMap<string, string> =>
  new Map(Object.entries(table).flatMap(([word, forms]) => [...wordSet(forms)].map((form) => [form, word])));

/** Too short for a near miss to be told from another word. */
const SLIPS = formsOf({
  when: 'wen whn',
  "when's": 'wens',
  what: 'wat wot wut wht waht whit',
  "what's": 'wats wots whts wuts',
  "how's": 'hows',
  "it's": 'its',
  "it'll": 'itll',
  "let's": 'lets',
  check: 'chek chk chekc cheak',
  have: 'hav hv ahve',
  the: 'teh',
  move: 'mvoe moev',
  remind: 'rmd rmnd remindme',
  cancel: 'cxl',
  cancelled: 'canceled',
  change: 'chnage chang chage',
  remove: 'remve remov rmove',
  alarm: 'alram alam',
  anything: 'anythin anyting anythng',
  appointments: 'appoints',
  please: 'pleae plese pleas plase pleease',
  okay: 'k kk okk oki',
  with: 'w',
  show: 'gimme',
  yes: 'yeah yep yup yea yeh yh aye',
  no: 'nope nah naw',
  actually: 'actualy acutally',
});

const COMMAND_WORDS = [
  ...wordSet(`remind reminder reminders remember calendar schedule reschedule cancel delete postpone weather
    forecast umbrella appointment appointments meeting invite upcoming temperature events`),
];
const LOOKALIKES = wordSet(`rewind remand remainder remained reminding colander cancer chancel deplete whether
  leather feather heather melting incite event evens scheduling rescheduling`);

function respelled(token: Token, index: number, all: Words): Token {
  const { kind, normal } = token;
  if (
    kind !== 'word' ||
    touches(all[index - 1], token) ||
    // The "W" of "M W F" is no "with".
    (normal === 'w' && ['m', 't', 'tu'].includes(all[index - 1]?.normal ?? '')) ||
    LOOKALIKES.has(normal) ||
    COMMAND_WORDS.some((word) => normal.startsWith(word))
  ) {
    return token;
  }
  return { ...token, normal: SLIPS.get(normal) ?? nearestWord(normal, COMMAND_WORDS) ?? normal };
}

const HESITATIONS = wordSet('um umm uh uhh erm');

/** Drops emoji and "um"s, and mends slips in command words. A title still shows what was typed. */
export function toWords(text: string): Words {
  const tokens = tokenise(text);
  const thumbsUp = tokens.length === 1 && text.includes('👍');
  return thumbsUp
    ? tokenise('okay')
    : tokens.filter(({ kind, normal }) => kind !== 'emoji' && !HESITATIONS.has(normal)).map(respelled);
}

const PUNCTUATION = new Set([...',.;:!?-…\n*•']);
export const isPunctuation = (word: Token): boolean =>
  word.kind === 'mark' && PUNCTUATION.has(word.normal.charAt(0));

export function trimPunctuation(words: Words): Words {
  const from = words.findIndex((word) => !isPunctuation(word));
  return from < 0 ? [] : words.slice(from, words.findLastIndex((word) => !isPunctuation(word)) + 1);
}

export const withoutMarks = (words: Words): Words => words.filter((word) => word.kind !== 'mark');

function isHyphen(dash: Token, words: Words): boolean {
  const [left, right] = [words[words.indexOf(dash) - 1], words[words.indexOf(dash) + 1]];
  return dash.text === '-' && touches(left, dash) && touches(dash, right);
}

/** Applies `trim` until it has nothing more to take. */
export function trimFully(words: Words, trim: (words: Words) => Words): Words {
  const whole = trimPunctuation(words);
  const trimmed = trim(whole);
  // "Check-in" and "no-spend" are one word each.
  const splitsWord = [trimmed[0], trimmed.at(-1)].some(
    (edge) => edge?.normal === '-' && isHyphen(edge, whole),
  );
  if (splitsWord) return whole;
  return trimmed.length < words.length ? trimFully(trimmed, trim) : trimmed;
}

export const touches = (left?: Token, right?: Token): boolean =>
  left !== undefined && left.end === right?.start;

const QUOTE_MARK = phrase(`" | '`);

/** The first quotation, with its marks. */
export function findQuotation(words: Words): Stretch | null {
  const marks = QUOTE_MARK.findAll(words).map(({ from }) => from);
  const from = marks.find((index) => !touches(words[index - 1], words[index]));
  if (from === undefined) return null;
  const last = marks.find((index) => index > from + 1 && words[index]?.normal === words[from]?.normal);
  return last === undefined ? null : { from, to: last + 1 };
}

/** The unbroken runs that `part` makes in `whole`. */
export function runsOf(part: Words, whole: Words): Words[] {
  const kept = new Set(part);
  const runs: Token[][] = [[]];
  for (const word of whole) {
    if (kept.has(word)) runs.at(-1)?.push(word);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

const LONGEST_QUOTE = 120;
export const quoted = (text: string): string => `“${shortened(text, LONGEST_QUOTE)}”`;

/** Cuts at a word where it can, and shows that it did. */
export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  const head = text.slice(0, length - 1).replace(/\p{Surrogate}$/u, '');
  const space = head.lastIndexOf(' ');
  return `${space > length / 2 ? head.slice(0, space) : head}…`;
}

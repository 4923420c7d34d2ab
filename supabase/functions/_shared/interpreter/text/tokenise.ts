import { SHORTHAND } from './shorthand.ts';

export interface Token {
  /** As typed. */
  text: string;
  /** Lower case, with plain quotes and dashes, and shorthand spelled out: "Tmrw’s" is "tomorrow's". */
  normal: string;
  /** `digits` also covers 5:30, 1.5, 3/4 and 2027-03-15. An `address` is a link, an email or an @username. */
  kind: 'word' | 'digits' | 'address' | 'emoji' | 'mark';
  /** Offsets in the message, the end excluded. */
  start: number;
  end: number;
}

/** The first shape that fits wins. Repeats are bounded so that no message makes the scan quadratic. */
const SHAPES: [Token['kind'], RegExp][] = [
  ['address', /(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[a-z][\w-]*(?:\.[a-z]+)+/u],
  ['address', /[a-z]{2,40}\.(?:com|org|net|io)\b/u],
  ['address', /(?<!\w)@(?!(?:noon|midday|midnight|\d+(?:[ap]m?|ish)?)\b)\w{3,}/u],
  ['word', /\b(?:b4|2day|2mor+ow?|2mrw?|2nite|2night|l8r)\b|\bw\/[oc]\b|\bw\/(?![rf]\b|th\b)/u],
  ['word', /[ap]\. ?m\b\.?|(?<=\w )[ap] m\b(?![/&'’-])|o['’‘ ]? ?clock\b/u],
  ['digits', /\d{4}-\d\d?-\d\d?(?!\d)|\d\d?-\d\d?-(?:\d{4}|\d\d)(?![\d:])|\d{1,3}(?:,000)+/u],
  ['digits', /\p{Nd}+(?:[:：]\p{Nd}+)+|\d\d?;\d\d(?!\d)|\d+(?:\.\d+)+|\d+(?:\/\d+)+|\p{Nd}+|[¼½¾]/u],
  ['word', /\p{L}[\p{L}\p{M}]*(?:['’‘`´]\p{L}+)*/u],
  ['emoji', /(?:\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\u200d|\ufe0f)+/u],
  ['mark', /\.{2,}|-+>|-{2,}|\n|[^\s\p{Cf}]/u],
];
const SCANNER = new RegExp(SHAPES.map(([, shape]) => `(${shape.source})`).join('|'), 'giu');

function normalWord(text: string): string {
  const word = text.replace(/[’‘`´]/gu, "'").replace(/[. ]/gu, '');
  const stem = word.endsWith("'s") && SHORTHAND.get(word.slice(0, -2));
  return SHORTHAND.get(word) ?? (stem ? `${stem}'s` : word);
}

function normalMark(text: string): string {
  const mark = text
    .replace(/^[-‐‑‒–—−]+$/u, '-')
    .replace(/[’‘`]/u, "'")
    .replace(/[“”„«»]/u, '"');
  return SHORTHAND.get(mark) ?? mark;
}

function normalOf(text: string, kind: Token['kind']): string {
  const lower = text.replaceAll('´', "'").normalize('NFKC').toLowerCase();
  if (kind === 'word') return normalWord(lower);
  if (kind === 'mark') return normalMark(lower);
  return kind === 'digits' ? lower.replace(';', ':').replace('⁄', '/') : lower;
}

/** Splits digits from letters ("5pm" is two tokens) and keeps contractions whole. A line break is a mark. */
export function tokenise(message: string): Token[] {
  return Array.from(message.matchAll(SCANNER), (match) => {
    const [text] = match;
    const kind = SHAPES.find((_, index) => match[index + 1] !== undefined)?.[0] ?? 'mark';
    return { text, normal: normalOf(text, kind), kind, start: match.index, end: match.index + text.length };
  });
}

/** The user's own words for tokens `from` up to, but not including, `to`. */
export function textOf(tokens: readonly Token[], from = 0, to = tokens.length): string {
  return tokens
    .slice(from, to)
    .map((token, index, run) => (index > 0 && run[index - 1]?.end !== token.start ? ' ' : '') + token.text)
    .join('');
}

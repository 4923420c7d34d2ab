// The words that say what a text is about, so that facts, titles and messages can be compared.

const FILLER = new Set(
  `a about all also always am an and any are as at be been but by can could did do does for from get go got had
  has have he her him his how i if im in is it its just me my of on or our please really s she so some that the
  their them then there they this to up us usually very was we were what when where which who will with would
  you your`.split(/\s+/),
);

/** Lower case, without accents or apostrophes. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’‘`]/gu, '')
    .toLowerCase();

export const wordsOf = (text: string): string[] => plainText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Enough to make "classes" meet "class" and "swimming" meet "swim". */
function stemOf(word: string): string {
  if (word.length <= 3) return word;
  const singular = word.replace(/ies$/, 'y').replace(/(?<=ss|ch|sh)es$|(?<!s)s$/, '');
  return singular.length > 5 ? singular.replace(/(?:([bgmnpt])\1)?ing$/, '$1') : singular;
}

export const keywordsOf = (text: string): Set<string> =>
  new Set(
    wordsOf(text)
      .filter((word) => !FILLER.has(word))
      .map(stemOf),
  );

export const countShared = (first: Set<string>, second: Set<string>): number =>
  [...first].filter((word) => second.has(word)).length;

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const SHORT_WORDS: Record<string, string> = { saint: 'st', fort: 'ft', mount: 'mt', and: '' };

/** One spelling for every way of typing a name: "St. John’s" and "saint johns" fold alike. The list is built with it. */
export const foldName = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻ`]|(?<=\b[a-z])\./gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\b(?:saint|fort|mount|and)\b/g, (word) => SHORT_WORDS[word] ?? word)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

// The senses of single words. Words that only join others ("at", "until") stand in the rules.
import { MONTHS, WEEKDAYS } from '../../time/format.ts';
import { PLAIN, WEAK, type Phrases, type PhraseType } from './rule.ts';

export interface Sense {
  type: PhraseType;
  value: unknown;
  strength: number;
}

export const WEEKDAY_NAMES = WEEKDAYS.map((name) => name.toLowerCase());
export const MONTH_NAMES = MONTHS.map((name) => name.toLowerCase());

const senses = new Map<string, Sense[]>();

function define<Type extends PhraseType>(type: Type, words: string, value: Phrases[Type], strength = WEAK) {
  for (const word of words.split('|')) senses.set(word, [...sensesOf(word), { type, value, strength }]);
}

/** Gives the entries of a row the values `first`, `first + step` and so on. */
function defineRow(type: PhraseType, row: string, { first = 0, step = 1, strength = WEAK }) {
  row.split(' ').forEach((words, index) => define(type, words, first + index * step, strength));
}

export function sensesOf(word: string): readonly Sense[] {
  return senses.get(word) ?? [];
}

export const hasSense = (word: string, type: PhraseType): boolean =>
  sensesOf(word).some((sense) => sense.type === type);

defineRow('spelled', 'zero one two three four five six seven eight nine ten eleven twelve', {});
defineRow('spelled', 'thirteen fourteen fifteen sixteen seventeen eighteen nineteen', { first: 13 });
defineRow('spelled', 'twenty thirty forty|fourty fifty sixty seventy eighty ninety', { first: 20, step: 10 });
defineRow('ordinal', 'first second third fourth|forth fifth sixth seventh eighth ninth|nineth', { first: 1 });
defineRow('ordinal', 'tenth eleventh twelfth|twelth thirteenth fourteenth fifteenth', { first: 10 });
defineRow('ordinal', 'sixteenth seventeenth eighteenth nineteenth twentieth', { first: 16 });
define('ordinal', 'thirtieth', 30);

defineRow('weekday', WEEKDAY_NAMES.join(' '), { strength: PLAIN });
defineRow('weekday', 'mon wed fri', { step: 2, strength: PLAIN });
defineRow('weekday', 'sat sun', { first: 5 });
defineRow('pluralWeekday', WEEKDAY_NAMES.map((name) => `${name}s`).join(' '), { strength: PLAIN });
defineRow('pluralWeekday', 'mons fris', { step: 4, strength: PLAIN });
defineRow('pluralWeekday', 'sats suns', { first: 5 });
defineRow('dayLetter', 'm|mo t|tu w|we th|r f|fr sa su', {});

defineRow('month', MONTH_NAMES.join(' '), { first: 1 });
defineRow('month', 'jan feb mar apr', { first: 1 });
defineRow('month', 'jun jul aug sep|sept oct nov dec', { first: 6 });

for (const part of ['morning', 'lunchtime', 'afternoon', 'evening', 'night'] as const) {
  define('dayPart', part, part);
  define('pluralDayPart', `${part}s`, part);
}
define('dayPart', 'forenoon', 'morning');
define('dayPart', 'teatime|dinnertime', 'evening');
define('dayPart', 'bedtime|nighttime', 'night');

define('unit', 'seconds|sec', { count: 1 / 60, unit: 'minute' });
define('unit', 'minute|minutes', { count: 1, unit: 'minute' });
define('unit', 'hour|hours|h', { count: 60, unit: 'minute' });
define('unit', 'day|days', { count: 1, unit: 'day' });
define('unit', 'week|weeks', { count: 1, unit: 'week' });
define('unit', 'fortnight|fortnights', { count: 2, unit: 'week' });
define('unit', 'month|months', { count: 1, unit: 'month' });
define('unit', 'year|years', { count: 1, unit: 'year' });

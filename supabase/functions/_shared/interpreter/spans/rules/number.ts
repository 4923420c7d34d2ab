import { clause, phrase, same, WEAK } from '../rule.ts';
import { endsGlued, wordsIn, type Site } from '../site.ts';

const FRACTIONS: Record<string, number> = { '1/4': 0.25, '1/2': 0.5, '3/4': 0.75 };

export const isBetween = (value: number, least: number, most: number): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

const tensAndUnits = (tens: number, units: number) =>
  isBetween(tens / 10, 2, 9) && isBetween(units, 1, 9) && tens + units;

/** "15 th" is an ordinal, but "at 3 St Mary's" is not. */
const isSuffix = (site: Site): boolean => endsGlued(site) || wordsIn(site)[1] === 'th';

export const NUMBER_RULES = [
  phrase('spelled', '<spelled> -? <spelled>', tensAndUnits),
  phrase('spelled', 'a|one hundred', () => 100).as(WEAK),
  phrase('spelled', 'a|one hundred and? <spelled>', (rest) => 100 + rest),
  phrase('number', '<spelled>', same),
  phrase('number', '<digits>', (digits) => {
    const value = Number(digits.replaceAll(',', ''));
    return value < 1e6 && value;
  }),
  phrase('number', '<number> and a? half', (whole) => whole + 0.5),
  phrase('number', '<number> and? <digits>', (whole, digits) => {
    const fraction = FRACTIONS[digits];
    return fraction !== undefined && whole + fraction;
  }),

  phrase(
    'ordinal',
    '<digits> st|nd|rd|th|ths',
    (digits) => isBetween(Number(digits), 1, 99) && Number(digits),
  ).where(isSuffix),
  phrase('ordinal', '<spelled> -? <ordinal>', tensAndUnits),

  clause('number', '<number>', (amount) => ({ amount })).as(WEAK),
];

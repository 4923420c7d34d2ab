// Finds passwords, card numbers and health identifiers, so that they are never stored or sent to a model.

export const MASK = '[hidden]';

const pattern = (...parts: string[]) => new RegExp(parts.join(''), 'giu');
const raw = String.raw;

const PASSWORD = raw`\b(?:pass ?(?:word|code|phrase)s?|passwd|pwd?|(?:api|secret|private) key|(?:seed|recovery) phrase)\b`;
const PIN = raw`\b(?:pin(?: ?(?:code|number))?|cvv2?|cvc|security code)\b`;
const NUMBER = raw`(?:numbers?|num|no\.?|id|identifier|#)`;
const CARD = raw`\b(?:card ${NUMBER}|(?:credit|debit|bank) card|visa|mastercard|amex)`;
const HEALTH_ID =
  raw`\b(?:(?:nhs|medicare|medicaid|mrn|ssn|ohip|[eg]hic|social security|health (?:card|insurance))\b(?: ?${NUMBER})?` +
  raw`|(?:health(?:care)?|medical|patient|hospital|insurance|chi)(?: (?:record|member|policy|plan))? ?${NUMBER})`;

/** "…for the wifi". */
const PURPOSE = raw`(?:\s+(?:for|to|on|at|of)(?:\s+[\p{L}\p{N}'’.@-]{1,30}){1,4}?)??`;
const IS = raw`(?:,?\s+(?:is|are|was|it['’]?s|will be)(?:\s+now)?\b\s*:?|['’]s\b|\s*(?:=|:(?!\d\d(?:\b|[ap]m)))|\s+[-–—](?=\s))\s*`;
const MAYBE_IS = raw`(?:${PURPOSE}${IS}|\s+(?:to\s+|as\s+)?|\s*#)`;

/** Dates and times follow these labels in ordinary plans: "change password 9am", "NHS 2027-03-15". */
const NOT_A_TIME = raw`(?!(?:\d{1,4}(?:[:.]\d\d)?\s?[ap]\.?m|\d\d?[:.]\d\d|\d\d?(?:st|nd|rd|th)|\d\d?/\d\d?(?:/\d+)?|\d{4}-\d\d-\d\d|2(?:day|nite|night|m[or]+w?))\b)`;
/** "My password is expiring" tells no password. */
const NOT_A_STATE = raw`(?!(?:expir\w+|due|wrong|weak|too|not|no|out|old|going|about|in|on|at|saved|stored|written|changing|being|still|up|today|tonight|tomorrow|next|every|(?:mon|tues|wednes|thurs|fri|satur|sun)days?|remind)[,.]?(?:\s|$))`;
const QUOTED = raw`["“'‘][^\n]{1,100}?["”'’](?!\p{L})`;
/** One word with a digit or a symbol inside it. */
const CODE = raw`${NOT_A_TIME}(?=\S{0,64}[\d@#$%^&*_+=])\S{3,}[^\s,.]`;
const REST_OF_CLAUSE = raw`\S.*?(?=[,.;!?](?:\s|$)|\s(?:and\s)?remind\b|\n|$)`;
const LONG_ID = raw`${NOT_A_TIME}(?=(?:[a-z -]{0,4}\d){5})[a-z]{0,4}[ -]?\d[a-z\d]*(?:[ .-]${NOT_A_TIME}[a-z]{0,3}\d[a-z\d]*)*`;

/** In each, the first group is the label, which stays. */
const LABELLED_SECRETS = [
  pattern(`(${PASSWORD}${MAYBE_IS})`, `(?:${QUOTED}|${CODE})`),
  pattern(`(${PASSWORD}${PURPOSE}${IS})`, NOT_A_STATE, NOT_A_TIME, raw`(?![[:]|now\b)`, REST_OF_CLAUSE),
  pattern(
    raw`(^|\s)(?!(?:what|where|which|when|that|this|it|here|how|why)\s)\S+`,
    raw`(?=\sis\s(?:my|our|the)\s(?:\S+\s){0,2}?(?:${PASSWORD}|${PIN})(?:\s(?:for|to|on)\s|\s*(?:[,.!]|$)))`,
  ),
  pattern(`(${PIN}${MAYBE_IS})`, NOT_A_TIME, raw`(?:\d{3,12}|\d(?:[ -]?\d){3,7})\b`),
  pattern(`((?:${CARD}|${HEALTH_ID})${MAYBE_IS})`, raw`(?!(?:on|at|by|is)\s)`, LONG_ID),
];

/** US Social Security and Medicare numbers have shapes of their own. */
const HEALTH_ID_SHAPE = /\b(?:\d{3}-\d\d-\d{4}|[1-9][A-Z][A-Z\d]\d-?[A-Z][A-Z\d]\d-?[A-Z]{2}\d\d)\b/gi;
/** Four groups of four are a card even when mistyped, unless they are times: "at 2000 2100 2200 2300". */
const GROUPED_CARD = /(?<![\d+]|\bat )[2-6]\d{3}(?:(?:[\s.-]{1,3}\d{4}){3}|[\s.-]\d{6}[\s.-]\d{4,5})(?!\d)/g;
const DIGIT_RUN = /(?<![\d+])[2-6](?:[ -]?\d){12,18}(?!\d)/g;
const ISO_DATE = /\d{4}-\d\d-\d\d\b/;

/** The Luhn check, which every payment card's number passes. */
function isCardNumber(run: string): boolean {
  const digits = [...run.replace(/\D/g, '')].reverse().map(Number);
  const sum = digits.reduce((total, digit, place) => {
    const value = place % 2 === 1 ? digit * 2 : digit;
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0 && !ISO_DATE.test(run);
}

export function maskSecrets(text: string): string {
  const withoutNumbers = text
    .replace(GROUPED_CARD, MASK)
    .replace(DIGIT_RUN, (run) => (isCardNumber(run) ? MASK : run))
    .replace(HEALTH_ID_SHAPE, MASK);
  return LABELLED_SECRETS.reduce((masked, secret) => masked.replace(secret, `$1${MASK}`), withoutNumbers);
}

/** True also for text whose secret has been masked already. */
export const holdsSecret = (text: string): boolean => maskSecrets(text).includes(MASK);

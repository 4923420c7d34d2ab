// Tells when a new fact repeats an old one, or takes its place.
import { keywordsOf, wordsOf } from './keywords.ts';

/** What a person or a pet has only one of. */
const ATTRIBUTE =
  /^my (.*\b(?:name|birthday|anniversary|age|address|postcode|number|email|size|job)|favou?rite .+?) (?:is|are) /;
/** Matches the identity of a provider ("my gym is Forge"), but not a predicate ("my gym is closed on Sundays"). */
const PROVIDER =
  /^my (.*\b(?:doctor|gp|dentist|vet|teacher|boss|manager|gym|pharmacy|school|bank|hairdresser|barber|optician)) is (?!(?:closed|shut|open|away|off|on|in|at|near|next|only|not|very|too|always|never|usually|busy|\d+)\b)/;
const PROPER_NAME = / is (?:the )?\p{Lu}/u;
const IDENTITY_MARKER = /\b(?:dr|mr|mrs|ms|called|named|now|actually|instead)\b/i;
const NAMED = /^my (.+) is (?:called|named) /;
const PLACE_OR_JOB =
  /^i (?:(live) (?:in|at)|(work) (?:at|for)|(work (?:as|in))) (?!\d|night|the (?:morning|afternoon|evening))/;
const PART_OF_DAY = /\b(?:early |late )?(?:morning|afternoon|evening|night)s?\b/g;
const SOMEONE_ELSE = /^(?:he|she|they|his|her|their)/;
const ASIDE = /\b(?:actually|now|nowadays|these days|any ?more|instead|still)\b/g;
const ATTITUDE = /\b(?:no longer|not|dont|doesnt|isnt|never|likes?|loves?|hates?|dislikes?|enjoys?)\b/g;

const spelledOneWay = (text: string): string =>
  wordsOf(text)
    .join(' ')
    .replace(/\bi am\b/g, 'im');
const topicOf = (words: string): string => [...keywordsOf(words)].join(' ');

/** Two facts with the same key answer the same question, so only the newer can be true. */
function buildFactKey(text: string): string {
  const words = spelledOneWay(spelledOneWay(text).replace(ASIDE, ''));

  const named = NAMED.exec(words);
  if (named) return `has ${topicOf(`${named[1]} name`)}`;
  const attribute = ATTRIBUTE.exec(words) ?? PROVIDER.exec(words);
  if (attribute) return `has ${topicOf(attribute[1] ?? '').replace('favorite', 'favourite')}`;
  const placeOrJob = PLACE_OR_JOB.exec(words);
  if (placeOrJob && !words.includes('day')) return `does ${placeOrJob.slice(1).join(' ')}`;
  if (/\bprefer\b|\bperson$/.test(words) && words.search(PART_OF_DAY) >= 0 && words.search(ATTITUDE) < 0) {
    return `prefers ${topicOf(words.replace(PART_OF_DAY, '').replace(/\b(?:prefer|person|over)\b/g, ''))}`;
  }
  const topic = topicOf(words.replace(ATTITUDE, ''));
  return topic && `${words.match(SOMEONE_ELSE)?.[0] ?? 'i'} ${topic}`;
}

export const repeats = (text: string, old: string): boolean =>
  (spelledOneWay(text) || text) === (spelledOneWay(old) || old);

/** True for "my gym is expensive": a provider fact with no proper name and no marker of a change. */
const describesProvider = (text: string): boolean =>
  PROVIDER.test(spelledOneWay(text)) && !PROPER_NAME.test(text) && !IDENTITY_MARKER.test(text);

/** Cautious: keeping two facts is better than losing one. */
export const corrects = (text: string, old: string): boolean =>
  !describesProvider(text) &&
  buildFactKey(text) !== '' &&
  buildFactKey(text) === buildFactKey(old) &&
  !/\b(?:also|too|as well)\b/i.test(text);

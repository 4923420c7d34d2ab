// Finds where something takes place among the words of its subject.
import { findCities } from '../../places/find.ts';
import { LIMITS } from '../../schemas/limits.ts';
import { capitalised } from '../../time/format.ts';
import { textOf } from '../text/tokenise.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { shortened, trimFully } from '../words/words.ts';

const PREPOSITION = phrase('[over|down|held|located] at|in|on|via|over|(location|venue|place|where) (:|is)');
const PLACE_ENDS =
  phrase(`with|for|to|about|regarding|that|which|because|so|if|when|before|after|called|named|is|are
  |and (then|i|we|the|get|go|buy|bring|pick|take|call)|,|;|!|?`);

/** "At" that belongs to a verb or an idiom. */
const NO_PLACE_BEFORE =
  phrase(`look|looks|looking|be|being|arrive|arriving|stay|staying|stop|good|better|aim|laugh|wave
  |shout|yell|glance|check|hand|turn|fill|send|bring|sign|log|clock|call|pop|drop|tune|move|moving|weigh
  |lie|sleep|plug|phone|dial|take|put|pay|invest|interested|enrol|enroll|-`);
const NO_PLACE =
  phrase(`at (least|most|all|once|last|first|some point|(the|that|this|a) [_] (time|moment|latest
    |earliest|end|start|beginning)|about|around|it|me|him|her|them|risk|ease|time|dawn|daybreak|dusk
    |sunrise|sunset|bedtime)
  |in the (meantime|end|future|spring|summer|autumn|fall|winter|world)`);

const VENUE = `(room|rm|office|hall|building|lab|library|park|studio|gym|cafe|café|cafeteria|canteen
  |centre|center|lobby|auditorium|boardroom|theatre|theater|church|square|town|city|pub|bar|restaurant
  |hotel|lounge|suite)`;
const INDOORS = phrase(`in ((the|my|our) _|[_] [_] ${VENUE})`);
const ONLINE = phrase(
  '(on|via|over) (zoom|[ms|microsoft] teams|skype|google meet|facetime|discord|webex|slack)',
);
const NO_TOWN = phrase(
  'the|a|an|my|our|his|her|their|person|advance|time|case|law|laws|total|full|progress|bed|reading',
);
const LOOSE_END = phrase('and|on|in|at|from|is|are|please|early|late|sometime|again|only');

const isCapitalised = (text = ''): boolean => /^\p{Lu}\p{Ll}/u.test(text);

/** An event "in Lisbon" is there. A reminder to "book a hotel in Lisbon" is not. */
function namesTown(name: Words): boolean {
  if (NO_TOWN.opens(name)) return false;
  return isCapitalised(name[0]?.text) || (name.length <= 3 && findCities(textOf(name)).length > 0);
}

function isPlace(before: Words, place: Words, name: Words, task: boolean): boolean {
  if (name.length === 0 || NO_PLACE.opens(place)) return false;
  if (ONLINE.opens(place)) return true;
  const preposition = place[place.length - name.length - 1]?.normal;
  if (preposition === 'on' || preposition === 'via' || preposition === 'over') return false;
  if (
    NO_PLACE_BEFORE.closes(before) &&
    (task || before.length === 1 || before.at(-2)?.normal === 'to' || preposition === 'in')
  ) {
    return false;
  }
  if (preposition === 'in') return !task && (INDOORS.opens(place) || namesTown(name));
  return name.some(({ kind }) => kind !== 'digits') && (!task || before.length !== 1);
}

export function placeText(words: Words): string | undefined {
  const name = trimFully(words, (rest) =>
    rest[0]?.text === 'the' ? rest.slice(1) : LOOSE_END.trimEnd(rest),
  );
  const text = textOf(name.filter(({ normal }) => normal !== '"'));
  return (
    shortened(name[0]?.kind === 'address' ? text : capitalised(text), LIMITS.locationLength) || undefined
  );
}

/** A place never reaches across a date or a time, so each unbroken run of words is searched alone. */
export function findPlace(runs: Words[], task: boolean): { words: Words; text?: string } {
  for (const run of runs) {
    for (const { from, to } of PREPOSITION.findAll(run)) {
      const end = PLACE_ENDS.find(run, to)?.from;
      const [words, name] = [run.slice(from, end), run.slice(to, end)];
      if (isPlace(run.slice(0, from), words, name, task)) return { words, text: placeText(name) };
    }
  }
  const link = task
    ? []
    : runs
        .flat()
        .filter(({ kind, text }) => kind === 'address' && !text.includes('@'))
        .slice(0, 1);
  return { words: link, text: placeText(link) };
}

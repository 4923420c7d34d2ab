// Reads a change to a named field of an item: its title, place, length or kind.
import { withinTitle } from '../find/names.ts';
import { isExactlySaved, isSaved } from '../find/targets.ts';
import type { ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { outside, phrase, type Phrase, type Words } from '../words/phrase.ts';
import { NO_TIME, Timing } from '../words/timing.ts';
import type { Clause } from './clause.ts';
import { placeText } from './place.ts';
import { readReference } from './reference.ts';
import { titleText } from './title.ts';

type Edit = Partial<ChangeRequest>;

const SETTING = '(change|update|set|edit|switch|fix|correct|make|add)';
const RENAMING = phrase(`rename|retitle|relabel|${SETTING} [the|it's] (name|title) [of|for|on]`);
const CALLING_IT =
  phrase(`(call|name|title|label) (it|that|this|them)|rename (it|that) [to|as]|(it's|it is) called
  |(it|that|the (name|title)) should (be called|say|read)|the (name|title) (should be|is)`);
const PLACE_NOUN = '(location|place|venue|address|room)';
const RELOCATING = phrase(`relocate|[${SETTING}] [the|it's|a] [new] (location|venue|address) [of|for|on]
  |(change|update|set|switch) [the|it's] ${PLACE_NOUN} [of|for|on]`);
const UNPLACING = phrase(`(remove|delete|clear|drop) [the|it's] ${PLACE_NOUN} [of|for|on|from]`);
const FIELD = phrase(
  `(${PLACE_NOUN}|title|name|duration|length) (:|=|-|is [now]|now|should be|[[has] changed] to)`,
);
const PLACE_FIELD = phrase(PLACE_NOUN);
const TITLE_FIELD = phrase('title|name');
const SETS = phrase(SETTING);
const TO = phrase('to [be]|as|into|is [now]|:');
const NAME_TO = phrase('(name|title) (to|as)|to (be called|say|read)');
const PLACE_TO = phrase(`${PLACE_NOUN} (to|as)`);
const AS_KIND = phrase(
  '[into|to] (a reminder|an event) [, not (a reminder|an event)|not (a reminder|an event)]',
);
const CONVERTING = phrase('(make|turn|change|convert|switch)');
const QUOTES = phrase(`" | '`);
const IT_OR_MY = phrase('it|that|this|my|the');

const LONGER = phrase('extend|lengthen|prolong|longer');
const SHORTER = phrase('shorten|shorter');
const RESIZING = phrase('make|extend|lengthen|prolong|shorten|longer|shorter|by');
const TO_LENGTH = phrase('to|until|for');

/** Splits at the first separator whose left side names something saved, since names hold "to" as well. */
function sidesOf(words: Words | null, separator: Phrase, scene: Scene): [Words, Words] | null {
  if (!words) return null;
  const options = separator.findAll(words).slice(0, 4);
  const fits = options.filter(({ from }) => isSaved(readReference(words.slice(0, from), scene).ref, scene));
  const gap =
    fits.find(({ from, to }) => !withinTitle(textOf(words, from - 1, to + 1), scene.items)) ?? options[0];
  return gap && gap.to < words.length ? [words.slice(0, gap.from), QUOTES.trim(words.slice(gap.to))] : null;
}

function readTitle(words: Words, scene: Scene): [Words, Edit] | null {
  const called = CALLING_IT.after(words);
  const sides: [Words, Words] | null = called
    ? [[], QUOTES.trim(called)]
    : (sidesOf(RENAMING.after(words), TO, scene) ?? sidesOf(SETS.after(words), NAME_TO, scene));
  const title = sides && titleText(sides[1]);
  return sides && title && title !== 'Off' ? [sides[0], { title }] : null;
}

function readLocation(words: Words, scene: Scene): [Words, Edit] | null {
  const unplaced = UNPLACING.after(words);
  if (unplaced) return [unplaced, { location: null }];
  const sides = sidesOf(RELOCATING.after(words), TO, scene) ?? sidesOf(SETS.after(words), PLACE_TO, scene);
  return sides && [sides[0], { location: placeText(sides[1]) }];
}

function readLonger(words: Words): [Words, Edit] | null {
  const sign = Number(LONGER.occursIn(words)) - Number(SHORTER.occursIn(words));
  if (sign === 0 || !RESIZING.opens(words) || TO_LENGTH.occursIn(words)) return null;
  const [span] = new Timing(words, { firm: () => true }).ofKind('length', 'shift');
  return span?.amount
    ? [RESIZING.cut(outside(words, [span])), { longerMin: sign * Math.abs(span.amount) }]
    : null;
}

function readKind(words: Words): [Words, Edit] | null {
  const rest = CONVERTING.after(words);
  if (!rest || !IT_OR_MY.opens(rest) || !AS_KIND.closes(rest)) return null;
  const naming = AS_KIND.trimEnd(rest);
  const noun = rest.slice(naming.length).find(({ normal }) => normal === 'reminder' || normal === 'event');
  return [naming, { kind: noun?.normal === 'event' ? 'event' : 'reminder' }];
}

/** "Workshop location: Room 4". */
function readField(words: Words, scene: Scene): [Words, Edit] | null {
  const found = FIELD.find(words, 1);
  if (!found || found.to === words.length) return null;
  const [naming, field, value] = [words.slice(0, found.from), words.slice(found.from), words.slice(found.to)];
  if (!isExactlySaved(readReference(naming, scene).ref, scene)) return null;
  if (PLACE_FIELD.opens(field)) return [naming, { location: placeText(value) }];
  if (TITLE_FIELD.opens(field)) return [naming, { title: titleText(QUOTES.trim(value)) || undefined }];
  const { when, rest } = new Timing(value, { expect: 'length' });
  return rest.length === 0 ? [naming, { when }] : null;
}

export function readEdit({ words }: Clause, scene: Scene): ChangeRequest | null {
  const found =
    readTitle(words, scene) ??
    readLocation(words, scene) ??
    readLonger(words) ??
    readKind(words) ??
    readField(words, scene);
  if (!found) return null;
  const [naming, edit] = found;
  return { type: 'change', ...readReference(naming, scene), when: NO_TIME, ...edit };
}

// Reads a command that gives an item another day, time or pattern.
import { withinTitle } from '../find/names.ts';
import { focusedItems, isExactlySaved, isKnown, isSaved } from '../find/targets.ts';
import type { ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf, tokenise } from '../text/tokenise.ts';
import { trimOpening } from '../words/courtesy.ts';
import { I_WANT, ME, NUDGE, SCHEDULE_NOUN } from '../words/fragments.ts';
import { phrase, without, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { afterCommand, type Clause } from './clause.ts';
import { AS_WELL } from './details.ts';
import { opensEvent, opensReminder } from './openings.ts';
import { placeText } from './place.ts';
import { readReference, readScope } from './reference.ts';
import { readRemove } from './remove.ts';
import { asClock, readSides, splitAfterName, splitAtTo } from './sides.ts';
import { isSpeech } from './stories.ts';
import { titleText } from './title.ts';
import { findSignals } from './weather/signals.ts';

const MOVING =
  phrase(`(move|reschedule|change|push|shift|switch|bump|postpone|prepone|delay|defer|bring|pull|update
  |edit|alter|adjust|modify|amend|swap|rebook|rearrange|reset|extend|shorten|slide|fix|correct)
  [[the|it's] [start|starting] (time|date|day|days|length|duration) [and (time|date)] [of|for|on]]`);
const SURELY_MOVING = phrase('reschedule|postpone|rebook');
const ABOUT_SCHEDULE = phrase(SCHEDULE_NOUN);
const NOUN_TOO = phrase('shift|update');
const EXTENDING = phrase('extend|shorten');
const RUNS_UNTIL = phrase('(go|goes|run|runs|last|lasts) [on] until');
const RENAMING = phrase('change|update|edit|swap|correct');
const ABOUT_TIME =
  phrase(`time|(another|other|different|better|same) (day|date|slot)|week|after|before|later|earlier
  |whenever|sometime`);
const TO = phrase('to');
const UNTIL = phrase('until');

/** "Change lunch to brunch" renames, and "move lunch to the park" changes the place. */
function readNewName(clause: Clause, words: Words, scene: Scene): ChangeRequest | null {
  const gap = TO.findAll(words).at(-1);
  if (!gap || withinTitle(textOf(words, gap.to, gap.to + 2), scene.items)) return null;
  const { ref } = readReference(words.slice(0, gap.from), scene);
  const { rest, when } = new Timing(words.slice(gap.to));
  if (rest.length === 0 || !isKnown(ref, scene) || (ref.sort && !ref.name)) return null;
  const [signal] = findSignals(rest, scene.user.units);
  const isWeatherRule = signal?.from === 0 && signal.to === rest.length;
  if (ABOUT_TIME.occursIn(rest) || isSpeech(rest) || isWeatherRule) {
    return { type: 'change', ref, when, unread: { text: textOf(rest) } };
  }
  const edit = RENAMING.opens(clause.plain)
    ? { title: titleText(rest) || undefined }
    : { location: placeText(rest) };
  return { type: 'change', ref, when, ...edit };
}

function readMoving(clause: Clause, scene: Scene): ChangeRequest | null {
  const words = afterCommand(clause, MOVING);
  if (!words || opensEvent(clause.plain)) return null;
  const verb = without(clause.words, words);
  const sides =
    (EXTENDING.opens(verb) && UNTIL.occursIn(words)) || RUNS_UNTIL.occursIn(words) ? null : splitAtTo(words);
  const renamed = sides || RUNS_UNTIL.occursIn(words) ? null : readNewName(clause, words, scene);
  if (renamed) return renamed;

  // Most of these verbs also begin titles: "change the oil on Saturday at 10".
  const { change } = readSides(sides ?? splitAfterName(words, verb), scene, verb);
  const { ref } = change;
  if (NOUN_TOO.opens(verb) && !ref.name && !ref.sort && !ref.points && !ref.many) return null;
  const sure = sides !== null || SURELY_MOVING.opens(verb) || ABOUT_SCHEDULE.occursIn(words);
  return sure || (ref.name ? isKnown(ref, scene) : scene.focus || ref.points || ref.many) ? change : null;
}

const KEEPING = phrase('[only] (keep|continue|run|repeat)');
const ENDING = phrase('(end|finish) _|stop {_} (at the end of|by the end of|on (the #|#|_ #)|in _)');
const NO_ENDING = phrase('end of|stop (by|in|at|off)');

/** "Keep guitar until June", "end guitar on 30 March". */
function readLimit(clause: Clause, scene: Scene): ChangeRequest | null {
  const ends = ENDING.opens(clause.words) && !NO_ENDING.opens(clause.words);
  const words = ends ? clause.words.slice(1) : afterCommand(clause, KEEPING);
  if (!words) return null;
  const { naming, news } = splitAfterName(words);
  const { change, gives, details } = readSides(
    { naming, news: [...(ends ? tokenise('end') : []), ...news] },
    scene,
  );
  const { ref } = change;
  const limits = gives && !(ends && (change.unread || details.timing.says.day));
  return limits && (ref.name ? isExactlySaved(ref, scene) : ref.points) ? change : null;
}

/** These verbs also create, so they change only what is plainly there already. */
const SETTING = phrase('make|set|put|have|do|start');
const MAKING = phrase('make');
const DEFINITE = phrase("it|that|this|them|my|the|all|[next] ~'s");
const COOKING = phrase(
  '(breakfast|brunch|lunch|dinner|supper|tea|coffee) (at|on|for|every|today|tonight|tomorrow)\n  |_ (appointment|booking|reservation|call)',
);
const TOGETHER = phrase("we|let's|later|earlier");
const SETTING_NEW = phrase('_ (a|an|up|me|new|another)|set [my|the] (alarm|reminder)');

function readSetting(clause: Clause, scene: Scene): ChangeRequest | null {
  const { plain, typed, corrects } = clause;
  const words = afterCommand(clause, SETTING);
  if (!words || (SETTING_NEW.opens(plain) && !(corrects && DEFINITE.opens(words)))) return null;
  // "Make it go until 5:30" gives an end, where "postpone it until 5:30" gives a start.
  const sides = (UNTIL.occursIn(words) ? null : splitAtTo(words)) ?? splitAfterName(words);
  const { change, details, gives } = readSides(sides, scene);
  const { ref } = change;
  if (!gives || sides.naming.length === 0) return null;
  const definite = DEFINITE.opens(sides.naming);
  if (!ref.name && !ref.sort) return definite ? change : null;

  // "Put the dentist on Friday at 3" may be another visit. "Make the dentist Friday at 3" is not.
  const { day, time } = details.timing.says;
  const meansSaved = MAKING.opens(plain)
    ? definite || TOGETHER.occursIn(typed) || !COOKING.opens(words)
    : definite && (!day || ref.when);
  const changes = meansSaved || corrects || ref.scope || (!day && !time && !ref.when);
  return changes && isExactlySaved({ ...ref, when: undefined }, scene) ? change : null;
}

const REPLACING = phrase('in place of|instead of|rather than|to replace');
const PREFERRING = "(i'd|i would) (prefer|rather)";
const INSTEAD = phrase(`instead|${PREFERRING}`);
const NOW = phrase('(#|am|pm|~day) now');
const CREATING = phrase(`${I_WANT}|${PREFERRING}|add|set|make|put|create|book|schedule|do|have|give|send|a|an
  |${NUDGE} ${ME} [to|about|of]|wake ${ME} [up]`);

/** "A 5am alarm in place of my 9pm one", "gym at 7 instead of 6", "guitar at 6 from now on". */
function readReplacement(clause: Clause, scene: Scene): ChangeRequest | null {
  const { words, typed, corrects } = clause;
  const [fresh = [], old] = REPLACING.split(words);
  const replaces =
    old || readScope(fresh).scope === 'following' || INSTEAD.occursIn(typed) || NOW.closes(words);
  if (!replaces && !corrects) return null;
  const timing = new Timing(fresh);
  const free = trimOpening(readScope(timing.rest).rest);
  const possessive = timing.wordsOf('date').filter(({ normal }) => normal.endsWith("'s"));
  const name = [...possessive, ...without(timing.rest, without(free, CREATING.trimStart(free)))];
  const news = without(fresh, [...timing.rest, ...possessive]);
  const { change, gives } = readSides({ naming: [...name, ...asClock(old ?? [])], news }, scene);
  const twoNames = [name, asClock(old ?? [])].every((side) => readReference(side, scene).ref.name);
  const ref = {
    ...change.ref,
    sort: change.ref.sort ?? (opensReminder(timing.rest) ? 'reminder' : undefined),
  };
  // With no repetition of its own, "from now on" can only be about something that repeats already.
  const isOngoing = ref.scope === 'following' && timing.says.time && !timing.says.repeat;
  const fits = isOngoing && !readRemove(clause, scene) ? isSaved : isExactlySaved;
  const meant = change.ref.name || change.ref.sort ? fits(ref, scene) : scene.focus !== null;
  // "Sorry, swim on Saturday" corrects only the swim that was just talked about.
  const inFocus = () =>
    !opensEvent(timing.rest) && ref.name && isExactlySaved(ref, { ...scene, items: focusedItems(scene) });
  return gives && meant && !twoNames && (replaces || inFocus())
    ? { ...change, ref, adds: !old && AS_WELL.occursIn(typed) }
    : null;
}

const ARTICLE = phrase('the|my');
const ADDING = phrase('add');

/** "Add Saturdays to gym". */
function readAddition({ words }: Clause, scene: Scene): ChangeRequest | null {
  const rest = ADDING.after(words) ?? [];
  const gap = TO.findAll(rest).at(-1);
  if (!gap || new Timing(rest.slice(0, gap.from)).rest.length > 0) return null;
  const { change, gives } = readSides({ naming: rest.slice(gap.to), news: rest.slice(0, gap.from) }, scene);
  return gives && isSaved(change.ref, scene) ? { ...change, adds: true } : null;
}

const DIGITS = phrase('#');

/** A note with no verb: "team meeting → 4pm", "gym until the end of March". */
function readJotting({ words, timing }: Clause, scene: Scene): ChangeRequest | null {
  const [gap] = [TO, UNTIL].flatMap((word) => word.find(words) ?? []);
  const naming = words.slice(0, gap?.from);
  if (!gap || DIGITS.occursIn(naming) || timing.spans.some(({ from }) => from < gap.from)) return null;
  const ends = UNTIL.lengthAt(words, gap.from) > 0;
  if (!withinTitle(textOf(ARTICLE.trimStart(naming)), scene.items)) return null;
  const { change, gives, details } = readSides(
    { naming, news: words.slice(ends ? gap.from : gap.to) },
    scene,
  );
  return gives && !change.unread && !(ends && details.timing.says.time) ? change : null;
}

export const readMove = (clause: Clause, scene: Scene): ChangeRequest | null =>
  readMoving(clause, scene) ??
  readLimit(clause, scene) ??
  readSetting(clause, scene) ??
  readReplacement(clause, scene) ??
  readAddition(clause, scene) ??
  readJotting(clause, scene);

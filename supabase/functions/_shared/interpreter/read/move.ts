// Reads a change of day, time or pattern: as a command, as news ("the vet is now at 4") or as a bare correction.
import { isSaved } from '../find/targets.ts';
import { IT, meansIt, type ChangeRequest, type Reference, type SnoozeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { collectWhen } from '../when/index.ts';
import { FROM_NOW_ON, ME, NUDGE, SCHEDULE_NOUN } from '../words/fragments.ts';
import { outside, phrase, within, without, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { afterCommand, wordsBesides, type Clause } from './clause.ts';
import { givesAnything, readDetails, type Details } from './details.ts';
import { placeText } from './place.ts';
import { readReference, readScope } from './reference.ts';
import { titleText } from './title.ts';

const MOVING = phrase(`(move|reschedule|change|push|shift|switch|bump|postpone|delay|defer|bring|pull|update|edit|alter
  |adjust|modify|amend|swap|rebook|rearrange|reset|extend|shorten|slide|nudge|fix|correct)
  [[the|it's] [start|starting] (time|date|day|days|length|duration) [and (time|date)] [of|for|on]]`);
const SURELY_MOVING = phrase('reschedule|postpone|rebook');
/** These verbs also create: they change only what is plainly there already. */
const SETTING = phrase('make|set|put|have|do|start');
const KEEPING = phrase('[only] (keep|continue|run|repeat)');
const ENDING = phrase('end|finish');
const RENAMING = phrase('change|update|edit|swap|correct');
const DEFINITE = phrase("it|that|this|them|my|the|all|~'s|(this|next) ~'s");
const THEIRS = phrase('(my|the) alarm');

const TO = phrase('[back|forward|up|over|out] (to|until|for|into) [be]');
const FROM = phrase('from');
const PARTICLE = phrase('back|forward|up|over|out|going|running|only|start|starts|last|repeat|be');
const ONE_WEEK = phrase('(this|next) week');
const FROM_WEEK = phrase('(from|starting|after|until|to|of) (this|next) week');

const MOVED = `[is|are|was|has|have|got] [just|now] [been|being|getting]
  (moved|moving|moves|rescheduled|changed|changing|pushed|postponed|shifted|switched|switching|bumped|delayed|brought)`;
const NEWS = phrase(MOVED);
const THEY_MOVED = phrase(`(i|we|they|he|she|i've|we've|they've) ${MOVED}`);
const BEING = phrase(`(is|are|will be|should be|needs to be|has to be|(is|are) (going to|gonna) be) [now|actually]
  |[now] (starts|begins|will start|meets|happens|runs|lasts|takes)|now`);
const FINISHING = phrase('[will|should] (ends|end|finishes|finish|stops|stop)');
const SIGN_OF_CHANGE = phrase(`now|instead|should|not|rather|same time|earlier|later|${FROM_NOW_ON}|this (week|time)`);

function changeOf(naming: Words, news: Words, scene: Scene): { change: ChangeRequest; details: Details } {
  const { scope, rest } = readScope(news);
  const details = readDetails(rest, 'time');
  const { when, leadMin, location, company, leftover, old, timing } = details;
  const named = readReference(PARTICLE.trimEnd(naming), scene);
  const { ref, unread } = old.length > 0 && named.ref.name ? readReference([...naming, ...old], scene) : named;
  const oneWeek = ONE_WEEK.occursIn(rest) && !FROM_WEEK.occursIn(news) && !timing.says.repeat;
  const change: ChangeRequest = {
    type: 'change',
    ref: { ...ref, name: named.ref.name, scope: scope ?? ref.scope ?? (oneWeek ? 'one' : undefined) },
    when,
    leadMin,
    location,
    company,
    unread: unread ?? (leftover.length > 0 ? { text: quote(leftover, rest) } : undefined),
  };
  return { change, details };
}

const quote = (some: Words, all: Words): string =>
  textOf(all, all.findIndex((word) => word === some[0]), all.findIndex((word) => word === some.at(-1)) + 1);

/** "From 3 [to 4]" names the old time, where "from next week" alone would name a start. */
function withOldTime(naming: Words): Words {
  const from = FROM.findAll(readScope(naming).rest).at(-1);
  const word = from && readScope(naming).rest[from.from];
  if (!word || FROM_WEEK.occursIn(naming)) return naming;
  const asClock = naming.map((each) => (each === word ? { ...each, normal: 'at' } : each));
  const startsClock = new Timing(asClock).ofKind('time').some((span) => span.from === naming.indexOf(word));
  return startsClock ? asClock : without(naming, [word]);
}

/** The first "to" that a day or a time follows. */
function splitAtTo(words: Words): [Words, Words] | null {
  for (const { from, to } of TO.findAll(words).slice(0, 6)) {
    const { timing, leftover } = readDetails(readScope(words.slice(to)).rest, 'time');
    const first = timing.words[timing.spans[0]?.from ?? -1];
    if (!first || leftover.some(({ start }) => start < first.start)) continue;
    const isLast = !TO.findAll(words.slice(to)).some((gap) => words[to + gap.to - 1]?.normal === 'to');
    if (words[to - 1]?.normal === 'for' && !isLast) continue;
    return [withOldTime(words.slice(0, from)), words.slice(to)];
  }
  return null;
}

/** With no "to", the new value is a shift wherever it stands, or else whatever follows the name. */
function splitAfterName(words: Words): [Words, Words] {
  const timing = new Timing(words, { expect: 'time', firm: ({ to }) => to === words.length });
  const shifts = timing.ofKind('shift');
  if (shifts.length > 0) return [outside(words, shifts), within(words, shifts)];
  const afterName = timing.spans.find(({ from }) => timing.rest.some((word) => words.indexOf(word) < from && word.normal !== 'the' && word.normal !== 'my'));
  const place = phrase('at|in').find(words, 1);
  const start = Math.min(afterName?.from ?? words.length, place?.from ?? words.length);
  return timing.rest.length === 0 ? [[], words] : [words.slice(0, start), words.slice(start)];
}

const exists = (ref: Reference, scene: Scene): boolean =>
  meansIt(ref) || isSaved({ ...ref, when: undefined }, scene);

function readMoveCommand(clause: Clause, scene: Scene): ChangeRequest | null {
  const words = afterCommand(clause, MOVING);
  if (!words || phrase(`${ME}`).opens(words)) return null;
  const extending = clause.plain[0]?.normal === 'extend' && words.some(({ normal }) => normal === 'until');
  const sides = extending ? null : splitAtTo(words);
  const gap = sides || extending ? undefined : phrase('to').findAll(words).at(-1);
  const { change } = changeOf(...(sides ?? splitAfterName(words)), scene);

  if (gap && !new Timing(words.slice(gap.to)).says.anything && gap.to < words.length) {
    // "Change lunch to brunch" renames, and "move lunch to the park" changes the place.
    const { ref } = readReference(words.slice(0, gap.from), scene);
    const news = words.slice(gap.to);
    const edit = RENAMING.opens(clause.plain) ? { title: titleText(news) } : { location: placeText(news) };
    const isName = !ref.name && ref.sort !== undefined && isSaved(change.ref, scene);
    const inTitle = scene.items.some(({ title }) => title.toLowerCase().includes(textOf(words, gap.from).toLowerCase()));
    if (exists(ref, scene) && !isName && !inTitle) return { type: 'change', ref, when: collectWhen([]), ...edit };
  }
  const sure = sides !== null || SURELY_MOVING.opens(clause.plain) || phrase(SCHEDULE_NOUN).occursIn(words);
  return sure || !change.ref.name || exists(change.ref, scene) ? change : null;
}

function readSetting(clause: Clause, scene: Scene): ChangeRequest | null {
  const { words: all } = clause;
  const kept = afterCommand(clause, KEEPING);
  const ended = ENDING.after(all);
  const words = kept ?? ended ?? afterCommand(clause, SETTING);
  if (!words) return null;
  const [naming, news] = (kept || ended ? null : splitAtTo(words)) ?? splitAfterName(words);
  const { change, details } = changeOf(naming, ended ? [...all.slice(0, 1), ...news] : news, scene);
  const { ref } = change;
  const definite = kept || ended || clause.corrects || ref.scope || DEFINITE.opens(naming) || !details.timing.says.day;
  if (!definite || !givesAnything(details) || naming.length === 0) return null;
  if (phrase('a|an|up|me|new|another').opens(naming) || (!ref.name && ref.sort && !ref.points && !DEFINITE.opens(naming))) return null;
  if (THEIRS.opens(naming) && !clause.corrects && clause.plain[0]?.normal === 'set') return null;
  return exists(ref, scene) || (!ref.name && ref.when) ? change : null;
}

/** "The vet's been moved to the 19th", "German is on Wednesdays from now on". */
function readNews(clause: Clause, scene: Scene): ChangeRequest | null {
  const words = wordsBesides(clause, []);
  const told = THEY_MOVED.after(words);
  if (told) {
    const { change, details } = changeOf(...(splitAtTo(told) ?? splitAfterName(told)), scene);
    return givesAnything(details) && exists(change.ref, scene) ? change : null;
  }
  const free = readScope(words).rest;
  const moved = NEWS.find(free, 1);
  const finishing = moved ? null : FINISHING.find(free, 1);
  const verb = moved ?? finishing ?? BEING.find(free, 1);
  if (!verb) return null;

  // A leading "from next week" belongs with the new pattern.
  const before = free.slice(0, verb.from);
  const bounds = within(before, new Timing(before).ofKind('bound'));
  const after = finishing ? free.slice(verb.to - 1) : TO.trimStart(free.slice(verb.to));
  const { change, details } = changeOf(without(before, bounds), [...after, ...bounds, ...without(words, free)], scene);
  const { ref } = change;
  if (!givesAnything(details) || (details.leftover.length > 0 && !moved)) return null;
  if (!ref.name && !ref.sort) return ref.when && !ref.points ? (SIGN_OF_CHANGE.occursIn(clause.typed) || moved ? change : null) : null;
  // "Dinner is at 7 on Friday" may be another dinner, unless something says that this one has changed.
  const changed = moved || finishing || clause.corrects || SIGN_OF_CHANGE.occursIn(clause.typed);
  return (changed ? exists(ref, scene) : !details.timing.says.day && isSaved(ref, scene)) ? change : null;
}

const REPLACING = phrase('in place of|instead of|to replace');
const ADDING = phrase('add|set|make|put|create|book|schedule|do|have|a|an');

/** "A 5am alarm in place of my 9pm one", "gym at 7 instead of 6", "dentist on Friday instead". */
function readReplacement(clause: Clause, scene: Scene): ChangeRequest | null {
  const [fresh = [], old] = REPLACING.split(clause.words);
  const { scope } = readScope(fresh);
  if (!old && scope !== 'following' && !clause.typed.some(({ normal }) => normal === 'instead')) return null;
  const [naming, news] = splitAfterName(ADDING.trimStart(fresh));
  const asClock = old?.[0]?.kind === 'digits' ? [{ ...old[0], normal: 'at', kind: 'word' as const }, ...old] : (old ?? []);
  const { change, details } = changeOf([...naming, ...asClock], news, scene);
  const sameName = !readReference(asClock, scene).ref.name || !readReference(naming, scene).ref.name;
  return sameName && givesAnything(details) && isSaved(change.ref, scene) ? change : null;
}

export const readMove = (clause: Clause, scene: Scene): ChangeRequest | null =>
  readMoveCommand(clause, scene) ?? readSetting(clause, scene) ?? readReplacement(clause, scene);

export { readNews };

/** A clause with details and no subject: "wait, 4:30", "it's at the library", "2pm for 2 hours". */
export function readBareChange({ words, expect, corrects }: Clause): ChangeRequest | null {
  const { scope, rest } = readScope(words);
  const details = readDetails(rest, expect ?? (corrects ? 'time' : undefined));
  const { when, leadMin, location, company, leftover, timing } = details;
  const { unread } = timing;
  if (without(leftover, unread).length > 0 || !givesAnything(details)) return null;
  const change = { ref: { ...IT, scope }, bare: true, corrects, when, leadMin, location, company };
  return { type: 'change', ...change, unread: leftover.length > 0 ? { text: textOf(unread) } : undefined };
}

const SNOOZING = phrase(`snooze|(${NUDGE}|ask|tell) ${ME} again|give ${ME} another`);
const MORE_MINUTES = phrase('_ more minutes');
const MORE = phrase('more|another');

export function readSnooze(clause: Clause, scene: Scene): SnoozeRequest | null {
  const typed = afterCommand(clause, SNOOZING) ?? (MORE_MINUTES.covers(clause.words) ? clause.words : null);
  if (!typed) return null;
  const timing = new Timing(MORE.cut(typed), { firm: ({ kind }) => kind === 'length' });
  const minutes = timing.amountOf('length', 'fromNow', 'shift', 'number');
  const { ref } = readReference(without(timing.rest, within(timing.words, timing.latent)), scene);
  if (clause.plain[0]?.normal !== 'snooze' && (ref.name || !scene.focus)) return null;
  const until = new Timing(phrase('until').cut(within(timing.words, timing.spans)), { expect: 'time' });
  return { type: 'snooze', ref, minutes, until: minutes === undefined && until.says.anything ? until.when : undefined };
}

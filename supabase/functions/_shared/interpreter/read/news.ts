// Reads a change that is put as news: "the vet's been moved to the 19th", "German is on Wednesdays now".
import { matchName, withinTitle } from '../find/names.ts';
import { isExactlySaved, isKnown, isSaved } from '../find/targets.ts';
import type { ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { tokenise } from '../text/tokenise.ts';
import { collectWhen, says, type Stretch } from '../when/index.ts';
import { FROM_NOW_ON } from '../words/fragments.ts';
import { phrase, without, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { wordsBesides, type Clause } from './clause.ts';
import { AS_WELL } from './details.ts';
import { readScope } from './reference.ts';
import { readSides, splitAfterName, splitAtTo, TO, type ReadChange, type Sides } from './sides.ts';
import { isHearsay } from './stories.ts';

const MOVED = `[is|are|was|has|have|got] [just|now] [been|being|getting] (moved|moving|moves|rescheduled|changed
  |changing|pushed|postponed|shifted|switched|switching|bumped|delayed|brought)`;
const WAS_MOVED = phrase(
  `${MOVED} [(my|our|the) (appointment|booking|slot|session|visit|time|date)]|(must|should|(has|needs|will have|will need) to) ((go|move|shift|change) to|move|be ${MOVED})
  |[has|have] [got|given|gave|offered] [me|us] a (new|different) (time|date|day|slot) [of|,|:|-]`,
);
const THEY_MOVED = phrase(`(i|we|they|he|she|i've|we've|they've) ${MOVED} [me|us]`);
const FINISHING = phrase('[will|should] (ends|end|finishes|finish|stops|stop)');
const BEING =
  phrase(`(is|are|will be|should be|needs to be|has to be|(is|are) (going to|gonna) be) [now|actually]
  |(is|are|will be) [now] (starting|beginning|happening)|[now|only] (starts|begins|will start|meets|happens|runs|goes|lasts|takes [place]
    |will (take [place]|last|run|go [on]|begin|meet|happen))|(will [now] be|is [now] [being]) held|now`);
const CAN_IT = phrase('can|could');
const BE = phrase(`be [${MOVED}] [to]|start|happen|(move|go) to`);
const RECALLING = phrase("didn't|last time|used to");
const END_OF = phrase('end of');
const CONTRACTED = phrase("~'s (at|on|in|now|[running] _ _ [_] late)");
const DELAY_PREFIX = phrase('for|running|about|another');
const DELAY_SUFFIX = phrase('late|behind [schedule]');
const THE_LAST = phrase('[my|the|our] (last|final)');
const ON = phrase('on');
const SIGN_OF_CHANGE = phrase(
  `now|instead|should|not|rather|same time|earlier|later|${FROM_NOW_ON}|this (week|time)`,
);

interface News {
  change: ChangeRequest;
  /** False when the words may as well be about another plan of the same name. */
  sure: boolean;
}

function verbIn(words: Words): Stretch | null {
  const contracted = CONTRACTED.find(words);
  return BEING.find(words, 1) ?? (contracted && { from: contracted.from + 1, to: contracted.from + 1 });
}

/** Returns the tokens of the duration in "delayed 2 hours" or "is 20 minutes late", or null. */
function findDelay(words: Words, followsMoveVerb: boolean): Words | null {
  if (!followsMoveVerb && !DELAY_SUFFIX.closes(words)) return null;
  const duration = DELAY_SUFFIX.trimEnd(DELAY_PREFIX.trimStart(words));
  const [span] = new Timing(duration, { firm: () => true }).ofKind('length');
  return span?.from === 0 && span.to === duration.length ? duration : null;
}

/** `said` is true when the verb itself says that something has changed. */
function splitAtVerb(words: Words): (Sides & { said: boolean; verb: Words }) | null {
  const told = THEY_MOVED.after(words);
  if (told) {
    const verb = without(words, told);
    return { ...(splitAtTo(told) ?? splitAfterName(told, verb)), said: true, verb };
  }
  const wish = CAN_IT.after(words);
  const be = wish && BE.find(wish, 1);
  if (be) return { naming: wish.slice(0, be.from), news: wish.slice(be.to), said: true, verb: [] };
  const free = readScope(words).rest;
  const moved = WAS_MOVED.find(free, 1);
  const finishing = moved
    ? undefined
    : FINISHING.findAll(free).find(({ from }) => from > 0 && END_OF.lengthAt(free, from) === 0);
  const found = moved ?? finishing ?? verbIn(free);
  if (!found) return null;

  const [before, verb] = [free.slice(0, found.from), free.slice(found.from, found.to)];
  if (finishing) return { naming: before, news: free.slice(found.to - 1), said: true, verb: [] };
  const after = free.slice(found.to);
  const delay = findDelay(after, moved !== null);
  if (delay) return { naming: before, news: [...delay, ...tokenise('later')], said: true, verb: [] };
  const last = new Timing(before).says.anything ? null : THE_LAST.after(before);
  if (last) return { naming: last, news: [...tokenise('until'), ...ON.trimStart(after)], said: true, verb };

  // A leading "from next week" belongs with the new pattern.
  const start = new Timing(before).wordsOf('bound');
  const news = [...(moved ? TO.trimStart(after) : after), ...start, ...without(words, free)];
  return { naming: without(before, start), news, said: moved !== null || start.length > 0, verb };
}

/** With nothing to say that it has changed, a plan is meant if it repeats or is already on that day. */
function isSamePlan({ change: { ref }, details: { timing } }: ReadChange, scene: Scene): boolean {
  if (timing.says.repeat) return matchName(ref, scene.items).items.every(({ rrule }) => rrule);
  const days = timing.ofKind('date', 'period');
  return isSaved(days.length > 0 ? { ...ref, when: collectWhen(days) } : ref, scene);
}

export function readNews(clause: Clause, scene: Scene): News | null {
  const sides = splitAtVerb(wordsBesides(clause, []));
  if (!sides || isHearsay(clause.words) || RECALLING.occursIn(clause.words)) return null;
  const read = readSides(sides, scene, sides.verb);
  const { details, gives } = read;
  const change = { ...read.change, adds: !sides.said && AS_WELL.occursIn(clause.typed) };
  const { ref } = change;
  if (!gives || (details.leftover.length > 0 && !sides.said)) return null;

  const changed = sides.said || clause.corrects || SIGN_OF_CHANGE.occursIn(clause.typed);
  if (!ref.name && !ref.sort) {
    return changed && (ref.when ?? ref.points ?? sides.said) ? { change, sure: true } : null;
  }
  if (!changed) {
    const named = isExactlySaved({ ...ref, when: undefined }, scene);
    return named
      ? {
          change,
          sure:
            (!ref.name || withinTitle(ref.name.replace(/['’]s$/, ''), scene.items)) &&
            isSamePlan(read, scene),
        }
      : null;
  }
  // "Yoga every Tuesday at 6, it ends in March" gives a whole schedule, so it is new unless that is the
  // saved one.
  const givesOwnTime = ref.when !== undefined && says(ref.when).time && says(ref.when).repeat;
  return (givesOwnTime ? isSaved(ref, scene) : isKnown(ref, scene)) ? { change, sure: true } : null;
}

// Reads a clause as a request to delete, skip, stop or bring back something.
import { matchName, namesItem } from '../find/names.ts';
import { isKnown, isSaved } from '../find/targets.ts';
import type { Reference, RemoveRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { isContentWord } from '../spans/site.ts';
import { textOf } from '../text/tokenise.ts';
import { says } from '../when/index.ts';
import { CALENDAR, DO_NOT, I_AM, I_HAVE, I_WILL, ME, NUDGE, SCHEDULE_NOUN } from '../words/fragments.ts';
import { phrase, within, without, type Phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { toWords } from '../words/words.ts';
import { afterCommand, wordsBesides, type Clause } from './clause.ts';
import { readReference } from './reference.ts';
import { isHearsay } from './stories.ts';

interface Wording {
  opens?: Phrase;
  /** Words that must also stand further on: "take … off". */
  holds?: Phrase;
  /** Sure wordings are about the schedule whatever they name. The others also begin titles and small talk. */
  sure?: boolean;
  /** A day alone is not enough: "no, 4:30" and "I can't do Friday" remove nothing. */
  needsName?: boolean;
  implies?: Pick<Reference, 'scope' | 'sort' | 'many'>;
}

const GONE = '(cancelled|deleted|removed|erased|stopped|cleared|scrapped|called off|taken off)';
const GOING = `(go|going|come|coming|attend|attending|do|doing|have|having|make [it]|making [it]|join
  |joining|need|needing|take|taking|play|playing|see|seeing|meeting|manage)`;

const WORDINGS: Wording[] = [
  {
    opens: phrase(`(stop|quit|no more) (reminding|nagging|pinging|alerting|bugging|nudging|telling) ${ME}`),
    sure: true,
    implies: { scope: 'following', sort: 'reminder' },
  },
  {
    opens:
      phrase(`(${DO_NOT}|no need to|[you] (${DO_NOT}|no longer) (need|have) to|${DO_NOT} bother|[you] (needn't|need not)) (${NUDGE}
  |reminding|wake|waking) ${ME} [up]`),
    sure: true,
    implies: { sort: 'reminder' },
  },
  {
    opens:
      phrase(`cancel|cancelling|delete|deleted|del|remove|erase|get rid of|call off|unschedule|unbook|undo
      |discard|deactivate|disable`),
    sure: true,
  },
  { opens: phrase('clear [out|off|up]|wipe [out]|empty|free up|purge|reset'), implies: { many: true } },
  {
    opens: phrase(
      `i (need|want) (a clear|an empty) ${CALENDAR}|make sure [that] (there (is|are)|i have) (no|nothing)`,
    ),
    implies: { many: true },
  },
  {
    opens: phrase(`make sure [that] (my|the) ${CALENDAR} is|keep|leave [the date of]`),
    holds: phrase('[completely|totally] (clear|empty|free|open|blank)'),
    implies: { many: true },
  },
  {
    opens: phrase(`[${I_AM}] (skip|skipping|pause|suspend)|${I_AM} (gonna|going to) (skip|miss)
  |${I_AM} missing|${I_WILL} [have to] (skip|miss|pass on|sit out)|count ${ME} out (of|for)
  |[i|we] (won't|will not|can't) be (at|in)`),
    implies: { scope: 'one' },
  },
  { opens: phrase(`[${I_WILL}|${I_AM}] (give|giving)`), holds: phrase('a miss'), implies: { scope: 'one' } },
  {
    opens: phrase(`stop|end|quit|give up|drop out of|no more|discontinue|(turn|switch|shut) off
  |[i|we|i've|we've] [have] (quit|stopped|dropped|(gave|given) up)
  |${I_AM} (quitting|stopping|dropping|giving up|(done|finished) with)|(i|we) no longer [${GOING}|want]`),
    implies: { scope: 'following' },
  },
  {
    opens: phrase('take|knock|cross|scratch|strike|turn|switch|call'),
    holds: phrase(`off [of]|out of (my|the) ${CALENDAR}`),
  },
  { opens: phrase('take (it|that|them)'), holds: phrase('out') },
  {
    opens: phrase('mark|tick|check'),
    holds: phrase('[as] (done|complete|completed|finished)'),
    implies: { scope: 'one', sort: 'reminder' },
  },
  {
    opens: phrase('drop|scrap|scratch|ditch|kill|bin|trash|axe|nix|destroy|dismiss|disregard|forget [about]'),
  },
  {
    opens: phrase(
      "[_ [_] (said|says)] [there's|there'll be|there (is|are|will be)] no|there (won't be|isn't) [a|any]",
    ),
    needsName: true,
  },
  {
    opens: phrase(`([i|we] (can't|(won't|shan't) [be [able to]]|(am|are) (unable|not able) to|will (not
    |no longer) [be]|${DO_NOT})|[${I_AM}] (not|no longer) [going to|gonna]) ${GOING} [to]
  |[i|we] ${DO_NOT} want|no need for`),
    needsName: true,
  },
  {
    holds: phrase(`[is|are|was|has|have|got|needs to|should|can|to] [been|be|being|got] ${GONE}
  |(is|are|~'s) off
  |(isn't|aren't|[is|are] (not|no longer)) (happening|on|there|running|going ahead|needed|required|necessary|being held)
  |(won't|will not) [be] (held|happen|happening|run|running|on|(take|taking) place|meet|(go|going) ahead)
  |(is|are|~'s|will be) (suspended|shut|closed)|fell through
  |bailed on|pulled out of`),
  },
];

const WANTS_IT = phrase('(i|we) (want|need|wish|would like)');
const ABOUT_SCHEDULE = phrase(
  `${SCHEDULE_NOUN}|everything|(my|the) [whole|entire] (day|week|weekend|morning|afternoon|evening)`,
);
const WHOLE_DAY = phrase('(my|the) [whole|entire] day');
const NO_REMOVAL =
  phrase(`(drop|stop) (off|by|in|at)|drop _ [_] (off|at)|end of|no (problem|worries|idea|way|change|changes|rush|news)
  |[i|we] ${DO_NOT} want to`);
const FROM = phrase('from');
const UNTIL = phrase('from {_} (to|until|through|-)');
const WANTS_GONE = phrase(`(i|we) (want|need|would like) {_|'} ${GONE}`);
const ABSENT =
  phrase(`[${I_AM}|${I_WILL} be] (off [sick|work]|on [annual|sick] (leave|holiday|vacation)|not working)
  |(${I_HAVE}|[${I_AM}] taking) [(a|the) day] off|day off`);
const COMMA = phrase(',|-');
const RESTRICTION = phrase('except|unless|if|but|only|not|just');
const INDEFINITE = phrase('a|an');
const TOLD_BY = phrase('_ [_] (said|says|called|texted) [that]');

function namingWords(clause: Clause, { opens, holds }: Wording): Words | null {
  const words = opens ? afterCommand(clause, opens) : wordsBesides(clause, []);
  if (!words || !holds) return words;
  const held = holds.find(words);
  // A name that carries the verb stays: "netball's off".
  const verb = held ? within(words, [held]).filter(({ normal }) => !normal.endsWith("'s")) : null;
  return verb && WANTS_IT.trimStart(TOLD_BY.trimStart(words.filter((word) => !verb.includes(word))));
}

/** "I want the reminder for the bins stopped" opens as a request for a reminder does. */
export const wantsGone = (plain: Words): boolean =>
  WANTS_GONE.covers(plain) && !INDEFINITE.occursIn(plain.slice(0, 4));

/** "The party from Saturday" is Saturday's, where "guitar from Saturday" is every lesson from then on. */
function withoutFrom(words: Words, scene: Scene): Words {
  const from = FROM.occursIn(words) ? FROM.wordsIn(new Timing(words).wordsOf('bound')) : [];
  if (from.length === 0 || UNTIL.occursIn(words)) return words;
  const { ref } = readReference(words, scene);
  const isSeries = ref.name
    ? matchName(ref, scene.items).items.some(({ rrule }) => rrule)
    : !ref.sort || ref.many;
  return isSeries || ref.scope ? words : without(words, from);
}

/** A title that only describes the next word: "no gym buddy this week" cancels no gym. */
function isCompound(name: string, { items }: Scene): boolean {
  const words = toWords(name);
  const end = words.findLastIndex((word) => isContentWord(word) && namesItem(word.text, items)) + 1;
  return (
    end > 0 &&
    isContentWord(words[end]) &&
    matchName({ name: textOf(words, end - 1, end + 1) }, items).loose === true
  );
}

function removalIn(words: Words, wording: Wording, clause: Clause, scene: Scene): RemoveRequest | null {
  const { sure, needsName, implies = {} } = wording;
  const { ref, unread } = readReference(
    WHOLE_DAY.cut(withoutFrom(words, scene)),
    scene,
    without(clause.words, words),
  );
  const onSchedule = ABOUT_SCHEDULE.occursIn(words);
  const named = ref.name ? isKnown(ref, scene) : ref.points || (ref.sort && !ref.many);
  if (!sure && !named && (needsName || (ref.name && !onSchedule))) return null;

  // "Clear Friday" and "delete my calendar" mean everything there.
  const meansAll = !ref.name && !ref.points && (implies.many || (onSchedule && !ref.sort && !ref.next));
  // "No more gym this week" ends nothing.
  const implied = ref.when && says(ref.when).day ? undefined : implies.scope;
  const { scope = implied, sort = implies.sort, many = meansAll || undefined } = ref;
  const doubtful = !sure && isCompound(ref.name, scene);
  return { type: 'remove', ref: { ...ref, scope, sort, many }, doubtful, unread };
}

/** Parses "I'm off sick on the 19th" as a removal of that date's shift, which needs confirmation. */
function readAbsence({ plain, timing }: Clause, scene: Scene): RemoveRequest | null {
  const ref = { name: 'shift', when: timing.when };
  const isAbsent = ABSENT.covers(plain) && timing.says.day && !timing.says.time && isSaved(ref, scene);
  return isAbsent ? { type: 'remove', ref, doubtful: true } : null;
}

/** Drops ", pool closed" from "swimming on Friday, pool closed", unless that part restricts the removal. */
function dropTrailingReason(words: Words): Words {
  const [head = [], ...tail] = COMMA.split(words);
  const reason = tail.flat();
  if (reason.length === 0 || RESTRICTION.occursIn(reason) || new Timing(reason).says.anything) return words;
  return new Timing(head).says.day ? head : words;
}

export function readRemove(clause: Clause, scene: Scene): RemoveRequest | null {
  if (NO_REMOVAL.opens(clause.plain)) return null;
  for (const wording of WORDINGS) {
    const words = wording.opens || !isHearsay(clause.words) ? namingWords(clause, wording) : null;
    if (!words) continue;
    // The set skips the second parse when there is no reason to drop.
    for (const candidate of new Set([words, dropTrailingReason(words)])) {
      const removal = removalIn(candidate, wording, clause, scene);
      if (removal) return removal;
    }
  }
  return readAbsence(clause, scene);
}

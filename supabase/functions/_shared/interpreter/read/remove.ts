// Reads a clause as a request to delete, skip, stop or bring back something.
import { isKnown } from '../find/targets.ts';
import type { Reference, RemoveRequest, RestoreRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { CALENDAR, DO_NOT, I_AM, ME, NUDGE, SCHEDULE_NOUN } from '../words/fragments.ts';
import { phrase, within, without, type Phrase, type Words } from '../words/phrase.ts';
import { afterCommand, wordsBesides, type Clause } from './clause.ts';
import { readReference } from './reference.ts';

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
const GOING = `(go|going|come|coming|attend|attending|do|doing|have|having|make [it]|making [it]|join|joining|need
  |needing|take|taking|play|playing|see|seeing|meeting)`;

const WORDINGS: Wording[] = [
  {
    opens: phrase(`(stop|quit|no more) (reminding|nagging|pinging|alerting|bugging|nudging|telling) ${ME}`),
    sure: true,
    implies: { scope: 'following', sort: 'reminder' },
  },
  {
    opens: phrase(
      `(${DO_NOT}|no need to|[you] (${DO_NOT}|no longer) (need|have) to|${DO_NOT} bother) (${NUDGE}|reminding|wake|waking) ${ME} [up]`,
    ),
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
    opens: phrase(`[${I_AM}] (skip|skipping|pause|suspend)|${I_AM} (gonna|going to) (skip|miss)`),
    implies: { scope: 'one' },
  },
  {
    opens:
      phrase(`stop|end|no more|discontinue|(turn|switch|shut) off|[i|we|i've|we've] [have] (quit|stopped|dropped|(gave|given) up)
      |${I_AM} (quitting|stopping|dropping|giving up|(done|finished) with)|(i|we) no longer [${GOING}|want]`),
    implies: { scope: 'following' },
  },
  {
    opens: phrase('take|knock|cross|scratch|strike|turn|switch|call'),
    holds: phrase(`off [of]|out of (my|the) ${CALENDAR}`),
  },
  {
    opens: phrase('drop|scrap|scratch|ditch|kill|bin|trash|axe|nix|destroy|dismiss|disregard|forget [about]'),
  },
  { opens: phrase("[there's|there (is|are|will be)] no|there (won't be|isn't) [a|any]"), needsName: true },
  {
    opens:
      phrase(`([i|we] (can't|won't [be [able to]]|will (not|no longer) [be]|${DO_NOT})|[${I_AM}] (not|no longer)
      [going to|gonna]) ${GOING} [to]|[i|we] ${DO_NOT} want|no need for`),
    needsName: true,
  },
  {
    holds:
      phrase(`[is|are|was|has|have|got|needs to|should|can|to] [been|be|being|got] ${GONE}|(is|are|~'s) off
      |(isn't|aren't|[is|are] (not|no longer)) (happening|on|running|going ahead|needed)|fell through|bailed on|pulled out of`),
  },
];

const WANTS_IT = phrase('(i|we) (want|need|wish|would like)');
const ABOUT_SCHEDULE = phrase(
  `${SCHEDULE_NOUN}|everything|(my|the) [whole|entire] (day|week|weekend|morning|afternoon|evening)`,
);
const WHOLE_DAY = phrase('(my|the) [whole|entire] day');
const NO_REMOVAL = phrase(`(drop|stop) (off|by|in|at)|drop _ [_] (off|at)|end of|no (problem|worries|idea|way)
  |(i|we) (almost|nearly|never|haven't|wish (i|we)|should have)|if|glad`);
/** "The event from Saturday" is Saturday's, where "stop guitar from Saturday" is all from then on. */
const FROM_DAY = phrase(`(the|my) ${SCHEDULE_NOUN} from`);
const FROM = phrase('from');
const WANTS_GONE = phrase(`(i|we) (want|need|would like) {_|'} ${GONE}`);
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

export function readRemove(clause: Clause, scene: Scene): RemoveRequest | null {
  if (NO_REMOVAL.opens(clause.plain)) return null;
  for (const wording of WORDINGS) {
    const words = namingWords(clause, wording);
    if (!words) continue;
    const { ref, unread } = readReference(
      WHOLE_DAY.cut(FROM_DAY.opens(words) ? FROM.cut(words) : words),
      scene,
      without(clause.words, words),
    );
    const known = ref.name
      ? isKnown(ref, scene)
      : !wording.needsName || ref.points || (ref.sort && !ref.many);
    if (!wording.sure && !known && (wording.needsName || !ABOUT_SCHEDULE.occursIn(words))) continue;

    const { scope, sort, many } = wording.implies ?? {};
    const wholeCalendar =
      !ref.name && !ref.sort && !ref.points && !ref.next && ABOUT_SCHEDULE.occursIn(words);
    const implied = {
      scope: ref.scope ?? scope,
      sort: ref.sort ?? sort,
      many: ref.many ?? (wholeCalendar || (many && !ref.name && !ref.points) || undefined),
    };
    return { type: 'remove', ref: { ...ref, ...implied }, unread };
  }
  return null;
}

const RESTORING = phrase(
  'restore|reinstate|unskip|uncancel|un - (skip|cancel)|resume|unpause|(bring|put|add) back',
);
const PUTTING = phrase('bring|put|add|move|change|set');
const BACK = phrase("back [on|in] [(to|at) [the|it's] (usual|normal|original|regular) [time|day|slot]]");
const ON_AGAIN = phrase(
  "[is|are] (back on [again]|on again|(on|happening|going ahead) after all)|back to [the|it's] (usual|normal|original|regular) [time|day|slot]",
);

export function readRestore(clause: Clause, scene: Scene): RestoreRequest | null {
  const put = clause.timing.ofKind('shift').length === 0 && afterCommand(clause, PUTTING);
  const words =
    afterCommand(clause, RESTORING) ??
    (put && BACK.closes(clause.plain) ? BACK.cut(put) : null) ??
    (ON_AGAIN.occursIn(clause.words) ? PUTTING.trimStart(ON_AGAIN.cut(clause.words)) : null);
  if (!words) return null;
  const { ref } = readReference(words, scene);
  return !ref.name || isKnown(ref, scene) ? { type: 'restore', ref } : null;
}

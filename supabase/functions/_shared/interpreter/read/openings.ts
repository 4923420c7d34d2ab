// The ways in which people ask for a new item, up to where its subject begins.
import { ASKING, trimOpening } from '../words/courtesy.ts';
import {
  ALARM,
  CALENDAR,
  DO_NOT,
  ENTRY,
  FROM_NOW_ON,
  I_WANT,
  ME,
  NUDGE,
  REMINDER,
} from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';

const SURE_VERB = `(add|schedule|book|create|make|set|setup|put|pencil|arrange|organise|organize|reserve
  |insert)`;
/** Verbs that also begin titles: "pop concert", "block party", "Mark coming over". */
const LOOSE_VERB = `(pop|stick|plan|block|mark|note|write|jot|log|enter|slot|save|hold|fit|chuck|whack
  |bung|throw|place|get|give|send|start|have|need|want|include|record|fix|line|squeeze|lock|program|drop
  |turn|keep|leave)`;
const ARTICLE = '(a|an|the|my|our|another|some|one)';
const VERB = `((${SURE_VERB}|${LOOSE_VERB}) [${ME}] [up|in|down|out|off|on|aside]|${I_WANT}|(make|send|set) _)`;
const QUALITY =
  '{new|repeating|repeated|repeat|recurring|reoccurring|regular|calendar|quick|little|one - time|one time|-}';
export const CALLED =
  '(called|named|titled|entitled|labelled|labeled|saying|(that|which) says|with the (title|name))';
const WHICH_REPEATS = `{for (${ME}|myself)|set [up]|scheduled
  |[that|which|to] [is|will] (repeat|repeats|repeating|recurs|(go|goes|going) off|rings|sounds) [only]}`;

const REMINDING = `([${FROM_NOW_ON} [,] [${ASKING}]] ${NUDGE} ${ME} [again]
  |[${VERB}] [${ARTICLE}|#] ${QUALITY} (reminder|reminders) ${WHICH_REPEATS}
  |${VERB} [${ARTICLE}] ${QUALITY} (${REMINDER}|heads [-] up|shout|notice|buzz|memo) ${WHICH_REPEATS}
  |${DO_NOT} let ${ME} (forget|miss|skip)|[keep|start] (reminding|nagging|pinging|nudging) ${ME}
  |([i|we] (${DO_NOT} want to|can't|mustn't|must not|shouldn't)|${DO_NOT}|not [to]) forget
  |(be|get) (reminded|notified|alerted|pinged)|[help ${ME}] remember
  |(make sure|ensure) [that] (i|we) [remember|${DO_NOT} forget]|note to self
  |with (a|an) (reminder|alert|alarm)|${I_WANT} reminding|remind (to|about|of|that|my|the))`;
/** These are reminders only with a task or a time: "tell me to leave", but not "tell me a joke". */
const TELLING = `((tell|text|message|call|ring|email) ${ME}|let ${ME} know)`;
const WHEN_IT_IS = "when (it's|it is) [time]";

const REMINDER_OPENING = phrase(
  `${REMINDING} [${WHEN_IT_IS}]|${TELLING} (to|${WHEN_IT_IS})|know ${WHEN_IT_IS}`,
);
/** These ask for a reminder whatever leads up to them. */
const BURIED_REMINDER = phrase(
  `${NUDGE} ${ME}|be reminded|(a|some) (reminder|reminders) (to|about|for|that)`,
);
const NEGATED = phrase("not|never|don't|didn't|needn't|no|forgot|had|was|got");
const BARE_TELLING = phrase(`${TELLING}|remind|${REMINDER}`);
/** "Remind Dad to…" can only remind the user, so the title keeps who it was for. */
const REMINDING_OTHERS = phrase('remind _');
const REMINDING_KIN = phrase('remind (my|the) _ [_] (to|about|of|that)');
const ALARM_OPENING = phrase(`(${VERB} [${ARTICLE}|#]|[a|an]) ${QUALITY} ${ALARM} ${WHICH_REPEATS}
  |${I_WANT} waking [up]|[arrange to] (wake ${ME} [up]|get ${ME} up|be woken [up]) [${ALARM}]`);
const EVENT_OPENING = phrase(`[${VERB}] [${ARTICLE}] ${QUALITY} ${ENTRY} ${WHICH_REPEATS}
  |${VERB} [${ARTICLE}] (time|slot|something|block)|${VERB} [${ARTICLE}] ${QUALITY} _ ${CALLED}
  |${SURE_VERB} [${ME}] [up|in|down|out|off|aside] [for] [${ARTICLE} ${QUALITY}]
  |(fix|line) up [${ARTICLE}]
  |${LOOSE_VERB} (${ME} [up|in|down] [for]|in|down|out|off|a|an) [${ARTICLE}] ${QUALITY}|sign ${ME} up for
  |(mark|show|put) ${ME} [down] as|new (appointment|meeting) :`);
const ABSENCE = phrase('out of');
const IN_OR_DOWN = phrase('in|down');
const LOOSE_OPENING = phrase(`${LOOSE_VERB} [up]`);
const NO_COMMAND = phrase(`book (club|group|fair|launch|signing|reading|sale|swap|report|review|festival|week)
  |put [the|my] _ (out|away)|put (out|away|up)
  |(give|send|get) ${ME} (the|my) (reminders|alerts|alarms|events)|make [-] up|set (design|list)
  |event (planning|planner|setup)|alarm (installation|engineer|service|test|check|company)
  |(drop|get|start|turn|send|give|throw) (off|out|in)`);

const ON_CALENDAR =
  phrase(`(to|on|in|into|onto) ((my|the|our|your) [work|personal|family|google] ${CALENDAR}|calendar
    |diary) [app]
  |(mark|update|open) [my|the] ${CALENDAR} [and]`);
const ON_REMINDERS = phrase(`(to|on|in) [my|the] (reminders|reminder list|reminders list)|as a reminder`);
const TRAILING_NOUN = phrase('reminder|reminders|alarm');
const RINGING = phrase('to (ring|sound|buzz)');
const ALARM_WORD = phrase('alarm');
const NO_TRAILING_NOUN = phrase('(smoke|fire|car|burglar|house|the) alarm');

/** Leads from the command to the subject. */
const CONNECTOR = phrase(
  `[,] [${ASKING}] [:|,|-] [to|that|[off] about|of|for|regarding|re|as|${CALLED}] [:]`,
);
const TO_AS_DIGIT = phrase('2 _ _|(2|4) (:|,|-|to)');
const BARE_COMMAND_FOLLOWS =
  phrase(`${NUDGE} ${ME} [${WHEN_IT_IS}]|${TELLING} to|tells ${ME} to|wake ${ME} [up]|not [to] forget
  |[help ${ME}|i need to] remember`);

export interface Opening {
  makes: 'reminder' | 'alarm' | 'event';
  subject: Words;
}

export const opensReminder = (words: Words): boolean =>
  !NO_COMMAND.opens(words) && (REMINDER_OPENING.opens(words) || ALARM_OPENING.opens(words));
export const opensEvent = (words: Words): boolean => EVENT_OPENING.opens(words) && !NO_COMMAND.opens(words);

const pastConnector = (words: Words): Words => CONNECTOR.after(words) ?? words;

/** "Set a reminder to remind me to…" says the command twice. "Remind me to set an alarm" does not. */
function taskAfter(words: Words): Words {
  const task = pastConnector(TO_AS_DIGIT.opens(words) ? words.slice(1) : words);
  const inner = BARE_COMMAND_FOLLOWS.after(task);
  return inner ? pastConnector(inner) : task;
}

function readReminder(words: Words): Opening | null {
  if (NO_COMMAND.opens(words)) return null;
  if (REMINDING_KIN.opens(words)) return { makes: 'reminder', subject: words };
  const afterAlarm = ALARM_OPENING.after(words);
  if (afterAlarm) return { makes: 'alarm', subject: RINGING.covers(afterAlarm) ? [] : taskAfter(afterAlarm) };
  const afterReminder = REMINDER_OPENING.after(words);
  if (afterReminder) {
    return { makes: 'reminder', subject: taskAfter(ON_CALENDAR.after(afterReminder) ?? afterReminder) };
  }
  if (BARE_TELLING.covers(words)) return { makes: 'reminder', subject: [] };
  return REMINDING_OTHERS.opens(words) ? { makes: 'reminder', subject: words } : null;
}

function readEvent(words: Words, sure: boolean): Opening | null {
  const absence = ABSENCE.lengthAt(words, 1) > 0 ? words.slice(1) : null;
  if (opensEvent(words)) {
    return { makes: 'event', subject: absence ?? pastConnector(EVENT_OPENING.after(words) ?? []) };
  }
  const afterVerb = sure && !NO_COMMAND.opens(words) ? LOOSE_OPENING.after(words) : null;
  return afterVerb && { makes: 'event', subject: pastConnector(afterVerb) };
}

/** `plain` is a clause without its dates and times. Null when it holds no command to make something. */
export function readOpening(plain: Words, polite: boolean): Opening | null {
  const buried = BURIED_REMINDER.find(plain);
  const reminder =
    readReminder(plain) ??
    (buried && !NEGATED.occursIn(plain.slice(0, buried.from)) && readReminder(plain.slice(buried.from)));
  if (reminder) return reminder;

  const words = trimOpening(ON_REMINDERS.cut(ON_CALENDAR.cut(plain)));
  const filed = words.length < plain.length;
  const opening = readReminder(words) ?? readEvent(words, filed || polite || IN_OR_DOWN.closes(words));
  const subject = opening?.subject ?? (filed ? pastConnector(words) : words);

  if (ON_REMINDERS.occursIn(plain)) return { makes: 'reminder', subject };
  if (TRAILING_NOUN.closes(subject) && !NO_TRAILING_NOUN.closes(subject)) {
    return {
      makes: ALARM_WORD.closes(subject) ? 'alarm' : 'reminder',
      subject: TRAILING_NOUN.trimEnd(subject),
    };
  }
  return opening ?? (filed ? { makes: 'event', subject } : null);
}

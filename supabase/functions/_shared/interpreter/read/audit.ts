// The last check on a new item: words left in its title that look like part of the request.
import { NOTIFY } from './weather/forms.ts';
import { holdsSignal } from './weather/signals.ts';
import { phrase, within, type Words } from '../words/phrase.ts';
import type { Timing } from '../words/timing.ts';

const CONDITION = phrase('if|when|whenever|unless|in case|provided|as long as|depending|permitting');
const ALERTING_IF = phrase(`${NOTIFY} (if|unless)|if (it|it's|there's) {_|,} ${NOTIFY}`);
const ASKING = phrase('(ask|see|check|tell|know|find out) [_] (if|when)');
/** "…, client call 11" may be a second plan. "…, room 11" is not. */
const STRAY_HOUR = phrase('(,|and|then) _ {_} (1|2|3|4|5|6|7|8|9|10|11|12)');
export const NUMBERED =
  phrase(`(room|table|gate|court|floor|level|year|grade|chapter|unit|part|round|week|day|session|no
  |number|screen|studio|pitch|field|platform|terminal|for|of|x) #`);

function conditionIn(title: Words): Words {
  const alerting = ALERTING_IF.find(title);
  if (alerting) return title.slice(alerting.from);
  const found = CONDITION.find(title);
  if (!found || ASKING.occursIn(title)) return [];
  const clause = title.slice(title[found.from]?.normal === 'permitting' ? found.from - 1 : found.from);
  return holdsSignal(clause) ? clause : [];
}

function secondTimeIn(subject: Words, timing: Timing): Words {
  const clocks = timing.latent.filter(({ kind, text }) => kind === 'time' && /[ap]\.?m\b/i.test(text));
  const last = timing.words[(timing.spans.at(-1)?.to ?? 0) - 1];
  const tail = subject.filter(({ start }) => last && start > last.start);
  return STRAY_HOUR.covers(tail) && !NUMBERED.closes(tail) ? tail.slice(1) : within(timing.words, clocks);
}

/** A reminder's task may speak of other times: "remind me at 5 that the shop closes at 6pm". */
export function suspectWords(subject: Words, timing: Timing, isReminder: boolean): Words {
  const found = [timing.unread, conditionIn(subject), isReminder ? [] : secondTimeIn(subject, timing)];
  return found.find((words) => words.length > 0) ?? [];
}

// Two clauses that both read as new items may be one item, two, or an item and its reason.
import { LIMITS } from '../../schemas/limits.ts';
import { categoryOf } from '../find/category.ts';
import { IT, type CreateRequest, type Request } from '../requests.ts';
import { textOf } from '../text/tokenise.ts';
import { collectWhen, mergeWhen, says, type When } from '../when/index.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { DAY_KINDS } from '../words/timing.ts';
import { shortened } from '../words/words.ts';
import { amend } from './amend.ts';
import type { Clause } from './clause.ts';
import { isSpeech } from './stories.ts';

export interface Said<Kind extends Request = Request> {
  request: Kind;
  clause: Clause;
  /** The day that it took from an earlier clause: "tomorrow: gym at 7, lunch at 1". */
  day?: When;
}
type Plan = Said<CreateRequest>;

/** Other calendars have a busy or free status. Brolly's events are all busy. */
const STATUS = phrase('((show|mark|put) (me|it)|be (marked|shown)) [down] as');

const ANOTHER = phrase('[set] (another [one]|one [more]|again|a second one) [for]');
const PRONOUN = phrase('it|him|her|them');
const SOON = phrase("tomorrow|tomorrow's");
const NEEDS_DAY = phrase('(every|each) (week|month|year)|weekly|monthly|yearly|annually');

export const EVENT_NOUN = phrase(`[_] (meeting|appointment|lesson|class|practice|interview|party)
  |(lunch|dinner|coffee|drinks|brunch|breakfast|call|date) with`);

/** Words with no command and no time: a reason, unless another clause gives them a time. */
export const isIdea = (request: Request): boolean =>
  request.type === 'create' && request.form !== 'command' && !says(request.when).anything;

function dayOf({ clause, day }: Said): When | undefined {
  const spans = clause.timing.ofKind(...DAY_KINDS, 'bound');
  return spans.length > 0 ? collectWhen(spans) : day;
}

function onDay(plan: Plan, day: When | undefined): Plan {
  const { request } = plan;
  const hasOwn =
    says(request.when).day || says(request.when).repeat || plan.clause.timing.ofKind('fromNow').length > 0;
  return !day || hasOwn
    ? plan
    : { ...plan, day, request: { ...request, when: mergeWhen(day, request.when) } };
}

/** The second has no subject, or only a lead: "…, can you remind me?", "… Remind me an hour before." */
function joinSubjectless(first: Plan, second: Plan): Said[] {
  const [plan, extra] = [first.request, second.request];
  const timed = says(plan.when).time;
  if (extra.lead && (timed || plan.form === 'command')) {
    return [first, { ...second, request: { ...extra, lead: { ...extra.lead, anchor: IT } } }];
  }
  if (timed && says(extra.when).time) {
    return [
      first,
      onDay({ ...second, request: { ...extra, title: extra.alarm ? '' : plan.title } }, dayOf(first)),
    ];
  }
  return [{ ...first, request: amend(plan, extra) }];
}

/** Items in a list share the command, and a day that stands at either end of it. */
function joinList(first: Plan, second: Plan): Said[] {
  const { kind, form, when } = first.request;
  const isEvent =
    EVENT_NOUN.opens(second.clause.plain) ||
    categoryOf(textOf(second.clause.plain, 0, 1), 'event') !== 'event';
  const endsWithDay = DAY_KINDS.some((dayKind) => second.clause.timing.spans.at(-1)?.kind === dayKind);
  return [
    says(when).time && endsWithDay ? onDay(first, dayOf(second)) : first,
    onDay({ ...second, request: { ...second.request, form, kind: isEvent ? 'event' : kind } }, dayOf(first)),
  ];
}

/** "Pick him up" says little at 5pm without "Davis has practice". */
const titleWithReason = ({ title }: CreateRequest, reason: CreateRequest, words: Words): string =>
  PRONOUN.occursIn(words) && reason.title
    ? shortened(`${title} (${reason.title})`, LIMITS.titleLength)
    : title;

/** "Dad's birthday is 3 March, remind me at 9 to call him", but not "my exam is tomorrow, remind me to study at 7pm". */
function lendsDay({ clause }: Plan, { request, clause: own }: Plan): boolean {
  const { day, repeat } = says(request.when);
  if (day || own.timing.ofKind('fromNow').length > 0) return false;
  return repeat
    ? NEEDS_DAY.covers(own.timing.wordsOf('repeat'))
    : !SOON.occursIn(clause.words) && clause.timing.ofKind('date').length > 0;
}

export function joinPlans(first: Plan, second: Plan): Said[] {
  const [plan, next] = [first.request, second.request];
  const { link, words } = second.clause;
  const [timed, nextSays] = [says(plan.when).time, says(next.when)];
  if (next.lead?.anchor) return [first, second];
  if (STATUS.opens(words) && !nextSays.time) return [first];
  if (ANOTHER.covers(second.clause.plain))
    return joinList(first, { ...second, request: { ...plan, when: next.when } });
  if (plan.alarm && isIdea(next) && next.form === 'sentence') return [first];
  // "Set a reminder for the dentist, my appointment is tomorrow at 3".
  if (
    plan.form === 'command' &&
    !says(plan.when).anything &&
    next.form !== 'command' &&
    isSpeech(words) &&
    link !== 'and'
  ) {
    return [{ ...first, request: amend(plan, next) }];
  }
  if (!next.title || (next.lead && !nextSays.time)) return joinSubjectless(first, second);
  if (!plan.title && !plan.lead && !(timed && nextSays.time))
    return [{ ...first, request: amend(plan, next) }];
  // "It should take 2 hours, she says" adds only a length.
  if (next.form !== 'command' && nextSays.anything && !nextSays.time && !nextSays.day && !nextSays.repeat) {
    return [{ ...first, request: amend(plan, next) }];
  }

  if (plan.form === 'sentence' && next.form === 'command' && link !== 'and') {
    // "Davis has practice at 5, remind me to fetch him": the sentence is the reason, and may give the time.
    const task = { ...second, request: { ...next, title: titleWithReason(next, plan, words) } };
    if (!nextSays.anything) return [{ ...task, request: { ...task.request, when: plan.when } }];
    if (!timed)
      return [
        lendsDay(first, second)
          ? { ...task, request: { ...task.request, when: mergeWhen(plan.when, next.when) } }
          : task,
      ];
  }
  if (isIdea(plan) || isIdea(next)) return [first, second];
  if (next.form === 'sentence' && !nextSays.time && link !== 'and') return [first];
  return next.form === 'note' && link !== 'stop' ? joinList(first, second) : [first, second];
}

// Two clauses that both read as new items may be one item, two, or an item and its reason.
import { LIMITS } from '../../schemas/limits.ts';
import { categoryOf } from '../find/category.ts';
import { IT, type CreateRequest, type Request } from '../requests.ts';
import { textOf } from '../text/tokenise.ts';
import { collectWhen, mergeWhen, says, type When } from '../when/index.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { DAY_KINDS } from '../words/timing.ts';
import { shortened } from '../words/words.ts';
import { amend, withCompany } from './amend.ts';
import type { Clause } from './clause.ts';
import { isSpeech } from './stories.ts';
import { titleText } from './title.ts';

export interface Said<Kind extends Request = Request> {
  request: Kind;
  clause: Clause;
  /** The day that it took from an earlier clause: "tomorrow: gym at 7, lunch at 1". */
  day?: When;
}
type Plan = Said<CreateRequest>;

/** Other calendars have a busy or free status. Brolly's events are all busy. */
const STATUS = phrase('((show|mark|put) (me|it)|be (marked|shown)) [down] as');

export const ANOTHER = phrase('[set] (another [one]|one [more]|again|a second one) [for]');
const SEASON = phrase(`[the|this|my|our] [_] (season|term|semester|course|block|league|comp|programme|program
  |contract|placement|series|classes|lessons|sessions) [only] [runs|run|goes|go|is|are|lasts|last]`);
const BEFORE_TOPIC = phrase(
  '(started|starting|joined|joining|(signed|taken|took) up [for]|place (in|on|at)) [a|an|the]',
);
const VAGUE_PLAN =
  phrase(`(i|we|it|they|he|she) [usually|always] (meet|meets|go|goes|rehearse|rehearses|train|trains
  |practise|practice|play|plays|run|runs|have it|has it|take (him|her|them))`);
const NEXT_DUE = phrase("(he's|she's|they're|(he|she|they) (is|are)) [next] (due|coming) [next|again]");
const FOR = phrase('for');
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
  // "…, remind me at noon" and "…, remind me in the morning" give the reminder a time of its own.
  const { time, repeat, anything } = says(extra.when);
  if (timed && (time || (anything && !repeat && extra.kind === 'reminder'))) {
    return [
      first,
      onDay({ ...second, request: { ...extra, title: extra.alarm ? '' : plan.title } }, dayOf(first)),
    ];
  }
  return merged(first, second);
}

/** Items in a list share the command, and a day that stands at either end of it. */
function joinList(first: Plan, second: Plan): Said[] {
  const { kind, form, when } = first.request;
  const isEvent =
    EVENT_NOUN.opens(second.clause.plain) ||
    categoryOf(textOf(second.clause.plain, 0, 1), 'event') !== 'event';
  // "Swimming on Tuesday for Emma and on Thursday for Jack".
  const [head = '', tail] = first.request.title.split(' for ');
  const title =
    tail && FOR.opens(second.clause.plain)
      ? withCompany(head, textOf(second.clause.plain))
      : second.request.title;
  const endsWithDay = DAY_KINDS.some((dayKind) => second.clause.timing.spans.at(-1)?.kind === dayKind);
  return [
    says(when).time && endsWithDay ? onDay(first, dayOf(second)) : first,
    onDay(
      { ...second, request: { ...second.request, form, title, kind: isEvent ? 'event' : kind } },
      dayOf(first),
    ),
  ];
}

/** "Pick him up" says little at 5pm without "Davis has practice". */
const titleWithReason = ({ title }: CreateRequest, reason: CreateRequest, words: Words): string =>
  PRONOUN.occursIn(words) && reason.title
    ? shortened(`${title} (${reason.title})`, LIMITS.titleLength)
    : title;

/**
 * "Dad's birthday is 3 March, remind me at 9 to call him", but not "my exam is tomorrow, remind me to study
 * at 7pm".
 */
function lendsDay({ clause }: Plan, { request, clause: own }: Plan): boolean {
  const { day, repeat } = says(request.when);
  if (own.timing.ofKind('fromNow', 'date', 'period').length > 0) return false;
  if (clause.timing.says.repeat && !repeat) return true;
  if (day) return false;
  return repeat
    ? NEEDS_DAY.covers(own.timing.wordsOf('repeat'))
    : !SOON.occursIn(clause.words) && clause.timing.ofKind('date').length > 0;
}

/** "I've joined a choir, we rehearse on Wednesdays at 7": the story says what the plan is. */
export function withTopic({ clause: { words } }: Said, plan: Plan): Plan | null {
  const { request, clause } = plan;
  const topic = words.slice(BEFORE_TOPIC.findAll(words).at(-1)?.to ?? words.length);
  if (topic.length === 0 || !VAGUE_PLAN.covers(clause.plain) || !says(request.when).anything) return null;
  return { ...plan, request: { ...request, title: titleText(topic) } };
}

const merged = (first: Plan, second: Plan): Said[] => [
  { ...first, request: amend(first.request, second.request) },
];

/** "Davis has practice at 5, remind me to fetch him": the sentence is the reason, and may give the time. */
function withReason(first: Plan, second: Plan): Said {
  const [reason, task] = [first.request, second.request];
  const borrows = !says(task.when).anything || lendsDay(first, second);
  const title = titleWithReason(task, reason, second.clause.words);
  return {
    ...second,
    request: { ...task, title, when: borrows ? mergeWhen(reason.when, task.when) : task.when },
  };
}

/** True when the second clause has a subject, and still only completes the first. */
function completes({ request: plan }: Plan, { request: next, clause }: Plan): boolean {
  const [known, added] = [says(plan.when), says(next.when)];
  // "Remind me tomorrow at 9. Buy stamps."
  if (!plan.title && !plan.lead) return !(known.time && added.time);
  if (next.form === 'command') return false;
  // "Set a reminder for the dentist, my appointment is tomorrow at 3."
  if (plan.form === 'command' && !known.anything) return isSpeech(clause.words) && clause.link !== 'and';
  // "It should take 2 hours, she says."
  return added.anything && !added.time && !added.day && !added.repeat;
}

/** After a series, "the season runs from 14 October to 16 December" bounds it. In other words, it may. */
function withSeason(first: Plan, second: Plan): Said[] | null {
  const { words, plain, timing } = second.clause;
  const known = says(first.request.when);
  if (!known.repeat || timing.says.repeat || second.request.form === 'command') return null;
  // "Nights on Mondays, my shift is 10pm to 6am": the series still lacks its time.
  if (!known.time && timing.says.time && second.request.form === 'sentence' && second.clause.link !== 'and') {
    const unread = timing.says.day && !NEXT_DUE.covers(plain) ? { text: textOf(plain) } : undefined;
    return merged(first, { ...second, request: { ...second.request, unread } });
  }
  if (timing.says.time || timing.ofKind('period', 'bound').length === 0) return null;
  return SEASON.covers(plain)
    ? merged(first, second)
    : [{ ...first, request: { ...first.request, unread: { text: textOf(words) } } }];
}

export function joinPlans(first: Plan, second: Plan): Said[] {
  const [plan, next] = [first.request, second.request];
  const { link, words, plain } = second.clause;
  const added = says(next.when);
  if (next.lead?.anchor) return [first, second];
  if (STATUS.opens(words) && !added.time) return [first];
  if (ANOTHER.covers(plain)) return joinList(first, { ...second, request: { ...plan, when: next.when } });
  if (!next.title || (next.lead && !added.time)) return joinSubjectless(first, second);

  const bounded = withSeason(first, second);
  if (bounded) return bounded;

  const isReason = next.form === 'sentence' && !added.time && link !== 'and';
  if (completes(first, second) && !(plan.alarm && isReason)) return merged(first, second);
  const givesReason = plan.form === 'sentence' && next.form === 'command' && link !== 'and';
  if (givesReason && !(says(plan.when).time && added.anything)) return [withReason(first, second)];
  if (isIdea(plan) || isIdea(next)) return [first, second];
  if (isReason) return [first];
  return next.form === 'note' && link !== 'stop' ? joinList(first, second) : [first, second];
}

// When words that could be schedule belong to the title, because of what else the message says.
import {
  isBeside,
  isSchedule,
  justAfter,
  justBefore,
  linkBetween,
  namesDay,
  namesTime,
  onlyDay,
  type Candidate,
} from './candidate.ts';
import { isDayOfMonth, isPlainWeekday } from './days.ts';
import { endsInBareNumber, isCustom, isName } from './names.ts';
import { ANCHORED } from './rule.ts';
import { MOVING } from './rules/length.ts';
import {
  beforeContentWord,
  firstWord,
  isContentWord,
  isOwned,
  isPossessive,
  saidEarlier,
  wordAfter,
  wordBefore,
  wordSet,
  wordsIn,
} from './site.ts';
import type { Surroundings } from './support.ts';

const INTRODUCES = wordSet('for about of re regarding from by before after since plan planning discuss');
const PLAN_NOUNS = wordSet('reminder reminders alarm alarms alert event recurring repeating');

/** The rest of the message, as one span sees it. */
interface Rest {
  others: Candidate[];
  /** The word that opens the task of a reminder ("to", "that", "about"), when the span lies in that task. */
  task?: string;
  /** For a span in the task, those that stand before the task. */
  upFront: Candidate[];
  /** For a span that comes before "remind me", those that come after it. */
  requested: Candidate[];
  repeats: boolean;
}

type TitleRule = (candidate: Candidate, rest: Rest) => boolean;

const isAdjective = (candidate: Candidate) =>
  candidate.strength < ANCHORED &&
  beforeContentWord(candidate) &&
  justAfter(candidate)?.from !== candidate.to;
const standsApart = (candidate: Candidate) => !isBeside(candidate, () => true);

/** "Friday's party", "a table for Friday", "the 3pm train". */
function describes(candidate: Candidate): boolean {
  const isIntroduced = INTRODUCES.has(firstWord(candidate)) || INTRODUCES.has(wordBefore(candidate));
  return isPossessive(candidate) || isIntroduced || (isOwned(candidate) && isAdjective(candidate));
}

/** Joined by "and" or a comma to more of the schedule, as in "Monday at 5 and Thursday at 6". */
const continuesSchedule = (candidate: Candidate) =>
  isSchedule(candidate.previous) && linkBetween(candidate.previous, candidate) !== undefined;

/** It leaves no day open, as "weekly" and "next week" do. */
function settlesDay({ kind, said: { repeat } }: Candidate): boolean {
  if (repeat) return !!(repeat.weekdays ?? repeat.nthDays) || repeat.every?.unit === 'day';
  return kind === 'date' || kind === 'fromNow';
}

const isOneTime = ({ others, repeats }: Rest) =>
  !repeats && others.some(namesTime) && others.some(settlesDay);

/** Nothing but schedule lies between them, with a comma or an "and" in it: "for 7 on weekdays and 9 at weekends". */
function startsListWith(candidate: Candidate, rival: Candidate): boolean {
  let isList = false;
  for (let span = candidate; span !== rival; span = span.next) {
    if (!isSchedule(span.next) || !linkBetween(span, span.next)) return false;
    isList ||= span.next.from > span.to;
  }
  return isList && candidate.next !== rival;
}

/** Of two spans that both describe, the first is the schedule. */
const outranks = (candidate: Candidate) => (rival: Candidate) =>
  rival.from < candidate.from || (!describes(rival) && !startsListWith(candidate, rival));

/** "Remind me to prepare tomorrow's lunch at 8" */
const ownsPartOfTask: TitleRule = (candidate, { task }) =>
  isPossessive(candidate) && !!task && wordBefore(candidate) !== task;

/** "Remind me at 5 to book a table for Friday" */
const isDescribingDay: TitleRule = (candidate, { others, upFront }) =>
  describes(candidate) && (others.filter(settlesDay).some(outranks(candidate)) || upFront.some(namesTime));

/** "Remind me tomorrow that the rent is due on Friday" */
const isReportedDay: TitleRule = (candidate, { upFront, repeats }) =>
  upFront.some(settlesDay) && !continuesSchedule(candidate) && (!repeats || upFront.some(namesTime));

/** "Sunday lunch on the 14th", "Christmas Eve rehearsal tomorrow" */
const namesTheOccasion: TitleRule = (candidate, { others }) => {
  const type = onlyDay(candidate)?.type ?? '';
  const hasDigits = wordsIn(candidate).some((word) => Number(word) > 0);
  return (
    ['weekday', 'date', 'nth'].includes(type) &&
    !hasDigits &&
    isAdjective(candidate) &&
    others.some(settlesDay)
  );
};

/** "Collect the keys from Jan at 5" */
const isPerson: TitleRule = (candidate, { others, repeats }) =>
  candidate.said.start?.type === 'month' &&
  candidate.to - candidate.from === 2 &&
  firstWord(candidate) === 'from' &&
  !repeats &&
  others.some(({ from }) => from >= candidate.to) &&
  others.some(namesTime);

/** "Meal prep for the week every Sunday" */
const isLoosePeriod: TitleRule = (candidate) =>
  candidate.kind === 'period' &&
  candidate.strength < ANCHORED &&
  wordsIn(candidate).at(-2) === 'the' &&
  !justBefore(candidate);

/** "The deadline is Friday, remind me Thursday at 3" */
const isBackgroundDay: TitleRule = (candidate, { requested }) =>
  requested.some(settlesDay) &&
  !isBeside(candidate, ({ said }) => !!said.repeat) &&
  (candidate.from > 0 || !requested.some(({ said }) => said.repeat));

/** "Call Mum at 5 about Sunday" */
const isTopic: TitleRule = (candidate, { others }) =>
  wordBefore(candidate) === 'about' &&
  others.some((other) => namesTime(other) && other.from < candidate.from);

function rulesForDay(candidate: Candidate, { repeats }: Rest): TitleRule[] {
  if (isPossessive(candidate)) return [ownsPartOfTask, isDescribingDay];
  if (continuesSchedule(candidate) && !beforeContentWord(candidate)) return repeats ? [] : [isBackgroundDay];
  const boundsSeries = repeats && candidate.kind !== 'date';
  return boundsSeries
    ? [isLoosePeriod]
    : [isDescribingDay, isReportedDay, isBackgroundDay, isTopic, namesTheOccasion, isPerson];
}

/** "Remind me tomorrow to book the 9:15 train" */
const describesPartOfTask: TitleRule = (candidate, { task }) =>
  task === 'to' && isOwned(candidate) && isAdjective(candidate);

/** "Remind me tomorrow to book a table for Friday at 7" */
const followsDayOfTitle: TitleRule = (candidate, { task, others, requested }) => {
  const { previous } = candidate;
  const isItsTime = previous?.role === 'title' && previous.kind === 'date' && previous.to === candidate.from;
  const hasOwnSchedule = (task ? others : requested).length > 0;
  return isItsTime && hasOwnSchedule && !isName(previous) && !isBeside(candidate, namesDay);
};

/** "At 2 shops tomorrow at 5pm" */
const isCount: TitleRule = (candidate, { others }) =>
  endsInBareNumber(candidate) &&
  beforeContentWord(candidate) &&
  !justBefore(candidate)?.said.repeat &&
  others.some((other) => namesTime(other) && !endsInBareNumber(other));

/** "Remind me at 2 about the 3pm meeting", "remind me at 6 that the game starts at 7" */
const isSecondTime: TitleRule = (candidate, { others, upFront }) => {
  if (continuesSchedule(candidate)) return false;
  return (
    upFront.some(namesTime) || (describes(candidate) && others.filter(namesTime).some(outranks(candidate)))
  );
};

/** "Meeting at 3pm, remind me at 2:30" */
const isBackgroundTime: TitleRule = (_, { requested }) => requested.some(namesTime);

/** "Remind me at 7:45 not to eat after 8" */
const limitsTask: TitleRule = (_, { others }) =>
  others.some(namesTime) && !others.some(({ said }) => said.repeat?.stepMin);

/** "Read John 3:16 at 9" */
const isReference: TitleRule = (candidate, { others }) =>
  candidate.to - candidate.from === 1 &&
  !isBeside(candidate, namesDay) &&
  !continuesSchedule(candidate) &&
  others.some((other) => namesTime(other) && other.strength === ANCHORED);

/** "Remind me tomorrow at 9 that the pool opens on Sundays" */
const isReportedHabit: TitleRule = (candidate, { task, upFront, repeats }) =>
  task === 'that' &&
  !repeats &&
  !continuesSchedule(candidate) &&
  upFront.some(settlesDay) &&
  upFront.some(namesTime);

/** "Do the weekly shop", where the verb is no command. */
const isObject = ({ sentence: { tokens, words }, from }: Candidate) =>
  words[from - 1] === 'the' && !!words[from - 2] && isContentWord(tokens[from - 2]);

/** "A weekly reminder", "annual boiler service reminder". */
const describesPlan = (candidate: Candidate) =>
  (candidate.from === 0 ? [1, 2, 3] : [1]).some((distance) => PLAN_NOUNS.has(wordAfter(candidate, distance)));

/** "Send the weekly report", and "quarterly review on Thursday", which is one meeting. */
const describesHowOften: TitleRule = (candidate, { others, task }) => {
  const { every, weekdays } = candidate.said.repeat ?? {};
  if (!every || weekdays || !isAdjective(candidate) || describesPlan(candidate)) return false;
  if (justBefore(candidate)) return false;

  const rivals = others.flatMap(({ said }) => said.repeat ?? []);
  const addsInterval =
    every.count > 1 && rivals.every((rival) => !rival.every || rival.every.unit === every.unit);
  if (rivals.length > 0) return !addsInterval && (!!task || rivals.some((rival) => rival.every));
  if (others.some(({ kind }) => kind === 'bound')) return false;

  const day = others.find(({ kind }) => kind === 'date')?.said.days?.[0];
  if (task || (day && isObject(candidate))) return true;
  if (!day) return every.unit === 'year';
  if (day.type === 'nth') return every.unit !== 'year';
  return !((every.unit === 'week' && isPlainWeekday(day)) || (every.unit === 'month' && isDayOfMonth(day)));
};

/** "28 Days Later tomorrow at 9" */
const movesNothing: TitleRule = (candidate, rest) =>
  isOneTime(rest) && !saidEarlier(candidate, MOVING) && candidate.said.shift?.unit !== 'minute';

/** "Remind me tomorrow at 9 to book the hotel for 3 days" */
const measuresTask: TitleRule = (candidate, rest) => !!rest.task && standsApart(candidate) && isOneTime(rest);

/** "Remit HST on Friday at 2pm" */
const isObjectOfTask: TitleRule = (candidate, { others }) =>
  isContentWord(candidate.sentence.tokens[candidate.from - 1]) &&
  candidate.to - candidate.from === 1 &&
  !isBeside(candidate, namesTime) &&
  !justBefore(candidate) &&
  others.some((other) => namesTime(other) && other.from > candidate.from) &&
  !beforeContentWord(candidate);

function rulesFor(candidate: Candidate, rest: Rest): TitleRule[] {
  const { kind, said } = candidate;
  if (kind === 'repeat') return [isReportedHabit, describesHowOften];
  if (kind === 'shift') return [movesNothing];
  if (kind === 'zone') return [isObjectOfTask];
  if (said.days ?? said.start ?? said.end) return rulesForDay(candidate, rest);
  if (said.before ?? said.after) return [limitsTask];
  if (namesTime(candidate))
    return [describesPartOfTask, followsDayOfTitle, isCount, isSecondTime, isBackgroundTime, isReference];
  return (said.lasting ?? said.count) ? [measuresTask] : [];
}

export function leaveToTitle({ schedule, command, taskStart }: Surroundings): void {
  for (const candidate of schedule) {
    const others = schedule.filter((other) => other !== candidate && isSchedule(other));
    const task = candidate.from > taskStart ? candidate.sentence.tokens[taskStart]?.normal : undefined;
    const upFront = task ? others.filter(({ to }) => to <= taskStart) : [];
    const requested = candidate.to <= command ? others.filter(({ from }) => from > command) : [];
    const rest = { others, task, upFront, requested, repeats: others.some(({ said }) => said.repeat) };

    if (isCustom(candidate)) candidate.role = others.some(settlesDay) ? 'title' : 'both';
    else if (rulesFor(candidate, rest).some((isTitle) => isTitle(candidate, rest))) candidate.role = 'title';
  }
}

// When words that could be schedule belong to the title: "Black Friday", "the weekly report", "5th floor".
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
import { hasSense } from './lexicon.ts';
import { ANCHORED } from './rule.ts';
import { countsSomething } from './rules/date.ts';
import { MOVING } from './rules/length.ts';
import {
  beforeContentWord,
  isPossessive,
  saidEarlier,
  wordAfter,
  wordBefore,
  wordSet,
  wordsIn,
} from './site.ts';
import { isOwned, type Surroundings } from './support.ts';

const NAMES = wordSet(`
  black_friday good_friday cyber_monday easter_sunday easter_monday palm_sunday ash_wednesday shrove_tuesday
  pancake_tuesday maundy_thursday mothering_sunday holiday_monday ruby_tuesday ruby_tuesdays tgi_fridays tgi_friday
  freaky_friday usa_today today_show wednesday_addams daily_mail daily_show sun_cream sun_screen sun_block sun_lotion
  sun_hat sun_salutation sun_salutations sun_room sun_lounger sun_glasses sun_tan sat_nav sat_prep sat_exam sat_test
  sat_tutoring sat_tutor sat_down five_guys four_seasons 5_guys one_point 7_eleven seven_eleven`);

/** Names that also say which day it is. */
const CUSTOMS =
  wordSet(`sunday_roast sunday_school sunday_service sunday_mass friday_prayers friday_prayer taco_tuesday
  taco_tuesdays`);

const STREETS = wordSet('street st road rd avenue ave lane ln drive boulevard blvd way terrace crescent');
const INTRODUCES = wordSet('for about of re regarding from before after since');
const PLAN_NOUNS = wordSet('reminder reminders alarm alarms alert event recurring repeating');

function isIn(names: ReadonlySet<string>, candidate: Candidate): boolean {
  const words = wordsIn(candidate);
  const pairs = [[wordBefore(candidate), words[0]], [words.at(-1), wordAfter(candidate)], words.slice(-2)];
  return pairs.some((pair) => names.has(pair.join('_')));
}

function endsInBareNumber(candidate: Candidate): boolean {
  const last = wordsIn(candidate).at(-1) ?? '';
  return candidate.kind === 'time' && (Number.isInteger(Number(last)) || hasSense(last, 'spelled'));
}

/** "At 10 Downing Street", "at 180 degrees". */
function isAddressOrMeasure(candidate: Candidate): boolean {
  if (!endsInBareNumber(candidate)) return false;
  if (['degrees', '°', '%', 'percent', 'mph'].includes(wordAfter(candidate))) return true;
  if (!beforeContentWord(candidate)) return false;
  const second = wordAfter(candidate, 2);
  return (
    STREETS.has(second) ||
    (STREETS.has(wordAfter(candidate, 3)) && !['on', 'at', 'in', 'the'].includes(second))
  );
}

/** Title words whatever else the message says. */
export function isName(candidate: Candidate): boolean {
  const day = onlyDay(candidate);
  const isOrdinal = day?.type === 'date' && !day.month;
  return isIn(NAMES, candidate) || isAddressOrMeasure(candidate) || (isOrdinal && countsSomething(candidate));
}

const isIntroduced = (candidate: Candidate) =>
  INTRODUCES.has(wordsIn(candidate)[0] ?? '') || INTRODUCES.has(wordBefore(candidate));

/** "Friday's party", "a table for Friday", "the 3pm train". */
const describes = (candidate: Candidate) =>
  isPossessive(candidate) ||
  isIntroduced(candidate) ||
  (isOwned(candidate) && candidate.strength < ANCHORED && beforeContentWord(candidate));

/** Joined by "and" or a comma to more of the schedule, as in "Monday at 5 and Thursday at 6". */
const continuesSchedule = (candidate: Candidate) =>
  isSchedule(candidate.previous) && linkBetween(candidate.previous, candidate) !== undefined;

/** It leaves no day open, as "weekly" and "next week" do. */
function settlesDay({ kind, said: { repeat } }: Candidate): boolean {
  return (
    kind === 'date' ||
    !!(repeat?.weekdays ?? repeat?.nthDays) ||
    repeat?.every?.unit === 'day' ||
    kind === 'fromNow'
  );
}

function dayIsTitle(candidate: Candidate, others: Candidate[], taskStart: number): boolean {
  if (continuesSchedule(candidate) && !isPossessive(candidate) && !beforeContentWord(candidate)) return false;
  const rivals = others.filter(settlesDay);
  const upFront = candidate.from > taskStart ? others.filter(({ to }) => to <= taskStart) : [];
  const repeats = others.some(({ said }) => said.repeat);
  const bounds = repeats && (candidate.kind !== 'date' || wordsIn(candidate)[0] === 'from');

  if (isPossessive(candidate) && candidate.from > taskStart + 1) return true;
  if (bounds && !isPossessive(candidate))
    return (
      wordsIn(candidate).includes('the') &&
      !isBeside(candidate, () => true) &&
      !wordsIn(candidate).includes('of') &&
      candidate.strength < ANCHORED
    );
  if (describes(candidate))
    return (
      rivals.some((rival) => !describes(rival) || rival.from < candidate.from) || upFront.some(namesTime)
    );
  // "Remind me tomorrow that the rent is due on Friday"
  if (upFront.some(settlesDay)) return !continuesSchedule(candidate) && (!repeats || upFront.some(namesTime));
  // "Sunday lunch on the 14th"
  const isBareName =
    candidate.strength < ANCHORED && ['weekday', 'date'].includes(onlyDay(candidate)?.type ?? '');
  const isSpelled = candidate.sentence.tokens
    .slice(candidate.from, candidate.to)
    .every(({ kind }) => kind === 'word');
  return isBareName && isSpelled && beforeContentWord(candidate) && rivals.length > 0;
}

function timeIsTitle(candidate: Candidate, others: Candidate[], taskStart: number): boolean {
  const { previous, from, strength } = candidate;
  const inTask = from > taskStart && candidate.sentence.tokens[taskStart]?.normal === 'to';
  if (inTask && isOwned(candidate) && strength < ANCHORED && beforeContentWord(candidate)) return true;
  // The time of a day that was itself given to the title: "…book a table for Friday at 7".
  if (
    previous?.role === 'title' &&
    previous.kind === 'date' &&
    previous.to === from &&
    from > taskStart &&
    !isName(previous)
  )
    return true;

  const rivals = others.filter(namesTime);
  if (rivals.length === 0) return false;
  if (endsInBareNumber(candidate) && beforeContentWord(candidate) && !rivals.every(endsInBareNumber))
    return !justBefore(candidate)?.said.repeat;
  if (continuesSchedule(candidate)) return false;
  if (describes(candidate) && rivals.some((rival) => !describes(rival) || rival.from < from)) return true;
  if (from > taskStart && rivals.some(({ to }) => to <= taskStart)) return true;
  // "John 3:16"
  return (
    strength < ANCHORED &&
    candidate.to - from === 1 &&
    !isBeside(candidate, namesDay) &&
    rivals.some((rival) => rival.strength === ANCHORED)
  );
}

/** "Send the weekly report", and "quarterly review on Thursday", which is one meeting. */
function repeatIsTitle(candidate: Candidate, others: Candidate[], taskStart: number): boolean {
  const { every, weekdays } = candidate.said.repeat ?? {};
  const inTask = candidate.from > taskStart;
  const rivals = others.flatMap(({ said }) => said.repeat ?? []);
  if (inTask && !continuesSchedule(candidate) && rivals.length === 0) {
    const upFront = others.filter(({ to }) => to <= taskStart);
    const isReported = candidate.sentence.tokens[taskStart]?.normal === 'that';
    if (isReported && upFront.some(settlesDay) && upFront.some(namesTime)) return true;
  }
  const isAdjective =
    candidate.strength < ANCHORED && beforeContentWord(candidate) && !PLAN_NOUNS.has(wordAfter(candidate));
  if (!isAdjective || weekdays || !every) return false;
  if (inTask) return !justBefore(candidate) && !(every.count > 1 && rivals.some((rival) => !rival.every));
  if (rivals.length > 0)
    return rivals.some((rival) => rival.every && (rival.every.unit !== every.unit || every.count === 1));
  if (others.some(({ kind }) => kind === 'bound') || justBefore(candidate)) return false;
  const day = others.find(({ kind }) => kind === 'date')?.said.days?.[0];
  if (!day) return every.unit === 'year';
  return every.unit === 'week'
    ? day.type !== 'weekday' || !!day.which
    : every.unit !== 'month' || day.type !== 'date' || !!day.month;
}

function belongsToTitle(candidate: Candidate, others: Candidate[], taskStart: number): boolean {
  const { kind, said } = candidate;
  const isComplete = () =>
    others.some(namesTime) && others.some((other) => other.kind === 'date' || other.kind === 'fromNow');
  if (kind === 'repeat') return repeatIsTitle(candidate, others, taskStart);
  if (said.days ?? said.start ?? said.end) return dayIsTitle(candidate, others, taskStart);
  if (namesTime(candidate) || said.before || said.after) return timeIsTitle(candidate, others, taskStart);
  // "28 Days Later"
  if (kind === 'shift')
    return isComplete() && !saidEarlier(candidate, MOVING) && said.shift?.unit !== 'minute';
  // "Remind me tomorrow at 9 to book the hotel for 3 days"
  const isAside = candidate.from > taskStart && !justBefore(candidate) && !justAfter(candidate);
  return (
    !!(said.lasting ?? said.count) && isAside && isComplete() && !others.some((other) => other.said.repeat)
  );
}

export function leaveToTitle({ schedule, taskStart }: Surroundings): void {
  for (const candidate of schedule) {
    const others = schedule.filter((other) => other !== candidate && isSchedule(other));
    if (isIn(CUSTOMS, candidate) && candidate.to - candidate.from === 1) {
      candidate.role = others.some(settlesDay) ? 'title' : 'both';
    } else if (belongsToTitle(candidate, others, taskStart)) {
      candidate.role = 'title';
    }
  }
}

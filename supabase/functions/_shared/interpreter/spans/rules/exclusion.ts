// What a series leaves out.
import { isPlainWeekday } from '../days.ts';
import { AND, clause, listOf, phrase } from '../rule.ts';
import { after, not, standsAlone, wordsIn, type Site } from '../site.ts';
import type { Days } from '../values.ts';

const EXCEPT =
  "except|except_for|excepting|excluding|excluding_.|except_:|excluding_:|exclude|apart_from|aside_from|other_than|not|but_not|just_not|though_not|and_not|not_including|never|but_never|save_for|barring|with_the_exception_of|instead_of|rather_than|unless_it's|unless_its|unless_it_is";
const SKIPPING =
  "but|bar|besides|minus|without|no|skip|skipping|but_skip|and_skip|leave_out|leaving_out|omit|off|nothing|none|closed|away|i'm_away|we're_away|with_a_break|break|pause|paused";

const CANNOT = "can't|won't|will_not|don't|do_not|doesn't|does_not|isn't|is_not";
const TAKING_PLACE =
  'do|make|make_it|meet|meeting|run|running|go|come|attend|play|work|need_it|on|held|there';

/** "August" and "Monday to Wednesday" are left out every time they come round. */
function isSet(days: Days): boolean {
  if (days.type === 'range') return isSet(days.from) && isSet(days.to);
  if (days.type === 'nth') return days.within.type === 'current' && days.within.plus === 0;
  return isPlainWeekday(days) || (days.type === 'month' && !days.year);
}

/** Not the "off" of "drop off Monday", nor the "break" of "coffee break on Fridays". */
function leavesOut({ sentence, from }: Site): boolean {
  if (!['off', 'break', 'bar', 'pause'].includes(sentence.words[from] ?? '')) return true;
  const before = sentence.tokens[from - 1];
  return (
    before?.kind !== 'word' || ['day', 'daily', 'am', 'pm', 'but', 'weekday', 'night'].includes(before.normal)
  );
}

export const EXCLUSION_RULES = [
  phrase('excluded', 'on|at? a? <weekdays>', (weekdays) => ({ weekdays })),
  phrase('excluded', 'in|during|over|for|from? the_month_of|all_of? <months>', (months) => ({ months })),
  phrase('excluded', 'on? <nthDays> of|in the|each|every|a? month', (nthDays) => ({ nthDays })),
  phrase('excluded', 'on? the? <nthRun>', (nthDays) => ({ nthDays })),
  phrase('excluded', 'on? <date>', (date) => !isSet(date) && { days: [date] }),
  phrase('excluded', 'on? <dates>', (days) => !days.some(isSet) && { days }),
  phrase(
    'excluded',
    'in|on|during|over|for|from? <period>',
    (period) => !isSet(period) && { days: [period] },
  ).where((site) => !wordsIn(site).join(' ').endsWith('the weekend')),
  phrase('excluded', 'at? <time>', (time) => ({ times: [time] })).where(standsAlone),
  phrase('exclusions', '<excluded>', listOf),
  phrase(
    'exclusions',
    `<excluded> ${AND}|or|nor|,_or|and_not|/ <exclusions>`,
    (first, rest) => !first.times === !rest[0]?.times && [first, ...rest],
  ),
  // After a comma alone, something of another sort is no longer left out: "except 5 March, Mondays at 6".
  phrase(
    'exclusions',
    '<excluded> , <exclusions>',
    (first, rest) => rest.length > 1 && !rest[0]?.times && [first, ...rest],
  ).where(
    (site) => wordsIn(site).some((word) => word === 'and' || word === 'or') && !wordsIn(site).includes('on'),
  ),
  phrase(
    'exclusions',
    '<excluded> , <exclusions>',
    (first, rest) => !!first.days && !!rest[0]?.days && [first, ...rest],
  ).where((site) => !wordsIn(site).includes('on', 1)),
  clause('repeat', 'but|except! at? <time> on|at <weekdays>', (time, weekdays) => ({
    repeat: { weekdays },
    times: [time],
  })).inSeries(),
  clause(
    'exclusion',
    "but|with? there's? no! <word> <word>? <exclusions>",
    (_, __, except) => !except[0]?.times && { except },
  ).inSeries(),
  clause(
    'exclusion',
    `but|though? i|we|it|they|there? ${CANNOT}! be|be_able_to? ${TAKING_PLACE} <exclusions>`,
    (except) => !except[0]?.times && { except },
  )
    .inSeries()
    .where(not(after('to', 'that'))),
  // One list of dates outranks a list of lists, because its days share a month: "the 3rd and 10th of May".
  clause('exclusion', `${EXCEPT}! every? <excluded>`, (excluded) => ({ except: [excluded] })),
  clause('exclusion', `${EXCEPT}! <exclusions>`, (except) => ({ except })),
  clause('exclusion', `${SKIPPING}! <excluded>`, (excluded) => !excluded.times && { except: [excluded] })
    .inSeries()
    .where(leavesOut),
  clause('exclusion', `${SKIPPING}! <exclusions>`, (except) => !except[0]?.times && { except })
    .inSeries()
    .where(leavesOut),
  clause(
    'exclusion',
    'with? <excluded> off|excluded|excepted!',
    (excluded) => !excluded.times && { except: [excluded] },
  ).inSeries(),
];

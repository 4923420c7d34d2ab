// RFC 5545 leaves out a month that has no 30th. People expect its last day, which a rule
// spells as the last of the 28th, 29th and 30th.
import { daysInMonth } from '../time/local.ts';
import { timesPerDay, type Rule } from './rule.ts';

const SHORTEST_MONTH = 28;
const COMMON_YEAR = 2027;

const daysUpTo = (day: number): number[] => [28, 29, 30, 31].filter((other) => other <= day);

/** The days that a rule names and that one of its months can lack. */
export function missingDays(rule: Rule): number[] {
  const lengths = rule.byMonth?.map((month) => daysInMonth(COMMON_YEAR, month)) ?? [SHORTEST_MONTH];
  return (rule.byMonthDay ?? []).filter((day) => day > Math.min(...lengths));
}

const picksDatesInOneMonth = (rule: Rule): boolean =>
  (rule.freq === 'MONTHLY' || (rule.freq === 'YEARLY' && rule.byMonth?.length === 1)) &&
  !(rule.byDay || rule.byYearDay || rule.byWeekNo) &&
  timesPerDay(rule) === 1;

/** Makes the rule's latest day fall on the last day of a shorter month, where one rule can say so. */
export function clampToMonthEnd(rule: Rule): Rule {
  const day = missingDays(rule).at(-1);
  if (!day || rule.bySetPos || !picksDatesInOneMonth(rule)) return rule;
  const earlier = rule.byMonthDay?.filter((other) => other !== day) ?? [];
  if (earlier.some((other) => other < 0 || other >= SHORTEST_MONTH)) return rule;
  return {
    ...rule,
    byMonthDay: [...earlier, ...daysUpTo(day)],
    bySetPos: [-1, ...earlier.map((_, index) => index + 1)],
  };
}

/** The rule that a clamped one was made from, or null when it is not clamped. */
export function unclamped(rule: Rule): Rule | null {
  const day = rule.byMonthDay?.at(-1);
  if (!day || !rule.bySetPos) return null;
  const byMonthDay = rule.byMonthDay?.filter((other) => other < SHORTEST_MONTH || other === day);
  const plain = { ...rule, byMonthDay, bySetPos: undefined };
  // As February, since a clamp is harmless, and so may be there, in months that are long enough.
  const again = clampToMonthEnd({ ...plain, byMonth: rule.byMonth?.map(() => 2) });
  const same = `${again.byMonthDay};${again.bySetPos}` === `${rule.byMonthDay};${rule.bySetPos}`;
  return same ? plain : null;
}

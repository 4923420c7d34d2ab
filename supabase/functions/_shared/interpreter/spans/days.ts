// Builders and tests for descriptions of days.
import type { Days, Length } from './values.ts';

export type DaysOf<Type extends Days['type']> = Extract<Days, { type: Type }>;

export const TODAY: Days = { type: 'today' };
export const TOMORROW: Days = { type: 'tomorrow' };

export const dateOn = (day: number, month?: number, year?: number): Days => ({
  type: 'date',
  day,
  month,
  year,
});
export const weekdayOn = (weekday: number, which?: DaysOf<'weekday'>['which']): Days => ({
  type: 'weekday',
  weekday,
  which,
});
export const offset = (from: Days, count: number, unit: Length['unit'] = 'day'): Days => ({
  type: 'offset',
  from,
  by: { count, unit },
});
export const current = (unit: DaysOf<'current'>['unit'], plus = 0): Days => ({ type: 'current', unit, plus });
export const monthOf = (month: number, year?: number): Days => ({ type: 'month', month, year });
export const range = (from: Days, to: Days): Days => ({ type: 'range', from, to });
export const both = (first: Days, second: Days): Days => ({ type: 'both', first, second });

export const THIS_MONTH = current('month');

export const isNearDay = ({ type }: Days): boolean =>
  type === 'weekday' || type === 'today' || type === 'tomorrow';
export const isPlainWeekday = (days: Days): boolean => days.type === 'weekday' && !days.which;
export const isDayOfMonth = (days: Days): boolean => days.type === 'date' && !days.month;

/** The "next week" of "Friday next week". */
export const periodAround = (days: Days): Days | undefined =>
  days.type === 'both' && days.second.type === 'current' ? days.second : undefined;

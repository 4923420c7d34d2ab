import { grammarOf } from './chart.ts';
import { BOUND_RULES } from './rules/bound.ts';
import { CALENDAR_DATE_RULES } from './rules/calendar-date.ts';
import { CLOCK_RULES } from './rules/clock.ts';
import { DATE_RULES } from './rules/date.ts';
import { DAY_PART_RULES } from './rules/day-part.ts';
import { DAY_SET_RULES } from './rules/day-set.ts';
import { EXCLUSION_RULES } from './rules/exclusion.ts';
import { HOLIDAY_RULES } from './rules/holiday.ts';
import { INTERVAL_RULES } from './rules/interval.ts';
import { LENGTH_RULES } from './rules/length.ts';
import { MONTHLY_RULES } from './rules/monthly.ts';
import { NUMBER_RULES } from './rules/number.ts';
import { PERIOD_RULES } from './rules/period.ts';
import { REPETITION_RULES } from './rules/repetition.ts';
import { ZONE_RULES } from './rules/zone.ts';

/** Of two clauses that explain the same words equally well, the earlier family wins. */
export const GRAMMAR = grammarOf([
  ...MONTHLY_RULES,
  ...REPETITION_RULES,
  ...INTERVAL_RULES,
  ...CLOCK_RULES,
  ...DATE_RULES,
  ...CALENDAR_DATE_RULES,
  ...HOLIDAY_RULES,
  ...LENGTH_RULES,
  ...PERIOD_RULES,
  ...BOUND_RULES,
  ...EXCLUSION_RULES,
  ...DAY_PART_RULES,
  ...DAY_SET_RULES,
  ...ZONE_RULES,
  ...NUMBER_RULES,
]);

// The weather check form's rules.
import { z } from 'zod';
import {
  fromCelsius,
  leadMin,
  thresholdC,
  toCelsius,
  units,
  weatherRule,
  type Condition,
  type EditCall,
  type Item,
  type Profile,
  type Units,
  type WeatherRule,
} from '../shared';
import { removeCondition } from './calls';

const fields = z.object({
  rule: weatherRule,
  degrees: z.string(),
  units,
  offsetMin: leadMin,
  alwaysAlert: z.boolean(),
  /** The label of a listed city, once one is picked. */
  city: z.string().nullable(),
});
export type ConditionValues = z.infer<typeof fields>;

export const needsTemperature = (rule: WeatherRule): boolean =>
  rule === 'below_temp' || rule === 'above_temp';

/** An item has one check for each rule. These are the rules still open, and the one being changed. */
export const openRules = (item: Item, changing: Condition | null): WeatherRule[] =>
  weatherRule.options.filter(
    (rule) => rule === changing?.rule || !item.conditions.some((condition) => condition.rule === rule),
  );

/** Reads "-5", "−5", "2,5" and "30°". Anything else is NaN. */
function celsiusOf(values: ConditionValues): number {
  const typed = values.degrees.replace('°', '').trim().replace(/[−–]/, '-').replace(',', '.');
  return /^[+-]?\d*\.?\d+$/.test(typed) ? toCelsius(Number(typed), values.units) : NaN;
}

const degreesText = (celsius: number, to: Units) => String(Math.round(fromCelsius(celsius, to) * 10) / 10);

export const conditionSchema = (hasCoordinates: boolean) =>
  fields.superRefine((values, context) => {
    if (!hasCoordinates && !values.city) {
      context.addIssue({ code: 'custom', path: ['city'], message: 'Choose a city for the forecast.' });
    }
    if (needsTemperature(values.rule) && !thresholdC.safeParse(celsiusOf(values)).success) {
      const [least, most] = [thresholdC.minValue, thresholdC.maxValue].map((end) =>
        degreesText(Number(end), values.units),
      );
      context.addIssue({
        code: 'custom',
        path: ['degrees'],
        message: `Enter a number from ${least} to ${most}.`,
      });
    }
  });

export function savedCondition(
  item: Item,
  condition: Condition | null,
  profile: Pick<Profile, 'units' | 'weatherLeadMin'>,
): ConditionValues {
  const threshold = condition?.threshold ?? null;
  return {
    rule: condition?.rule ?? openRules(item, null)[0] ?? 'rain',
    degrees: threshold === null ? '' : degreesText(threshold, profile.units),
    units: profile.units,
    offsetMin: condition?.offsetMin ?? profile.weatherLeadMin,
    alwaysAlert: condition?.alwaysAlert ?? true,
    city: null,
  };
}

function thresholdOf(condition: Condition | null, values: ConditionValues): number | undefined {
  if (!needsTemperature(values.rule)) return undefined;
  // The form shows a rounded figure. Left alone, it must not nudge the saved one.
  const saved = condition?.threshold ?? null;
  return saved !== null && degreesText(saved, values.units) === values.degrees ? saved : celsiusOf(values);
}

export function conditionCalls(item: Item, condition: Condition | null, values: ConditionValues): EditCall[] {
  const { rule, offsetMin } = values;
  const save: EditCall = {
    name: 'add_condition',
    args: {
      itemId: item.id,
      rule,
      offsetMin,
      threshold: thresholdOf(condition, values),
      alwaysAlert: values.alwaysAlert || rule === 'any_summary',
      city: values.city ?? undefined,
    },
  };
  return condition && condition.rule !== rule ? [removeCondition(item, condition), save] : [save];
}

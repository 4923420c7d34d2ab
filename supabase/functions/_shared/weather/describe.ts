import type { Units } from '../schemas/account.ts';
import type { Condition, WeatherRule } from '../schemas/item.ts';
import { formatMinutes } from '../time/format.ts';
import { formatThreshold } from './temperature.ts';

/** "Check for rain 10 minutes before", "Warn if below 5 °C, 1 hour before". */
export function describeCondition(
  {
    rule,
    threshold,
    offsetMin,
    alwaysAlert,
  }: Pick<Condition, 'rule' | 'threshold' | 'offsetMin' | 'alwaysAlert'>,
  units: Units,
): string {
  const limit = formatThreshold(threshold ?? 0, units);
  const wordings: Record<WeatherRule, string> = {
    rain: alwaysAlert ? 'Check for rain' : 'Warn of rain',
    snow: alwaysAlert ? 'Check for snow' : 'Warn of snow',
    below_temp: `${alwaysAlert ? 'Check' : 'Warn'} if below ${limit},`,
    above_temp: `${alwaysAlert ? 'Check' : 'Warn'} if above ${limit},`,
    any_summary: 'Send the forecast',
  };
  return `${wordings[rule]} ${formatMinutes(offsetMin)} before`;
}

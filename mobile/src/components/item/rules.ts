import type { WeatherRule } from '../../lib/shared';
import type { IconName } from '../ui';

export const RULE_LOOKS: Record<WeatherRule, { label: string; icon: IconName }> = {
  rain: { label: 'Rain', icon: 'rainy-outline' },
  snow: { label: 'Snow', icon: 'snow-outline' },
  below_temp: { label: 'Cold', icon: 'thermometer-outline' },
  above_temp: { label: 'Heat', icon: 'sunny-outline' },
  any_summary: { label: 'Any forecast', icon: 'partly-sunny-outline' },
};

import { fromCelsius, type Units } from '../schemas/account.ts';

/** "41 °F". */
export const formatTemperature = (tempC: number, units: Units, decimals = 0): string =>
  `${Number(fromCelsius(tempC, units).toFixed(decimals))} °${units}`;

/** A threshold as the user gave it. One typed in °F may have been rounded on its way to °C. */
export const formatThreshold = (tempC: number, units: Units): string =>
  formatTemperature(tempC, units, units === 'F' ? 0 : 1);

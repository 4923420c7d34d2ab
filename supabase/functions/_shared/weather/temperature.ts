import type { Units } from '../schemas/account.ts';

export const toCelsius = (degrees: number, units: Units): number =>
  units === 'F' ? ((degrees - 32) * 5) / 9 : degrees;

/** "41 °F". */
export function formatTemperature(tempC: number, units: Units, decimals = 0): string {
  const degrees = units === 'F' ? (tempC * 9) / 5 + 32 : tempC;
  return `${Number(degrees.toFixed(decimals))} °${units}`;
}

/** A threshold as the user gave it. One typed in °F was rounded on its way to °C, so it is rounded back. */
export const formatThreshold = (tempC: number, units: Units): string =>
  formatTemperature(tempC, units, units === 'F' ? 0 : 1);

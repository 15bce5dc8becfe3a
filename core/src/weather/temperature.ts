import type { Units } from '../api/accounts';

export const TEMPERATURE_SYMBOL: Record<Units, string> = { metric: '°C', us: '°F' };

/** In whole degrees of the user's units, such as "48 °F". */
export function formatTemperature(celsius: number, units: Units): string {
  const degrees = Math.round(units === 'us' ? (celsius * 9) / 5 + 32 : celsius);
  return `${degrees}\u00a0${TEMPERATURE_SYMBOL[units]}`;
}

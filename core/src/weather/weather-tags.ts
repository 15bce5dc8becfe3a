import type { Forecast } from '../api/forecast';
import type { BuiltInTag } from '../looks/tags';

export type WeatherTag = BuiltInTag<'weather'>;

/** The lowest whole °C of each band, warmest first. Below the last one it is cold. */
const BANDS = [
  ['hot', 27],
  ['warm', 20],
  ['mild', 14],
  ['cool', 7],
] as const;

const PRECIPITATION =
  /\b(rain(?!bow)|drizzl|shower|downpour|thunder(storm|shower)|t ?storm|snow|sleet|hail|flurr|blizzard|precipitation|(ice|freezing) pellets|wintry mix)/;
const RULED_OUT = /\b(no|without|zero) (chance of )?[a-z]+( or [a-z]+)*/g;

function bandOf(celsius: number): WeatherTag {
  const whole = Math.round(celsius);
  return BANDS.find(([, lowest]) => whole >= lowest)?.[0] ?? 'cold';
}

/** Reads prose ("Light rain later") and the codes of forecast feeds ("lightrainshowers_day"). */
function hasPrecipitation(conditions: string): boolean {
  const words = conditions
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[_-]/g, ' ')
    .replace(/\b(light|heavy)/g, '')
    .replace(/ +/g, ' ');
  return PRECIPITATION.test(words.replace(RULED_OUT, ''));
}

/** The tags that "Today's weather" selects. */
export function weatherTags(forecast: Pick<Forecast, 'tempMax' | 'conditions'>): WeatherTag[] {
  const band = bandOf(forecast.tempMax);
  return hasPrecipitation(forecast.conditions) ? [band, 'rainy'] : [band];
}

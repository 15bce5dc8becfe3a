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
/** A figure alone, as in "Rain, 0%", belongs to the words before it. */
const CLAUSE_BREAK = /[,;](?! ?[\d.]+ ?(?:%|mm) ?(?:[,;]|$))|\.(?!\d)|\b(?:but|then|with|and)\b/;
const RULED_OUT = /\b(no|without|zero)\b.*/;
const DENIED =
  /\b(unlikely|not (expected|likely|forecast)|none|nil|free)\b|(^|[^\d.])0(\.0+)? ?(mm|cm|in)\b/;
const CHANCE = /(\d+(?:\.\d+)?) ?(?:%|percent)(?! ?(?:humid|cloud))/;
/** Below this, forecasters call it a slight chance. */
const LEAST_CHANCE = 30;

function bandOf(celsius: number): WeatherTag {
  const whole = Math.round(celsius);
  return BANDS.find(([, lowest]) => whole >= lowest)?.[0] ?? 'cold';
}

function expectsPrecipitation(clause: string): boolean {
  const chance = Number(CHANCE.exec(clause)?.[1] ?? 100);
  if (chance < LEAST_CHANCE || DENIED.test(clause)) return false;
  return PRECIPITATION.test(clause.replace(RULED_OUT, ''));
}

/** Reads prose ("Light rain later") and the codes of forecast feeds ("lightrainshowers_day"). */
function hasPrecipitation(conditions: string): boolean {
  const words = conditions
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[_-]/g, ' ')
    .replace(/\b(light|heavy)/g, '')
    .replace(/ +/g, ' ');
  return words.split(CLAUSE_BREAK).some(expectsPrecipitation);
}

/** The tags that "Today's weather" selects. */
export function weatherTags(forecast: Pick<Forecast, 'tempMax' | 'conditions'>): WeatherTag[] {
  const band = bandOf(forecast.tempMax);
  return hasPrecipitation(forecast.conditions) ? [band, 'rainy'] : [band];
}

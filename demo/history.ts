import { addDays, type CalendarDate, daysBetween } from '@lookbook/core/dates';
import { allTags, BUILT_IN_TAGS, type BuiltInTag } from '@lookbook/core/looks/tags';
import { CLIENT_OUTFITS, type Habit, type Outfit } from './outfits';
import { type Random, seededRandom } from './random';

export interface SampleLook {
  outfit: Outfit;
  favourite: boolean;
  archived: boolean;
  addedOn: CalendarDate;
  wornOn: CalendarDate[];
}

const YEAR = 365;

/** How readily a Look is picked, and how many days ago it was last considered. */
const HABITS: Record<Habit, { appeal: number; untilDaysAgo: number }> = {
  staple: { appeal: 7, untilDaysAgo: 0 },
  loved: { appeal: 3, untilDaysAgo: 0 },
  sometimes: { appeal: 1.5, untilDaysAgo: 0 },
  forgotten: { appeal: 4, untilDaysAgo: 130 },
  archived: { appeal: 1.5, untilDaysAgo: 180 },
  unworn: { appeal: 0, untilDaysAgo: 0 },
};

/** A temperate northern year: hottest in late July, coldest in late January. */
function weatherOn(date: CalendarDate, random: Random): BuiltInTag<'weather'> {
  if (random.chance(0.12)) return 'rainy';
  const winter = -Math.cos((2 * Math.PI * daysBetween('2001-07-22', date)) / 365.25);
  const band = Math.round(2.1 + 1.5 * winter + (random.next() - 0.5) * 2);
  return BUILT_IN_TAGS.weather[Math.max(0, Math.min(4, band))] ?? 'mild';
}

function occasionsOn(date: CalendarDate, random: Random): BuiltInTag<'occasion'>[] {
  if (random.chance(0.14)) return [];
  if (date.slice(5) >= '08-05' && date.slice(5) <= '08-16') return ['travel'];
  const weekday = new Date(date).getUTCDay();
  const daytime = weekday % 6 === 0 || random.chance(0.1) ? 'casual' : 'work';
  const goesOut = weekday >= 5 && random.chance(0.35);
  return goesOut ? [daytime, random.chance(0.2) ? 'event' : 'evening'] : [daytime];
}

function daysOwned(habit: Habit, random: Random): number {
  if (habit === 'unworn') return 3 + random.below(40);
  return habit === 'sometimes' && random.chance(0.25) ? 60 + random.below(280) : YEAR;
}

/** A lookbook and its year of wears, up to yesterday. `share` keeps only some of the Looks. */
export function yearOfWears(seed: string, today: CalendarDate, share = 1): SampleLook[] {
  const random = seededRandom(seed);
  const looks = Object.entries(CLIENT_OUTFITS)
    .flatMap(([habit, outfits]) => outfits.map(outfit => ({ habit: habit as Habit, outfit })))
    .filter(() => random.chance(share))
    .map(({ habit, outfit }) => ({
      habit,
      outfit,
      tags: allTags(outfit),
      favourite: habit === 'loved' || habit === 'forgotten',
      archived: habit === 'archived',
      addedOn: addDays(today, -daysOwned(habit, random)),
      wornOn: [] as CalendarDate[],
    }));

  const days = Array.from({ length: YEAR }, (_, index) => {
    const date = addDays(today, index - YEAR);
    return { date, daysAgo: YEAR - index, weather: weatherOn(date, random) };
  });

  for (const { date, daysAgo, weather } of days) {
    for (const occasion of occasionsOn(date, random)) {
      const suitable = looks.filter(
        ({ tags, addedOn, habit, wornOn }) =>
          tags.includes(occasion) &&
          tags.includes(weather) &&
          addedOn <= date &&
          daysAgo > HABITS[habit].untilDaysAgo &&
          wornOn.every(earlier => daysBetween(earlier, date) > 4),
      );
      random.weighted(suitable, ({ habit }) => HABITS[habit].appeal)?.wornOn.push(date);
    }
  }

  // A Look that chance passed over still has one outing, in weather that suits it if there was any.
  for (const { habit, tags, addedOn, wornOn } of looks) {
    if (habit === 'unworn' || wornOn.length > 0) continue;
    const suitable = days.filter(
      ({ date, daysAgo, weather }) =>
        date >= addedOn && daysAgo > HABITS[habit].untilDaysAgo && tags.includes(weather),
    );
    const free = suitable.findLast(({ date }) => !looks.some(look => look.wornOn.includes(date)));
    wornOn.push((free ?? suitable.at(-1))?.date ?? addedOn);
  }
  return looks;
}

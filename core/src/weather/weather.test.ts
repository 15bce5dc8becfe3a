import { describe, expect, test } from 'vitest';
import { coarsePosition, distanceKm } from './position';
import { formatTemperature } from './temperature';
import { weatherTags } from './weather-tags';

describe('weather tags', () => {
  test.each([
    [40, 'hot'],
    [26.5, 'hot'],
    [26.49, 'warm'],
    [19.5, 'warm'],
    [19.4, 'mild'],
    [13.5, 'mild'],
    [13.4, 'cool'],
    [9, 'cool'],
    [6.5, 'cool'],
    [6.4, 'cold'],
    [-20, 'cold'],
  ])('a maximum of %s °C is %s', (tempMax, band) => {
    expect(weatherTags({ tempMax, conditions: 'Cloudy' })).toEqual([band]);
  });

  test.each([
    'Light rain',
    'RAINY',
    'Sunny, then showers',
    'Thunderstorms',
    'T-storms',
    'Freezing drizzle',
    'Sleet',
    'Snow flurries',
    'lightrainshowers_day',
    'ScatteredShowers',
    'No wind, rain later',
    '80% chance of rain',
    'Precipitation: 100%',
    'Rain, 10 mm',
    'Showers without thunder',
    'Snow unlikely but rain by noon',
    'Rain, 20% humidity',
  ])('"%s" adds rainy', conditions => {
    expect(weatherTags({ tempMax: 9, conditions })).toEqual(['cool', 'rainy']);
  });

  test.each([
    '',
    'Clear',
    'No rain',
    'Dry, 0% chance of rain',
    'Precipitation: 0%',
    'Rain unlikely',
    'No significant rain',
    'Sunny with a 10% chance of showers',
    'Rain, 0.0 mm',
    'Snow not expected',
    'Dry, no rain or snow',
    'No chance of precipitation',
    'Fog over high terrain',
    'Haze over Thailand',
    'Dust storm',
  ])('"%s" stays dry', conditions => {
    expect(weatherTags({ tempMax: 9, conditions })).toEqual(['cool']);
  });
});

test("a temperature is shown in whole degrees of the user's units", () => {
  expect(formatTemperature(9, 'metric')).toBe('9\u00a0°C');
  expect(formatTemperature(9, 'us')).toBe('48\u00a0°F');
  expect(formatTemperature(-0.3, 'metric')).toBe('0\u00a0°C');
});

test('a coarse position keeps one decimal', () => {
  expect(coarsePosition({ lat: 51.50735, lon: -0.16776 })).toEqual({ lat: 51.5, lon: -0.2 });
});

test('distance follows the surface, also across the date line', () => {
  const london = { lat: 51.5074, lon: -0.1278 };
  expect(distanceKm(london, { lat: 48.8566, lon: 2.3522 })).toBeCloseTo(343.6, 0);
  expect(distanceKm({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(22.2, 1);
});

import { afterEach, expect, test, vi } from 'vitest';
import { addDays, daysBetween, latestDateOnEarth, localDate, windowStart } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Pago_Pago', '2026-03-02T10:59:00Z', '2026-03-01'],
  ['Pacific/Pago_Pago', '2026-03-02T11:01:00Z', '2026-03-02'],
  ['Pacific/Kiritimati', '2026-03-01T09:59:00Z', '2026-03-01'],
  ['Pacific/Kiritimati', '2026-03-01T10:01:00Z', '2026-03-02'],
  ['America/New_York', '2026-03-09T03:59:00Z', '2026-03-08'],
  ['America/New_York', '2026-11-02T04:59:00Z', '2026-11-01'],
])('in %s, %s falls on %s', (zone, moment, date) => {
  vi.stubEnv('TZ', zone);
  expect(localDate(new Date(moment))).toBe(date);
});

test('the latest date on Earth turns at 10:00 UTC', () => {
  expect(latestDateOnEarth(new Date('2026-12-31T09:59:59Z'))).toBe('2026-12-31');
  expect(latestDateOnEarth(new Date('2026-12-31T10:00:00Z'))).toBe('2027-01-01');
});

test('days are counted whole across daylight saving and leap days', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(daysBetween('2026-03-07', '2026-03-09')).toBe(2);
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('90 days are today and the 89 before it', () => {
  expect(windowStart('2026-03-31', 90)).toBe('2026-01-01');
});

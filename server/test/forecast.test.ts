import { setImmediate } from 'node:timers/promises';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { sampleForecast } from '../../demo/forecast';
import { importForecasts } from '../src/forecast/import';
import { type Person, signUp } from './support/caller';
import { startTestServer } from './support/server';
import { AT_SCALE } from './support/storage';
import { useServer } from './support/use-server';

const server = useServer();
let client: Person;
beforeAll(async () => void (client = await signUp(server)));

const row = (date: string, changes = {}) => ({
  ...{ date, lat: 51.5, lon: -0.1, tempMax: 9, tempMin: 2, conditions: 'Cloudy' },
  ...changes,
});
const load = (...rows: unknown[]) => importForecasts(server.context, JSON.stringify(rows));
const ask = (date: string, lat = 51.5, lon = -0.1, person = client) =>
  person.get(`/forecast?lat=${lat}&lon=${lon}&date=${date}`);

test('the nearest forecast within 50 km answers, for its own date only', async () => {
  await load(row('2030-01-01'), row('2030-01-01', { lat: 51.8, tempMax: 7.5, conditions: 'Rain' }));
  const nearest = { date: '2030-01-01', tempMax: 7.5, tempMin: 2, conditions: 'Rain' };
  expect((await ask('2030-01-01', 51.7)).body).toEqual(nearest);
  expect((await ask('2030-01-01', 51.6)).body.tempMax).toBe(9);
  // 49 km and 51 km to the south, then 48 km and 55 km to the east.
  expect((await ask('2030-01-01', 51.06)).status).toBe(200);
  expect((await ask('2030-01-01', 51.04)).status).toBe(404);
  expect((await ask('2030-01-01', 51.5, 0.6)).status).toBe(200);
  expect((await ask('2030-01-01', 51.5, 0.7)).status).toBe(404);
  expect((await ask('2030-01-02')).status).toBe(404);
});

test('a forecast reaches across the date line and the pole', async () => {
  await load(row('2030-02-01', { lat: -16.8, lon: 179.9 }), row('2030-02-01', { lat: 89.9 }));
  expect((await ask('2030-02-01', -16.8, -179.9)).status).toBe(200);
  expect((await ask('2030-02-01', 89.9, 179)).status).toBe(200);
});

test('a later row for a date and place replaces the earlier, in one file or the next', async () => {
  expect(await load(row('2030-03-01'), row('2030-03-01', { tempMax: 15 }))).toBe(1);
  expect((await ask('2030-03-01')).body.tempMax).toBe(15);
  await load(row('2030-03-01', { tempMax: 21, tempMin: 11, conditions: 'Sunny' }));
  expect((await ask('2030-03-01')).body).toMatchObject({
    tempMax: 21,
    tempMin: 11,
    conditions: 'Sunny',
  });
});

test('a file may start with a byte order mark, be empty, or be large', async () => {
  expect(
    await importForecasts(server.context, `\uFEFF${JSON.stringify([row('2030-04-01')])}`),
  ).toBe(1);
  expect(await load()).toBe(0);
  const grid = Array.from({ length: 6000 }, (_, index) => row('2030-04-02', { lon: index / 50 }));
  expect(await load(...grid)).toBe(6000);
  expect((await ask('2030-04-02', 51.5, 120)).status).toBe(200);
});

test('a hot day and a spring snowfall are not taken for Fahrenheit', async () => {
  const hot = row('2030-04-03', { tempMax: 49, tempMin: 36, conditions: 'Nice and sunny' });
  expect(await load(hot, row('2030-04-04', { tempMax: 21, tempMin: -1, conditions: 'Snow' }))).toBe(
    2,
  );
});

test('others are answered while a large file is stored, and a larger one is refused', async () => {
  const date = '2030-04-05';
  const grid = Array.from({ length: 5000 }, (_, index) => row(date, { lon: index / 50 }));
  const { db } = server.context;
  const stored = () => db.selectFrom('forecasts').select('lon').where('date', '=', date).execute();
  const seen = new Set();
  let importing = true;
  const imported = load(...grid).finally(() => (importing = false));
  while (importing) seen.add((await setImmediate().then(stored)).length);
  await imported;
  // PostgreSQL's readers wait for no writer, so there it is chance which counts they see.
  if (!AT_SCALE) expect([...seen]).toContain(1000);
  expect(await stored()).toHaveLength(5000);

  const tooMany = JSON.stringify(Array(200_001).fill({}));
  await expect(importForecasts(server.context, tooMany)).rejects.toThrow('at most 200,000 rows');
});

test('a forecast is forgotten once its day is over everywhere', async () => {
  const own = await startTestServer();
  onTestFinished(() => own.close());
  const past = Array.from({ length: 2500 }, (_, index) => row('2030-01-07', { lon: index / 50 }));
  await importForecasts(own.context, JSON.stringify([...past, row('2030-01-09')]));
  own.clock.set('2030-01-10T11:00:00Z');
  await own.runJobs();
  const left = await own.context.db.selectFrom('forecasts').select('date').execute();
  expect(left).toEqual([{ date: '2030-01-09' }]);
});

describe('a bad file is refused whole', () => {
  test.each([
    [{ date: '2030-02-30' }, 'Row 2, date: A date must exist'],
    [{ lat: 91 }, 'Row 2, lat: A latitude must be a number from -90 to 90.'],
    [{ lon: '12' }, 'Row 2, lon: A longitude must be a number'],
    [{ tempMax: undefined }, 'Row 2, tempMax: A temperature in °C must be a number'],
    [{ tempMax: 72 }, 'Row 2, tempMax: A temperature in °C must be a number from -95 to 60.'],
    [
      { tempMax: 34, conditions: 'Light snow' },
      'Row 2, tempMax: For such weather this looks like Fahrenheit',
    ],
    [{ tempMax: 25, tempMin: 14, conditions: 'Sleet' }, 'Fahrenheit'],
    [{ tempMax: 58, tempMin: 47 }, 'Fahrenheit'],
    [{ tempMin: 10 }, 'Row 2, tempMin: The minimum cannot be above the maximum.'],
    [{ conditions: null }, 'Row 2, conditions: The conditions must be text.'],
  ])('for a row with %j', async (fault, message) => {
    await expect(load(row('2030-05-01'), row('2030-05-02', fault))).rejects.toThrow(message);
    expect((await ask('2030-05-01')).status).toBe(404);
  });

  test.each([
    ['date,lat,lon', 'The file is not valid JSON'],
    ['{}', 'The file must hold a JSON array'],
    ['[null]', 'Row 1 must be an object'],
  ])('when it is %s', async (text, message) => {
    await expect(importForecasts(server.context, text)).rejects.toThrow(message);
  });
});

test.each(['lat=&lon=0', 'lat=north&lon=0', 'lat=0&lon=181', 'lat=0'])(
  'the position %s is refused',
  async position => {
    expect((await client.get(`/forecast?${position}&date=2030-01-01`)).status).toBe(400);
  },
);

test('the stand-in says that it is a sample, and no position reaches the log', async () => {
  let log = '';
  const logger = { level: 'trace', stream: { write: (line: string) => void (log += line) } };
  const demo = await startTestServer({ forecasts: sampleForecast, logger });
  onTestFinished(() => demo.close());
  const { body } = await ask('2030-06-01', -48.8, -123.4, await signUp(demo));
  expect(body).toMatchObject({ date: '2030-06-01', tempMax: 9, sample: true });
  expect(log).toContain('/forecast');
  expect(log).not.toMatch(/-48\.8|-123\.4/);
});

import type { Row } from './scene';

/** The forecast, platform sign-in and export. */
export const EXTRA_ROWS: Row[] = [
  {
    route: 'GET /forecast/availability',
    call: actor => actor.get('/forecast/availability?date=2030-01-01'),
    statuses: { otherwise: 200 },
  },
  {
    route: 'GET /forecast',
    about: 'with none imported',
    call: actor => actor.get('/forecast?lat=51.5&lon=0&date=2030-01-01'),
    statuses: { otherwise: 404 },
  },
  {
    route: 'GET /auth/providers',
    call: actor => actor.get('/auth/providers'),
    statuses: { visitor: 200, otherwise: 200 },
  },
  {
    route: 'POST /auth/platform',
    about: 'without a proof',
    call: actor => actor.post('/auth/platform', {}),
    statuses: { visitor: 400, otherwise: 400 },
  },
  { route: 'GET /me/export', call: actor => actor.get('/me/export'), statuses: { otherwise: 200 } },
];

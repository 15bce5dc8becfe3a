import { randomUUID } from 'node:crypto';
import { HAS_MET, type Row } from './scene';

/** The forecast, platform sign-in, export, and the account's own upkeep. */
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
  {
    route: 'GET /about',
    call: actor => actor.get('/about'),
    statuses: { visitor: 200, otherwise: 200 },
  },
  {
    route: 'POST /auth/proof',
    about: 'for an unknown sign-in',
    call: actor =>
      actor.post('/auth/proof', {
        signInId: '0'.repeat(16),
        challenge: randomUUID(),
        address: 'https://example.com',
      }),
    statuses: { visitor: 404, otherwise: 404 },
  },
  {
    route: 'POST /auth/revoke',
    call: actor => actor.post('/auth/revoke', { tokenHash: '0'.repeat(64) }),
    statuses: { visitor: 204, otherwise: 204 },
  },
  {
    route: 'POST /me/confirm',
    call: actor => actor.post('/me/confirm', { password: actor.password }),
    statuses: { otherwise: 204 },
  },
  {
    route: 'POST /me/email',
    call: actor => actor.post('/me/email', { email: actor.email, password: actor.password }),
    statuses: { otherwise: 200 },
  },
  {
    route: 'POST /reports',
    about: 'of the client',
    call: (actor, { client }) =>
      actor.post('/reports', { id: randomUUID(), userId: client.id, reason: 'Rude' }),
    statuses: HAS_MET(201),
  },
  { route: 'GET /blocks', call: actor => actor.get('/blocks'), statuses: { otherwise: 200 } },
  {
    route: 'DELETE /blocks/{userId}',
    call: (actor, { client }) => actor.delete(`/blocks/${client.id}`),
    statuses: { otherwise: 204 },
  },
];

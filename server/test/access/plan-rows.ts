import { randomUUID } from 'node:crypto';
import { succeeded } from '../support/caller';
import { ownerOnly } from './rows';
import type { Row, Scene } from './scene';

const plan = ({ look }: Scene, date) => ({ id: randomUUID(), lookId: look.id, date });

/** Plans and wear notes, which are the owner's alone. */
export const PLAN_ROWS: Row[] = [
  {
    route: 'POST /plans',
    call: (actor, scene) => actor.post('/plans', plan(scene, '2099-01-01')),
    statuses: ownerOnly(201),
  },
  {
    route: 'GET /plans',
    call: (actor, { client }) => actor.get(`/plans?ownerId=${client.id}`),
    statuses: ownerOnly(200),
  },
  {
    route: 'DELETE /plans/{id}',
    async call(actor, scene) {
      const { id } = succeeded(await scene.client.post('/plans', plan(scene, '2099-01-02')));
      return actor.delete(`/plans/${id}`);
    },
    statuses: { owner: 204, otherwise: 404 },
  },
  {
    route: 'PATCH /looks/{id}/wears/{wornOn}',
    async call(actor, { client, look }) {
      await client.logWear(look.id, '2023-07-07');
      return actor.patch(`/looks/${look.id}/wears/2023-07-07`, { note: 'Board meeting' });
    },
    statuses: ownerOnly(200),
  },
];

import { randomUUID } from 'node:crypto';
import { succeeded } from '../support/caller';
import { ownerOnly } from './rows';
import type { Row, Scene } from './scene';

/** A second photo by the client, on the stylist's Look. */
async function clientsPhoto({ client, stylistLook }: Scene): Promise<string> {
  const photo = { id: randomUUID(), imageKey: await client.newImageKey() };
  return succeeded(await client.post(`/looks/${stylistLook.id}/photos`, photo)).id;
}

const withOwnLook =
  (call: (actor: Scene['actor'], id: string, scene: Scene) => ReturnType<Row['call']>) =>
  async (actor: Scene['actor'], scene: Scene) =>
    call(actor, (await scene.client.addLook()).id, scene);

/** Photos, merges and batches. */
export const PHOTO_ROWS: Row[] = [
  {
    route: 'POST /looks/{id}/photos',
    call: async (actor, { client, look }) => {
      const photo = { id: randomUUID(), imageKey: await client.newImageKey() };
      return actor.post(`/looks/${look.id}/photos`, photo);
    },
    statuses: ownerOnly(201),
  },
  {
    route: 'DELETE /photos/{id}',
    about: "the client's own, on the stylist's Look",
    async call(actor, scene) {
      const path = `/photos/${await clientsPhoto(scene)}?ownerId=${scene.client.id}`;
      const answer = await actor.delete(path);
      await scene.client.delete(path);
      return answer;
    },
    statuses: ownerOnly(204),
  },
  {
    route: 'POST /photos/{id}/split',
    async call(actor, scene) {
      const path = `/photos/${await clientsPhoto(scene)}`;
      const answer = await actor.post(`${path}/split`, {
        lookId: randomUUID(),
        wearId: randomUUID(),
      });
      await scene.client.delete(path);
      return answer;
    },
    statuses: { owner: 201, stranger: 404, otherwise: 403 },
  },
  {
    route: 'POST /looks/{id}/merge',
    call: withOwnLook((actor, id, { look }) =>
      actor.post(`/looks/${look.id}/merge`, { lookIds: [id] }),
    ),
    statuses: ownerOnly(200),
  },
  {
    route: 'POST /looks/batch',
    call: withOwnLook((actor, id, { client }) =>
      actor.post('/looks/batch', { ownerId: client.id, deletions: [{ id }] }),
    ),
    statuses: ownerOnly(204),
  },
];

import { each, READING, type Row } from './scene';

/** No reader runs here, so whoever may ask about a photo is told to wait. */
const VIEWERS = { owner: 202, ...each(READING, 202), otherwise: 404 };

const similar = (about: string, key): Row => ({
  route: 'GET /images/{imageKey}/similar',
  about,
  call: (actor, scene) => actor.get(`/images/${key(scene)}/similar`),
  statuses: { owner: 202, otherwise: 404 },
});

const ofClient = (path: string, fields = {}): Row => ({
  route: `POST ${path}`,
  call: (actor, { client, look }) =>
    actor.post(path, { ownerId: client.id, imageKeys: [look.imageKey], ...fields }),
  statuses: VIEWERS,
});

export const RECOGNITION_ROWS: Row[] = [
  similar('of a Look', scene => scene.look.imageKey),
  similar('not yet attached', scene => scene.unattachedKey),
  ofClient('/images/regions'),
  ofClient('/looks/alike', { part: 'torso' }),
  {
    route: 'GET /duplicates',
    about: "always of the caller's own Looks",
    call: actor => actor.get('/duplicates'),
    statuses: { owner: 202, otherwise: 200 },
  },
  {
    route: 'POST /duplicates/not-the-same',
    about: "which passes over another's photos",
    call: (actor, { look, stylistLook }) =>
      actor.post('/duplicates/not-the-same', { pairs: [[look.imageKey, stylistLook.imageKey]] }),
    statuses: { otherwise: 204 },
  },
  {
    route: 'DELETE /images/{imageKey}',
    about: 'not yet attached',
    call: async (actor, { client }) => actor.delete(`/images/${await client.newImageKey()}`),
    statuses: { owner: 204, otherwise: 404 },
  },
  {
    route: 'DELETE /images/{imageKey}',
    about: 'of a Look',
    call: (actor, { look }) => actor.delete(`/images/${look.imageKey}`),
    statuses: { otherwise: 404 },
  },
];

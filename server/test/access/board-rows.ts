import { each, READING, type Row } from './scene';

const crop = { x: 0, y: 0, width: 1, height: 1 };
const STYLING = { ...each(READING, 403), otherwise: 404 };

const board = (about: string, statuses, body): Row => ({
  route: 'POST /boards',
  about,
  call: (actor, scene) => {
    const { ownerId, imageKey } = body(scene);
    const place = { x: 0.1, y: 0.1, width: 0.05 };
    return actor.post('/boards', { ownerId, items: [{ imageKey, crop, place }] });
  },
  statuses,
});

export const BOARD_ROWS: Row[] = [
  board('for the client', { ...STYLING, owner: 201, in_progress: 201 }, ({ client, look }) => ({
    ownerId: client.id,
    imageKey: look.imageKey,
  })),
  board('from a photo that is in a thread', { ...STYLING, in_progress: 404 }, scene => ({
    ownerId: scene.client.id,
    imageKey: scene.message.imageKey,
  })),
  {
    route: 'POST /boards/preview',
    call: (actor, { client, look: { imageKey } }) =>
      actor.post('/boards/preview', { ownerId: client.id, imageKey, crop, width: 0.05 }),
    statuses: { ...STYLING, owner: 200, in_progress: 200 },
  },
];

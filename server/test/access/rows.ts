import { randomUUID } from 'node:crypto';
import { drawPhoto } from '../support/photos';
import { quizAnswers } from '../support/services';
import { CLIENTS, DISCUSSING, each, HAS_MET, READING, type Row } from './scene';

const OPEN = status => ({ visitor: status, otherwise: status });
const READERS = { owner: 200, ...each(READING, 200), otherwise: 404 };
const STYLISTS_ONLY = { ...each(CLIENTS, 403), otherwise: 200 };
export const ownerOnly = status => ({ owner: status, ...each(READING, 403), otherwise: 404 });

const get = (route: string, statuses, path = _scene => route, about?: string): Row => ({
  route: `GET ${route}`,
  about,
  call: (actor, scene) => actor.get(path(scene)),
  statuses,
});

const ofClient = (route: string) => get(route, READERS, s => `${route}?ownerId=${s.client.id}`);

const image = (about: string, statuses, key, size = 'full') =>
  get('/images/{imageKey}', statuses, s => `/images/${key(s)}?size=${size}`, about);

const step = (name: string, statuses): Row => ({
  route: `POST /services/{id}/${name}`,
  call: (actor, { service }) => actor.post(`/services/${service.id}/${name}`),
  statuses: { owner: 403, stranger: 404, otherStylist: 404, otherwise: 409, ...statuses },
});

/** These leave the scene as the other rows need it. */
export const ROWS: Row[] = [
  get('/health', OPEN(204)),
  get('/openapi.json', OPEN(200)),
  get('/socket', OPEN(404), undefined, 'without an upgrade'),
  ...['/me', '/quiz', '/matches', '/services', '/threads'].map(route =>
    get(route, { otherwise: 200 }),
  ),
  get('/me/profile', STYLISTS_ONLY),
  get('/clients', STYLISTS_ONLY),
  get(
    '/clients/{id}',
    { requested: 200, ...each(READING, 200), otherwise: 404 },
    s => `/clients/${s.client.id}`,
  ),
  ofClient('/looks'),
  ofClient('/wears'),
  ofClient('/sync'),
  get('/looks/{id}', READERS, s => `/looks/${s.look.id}`),
  get('/threads/{id}/messages', READERS, s => `/threads/${s.message.threadId}/messages`),
  image('of a Look', READERS, s => s.look.imageKey),
  image('a thumbnail', READERS, s => s.look.imageKey, 'thumb'),
  image('of a Look that the stylist uploaded', READERS, s => s.stylistLook.imageKey),
  image('of a message', READERS, s => s.message.imageKey),
  image('not yet attached', { owner: 200, otherwise: 404 }, s => s.unattachedKey),
  {
    route: 'DELETE /edits/{id}',
    call: (actor, { client }) => actor.delete(`/edits/${randomUUID()}?ownerId=${client.id}`),
    statuses: { owner: 204, ...each(READING, 204), otherwise: 404 },
  },
  {
    route: 'POST /auth/sign-up',
    call: (actor, { client: { password } }) =>
      actor.post('/auth/sign-up', {
        email: `${randomUUID()}@example.com`,
        password,
        displayName: 'Sample',
        role: 'client',
      }),
    statuses: OPEN(201),
  },
  {
    route: 'POST /auth/sign-in',
    call: (actor, { client: { email, password } }) =>
      actor.post('/auth/sign-in', { email, password }),
    statuses: OPEN(200),
  },
  {
    route: 'POST /auth/reset-password',
    about: 'without the code',
    call: (actor, { client: { email, password } }) =>
      actor.post('/auth/reset-password', { email, code: 'guess', newPassword: password }),
    statuses: OPEN(400),
  },
  {
    route: 'PATCH /me',
    call: actor => actor.patch('/me', { units: 'us' }),
    statuses: { otherwise: 200 },
  },
  {
    route: 'PATCH /me/profile',
    call: actor => actor.patch('/me/profile', { bio: 'Hello' }),
    statuses: STYLISTS_ONLY,
  },
  {
    route: 'POST /quiz',
    call: actor => actor.post('/quiz', { answers: quizAnswers(0) }),
    statuses: { otherwise: 200 },
  },
  {
    route: 'POST /images',
    call: async actor => actor.upload(await drawPhoto()),
    statuses: { otherwise: 201 },
  },
  {
    route: 'POST /looks',
    async call(actor, { client }) {
      const { imageKey } = (await actor.upload(await drawPhoto())).body;
      const look = { id: randomUUID(), imageKey, kind: 'selfie', moodTags: ['cosy'], notes: 'Hi' };
      return actor.post('/looks', { ...look, ownerId: client.id });
    },
    statuses: { ...ownerOnly(201), in_progress: 201 },
  },
  {
    route: 'POST /looks',
    about: "a replay of the client's",
    call: (actor, { look }) => actor.post('/looks', look),
    statuses: { ...ownerOnly(200), in_progress: 200 },
  },
  {
    route: 'PATCH /looks/{id}',
    about: "the client's own",
    call: (actor, { look }) => actor.patch(`/looks/${look.id}`, { notes: 'Mine' }),
    statuses: ownerOnly(200),
  },
  {
    route: 'PATCH /looks/{id}',
    about: "the stylist's",
    call: (actor, { stylistLook }) => actor.patch(`/looks/${stylistLook.id}`, { notes: 'New' }),
    statuses: { ...ownerOnly(200), in_progress: 200 },
  },
  {
    route: 'DELETE /looks/{id}',
    about: 'before it arrives',
    call: (actor, { client }) => actor.delete(`/looks/${randomUUID()}?ownerId=${client.id}`),
    statuses: { ...ownerOnly(204), in_progress: 204 },
  },
  {
    route: 'POST /wears',
    call: (actor, { look }) =>
      actor.post('/wears', { id: randomUUID(), lookId: look.id, wornOn: '2024-02-02' }),
    statuses: ownerOnly(201),
  },
  {
    route: 'DELETE /wears/{id}',
    call: (actor, { wear }) => actor.delete(`/wears/${wear.id}`),
    statuses: ownerOnly(204),
  },
  ...[
    ['/pieces/{name}', '/pieces/coat?'],
    ['/pieces', '/pieces?name=coat&'],
  ].map(([route, path]): Row => ({
    route: `PATCH ${route}`,
    call: (actor, { client }) => actor.patch(`${path}ownerId=${client.id}`, { priceCents: 1 }),
    statuses: { owner: 200, stranger: 404, otherwise: 403 },
  })),
  {
    route: 'DELETE /pieces',
    call: (actor, { client }) => actor.delete(`/pieces?name=coat&ownerId=${client.id}`),
    // A client's call is always about their own lookbook, where only the owner's coat is in use.
    statuses: { owner: 409, stranger: 204, otherwise: 403 },
  },
  {
    route: 'POST /looks/{id}/messages',
    call: (actor, { look }) =>
      actor.post(`/looks/${look.id}/messages`, { id: randomUUID(), text: 'Hello' }),
    statuses: { ...ownerOnly(201), ...each(DISCUSSING, 201) },
  },
  {
    route: 'POST /services/{id}/messages',
    call: (actor, { service }) =>
      actor.post(`/services/${service.id}/messages`, { id: randomUUID(), text: 'Hello' }),
    statuses: {
      ...each(['owner', ...DISCUSSING], 201),
      ...each(['stranger', 'otherStylist'], 404),
      otherwise: 403,
    },
  },
  {
    route: 'POST /threads/{id}/read',
    call: (actor, { message }) =>
      actor.post(`/threads/${message.threadId}/read`, { upTo: message.sentAt }),
    statuses: { owner: 204, ...each(READING, 204), otherwise: 404 },
  },
  {
    route: 'POST /services',
    call: (actor, { stylist }) => actor.post('/services', { stylistId: stylist.id }),
    statuses: { owner: 409, stranger: 201, otherwise: 403 },
  },
];

/** After one of these has succeeded, the scene is built anew. */
export const DESTRUCTIVE_ROWS: Row[] = [
  {
    route: 'DELETE /looks/{id}',
    about: "the client's own",
    call: (actor, { look }) => actor.delete(`/looks/${look.id}`),
    statuses: ownerOnly(204),
  },
  {
    route: 'DELETE /looks/{id}',
    about: "the stylist's",
    call: (actor, { stylistLook }) => actor.delete(`/looks/${stylistLook.id}`),
    statuses: { ...ownerOnly(204), in_progress: 204 },
  },
  step('accept', { requested: 200 }),
  step('decline', { requested: 200, owner: 409 }),
  step('start', { accepted: 200 }),
  step('deliver', { in_progress: 200 }),
  step('close', { delivered: 200, owner: 200 }),
  {
    route: 'POST /me/password',
    call: actor =>
      actor.post('/me/password', {
        currentPassword: actor.password,
        newPassword: 'a new password',
      }),
    statuses: { otherwise: 200 },
  },
  {
    route: 'POST /auth/sign-out',
    call: actor => actor.post('/auth/sign-out'),
    statuses: { otherwise: 204 },
  },
  {
    route: 'PUT /blocks/{userId}',
    call: (actor, { client }) => actor.put(`/blocks/${client.id}`),
    statuses: HAS_MET(204),
  },
  {
    route: 'DELETE /me',
    async call(actor) {
      await actor.post('/me/confirm', { password: actor.password });
      return actor.delete('/me');
    },
    statuses: { otherwise: 204 },
  },
];

import { describe, expect, it } from 'vitest';
import { signUp, signUpStylist } from './support/caller';
import { book, pair, quizAnswers, takeStep } from './support/services';
import { openSocket } from './support/socket';
import { useServer } from './support/use-server';

const server = useServer();
const latestService = async person => (await person.get('/services')).body.services[0];
const linkOf = async client => (await client.get('/me')).body.linkedStylistId;

describe('a service', () => {
  it('goes from request to close, linking the client while it is open', async () => {
    const { client, stylist, service, addStylistLook } = await pair(server, 'requested');
    expect(service).toMatchObject({ priceCents: 15_000, currency: 'USD', looksPromised: 1 });
    expect(await linkOf(client)).toBeNull();
    await takeStep(stylist, service.id, 'accept');
    expect(await linkOf(client)).toBe(stylist.id);
    await takeStep(stylist, service.id, 'start');
    expect(await addStylistLook()).toMatchObject({
      ownerId: client.id,
      authorId: stylist.id,
      authorName: 'Sample Stylist',
      serviceId: service.id,
    });
    expect((await takeStep(stylist, service.id, 'deliver')).deliveredAt).not.toBeNull();
    await takeStep(stylist, service.id, 'close');
    expect(await linkOf(client)).toBeNull();
    expect(await latestService(client)).toMatchObject({
      status: 'closed',
      stylist: { userId: stylist.id },
    });
  });

  it('is delivered only at the promised count, which then freezes', async () => {
    const { client, stylist, service, addStylistLook } = await pair(server, 'in_progress', {
      looksPromised: 2,
    });
    const dropped = await addStylistLook();
    const kept = await addStylistLook();
    await client.addLook();
    await client.delete(`/looks/${dropped.id}`);
    expect(await stylist.post(`/services/${service.id}/deliver`)).toMatchObject({
      status: 409,
      body: { error: { message: 'Add the promised Looks first: 1 of 2 so far.' } },
    });
    await addStylistLook();
    await takeStep(stylist, service.id, 'deliver');
    await client.delete(`/looks/${kept.id}`);
    expect(await latestService(client)).toMatchObject({ status: 'delivered', looksDelivered: 2 });
  });

  it('is the only active one, also under simultaneous requests', async () => {
    const client = await signUp(server);
    const stylists = await Promise.all([1, 2, 3].map(() => signUpStylist(server)));
    const answers = await Promise.all(
      [...stylists, ...stylists].map(({ id }) => client.post('/services', { stylistId: id })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
  });

  it('needs a stylist who exists and is available', async () => {
    const [client, stylist] = await Promise.all([signUp(server), signUpStylist(server)]);
    await stylist.patch('/me/profile', { available: false });
    expect((await client.post('/services', { stylistId: stylist.id })).status).toBe(409);
    expect((await client.post('/services', { stylistId: client.id })).status).toBe(404);
  });

  it('keeps the terms that it was requested on', async () => {
    const { client, stylist } = await pair(server, 'requested');
    await server.context.db
      .updateTable('stylistProfiles')
      .set({ priceCents: 1, looksPromised: 9 })
      .where('userId', '=', stylist.id)
      .execute();
    expect(await latestService(client)).toMatchObject({ priceCents: 15_000, looksPromised: 1 });
  });
});

describe("a stylist's Looks", () => {
  it('need notes, and cannot be loved or archived by the stylist', async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    const draft = await stylist.draftLook({ ownerId: client.id, favourite: false });
    expect((await stylist.post('/looks', draft)).body.error.field).toBe('notes');
    const loved = { ...draft, notes: 'Belt it.', favourite: true };
    expect((await stylist.post('/looks', loved)).status).toBe(403);
    const path = `/looks/${(await addStylistLook()).id}`;
    expect((await stylist.patch(path, { notes: ' ' })).status).toBe(400);
    expect((await stylist.patch(path, { favourite: true })).status).toBe(403);
    expect((await stylist.patch(path, { archived: true })).status).toBe(403);
  });

  it('stay once the client has worn or loved them', async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    const [worn, loved] = [await addStylistLook(), await addStylistLook()];
    await client.logWear(worn.id, '2020-01-01');
    await client.patch(`/looks/${loved.id}`, { favourite: true });
    for (const { id } of [worn, loved]) {
      expect((await stylist.delete(`/looks/${id}`)).status).toBe(403);
    }
  });

  it('cannot be changed from a later service', async () => {
    const { client, stylist, service, addStylistLook } = await pair(server, 'in_progress');
    const look = await addStylistLook();
    await takeStep(client, service.id, 'close');
    await book(client, stylist, 'in_progress');
    expect((await stylist.patch(`/looks/${look.id}`, { notes: 'New' })).status).toBe(403);
  });

  it("carry the stylist's new name to the client's next sync", async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    await addStylistLook();
    const { cursor } = (await client.get('/sync')).body;
    await stylist.patch('/me', { displayName: 'Sample Studio' });
    const { looks } = (await client.get(`/sync?cursor=${cursor}`)).body;
    expect(looks).toMatchObject([{ authorName: 'Sample Studio' }]);
  });
});

describe('deadlines', () => {
  it('decline a request after 7 days, before any job has run', async () => {
    server.clock.set('2030-01-01T00:00:00.000Z');
    const { client, stylist, service } = await pair(server, 'requested');
    server.clock.advance({ days: 7, ms: -1 });
    expect((await latestService(client)).status).toBe('requested');
    server.clock.advance({ ms: 1 });
    expect(await latestService(client)).toMatchObject({
      status: 'declined',
      endedAt: '2030-01-08T00:00:00.000Z',
    });
    expect((await stylist.post(`/services/${service.id}/accept`)).status).toBe(409);
    expect((await client.post('/services', { stylistId: stylist.id })).status).toBe(201);
  });

  it('close 30 days after delivery and end reading 30 days later', async () => {
    server.clock.set('2031-01-01T00:00:00.000Z');
    const { client, stylist, service, addStylistLook } = await pair(server, 'in_progress');
    const sync = () => stylist.get(`/sync?ownerId=${client.id}`);
    await addStylistLook();
    expect((await sync()).body.accessEndsAt).toBeNull();
    await takeStep(stylist, service.id, 'deliver');
    server.clock.advance({ days: 30, ms: -1 });
    expect(await linkOf(client)).toBe(stylist.id);
    server.clock.advance({ ms: 1 });
    expect(await linkOf(client)).toBeNull();
    server.clock.advance({ days: 30, ms: -1 });
    await server.runJobs();
    expect((await sync()).body.accessEndsAt).toBe('2031-03-02T00:00:00.000Z');
    server.clock.advance({ ms: 1 });
    expect((await sync()).status).toBe(404);
  });

  it('are recorded and announced once by the job', async () => {
    const { client, service } = await pair(server, 'requested');
    const socket = await openSocket(server, client.token);
    server.clock.advance({ days: 8 });
    await server.runJobs();
    expect(await socket.drain()).toContainEqual({ type: 'services_changed' });
    await server.runJobs();
    expect(await socket.drain()).toEqual([]);
    const stored = server.context.db.selectFrom('services').select('status');
    expect(await stored.where('id', '=', service.id).execute()).toEqual([{ status: 'declined' }]);
  });
});

describe('the client list', () => {
  const clientsOf = async stylist => (await stylist.get('/clients')).body.clients;

  it('shows the name and quiz answers of a request, and nothing of the lookbook', async () => {
    const { client, stylist, service } = await pair(server, 'requested');
    await client.post('/quiz', { answers: quizAnswers(0) });
    server.clock.advance({ days: 1 });
    await client.addLook();
    expect((await stylist.get(`/clients/${client.id}`)).body).toEqual({
      clientId: client.id,
      displayName: 'Sample Client',
      service,
      lastActivityAt: service.createdAt,
      earlierService: null,
      unreadThreads: 0,
      looksWorn: 0,
      looksToFollowUp: 0,
      latestOutfit: null,
      news: [],
      quizAnswers: quizAnswers(0),
    });
  });

  it('follows wears and unread messages', async () => {
    const { client, stylist } = await pair(server, 'accepted');
    const look = await client.addLook();
    await client.post(`/looks/${look.id}/messages`, { id: look.id, text: 'Hello' });
    server.clock.advance({ days: 1 });
    const wear = await client.logWear(look.id, '2020-01-01');
    expect(await clientsOf(stylist)).toMatchObject([
      { lastActivityAt: wear.createdAt, unreadThreads: 1 },
    ]);
  });

  it('lists a returning client once, who stays readable through the closed service', async () => {
    const { client, stylist, service } = await pair(server, 'accepted');
    await takeStep(client, service.id, 'close');
    server.clock.advance({ days: 1 });
    const again = await book(client, stylist, 'requested');
    expect(await clientsOf(stylist)).toMatchObject([{ service: { id: again.id } }]);
    expect((await stylist.get(`/looks?ownerId=${client.id}`)).status).toBe(200);
    await takeStep(client, again.id, 'decline');
    expect(await clientsOf(stylist)).toMatchObject([{ service: { id: service.id } }]);
    server.clock.advance({ days: 29 });
    expect(await clientsOf(stylist)).toEqual([]);
  });
});

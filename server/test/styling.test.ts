import { randomUUID } from 'node:crypto';
import { addDays } from '@lookbook/core/dates';
import { describe, expect, it } from 'vitest';
import { signUp, signUpStylist, succeeded } from './support/caller';
import { book, pair, takeStep } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();
const ago = days => addDays(server.clock.today(), -days);
const rowOf = async stylist => succeeded(await stylist.get('/clients')).clients[0];
const threadsOf = async person => succeeded(await person.get('/threads')).threads;
const say = (person, { id }) =>
  person.post(`/services/${id}/messages`, { id: randomUUID(), text: 'Hello' });

describe('a request', () => {
  async function request(fields) {
    const terms = { priceCents: 9950, currency: 'EUR', looksPromised: 2 };
    const [client, stylist] = await Promise.all([signUp(server), signUpStylist(server, terms)]);
    const answer = await client.post('/services', { stylistId: stylist.id, ...terms, ...fields });
    return { client, stylist, answer, service: answer.body };
  }

  it.each([{ priceCents: 9900 }, { currency: 'USD' }, { looksPromised: 3 }])(
    'is refused if the client saw %o',
    async shown => {
      const { client, answer } = await request(shown);
      expect(answer).toMatchObject({ status: 409, body: { error: { code: 'terms_changed' } } });
      expect(succeeded(await client.get('/services')).services).toEqual([]);
    },
  );

  it("shows its note, which opens the service's thread once accepted", async () => {
    const { client, stylist, service } = await request({ note: 'A wedding in May' });
    expect((await rowOf(stylist)).service.note).toBe('A wedding in May');
    await takeStep(stylist, service.id, 'accept');
    const [thread] = await threadsOf(stylist);
    expect(thread).toMatchObject({
      lookId: null,
      serviceId: service.id,
      unread: true,
      readOnly: false,
      lastMessage: { senderId: client.id, text: 'A wedding in May' },
    });
    expect(succeeded(await say(stylist, service)).threadId).toBe(thread.id);

    await takeStep(client, service.id, 'close');
    const next = await book(client, stylist, 'accepted');
    expect((await say(client, service)).status).toBe(403);
    succeeded(await say(client, next));
    expect(await threadsOf(client)).toMatchObject([{ readOnly: false }, { readOnly: true }]);
  });

  it('leaves no note with a stylist who declined', async () => {
    const { stylist, service } = await request({ note: 'My sizes' });
    await takeStep(stylist, service.id, 'decline');
    expect(JSON.stringify(succeeded(await stylist.get('/services')))).not.toContain('My sizes');
  });
});

describe('wear in the client list', () => {
  it("counts worn Looks, and tells of them with the day's photo", async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    const [worn, loved] = [await addStylistLook(), await addStylistLook(), await addStylistLook()];
    const own = await client.addLook();
    const imageKey = await client.newImageKey();
    const photo = { id: randomUUID(), imageKey, takenOn: ago(2) };
    succeeded(await client.post(`/looks/${worn.id}/photos`, photo));
    const wear = { id: randomUUID(), lookId: worn.id, wornOn: ago(2), note: 'Private' };
    succeeded(await client.post('/wears', wear));
    await client.logWear(own.id, ago(1));
    succeeded(await client.patch(`/looks/${loved.id}`, { favourite: true }));

    const row = await rowOf(stylist);
    expect(row).toMatchObject({
      looksWorn: 1,
      latestOutfit: { lookId: own.id, wornOn: ago(1), imageKey: own.imageKey },
      news: [
        { lookId: loved.id, loved: true, wornOn: null, imageKey: loved.imageKey },
        { lookId: worn.id, loved: false, wornOn: ago(2), imageKey },
      ],
    });
    expect(JSON.stringify(row)).not.toContain('Private');
  });

  it('follows up a Look that is unworn after 14 days, while it is in season', async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    for (const tag of ['cold', 'hot']) await addStylistLook({ weatherTags: [tag] });
    server.clock.advance({ days: 13 });
    expect((await rowOf(stylist)).looksToFollowUp).toBe(0);
    server.clock.advance({ days: 1 });
    expect((await rowOf(stylist)).looksToFollowUp).toBe(2);
    const coat = await client.addLook({ weatherTags: ['cold'] });
    for (const days of [1, 2, 3, 4, 5]) await client.logWear(coat.id, ago(days));
    expect((await rowOf(stylist)).looksToFollowUp).toBe(1);
  });

  it('follows up a Look again once its rest is over', async () => {
    const { client, stylist, addStylistLook } = await pair(server, 'in_progress');
    const look = await addStylistLook();
    succeeded(await client.patch(`/looks/${look.id}`, { restsUntil: ago(-20) }));
    server.clock.advance({ days: 19 });
    expect((await rowOf(stylist)).looksToFollowUp).toBe(0);
    server.clock.advance({ days: 1 });
    expect((await rowOf(stylist)).looksToFollowUp).toBe(1);
  });

  it("shows a former client's wear beside a new request only while access lasts", async () => {
    const { client, stylist, service, addStylistLook } = await pair(server, 'in_progress');
    const look = await addStylistLook();
    await takeStep(client, service.id, 'close');
    server.clock.advance({ days: 29 });
    await client.logWear(look.id, ago(0));
    await book(client, stylist, 'requested');
    expect(await rowOf(stylist)).toMatchObject({
      earlierService: { id: service.id },
      news: [{ lookId: look.id }],
    });
    server.clock.advance({ days: 1 });
    expect(await rowOf(stylist)).toMatchObject({
      earlierService: null,
      latestOutfit: null,
      news: [],
    });
  });
});

import { randomUUID } from 'node:crypto';
import { contentOf } from '@lookbook/core/looks/changes';
import { keepBothNotes } from '@lookbook/core/looks/merge';
import { expect } from 'vitest';
import { succeeded } from '../../../../server/test/support/caller';
import { pair } from '../../../../server/test/support/services';
import { expectIntentsMet } from './model';
import { Phone } from './phone';
import { actsOn } from './user';
import { Wire } from './wire';

const MISHAPS = {
  sync: phone => void Promise.all([phone.sync(), phone.replica.syncChats()]),
  fault: ({ network }, { call, fault }) => network.once(call, fault),
  repeatAll: ({ network }) => (network.repeatsAll = true),
  toggleOffline: ({ network }) => (network.offline = !network.offline),
  deliverLate: ({ network }) => network.deliverLate(),
  kill: (phone, { afterOperations }) => phone.killAt(() => afterOperations-- === 0),
};

/** What may be refused, and is then given up: each asks about something that another user did. */
const FAIR_REFUSALS =
  /piece could not be found|only photo|Look has been deleted|photo has been removed|at most 12 pieces/;

const MADE_BY = {
  'That Look could not be found.': 'split',
  'That photo could not be found.': 'addPhoto',
};

/** Three phones of one client, whose every call and id follows from the steps. */
class Household {
  wire = new Wire();
  intents = [];
  step = 0;
  tokens = 0;

  constructor(server, { client, stylist }, edit) {
    Object.assign(this, { server, client, stylistId: stylist.id, edit });
    const idPrefix = randomUUID().slice(0, 24);
    let ids = 0;
    this.phones = [0, 1, 2].map(name => {
      const phone = new Phone(server.url, client);
      phone.disk.newId = () => idPrefix + String(++ids).padStart(12, '0');
      phone.disk.clock = () => Date.UTC(2026, 2, 3) + this.step * 10;
      this.wire.join(phone, name);
      return phone;
    });
  }

  async start(phone) {
    await phone.start();
    await phone.replica.openChats([this.client.id]);
  }

  async mean(phone, facts, act) {
    const intent = { ...facts, phone, step: this.step, holds: false, writeIds: [] };
    this.intents.push(intent);
    const before = new Set(phone.writes);
    await act();
    // A Look or photo that waits is changed where it stands, so that write is this intent's too.
    const writes = phone.writes.filter(write => !before.has(write));
    const { wearId } = writes.find(write => write.type === 'addWear') ?? {};
    return Object.assign(intent, {
      holds: !phone.life.dead,
      wearId,
      writeIds: writes.map(({ id }) => id),
    });
  }

  async take({ device, action, calls, ...given }) {
    const phone = this.phones[device];
    const unlessKilled = error => {
      if (!phone.life.dead) throw error;
    };
    this.step++;
    this.server.clock.advance({ ms: 60_000 });
    while (phone.life?.dead ?? true) await this.start(phone).catch(unlessKilled);
    const token = prefix => `${prefix}${++this.tokens}`;
    const means = { ...this, token, mean: (...act) => this.mean(phone, ...act) };
    const act = async () =>
      MISHAPS[action] ? MISHAPS[action](phone, given) : actsOn(phone, given, means)[action]?.();
    await act().catch(unlessKilled);
    await this.wire.pass(calls);
    for (const intent of this.intents.filter(({ holds, phone: { life } }) => holds && !life.dead)) {
      const waits = intent.phone.writes.some(({ id }) => intent.writeIds.includes(id));
      if (!waits && intent.writeIds.length > 0) intent.settledAt ??= this.step;
    }
  }

  async sync(phone) {
    MISHAPS.sync(phone);
    await this.wire.pass();
    expect(phone.state.failure).toBeNull();
  }

  /** Answers a question as a user would: keeps both notes, and gives the rest up. */
  async answer(phone, write) {
    const { kind, message, theirNotes } = write.problem;
    if (kind === 'notesChanged') {
      const both = keepBothNotes(theirNotes, write.changes.notes, write.baseNotes);
      return phone.editor.chooseNotes(write.id, both);
    }
    // What was to be made by a split or an addition that was given up does not exist.
    const maker = MADE_BY[message];
    const wasGivenUp = this.intents.some(intent => intent.kinds.includes(maker) && !intent.holds);
    if (wasGivenUp) expect(kind).toBe('refused');
    else if (kind === 'refused') expect(message).toMatch(FAIR_REFUSALS);
    else expect(['lookDeleted', 'newPhotos']).toContain(kind);
    const before = phone.writes.map(({ id }) => id);
    await phone.editor.discard(write);
    const givenUp = before.filter(id => !phone.writes.some(each => each.id === id));
    // A second deletion takes the place of one that was waiting for an answer.
    const isSameDeletion = intent =>
      write.type === 'deleteLook' &&
      intent.kinds.includes('deleteLook') &&
      intent.phone === phone &&
      intent.lookId === write.lookId;
    for (const intent of this.intents) {
      if (intent.writeIds.some(id => givenUp.includes(id)) || isSameDeletion(intent))
        intent.holds = false;
    }
  }

  /** Mends the network, settles every question, and lets every stray call land. */
  async settle() {
    for (const phone of this.phones) {
      Object.assign(phone.network, { offline: false, planned: [] });
      phone.disk.onOperation = () => {};
      phone.kill();
      await this.start(phone);
      await this.sync(phone);
      for (; phone.writes.length > 0; await this.sync(phone)) {
        await this.answer(
          phone,
          phone.writes.find(write => write.problem),
        );
      }
    }
    for (const phone of this.phones) await phone.network.deliverLate();
    for (const phone of this.phones) await this.sync(phone);
  }
}

const shown = ({ lookbook, chat }) => ({
  looks: lookbook.looks,
  prices: lookbook.prices,
  threads: chat.threads,
  messages: [...chat.messages.values()].flat(),
});

async function expectServerToMatch(client, { looks, messages }) {
  const all = succeeded(await client.get('/sync'));
  const idsOf = (records, lookId) =>
    records
      .filter(each => each.lookId === lookId)
      .map(({ id }) => id)
      .sort();
  const comparable = (look, imageKey, wears, photos) => [
    [look.id, imageKey, look.wearCount, look.lastWornAt, contentOf(look)],
    [idsOf(wears, look.id), idsOf(photos, look.id)],
  ];
  const byId = (a, b) => a.id.localeCompare(b.id);
  expect(
    looks.toSorted(byId).map(look => {
      const photos = look.photos.map(photo => ({ ...photo, lookId: look.id }));
      return comparable(look, look.photo.imageKey, look.wears, photos);
    }),
  ).toEqual(
    all.looks.sort(byId).map(look => comparable(look, look.imageKey, all.wears, all.photos)),
  );
  expect(messages.toSorted(byId)).toEqual(all.messages.sort(byId));
  for (const { imageKey } of all.photos)
    succeeded(await client.get(`/images/${imageKey}?size=thumb`));
}

const editByIntent = (phone, look, changes) => phone.edit(look.id, changes);

/** Plays one history and checks where it ends. Resolves with the calls that were made. */
export async function playHistory(server, steps, edit = editByIntent) {
  const home = new Household(server, await pair(server, 'accepted'), edit);
  const opening = (device, action) => ({ device, action, look: 0, pick: 0, calls: 50 });
  const openings = ['addLook', 'addLook'].map(action => opening(0, action));
  try {
    for (const step of [...openings, opening(1, 'sync'), opening(2, 'sync'), ...steps])
      await home.take(step);
    await home.settle();
    const [end, ...others] = home.phones.map(shown);
    expect(others).toEqual([end, end]);
    await expectServerToMatch(home.client, end);

    const tombstones = server.context.db.selectFrom('tombstones').selectAll();
    const merges = await tombstones
      .where('ownerId', '=', home.client.id)
      .where('kind', '=', 'look')
      .execute();
    const homeOf = id => {
      const next = merges.find(merge => merge.id === id)?.mergedInto;
      return next ? homeOf(next) : id;
    };
    expectIntentsMet(home.intents, { ...end, homeOf });
    return home.wire.trace;
  } finally {
    for (const phone of home.phones) if (phone.life) phone.kill();
  }
}

import { contentOf } from '@lookbook/core/looks/changes';
import { compareLooks } from '@lookbook/core/looks/order';
import fc from 'fast-check';
import { expect } from 'vitest';
import { signUp } from '../../../../server/test/support/caller';
import { expectPhotoOnServer, serverLooks, serverWears } from './account';
import { Phone } from './phone';

const DAYS = ['2026-03-01', '2026-03-02', '2026-03-03'];
const PIECES = ['blazer', 'Blazer', 'jeans', 'scarf'];
const FAULTS = ['dropped', 'answerLost', 'delayed', 'repeated', 'portal', 'serverError'];

const changes = fc.oneof(
  fc.record({ favourite: fc.boolean() }),
  fc.record({ archived: fc.boolean() }),
  fc.record({ moodTags: fc.subarray(['cosy', 'playful']) }),
  fc.record({ notes: fc.constantFrom('', 'belt', 'cuffs', 'tuck 👕') }),
  fc.record({ pieces: fc.subarray(PIECES) }),
);
const step = (weight, action, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    action: fc.constant(action),
    // Most steps meet on one phone and one Look, where order matters.
    device: fc.constantFrom(0, 0, 0, 1, 1, 2),
    look: fc.constantFrom(0, 0, 0, 1, 2, 3),
    ...fields,
  }),
});
const day = fc.constantFrom(...DAYS);
const piece = fc.constantFrom(...PIECES);

export const histories = fc.array(
  fc.oneof(
    step(3, 'add'),
    step(6, 'wear', { day }),
    step(3, 'unwear', { day }),
    step(4, 'edit', { changes }),
    step(4, 'toggleFavourite'),
    step(1, 'replacePhoto'),
    step(1, 'remove'),
    step(1, 'rename', { piece, name: piece }),
    step(1, 'price', { piece, priceCents: fc.option(fc.nat(9999)) }),
    step(6, 'sync'),
    step(5, 'fault', {
      fault: fc.constantFrom(...FAULTS),
      call: fc.constantFrom('', 'POST', 'PATCH', 'DELETE'),
    }),
    step(2, 'repeatAll'),
    step(2, 'toggleOffline'),
    step(2, 'deliverLate'),
    step(2, 'kill', { afterOperations: fc.nat(8) }),
  ),
  { minLength: 15, maxLength: 45, size: 'max' },
);

/** What the user asked for. An intent is `confirmed` once the app has said that it is stored. */
class Intents {
  bySubject = new Map();

  async record(subject, phone, value, edit) {
    const intent = { phone, value, confirmed: false };
    this.bySubject.set(subject, [...this.of(subject), intent]);
    await edit;
    intent.confirmed = true;
  }

  of(subject) {
    return this.bySubject.get(subject) ?? [];
  }

  /** The intent that must hold in the end, where the order of arrival cannot matter. */
  decisive(subject) {
    const intents = this.of(subject);
    const last = intents.at(-1);
    const agree = field => intents.every(intent => intent[field] === last[field]);
    return intents.every(intent => intent.confirmed) && (agree('phone') || agree('value'))
      ? last
      : undefined;
  }
}

async function act(phone, { action, look: lookIndex, ...given }, intents) {
  const looks = [...phone.lookbook.looks].sort(compareLooks.newest).reverse();
  const { id, wears, favourite } = looks[lookIndex % looks.length] ?? {};
  const { editor, network, user } = phone;
  if (action === 'add') {
    const draft = phone.draft({ pieces: ['blazer'] });
    await intents.record(`added ${draft.id}`, phone, true, editor.addLooks(user.id, [draft]));
  }
  if (action === 'sync') await phone.sync();
  if (action === 'fault') network.once(given.call, given.fault);
  if (action === 'repeatAll') network.repeatsAll = true;
  if (action === 'toggleOffline') network.offline = !network.offline;
  if (action === 'deliverLate') await network.deliverLate();
  if (action === 'kill') phone.killAt(() => given.afterOperations-- === 0);
  if (action === 'rename') await editor.editPiece(given.piece, { name: given.name });
  if (action === 'price') {
    const currency = given.priceCents === null ? null : 'EUR';
    await editor.editPiece(given.piece, { priceCents: given.priceCents, currency });
  }
  if (!id) return;

  const worn = wears.some(wear => wear.wornOn === given.day);
  if (action === 'wear' && !worn) {
    await intents.record(`${id} ${given.day}`, phone, true, editor.logWear(id, given.day));
  }
  if (action === 'unwear' && worn) {
    await intents.record(`${id} ${given.day}`, phone, false, editor.removeWear(id, given.day));
  }
  if (action === 'edit' || action === 'toggleFavourite') {
    const edit = given.changes ?? { favourite: !favourite };
    const [[field, value]] = Object.entries(edit);
    await intents.record(`${id} ${field}`, phone, value, phone.edit(id, edit));
  }
  if (action === 'replacePhoto') {
    await editor.editLooks(user.id, [
      { lookId: id, changes: {}, photoUri: phone.draft().photoUri },
    ]);
  }
  if (action === 'remove') await intents.record(`deleted ${id}`, phone, true, phone.deleteLook(id));
}

/** Mends the network, lets every stray call land, and answers each question as a user would. */
async function settle(phones) {
  for (const phone of phones) {
    Object.assign(phone.network, { offline: false, planned: [] });
    phone.disk.onOperation = () => {};
    await phone.restart();
    await phone.sync();
    for (let write; (write = phone.writes[0]); await phone.sync()) {
      expect(phone.state.failure).toBeNull();
      // Nothing else may be refused: a piece is only missing when no Look names it any more.
      if (write.type !== 'editPiece')
        expect(['notesChanged', 'lookDeleted']).toContain(write.problem.kind);
      if (write.problem.kind === 'notesChanged')
        await phone.editor.chooseNotes(write.id, write.changes.notes);
      else await phone.editor.discard(write.id);
    }
  }
  await Promise.all(phones.map(phone => phone.network.idle()));
  for (const phone of phones) await phone.network.deliverLate();
  for (const phone of phones) await phone.sync();
}

const comparable = (look, wears) => ({
  ...contentOf(look),
  id: look.id,
  imageKey: look.imageKey ?? look.photo.imageKey,
  wearCount: look.wearCount,
  lastWornAt: look.lastWornAt,
  wears: wears.map(({ id, wornOn }) => ({ id, wornOn })),
});

async function expectAllEqual(person, phones, intents) {
  const wears = await serverWears(person);
  const looks = (await serverLooks(person)).map(look =>
    comparable(
      look,
      wears.filter(wear => wear.lookId === look.id),
    ),
  );
  for (const phone of phones) {
    expect(phone.lookbook.looks.map(look => comparable(look, look.wears))).toEqual(looks);
    expect(phone.lookbook.prices).toEqual(phones[0].lookbook.prices);
  }

  for (const subject of intents.bySubject.keys()) {
    const [kind, id] = subject.split(' ');
    const exists = looks.some(look => look.id === id);
    const confirmed = intents.of(subject).some(intent => intent.confirmed);
    if (kind === 'deleted' && confirmed) expect(exists, subject).toBe(false);
    if (kind === 'added' && confirmed && !intents.of(`deleted ${id}`).length)
      expect(exists, subject).toBe(true);
  }
  for (const look of looks) {
    const days = look.wears.map(wear => wear.wornOn);
    expect(days).toEqual([...new Set(days)].sort().reverse());
    expect([look.wearCount, look.lastWornAt]).toEqual([days.length, days[0] ?? null]);
    expect(intents.of(`added ${look.id}`)).toHaveLength(1);
    await expectPhotoOnServer(person, look.id);
    for (const date of DAYS) {
      const subject = `${look.id} ${date}`;
      const intent = intents.of(subject).length ? intents.decisive(subject) : { value: false };
      if (intent) expect(days.includes(date), subject).toBe(intent.value);
    }
    for (const field of ['favourite', 'archived', 'moodTags', 'notes']) {
      const intent = intents.decisive(`${look.id} ${field}`);
      if (intent) expect(look[field], `${look.id} ${field}`).toEqual(intent.value);
    }
  }
}

/** Plays one history on three phones of a new account, and checks where it ends. */
export async function playHistory(server, steps) {
  const person = await signUp(server);
  const phones = await Promise.all([0, 1, 2].map(() => new Phone(server.url, person).start()));
  const intents = new Intents();
  try {
    await act(phones[0], { action: 'add' }, intents);
    for (const phone of phones) await phone.sync();
    for (const { device, ...action } of steps) {
      const phone = phones[device];
      const unlessKilled = error => {
        if (!phone.life.dead) throw error;
      };
      while (phone.life.dead) await phone.start().catch(unlessKilled);
      await act(phone, action, intents).catch(unlessKilled);
    }
    await settle(phones);
    await expectAllEqual(person, phones, intents);
  } finally {
    for (const phone of phones) phone.kill();
  }
}

import { expect, onTestFinished } from 'vitest';
import { signUp, succeeded } from '../../../../server/test/support/caller';
import { Phone } from './phone';

/** A started phone that has synced once, and is switched off when the test ends. */
export async function phoneOf(server, person) {
  const phone = await new Phone(server.url, person).start();
  onTestFinished(() => phone.kill());
  await phone.sync();
  return phone;
}

/** A client with two phones, both of which hold one Look. */
export async function clientWithPhones(server) {
  const person = await signUp(server);
  const { id: lookId } = await person.addLook({ notes: 'Roll the sleeves' });
  return {
    person,
    lookId,
    phone: await phoneOf(server, person),
    other: await phoneOf(server, person),
  };
}

export const serverLooks = async person => succeeded(await person.get('/looks?archived=all')).looks;
export const serverWears = async person => succeeded(await person.get('/wears')).wears;
export const serverLook = async (person, id) =>
  (await serverLooks(person)).find(look => look.id === id);

export async function expectPhotoOnServer(person, lookId) {
  const { imageKey } = await serverLook(person, lookId);
  expect((await person.get(`/images/${imageKey}`)).status).toBe(200);
}

/** Makes edits with no connection, and comes back online without syncing yet. */
export async function whileOffline(phone, work) {
  phone.network.offline = true;
  const result = await work();
  await phone.sync();
  phone.network.offline = false;
  return result;
}

import { randomUUID } from 'node:crypto';
import { issueResetCode } from '../../src/accounts/passwords';
import type { Context } from '../../src/context';
import { TABLE_NAMES } from '../../src/database/tables';
import { importForecasts } from '../../src/forecast/import';
import { blobName, IMAGE_SIZES } from '../../src/images/store';
import { CELL_BYTES, CELLS } from '../../src/recognition/matching/signature';
import { catchUp, saveReading } from '../../src/recognition/queue';
import { createInvite } from '../../src/stylists/invites';
import { signUp, signUpStylist, succeeded } from './caller';
import type { TestServer } from './server';
import { pair, takeQuiz } from './services';

export const AWKWARD_NOTES = 'Line one\nline\u2028two "👗" \\ שלום';
export const FORECAST = {
  date: '2030-05-17',
  lat: 51.5,
  lon: -0.1,
  tempMax: 9.25,
  tempMin: 3,
  conditions: 'rain',
};

/** The readings are made up, which spares each of these tests a reader's process. */
async function fillRecognition(context: Context, client, look) {
  const photo = { id: randomUUID(), imageKey: await client.newImageKey() };
  succeeded(await client.post(`/looks/${look.id}/photos`, photo));
  const keys = [look.imageKey, photo.imageKey];
  succeeded(await client.post('/duplicates/not-the-same', { pairs: [keys] }));
  await catchUp(context);
  const cells = new Uint8Array(CELLS * CELL_BYTES).fill(255);
  const regions = { torso: null, legs: null, feet: null, body: null };
  for (const key of keys)
    await saveReading(context, key, { hasPerson: false, cells, regions, mask: null });
}

/** Puts something in every table that a backup covers. */
export async function fillEveryTable(server: TestServer) {
  const { context } = server;
  const { client, stylist } = await pair(server, 'in_progress');
  const look = await client.addLook({ notes: AWKWARD_NOTES, pieces: ['scarf'] });
  await client.logWear(look.id, '2024-02-29');
  await client.post('/wears', {
    id: randomUUID(),
    lookId: look.id,
    wornOn: '2024-02-29',
    note: 'Leap day',
  });
  succeeded(await client.post('/plans', { id: randomUUID(), lookId: look.id, date: '2099-01-01' }));
  succeeded(await client.delete(`/wears/${randomUUID()}`));
  succeeded(await client.patch('/pieces/scarf', { priceCents: 2_000_000_000, currency: 'EUR' }));
  succeeded(await stylist.post(`/looks/${look.id}/messages`, { id: randomUUID(), text: '007' }));
  const [other, leaver] = [await signUpStylist(server), await signUp(server)];
  succeeded(await client.post('/reports', { id: randomUUID(), userId: other.id, reason: 'Spam' }));
  succeeded(await client.put(`/blocks/${other.id}`));
  await context.db
    .insertInto('platformIdentities')
    .values({ provider: 'apple', subject: 'leaver', userId: leaver.id, refreshToken: 'sample' })
    .execute();
  succeeded(await leaver.delete('/me'));
  await fillRecognition(context, client, look);
  await takeQuiz(client);
  await issueResetCode(context, client.email);
  await createInvite(context, { priceCents: 0, currency: 'JPY', looksPromised: 3 });
  await importForecasts(context, JSON.stringify([FORECAST]));
  await context.db
    .insertInto('platformIdentities')
    .values({ provider: 'apple', subject: 'sample', userId: client.id, refreshToken: null })
    .execute();
  return { client, stylist, look };
}

/** What a restore leaves of these contents: nobody is signed in, and no reset code works. */
export const signedOut = contents => ({ ...contents, sessions: [], resetCodes: [] });

/** Every row and image, in a form that is equal for equal data on any storage. */
export async function contentsOf({ context }: { context: Context }) {
  const contents: Record<string, unknown[]> = { files: [] };
  for (const table of TABLE_NAMES.filter(
    name => !['installation', 'runningBackups'].includes(name),
  )) {
    const rows = await context.db.selectFrom(table).selectAll().execute();
    contents[table] = rows.map(row => JSON.stringify(row)).sort();
  }
  for (const { key } of await context.db
    .selectFrom('images')
    .select('key')
    .orderBy('key')
    .execute()) {
    for (const size of IMAGE_SIZES)
      contents.files.push(await context.blobs.get(blobName(key, size)));
  }
  return contents;
}

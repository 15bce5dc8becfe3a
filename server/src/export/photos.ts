// The photos that an account's records name, and which of them the server's storage has lost.
import { setImmediate as letOthersIn } from 'node:timers/promises';
import * as z from 'zod';
import type { Account } from '../accounts/sessions';
import { type Context, reading } from '../context';
import { absentImages } from '../images/absent';
import type { SyncedType } from '../sync/synced-type';
import { SYNCED_TYPES } from '../sync/types';
import { photoPath } from './formats';
import { accountRecord } from './queries';
import type { ZipWriter } from './zip-writer';

const RECORDS_A_TURN = 500;

const canHoldPhotos = ({ record: { schema } }: SyncedType) =>
  schema instanceof z.ZodObject && 'imageKey' in schema.shape;

export function notePhotoOf(record: object, keys: Set<string>): void {
  if ('imageKey' in record && typeof record.imageKey === 'string') keys.add(record.imageKey);
}

/** For the answer's headers, which leave before the archive has come to its photos. */
export async function countLostPhotos(context: Context, account: Account): Promise<number> {
  const scope = reading(context);
  const keys = new Set<string>();
  const { stylistProfile } = await accountRecord(scope, account);
  if (stylistProfile?.photoKey) keys.add(stylistProfile.photoKey);
  let read = 0;
  for (const { exported } of SYNCED_TYPES.filter(canHoldPhotos)) {
    for await (const record of exported.records(scope, account)) {
      notePhotoOf(record, keys);
      if (++read % RECORDS_A_TURN === 0) await letOthersIn();
    }
  }
  return (await absentImages(context.blobs, keys)).length;
}

/** A photo also has no file if it was deleted while the archive was being read. */
export async function isLost({ db }: Context, key: string): Promise<boolean> {
  const image = db.selectFrom('images').select('state').where('key', '=', key);
  const { state = 'discarded' } = (await image.executeTakeFirst()) ?? {};
  return state !== 'discarded';
}

/** Tells the archive's owner and the operator. */
export async function reportLostPhotos({ log }: Context, zip: ZipWriter, keys: string[]) {
  if (keys.length === 0) return;
  const lost = `${keys.length}, such as ${keys[0]}`;
  log.error(new Error(`An export lacks images that are missing from storage: ${lost}.`));
  await zip.addText('missing-photos.txt', [
    'The server has lost these photos. Its operator may have them in a backup.\n\n',
    ...keys.map(key => `${photoPath(key)}\n`),
  ]);
}

import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

export const newEpoch = (): string => randomBytes(8).toString('hex');

/** Names this line of the data's history. A restore starts a new one. */
export async function currentEpoch(db: Db): Promise<string> {
  const { epoch } = await db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow();
  return epoch;
}

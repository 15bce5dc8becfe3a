import type { Kysely } from 'kysely';
import { primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('runningBackups')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('expiresAt', 'text', required)
    .execute();
}

import type { Kysely } from 'kysely';

/** No query uses it, and every photo that is attached or erased has to write to it. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.dropIndex('images_holderId_state_key').execute();
}

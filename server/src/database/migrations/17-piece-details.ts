import { type Kysely, sql } from 'kysely';

const COLUMNS = {
  category: 'text',
  photoId: 'uuid',
  imageKey: 'uuid',
  crop: 'text',
  standalone: 'integer',
  sharedPosition: 'integer',
} as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [name, type] of Object.entries(COLUMNS)) {
    await db.schema.alterTable('pieces').addColumn(name, type).execute();
  }
  await sql`update pieces set "sharedPosition" = "position" where "renamedTo" is not null`.execute(
    db,
  );
}

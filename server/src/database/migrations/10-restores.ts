import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const installation = db.schema.alterTable('installation');
  await installation.addColumn('id', 'text', column => column.notNull().defaultTo('')).execute();
  await installation.addColumn('restoredFrom', 'text').execute();
  // Earlier backups hold only the epoch, so this lets them be recognised as this installation's.
  await sql`update installation set id = epoch`.execute(db);

  await db.schema.alterTable('users').addColumn('passwordChangedAt', 'text').execute();
}

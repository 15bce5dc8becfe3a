import { tidyEmail } from '@lookbook/core/email';
import { type Kysely, sql } from 'kysely';
import { addIndex, primaryKey, required } from '../columns';

/** An odd spelling stays only where the tidy one is another account's. */
async function tidyEmails(db: Kysely<unknown>): Promise<void> {
  const stored = sql<{ email: string }>`
    select email from users where email is not null order by "createdAt"`;
  for (const { email } of (await stored.execute(db)).rows) {
    const tidy = tidyEmail(email);
    if (tidy === email || !/.@./.test(tidy)) continue;
    await sql`
      update users set email = ${tidy}
      where email = ${email} and not exists (select 1 from users where email = ${tidy})`.execute(
      db,
    );
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const addText = (table: string, name: string, otherwise: string) =>
    db.schema
      .alterTable(table)
      .addColumn(name, 'text', column => column.notNull().defaultTo(otherwise))
      .execute();

  await addText('sessions', 'lastUsedAt', '');
  await addText('sessions', 'confirmedAt', '');
  // Their last use is unknown, and an upgrade must sign nobody out.
  await sql`
    update sessions
    set "lastUsedAt" = ${new Date().toISOString()}, "confirmedAt" = "createdAt"`.execute(db);
  await addText('invites', 'role', 'stylist');
  await db.schema.alterTable('images').addColumn('bytes', 'integer').execute();
  await addIndex(db, 'images', 'uploaderId', 'state', 'bytes');
  await db.schema.dropIndex('images_uploaderId').execute();
  await tidyEmails(db);

  await db.schema
    .createTable('deletedAccounts')
    .addColumn('idHash', 'text', primaryKey)
    .addColumn('deletedAt', 'text', required)
    .execute();

  await db.schema
    .createTable('deletedSignIns')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('looseGrants')
    .addColumn('subjectHash', 'text', primaryKey)
    .addColumn('codeHash', 'text')
    .addColumn('refreshToken', 'text', required)
    .addColumn('revokeAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}

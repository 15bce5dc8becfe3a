import type { Kysely } from 'kysely';
import { addIndex, partOf, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const tableWithTerms = (name: string) =>
    db.schema
      .createTable(name)
      .addColumn('priceCents', 'integer', required)
      .addColumn('currency', 'text', required)
      .addColumn('looksPromised', 'integer', required);

  await tableWithTerms('invites')
    .addColumn('codeHash', 'text', primaryKey)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await tableWithTerms('stylistProfiles')
    .addColumn('userId', 'uuid', column => partOf('users.id')(column).primaryKey())
    .addColumn('bio', 'text', required)
    .addColumn('specialties', 'text', required)
    .addColumn('photoKey', 'uuid')
    .addColumn('available', 'integer', required)
    .execute();

  await db.schema
    .createTable('quizResponses')
    .addColumn('userId', 'uuid', column => partOf('users.id')(column).primaryKey())
    .addColumn('answers', 'text', required)
    .addColumn('vector', 'text', required)
    .addColumn('submittedAt', 'text', required)
    .execute();

  // A service is the client's record: it outlives a deleted stylist.
  await tableWithTerms('services')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('clientId', 'uuid', partOf('users.id'))
    .addColumn('stylistId', 'uuid', required)
    .addColumn('status', 'text', required)
    .addColumn('looksDelivered', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('deliveredAt', 'text')
    .addColumn('endedAt', 'text')
    .execute();
  await addIndex(db, 'services', 'clientId', 'stylistId');
  await addIndex(db, 'services', 'stylistId');
  await addIndex(db, 'services', 'status');
}

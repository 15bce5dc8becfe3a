import type { Kysely } from 'kysely';
import { addIndex, partOf, primaryKey, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  // A thread outlives its Look and its stylist.
  await db.schema
    .createTable('threads')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('lookId', 'uuid', required)
    .addColumn('clientId', 'uuid', partOf('users.id'))
    .addColumn('stylistId', 'uuid', required)
    .addColumn('lastMessageAt', 'text', required)
    .addColumn('clientReadAt', 'text', required)
    .addColumn('stylistReadAt', 'text', required)
    .addUniqueConstraint('threads_one_a_look', ['clientId', 'lookId', 'stylistId'])
    .execute();
  await addIndex(db, 'threads', 'stylistId', 'clientId');

  await db.schema
    .createTable('messages')
    .addColumn('id', 'uuid', primaryKey)
    .addColumn('threadId', 'uuid', partOf('threads.id'))
    .addColumn('senderId', 'uuid', partOf('users.id'))
    .addColumn('text', 'text', required)
    .addColumn('imageKey', 'uuid')
    .addColumn('sentAt', 'text', required)
    .addUniqueConstraint('messages_in_order', ['threadId', 'sentAt'])
    .execute();
  await addIndex(db, 'messages', 'senderId');
}

import type { Db } from '../database/tables';

/** A block holds both ways, whoever made it. */
export async function keptApartFrom(db: Db, userId: string): Promise<string[]> {
  const blocks = await db
    .selectFrom('blocks')
    .select(['blockerId', 'userId'])
    .where(({ or }) => or({ blockerId: userId, userId }))
    .execute();
  return blocks.map(block => (block.userId === userId ? block.blockerId : block.userId));
}

export const blocksBy = (db: Db, blockerId: string) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.userId')
    .select(['userId', 'displayName'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt')
    .execute();

export const reportsBy = (db: Db, reporterId: string) =>
  db
    .selectFrom('reports')
    .select(['id', 'userId', 'messageId', 'reason', 'createdAt'])
    .where('reporterId', '=', reporterId)
    .orderBy('createdAt')
    .execute();

/** For the operator, oldest first. */
export const listReports = (db: Db) =>
  db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as reported', 'reported.id', 'reports.userId')
    .leftJoin('messages', 'messages.id', 'reports.messageId')
    .select(['reports.id', 'reports.createdAt', 'reason', 'reporterId', 'reports.userId'])
    .select(['reporter.displayName as reporterName', 'reporter.email as reporterEmail'])
    .select(['reported.displayName as name', 'reported.email as email'])
    .select(['messages.text as message', 'messages.imageKey'])
    .orderBy('reports.createdAt')
    .execute();

/** False if there is no such report. */
export const dropReport = async (db: Db, id: string): Promise<boolean> =>
  (await db.deleteFrom('reports').where('id', '=', id).executeTakeFirst()).numDeletedRows > 0;

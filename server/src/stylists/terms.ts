import type { Db, ServiceTerms } from '../database/tables';

/** Every stylist with what their next service will cost and promise, longest-standing first. */
export const listStylists = (db: Db) =>
  db
    .selectFrom('stylistProfiles')
    .innerJoin('users', 'users.id', 'stylistProfiles.userId')
    .leftJoin('quizResponses', 'quizResponses.userId', 'users.id')
    .select(['id', 'email', 'displayName', 'priceCents', 'currency', 'looksPromised', 'available'])
    .select('submittedAt as quizTakenAt')
    .orderBy('users.createdAt')
    .orderBy('id')
    .execute();

export type ListedStylist = Awaited<ReturnType<typeof listStylists>>[number];

/** A service keeps the terms on which it was requested. */
export async function changeTerms(db: Db, userId: string, terms: Partial<ServiceTerms>) {
  await db.updateTable('stylistProfiles').set(terms).where('userId', '=', userId).execute();
}

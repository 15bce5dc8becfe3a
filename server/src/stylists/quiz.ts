import type { Match, Matches, Quiz, QuizAnswers } from '@lookbook/core/api/stylists';
import { bestMatches, chosenOptions, quizFault, quizVector } from '@lookbook/core/stylists/quiz';
import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { lockCaller } from '../accounts/lock';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { transact } from '../database/transaction';
import { invalid } from '../refusal';
import { keptApartFrom } from '../safety/queries';
import { findProfiles, toCard } from './profiles';

export const QUIZ: Quiz = {
  questions: QUIZ_QUESTIONS.map(({ id, multiple, options }) => ({
    id,
    multiple,
    options: options.map(option => ({ id: option.id })),
  })),
};

export async function findQuizResponse(db: Db, userId: string) {
  const row = await db
    .selectFrom('quizResponses')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return undefined;
  const answers = JSON.parse(row.answers) as QuizAnswers;
  return { answers, vector: JSON.parse(row.vector) as number[], submittedAt: row.submittedAt };
}

async function matchStylists(db: Db, clientId: string, vector: number[]): Promise<Match[]> {
  const blocked = await keptApartFrom(db, clientId);
  const candidates = (await findProfiles(db)).flatMap(({ quizVector, ...profile }) =>
    profile.available && quizVector && !blocked.includes(profile.userId)
      ? [{ ...profile, quizVector }]
      : [],
  );
  return bestMatches(vector, candidates).map(({ stylist, score, rank }) => ({
    clientId,
    stylistId: stylist.userId,
    score,
    rank,
    stylist: toCard(stylist),
  }));
}

/** Scored on each read from the stored answers, so a match is never an unavailable stylist. */
export async function currentMatches(db: Db, account: Account): Promise<Matches> {
  const response = await findQuizResponse(db, account.id);
  if (!response) return { matches: [], answers: null, submittedAt: null };
  const { answers, vector, submittedAt } = response;
  const matches = account.role === 'client' ? await matchStylists(db, account.id, vector) : [];
  return { matches, answers, submittedAt };
}

const withoutRepeats = (answers: QuizAnswers): QuizAnswers =>
  Object.fromEntries(
    QUIZ_QUESTIONS.map(question => [
      question.id,
      chosenOptions(question, answers).map(option => option.id),
    ]),
  );

export async function submitQuiz(context: Context, account: Account, answers: QuizAnswers) {
  const fault = quizFault(answers);
  if (fault) throw invalid(fault, 'answers');
  return transact(context, async write => {
    await lockCaller(write, account.id);
    const response = {
      answers: JSON.stringify(withoutRepeats(answers)),
      vector: JSON.stringify(quizVector(answers)),
      submittedAt: write.now.toISOString(),
    };
    await write.db
      .insertInto('quizResponses')
      .values({ userId: account.id, ...response })
      .onConflict(clash => clash.column('userId').doUpdateSet(response))
      .execute();
    return currentMatches(write.db, account);
  });
}

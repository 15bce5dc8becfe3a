import {
  matchesSchema,
  profileChangesSchema,
  quizSchema,
  quizSubmissionSchema,
  stylistProfileSchema,
} from '@lookbook/core/api/stylists';
import type { Routes } from '../http/routes';
import { changeProfile, ownProfile } from './profiles';
import { currentMatches, QUIZ, submitQuiz } from './quiz';

export const stylistRoutes: Routes = (api, context) => {
  api.get(
    '/quiz',
    { schema: { summary: "The style quiz's questions", response: { 200: quizSchema } } },
    () => QUIZ,
  );

  api.post(
    '/quiz',
    {
      schema: {
        summary: 'Submit answers; a client gets their matches',
        body: quizSubmissionSchema,
        response: { 200: matchesSchema },
      },
    },
    ({ account, body }) => submitQuiz(context, account, body.answers),
  );

  api.get(
    '/matches',
    { schema: { summary: 'Matches for the latest answers', response: { 200: matchesSchema } } },
    ({ account }) => currentMatches(context.db, account),
  );

  api.get(
    '/me/profile',
    { schema: { summary: "The stylist's own profile", response: { 200: stylistProfileSchema } } },
    ({ account }) => ownProfile(context.db, account),
  );

  api.patch(
    '/me/profile',
    {
      schema: {
        summary: "Change the stylist's own profile",
        body: profileChangesSchema,
        response: { 200: stylistProfileSchema },
      },
    },
    ({ account, body }) => changeProfile(context, account, body),
  );
};

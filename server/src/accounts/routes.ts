import {
  accountChangesSchema,
  changeEmailSchema,
  changePasswordSchema,
  resetPasswordSchema,
  revocationSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '@lookbook/core/api/accounts';
import { reading } from '../context';
import { transact } from '../database/transaction';
import { NO_CONTENT, PUBLIC, type Routes } from '../http/routes';
import { changeAccount, setEmail } from './changes';
import { deleteAccount } from './deletion';
import { changePassword, requirePassword, resetPassword, signIn, signUp } from './passwords';
import { endSessions, requireConfirmed, revokeSession } from './sessions';
import { getUser } from './users';

export const accountRoutes: Routes = (api, context) => {
  api.post(
    '/auth/sign-up',
    {
      config: PUBLIC,
      schema: {
        summary: 'Create an account',
        body: signUpSchema,
        response: { 201: signedInSchema },
      },
    },
    async (request, reply) => {
      await api.limits.countSignUp(request, reply);
      return reply.code(201).send(await signUp(context, request.body));
    },
  );

  api.post(
    '/auth/sign-in',
    {
      config: PUBLIC,
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: signedInSchema } },
    },
    ({ body }, reply) => api.limits.guardSecret(reply, () => signIn(context, body)),
  );

  api.post(
    '/auth/reset-password',
    {
      config: PUBLIC,
      schema: {
        summary: "Set a new password with the operator's one-time code",
        body: resetPasswordSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }, reply) => api.limits.guardSecret(reply, () => resetPassword(context, body)),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ account }, reply) => {
      await transact(context, write => endSessions(write, account.id, account.tokenHash));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/revoke',
    {
      config: PUBLIC,
      schema: {
        summary: 'End a session whose token the device has dropped',
        body: revocationSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      await revokeSession(context, body.tokenHash);
      return reply.code(204).send();
    },
  );

  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: userSchema } } },
    ({ account }) => getUser(reading(context), account.id),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the name or units',
        body: accountChangesSchema,
        response: { 200: userSchema },
      },
    },
    ({ account, body }) => changeAccount(context, account, body),
  );

  api.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, which ends every session and starts a new one',
        body: changePasswordSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ account, body }, reply) =>
      api.limits.guardSecret(reply, () => changePassword(context, account.id, body)),
  );

  api.post(
    '/me/email',
    {
      schema: {
        summary: 'Correct the email address',
        body: changeEmailSchema,
        response: { 200: userSchema },
      },
    },
    async ({ account, body }, reply) => {
      await api.limits.guardSecret(reply, () =>
        requirePassword(context, account.id, body.password),
      );
      return setEmail(context, account.id, body.email);
    },
  );

  api.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account and all its data',
        description: 'Needs a sign-in, or `POST /me/confirm`, within the last ten minutes.',
        response: NO_CONTENT,
      },
    },
    async ({ account }, reply) => {
      await requireConfirmed(context, account);
      await deleteAccount(context, account);
      return reply.code(204).send();
    },
  );
};

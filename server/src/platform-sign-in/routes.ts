import { signedInSchema } from '@lookbook/core/api/accounts';
import {
  confirmationSchema,
  type IdentityProof,
  platformSignInSchema,
  providersSchema,
} from '@lookbook/core/api/platform-sign-in';
import { requirePassword } from '../accounts/passwords';
import { markConfirmed } from '../accounts/sessions';
import { NO_CONTENT, PUBLIC, type Routes } from '../http/routes';
import { Refusal } from '../refusal';
import { receiveGrant } from './apple-grants';
import { identityVerifier } from './identity-tokens';
import { requireOwnIdentity, signInAs } from './rules';

export const platformSignInRoutes: Routes = (api, context, options) => {
  const { apple, google } = options;
  const verifyIdentity = identityVerifier(context, options);

  async function requireOwnProof(userId: string, proof: IdentityProof) {
    const subject = await verifyIdentity(proof).catch((error: unknown) => {
      // To a signed-in device a 401 would mean that its own token has ended.
      const isRefused = error instanceof Refusal && error.status === 401;
      throw isRefused ? new Refusal(403, error.code, error.message) : error;
    });
    await requireOwnIdentity(context, userId, { provider: proof.provider, subject });
  }

  api.get(
    '/auth/providers',
    {
      config: PUBLIC,
      schema: { summary: 'Which platform sign-ins are set up', response: { 200: providersSchema } },
    },
    () => ({
      apple: apple !== undefined,
      google: google
        ? { webClientId: google.webClientId, iosClientId: google.iosClientId ?? null }
        : null,
    }),
  );

  api.post(
    '/auth/platform',
    {
      config: PUBLIC,
      schema: {
        summary: "Sign in, or sign up, with Apple's or Google's identity token",
        body: platformSignInSchema,
        response: { 200: signedInSchema },
      },
    },
    async (request, reply) => {
      const { proof, newUser } = request.body;
      if (newUser) await api.limits.countSignUp(request, reply);
      const subject = await verifyIdentity(proof);
      if (proof.provider === 'apple' && proof.authorizationCode) {
        // The identity is proven either way, and the next sign-in brings another code.
        await receiveGrant(context, subject, proof.authorizationCode).catch((error: unknown) =>
          context.log.error(error),
        );
      }
      return signInAs(context, { provider: proof.provider, subject }, newUser);
    },
  );

  api.post(
    '/me/confirm',
    {
      schema: {
        summary: "Show again who is signed in, with the password or the provider's token",
        body: confirmationSchema,
        response: NO_CONTENT,
      },
    },
    async ({ account, body: { password = '', proof } }, reply) => {
      await api.limits.guardSecret(reply, () =>
        proof ? requireOwnProof(account.id, proof) : requirePassword(context, account.id, password),
      );
      await markConfirmed(context, account);
      return reply.code(204).send();
    },
  );
};

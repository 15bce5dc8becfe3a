import { signedInSchema } from '@lookbook/core/api/accounts';
import { platformSignInSchema, providersSchema } from '@lookbook/core/api/platform-sign-in';
import { PUBLIC, type Routes } from '../http/routes';
import { appleGrants } from './apple-grants';
import { identityVerifier } from './identity-tokens';
import { signInAs } from './rules';

export const platformSignInRoutes: Routes = (api, context, options) => {
  const { apple, google } = options;
  const verifyIdentity = identityVerifier(context, options);
  const grants = appleGrants(context, apple);
  if (grants) context.beforeAccountDeletion.push(grants.revokeFor);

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
      const signedIn = await signInAs(context, { provider: proof.provider, subject }, newUser);
      if (proof.provider === 'apple' && proof.authorizationCode) {
        // The identity is proven either way, and the next sign-in brings another code.
        await grants
          ?.keep(subject, proof.authorizationCode)
          .catch((error: unknown) => context.log.error(error));
      }
      return signedIn;
    },
  );
};

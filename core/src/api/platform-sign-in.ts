import * as z from 'zod';
import { passwordSchema, signUpSchema } from './accounts';

const opaqueField = z.string().min(1).max(8000);

/** What the phone's sign-in sheet hands over. */
const identityProofSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apple'),
    identityToken: opaqueField,
    nonce: opaqueField.describe('As the device made it. The token holds its SHA-256.'),
    authorizationCode: opaqueField.nullish(),
  }),
  z.object({ provider: z.literal('google'), identityToken: opaqueField }),
]);

export const newPlatformUserSchema = signUpSchema.pick({
  displayName: true,
  role: true,
  inviteCode: true,
});

export const platformSignInSchema = z.object({
  proof: identityProofSchema,
  newUser: newPlatformUserSchema.optional().describe('Needed after a 409 `role_needed`.'),
});

/** Shows again, to a signed-in device, that its user is the account's owner. */
export const confirmationSchema = passwordSchema
  .extend({ proof: identityProofSchema })
  .partial()
  .refine(({ password, proof }) => !password !== !proof, 'Send a password or a proof.');

export const providersSchema = z.object({
  apple: z.boolean(),
  google: z.object({ webClientId: z.string(), iosClientId: z.string().nullable() }).nullable(),
});

export type IdentityProof = z.infer<typeof identityProofSchema>;
export type Provider = IdentityProof['provider'];
export type NewPlatformUser = z.infer<typeof newPlatformUserSchema>;
export type PlatformSignIn = z.infer<typeof platformSignInSchema>;
export type Providers = z.infer<typeof providersSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;

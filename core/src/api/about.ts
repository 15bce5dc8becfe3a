import * as z from 'zod';
import { SIGN_IN_ID_LENGTH } from '../server-proof';
import { idField } from './fields';

export const SIGN_UP_MODES = ['open', 'invite'] as const;

export const aboutSchema = z.object({
  privacyUrl: z.string(),
  termsUrl: z.string(),
  supportUrl: z.string(),
  signUp: z.enum(SIGN_UP_MODES).describe('With `invite`, a client needs a code too.'),
});

export const proofRequestSchema = z.object({
  signInId: z.hex().length(SIGN_IN_ID_LENGTH).describe("The start of the token's SHA-256."),
  challenge: idField.describe('New for each call.'),
  address: z
    .url({ protocol: /^https?$/ })
    .max(300)
    .describe('Where the caller found the server.'),
});

export const proofSchema = z.object({ proof: z.string() });

export type About = z.infer<typeof aboutSchema>;
export type ProofRequest = z.infer<typeof proofRequestSchema>;
export type Proof = z.infer<typeof proofSchema>;

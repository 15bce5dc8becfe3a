import * as z from 'zod';
import { looksLikeEmail, tidyEmail } from '../email';
import { LIMITS } from '../limits';
import { characterCount } from '../text';
import { idField, requiredNameField, textField, timeField } from './fields';

export const roleField = z.enum(['client', 'stylist']);
export const unitsField = z.enum(['metric', 'us']);
const displayNameField = requiredNameField('Your name', LIMITS.displayName);
const inviteCodeField = textField('The invite code', 100).trim();

const NOT_AN_EMAIL = 'Enter an email address such as name@example.com.';

/** Names an account that exists. Lenient, since version 0.1 let odd addresses sign up. */
const emailField = textField('An email address', 254)
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, NOT_AN_EMAIL);

export const newEmailField = textField('An email address', 254)
  .overwrite(tidyEmail)
  .refine(looksLikeEmail, NOT_AN_EMAIL);

const givenPasswordField = textField('A password', LIMITS.passwordMax).min(
  1,
  'Enter your password.',
);

const newPasswordField = textField('A password', LIMITS.passwordMax).refine(
  password => characterCount(password) >= LIMITS.passwordMin,
  `A password needs at least ${LIMITS.passwordMin} characters.`,
);

export const userSchema = z.object({
  id: idField,
  role: roleField,
  displayName: z.string(),
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  units: unitsField,
  linkedStylistId: idField.nullable(),
  createdAt: timeField,
});

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export const signUpSchema = z.object({
  email: newEmailField,
  password: newPasswordField,
  displayName: displayNameField,
  role: roleField,
  inviteCode: inviteCodeField.nullish(),
});

export const signInSchema = z.object({ email: emailField, password: givenPasswordField });

export const accountChangesSchema = z
  .object({ displayName: displayNameField, units: unitsField })
  .partial();

export const changePasswordSchema = z.object({
  currentPassword: givenPasswordField,
  newPassword: newPasswordField,
});

export const changeEmailSchema = z.object({ email: newEmailField, password: givenPasswordField });

export const passwordSchema = z.object({ password: givenPasswordField });

export const revocationSchema = z.object({
  tokenHash: z.hash('sha256').describe("The token's SHA-256, which cannot sign anybody in."),
});

export const resetPasswordSchema = z.object({
  email: emailField,
  code: textField('The code', 100).trim().min(1, 'Enter the code that you were given.'),
  newPassword: newPasswordField,
});

export type Role = z.infer<typeof roleField>;
export type Units = z.infer<typeof unitsField>;
export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type SignUp = z.infer<typeof signUpSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
export type ChangePassword = z.infer<typeof changePasswordSchema>;
export type ResetPassword = z.infer<typeof resetPasswordSchema>;
export type ChangeEmail = z.infer<typeof changeEmailSchema>;

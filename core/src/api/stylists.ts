import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, nameField, textField, timeField } from './fields';
import { imageKeyField } from './images';

/** Question id to the ids of the chosen options. */
export const quizAnswersField = z.record(z.string().max(40), z.array(z.string().max(40)));

export const quizSchema = z.object({
  questions: z.array(
    z.object({
      id: z.string(),
      multiple: z.boolean(),
      options: z.array(z.object({ id: z.string() })),
    }),
  ),
});

export const quizSubmissionSchema = z.object({ answers: quizAnswersField });

/** What a client sees of a stylist. */
export const stylistCardSchema = z.object({
  userId: idField,
  displayName: z.string(),
  bio: z.string(),
  specialties: z.array(z.string()),
  photoKey: imageKeyField.nullable(),
  photoUrl: z.string().nullable(),
  available: z.boolean(),
  priceCents: z.int(),
  currency: z.string(),
  looksPromised: z.int(),
});

export const stylistProfileSchema = stylistCardSchema.extend({
  quizVector: z.array(z.number()).nullable(),
});

export const profileChangesSchema = z
  .object({
    bio: textField('A bio', LIMITS.bio),
    specialties: z
      .array(nameField('A specialty', LIMITS.specialtyLength))
      .max(LIMITS.specialties, `A profile can have at most ${LIMITS.specialties} specialties.`),
    photoKey: imageKeyField.nullable(),
    available: z.boolean(),
  })
  .partial();

export const matchSchema = z.object({
  clientId: idField,
  stylistId: idField,
  score: z.int(),
  rank: z.int(),
  stylist: stylistCardSchema,
});

export const matchesSchema = z.object({
  matches: z.array(matchSchema),
  answers: quizAnswersField.nullable().describe("The caller's latest answers."),
  submittedAt: timeField.nullable(),
});

export type QuizAnswers = z.infer<typeof quizAnswersField>;
export type Quiz = z.infer<typeof quizSchema>;
export type StylistCard = z.infer<typeof stylistCardSchema>;
export type StylistProfile = z.infer<typeof stylistProfileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type Match = z.infer<typeof matchSchema>;
export type Matches = z.infer<typeof matchesSchema>;

import * as z from 'zod';
import { LIMITS } from '../limits';
import { characterCount, tidyName } from '../text';

// With the `u` flag the surrogate range matches only halves that have lost their pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

const limited = (source: z.ZodString, label: string, max: number) =>
  source
    .refine(value => !UNSTORABLE.test(value), {
      error: `${label} cannot contain a NUL or broken character.`,
    })
    .refine(value => characterCount(value) <= max, {
      error: `${label} can have at most ${max} characters.`,
    });

/** Free text, stored exactly as it was typed. */
export const textField = (label: string, max: number) =>
  limited(z.string({ error: `${label} must be text.` }), label, max);

/** A one-line name, with stray spaces removed. */
export const nameField = (label: string, max: number) =>
  limited(z.string({ error: `${label} must be text.` }).overwrite(tidyName), label, max);

export const requiredNameField = (label: string, max: number) =>
  nameField(label, max).min(1, `${label} cannot be empty.`);

export const idField = z.uuid('An id must be a UUID.').toLowerCase();
export const dateField = z.iso.date('A date must exist and be written YYYY-MM-DD.');
export const timeField = z.iso.datetime({ offset: true, error: 'A time must be in ISO 8601.' });

export const currencyField = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'A currency is a three-letter code such as USD.');

export const priceCentsField = z
  .int('A price is a whole number of cents.')
  .min(0, 'A price cannot be negative.')
  .max(LIMITS.priceCents, `A price can be at most ${LIMITS.priceCents / 100}.`);

/** The first thing wrong with the value, fit to show beside its field. */
export const faultIn = (schema: z.ZodType, value: unknown): string | undefined =>
  schema.safeParse(value).error?.issues[0]?.message;

export const idParams = z.object({ id: idField });

/** Which lookbook a call is about: the caller's own, unless a stylist names a client. */
export const ownerQuery = z.object({ ownerId: idField.optional() });

export const cursorField = z.string().max(300).optional();

export const pageQuery = ownerQuery.extend({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.page, `A page holds at most ${LIMITS.page} records.`)
    .default(LIMITS.page),
  cursor: cursorField,
});

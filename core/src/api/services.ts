import * as z from 'zod';
import { LIMITS } from '../limits';
import { SERVICE_STATUSES } from '../stylists/service-steps';
import { dateField, idField, textField, timeField } from './fields';
import { imageKeyField } from './images';
import { quizAnswersField, stylistCardSchema } from './stylists';

const AS_SHOWN = "As shown to the client. If the stylist's differs: 409 `terms_changed`.";

export const newServiceSchema = z.object({
  stylistId: idField,
  note: textField('A note', LIMITS.messageText).default(''),
  priceCents: z.int().optional().describe(AS_SHOWN),
  currency: z.string().optional().describe(AS_SHOWN),
  looksPromised: z.int().optional().describe(AS_SHOWN),
});

export const serviceSchema = z.object({
  id: idField,
  clientId: idField,
  stylistId: idField,
  status: z.enum(SERVICE_STATUSES),
  looksPromised: z.int(),
  looksDelivered: z.int(),
  priceCents: z.int(),
  currency: z.string(),
  note: z.string().describe("The request's, until it is answered. It opens the service's thread."),
  createdAt: timeField,
  deliveredAt: timeField.nullable(),
  endedAt: timeField.nullable().describe('When it was closed or declined.'),
  revokedAt: timeField.nullish().describe("When a block ended the stylist's access early."),
});

/** The caller's services, newest first. */
export const servicesSchema = z.object({
  services: z.array(
    serviceSchema.extend({
      stylist: stylistCardSchema.nullable().describe('Null once that account is deleted.'),
    }),
  ),
});

const outfitSchema = z.object({
  lookId: idField,
  wornOn: dateField.nullable().describe('Its latest wear.'),
  loved: z.boolean(),
  imageKey: imageKeyField.describe('The photo of that day, or else the cover.'),
});

const clientWearSchema = z.object({
  looksWorn: z.int().describe("How many of this service's Looks have been worn."),
  looksToFollowUp: z.int().describe('How many are in season and unworn after 14 days.'),
  latestOutfit: outfitSchema.nullable(),
  news: z
    .array(outfitSchema.extend({ on: dateField }))
    .describe("The latest few of the caller's Looks that were worn or loved."),
});

export const NO_WEAR: ClientWear = {
  looksWorn: 0,
  looksToFollowUp: 0,
  latestOutfit: null,
  news: [],
};

/** A row of the stylist's client list. */
export const clientSummarySchema = z.object({
  clientId: idField,
  displayName: z.string(),
  service: serviceSchema.describe('The active service, or else the last one that gives access.'),
  earlierService: serviceSchema
    .nullable()
    .describe('Beside a request: one that still gives access.'),
  lastActivityAt: timeField,
  unreadThreads: z.int(),
  ...clientWearSchema.shape,
});

export const clientsSchema = z.object({ clients: z.array(clientSummarySchema) });

export const clientSchema = clientSummarySchema.extend({
  quizAnswers: quizAnswersField.nullable(),
});

export type NewService = z.infer<typeof newServiceSchema>;
export type ClientWear = z.infer<typeof clientWearSchema>;
export type StylingService = z.infer<typeof serviceSchema>;
export type Services = z.infer<typeof servicesSchema>;
export type ClientSummary = z.infer<typeof clientSummarySchema>;
export type Client = z.infer<typeof clientSchema>;

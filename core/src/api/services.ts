import * as z from 'zod';
import { SERVICE_STATUSES } from '../stylists/service-steps';
import { idField, timeField } from './fields';
import { quizAnswersField, stylistCardSchema } from './stylists';

export const newServiceSchema = z.object({ stylistId: idField });

export const serviceSchema = z.object({
  id: idField,
  clientId: idField,
  stylistId: idField,
  status: z.enum(SERVICE_STATUSES),
  looksPromised: z.int(),
  looksDelivered: z.int(),
  priceCents: z.int(),
  currency: z.string(),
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

/** A row of the stylist's client list. */
export const clientSummarySchema = z.object({
  clientId: idField,
  displayName: z.string(),
  service: serviceSchema.describe('The active service, or else the last one that gives access.'),
  lastActivityAt: timeField,
  unreadThreads: z.int(),
});

export const clientsSchema = z.object({ clients: z.array(clientSummarySchema) });

export const clientSchema = clientSummarySchema.extend({
  quizAnswers: quizAnswersField.nullable(),
});

export type StylingService = z.infer<typeof serviceSchema>;
export type Services = z.infer<typeof servicesSchema>;
export type ClientSummary = z.infer<typeof clientSummarySchema>;
export type Client = z.infer<typeof clientSchema>;

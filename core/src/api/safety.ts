import * as z from 'zod';
import { idField, textField } from './fields';

export const reportReasonSchema = z.object({
  reason: textField('The reason', 1000).trim().min(1, 'Say what is wrong.'),
});

export const newReportSchema = reportReasonSchema.extend({
  id: idField,
  userId: idField.describe('A stylist, or a client of the caller.'),
  messageId: idField.nullish().describe('One that this person sent to the caller.'),
});

export const blockParams = z.object({ userId: idField });

export const blocksSchema = z.object({
  blocks: z.array(z.object({ userId: idField, displayName: z.string() })),
});

export type NewReport = z.infer<typeof newReportSchema>;
export type Blocks = z.infer<typeof blocksSchema>;

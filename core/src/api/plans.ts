import * as z from 'zod';
import { planSchema } from '../records/plan';
import { timeField } from './fields';

export const newPlanSchema = planSchema.extend({
  createdAt: timeField
    .optional()
    .describe('When it was made, so that a plan made offline can arrive after its day.'),
});

export const plansSchema = z.object({ plans: z.array(planSchema) });

export type NewPlan = z.infer<typeof newPlanSchema>;

import type * as z from 'zod';
import { invalid, type Refusal } from '../refusal';

/** Words for the faults that a schema has no message of its own for. */
const plainMessage: z.core.$ZodErrorMap = issue => {
  const subject = issue.path?.length ? `"${issue.path.map(String).join('.')}"` : 'The request';
  if (issue.input === undefined) return `${subject} is missing.`;
  if (issue.code === 'invalid_type') return `${subject} must be of type ${issue.expected}.`;
  if (issue.code === 'invalid_value') return `${subject} must be ${issue.values.join(' or ')}.`;
  if (issue.code === 'too_big') return `${subject} is past its limit of ${issue.maximum}.`;
  if (issue.code === 'too_small') return `${subject} is below its limit of ${issue.minimum}.`;
  return `${subject} is not valid.`;
};

export function validate<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): { value: Value } | { error: Refusal } {
  const result = schema.safeParse(input, { error: plainMessage });
  if (result.success) return { value: result.data };
  const [issue] = result.error.issues;
  return { error: invalid(issue?.message ?? result.error.message, issue?.path[0]?.toString()) };
}

import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '#/api/errors';
import { logAndDescribe } from '#/format/errors';

/**
 * The submit handler of a form that calls the server. A refusal shows beside the field that it
 * names, or else as `formState.errors.root`.
 */
export function submitWith<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const submit = form.handleSubmit(async values => {
    try {
      await send(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.answer.error.field : undefined;
      const place = field && field in form.getValues() ? (field as FieldPath<Values>) : 'root';
      form.setError(place, { message: logAndDescribe(error) }, { shouldFocus: true });
    }
  });
  const { isSubmitting } = form.formState;
  return () => {
    if (!isSubmitting) void submit();
  };
}

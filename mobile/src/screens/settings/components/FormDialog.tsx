import type { ComponentProps } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Dialog } from '#/components/design-system/Dialog';
import { Notice } from '#/components/design-system/Notice';

interface Props<Values extends FieldValues, Output> extends ComponentProps<typeof Dialog> {
  form: UseFormReturn<Values, unknown, Output>;
}

/** Shows a refusal that names no field as `<testID>-error`, and resets the form once it has closed. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  children,
  ...dialog
}: Props<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Dialog {...dialog} busy={isSubmitting} onClosed={() => form.reset()}>
      {children}
      <Notice testID={`${dialog.testID}-error`} message={errors.root?.message} danger />
    </Dialog>
  );
}

import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props<Values extends FieldValues, Output> {
  /** The parts get `<testID>-error` and `<testID>-submit`. */
  testID: string;
  label: string;
  control: Control<Values, unknown, Output>;
  onSubmit: () => void;
}

/** A form's submit button, beneath any refusal that names no field. */
export function FormFooter<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { testID, label, control, onSubmit } = props;
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      <Notice testID={`${testID}-error`} message={errors.root?.message} danger />
      <Button testID={`${testID}-submit`} label={label} busy={isSubmitting} onPress={onSubmit} />
    </>
  );
}

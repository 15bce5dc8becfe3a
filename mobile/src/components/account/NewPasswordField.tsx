import { LIMITS } from '@lookbook/core/limits';
import type { Control, FieldPath } from 'react-hook-form';
import { PasswordField } from '#/components/design-system/FormField';
import { t } from '#/translations';

interface Props<Values extends { newPassword: string }, Output> {
  testID: string;
  control: Control<Values, unknown, Output>;
  onSubmitEditing: () => void;
}

export function NewPasswordField<Values extends { newPassword: string }, Output>(
  props: Props<Values, Output>,
) {
  return (
    <PasswordField
      {...props}
      name={'newPassword' as FieldPath<Values>}
      label={t('settings.password.new')}
      hint={t('welcome.passwordHint', { count: LIMITS.passwordMin })}
      autoComplete="new-password"
      enterKeyHint="go"
    />
  );
}

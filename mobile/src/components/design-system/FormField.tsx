import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { t } from '#/translations';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      error={fieldState.error?.message}
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function NameField<Values extends FieldValues, Output>(
  props: Omit<Props<Values, Output>, 'label'>,
) {
  return (
    <FormField label={t('welcome.name')} autoComplete="name" autoCapitalize="words" {...props} />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<Props<Values, Output>, 'label'>,
) {
  return (
    <FormField
      label={t('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          testID={`${props.testID}-reveal`}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          icon={shown ? EyeOff : Eye}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

import { roleField, type Role } from '@lookbook/core/api/accounts';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

interface RoleValues {
  role: Role;
  inviteCode?: string | null;
}

interface Props<Values extends RoleValues, Output> {
  testID: string;
  control: Control<Values, unknown, Output>;
}

/** Client or stylist, and the invite code that a stylist needs. */
export function RoleFields<Values extends RoleValues, Output>(props: Props<Values, Output>) {
  const { testID, control } = props;
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'role' as FieldPath<Values> });
  const role = field.value as Role;
  return (
    <>
      <Section title={t('welcome.role')}>
        <SegmentedControl
          testID={`${testID}-role`}
          label={t('welcome.role')}
          options={roleField.options.map(value => ({ value, label: t(`welcome.roles.${value}`) }))}
          value={role}
          onChange={field.onChange}
        />
        <Text variant="small" tone="muted">
          {t(`welcome.roleHints.${role}`)}
        </Text>
      </Section>
      {role === 'stylist' && (
        <FormField
          testID={`${testID}-invite-code`}
          control={control}
          name={'inviteCode' as FieldPath<Values>}
          label={t('welcome.inviteCode')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}

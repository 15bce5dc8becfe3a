import { type Role, roleField } from '@lookbook/core/api/accounts';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { FormField } from '#/components/design-system/FormField';
import { Section } from '#/components/design-system/Section';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { Text } from '#/components/design-system/Text';
import { useAbout } from '#/state/session/about';
import { t } from '#/translations';

interface RoleValues {
  role: Role;
  inviteCode?: string | null;
}

interface Props<Values extends RoleValues, Output> {
  testID: string;
  control: Control<Values, unknown, Output>;
}

/** Client or stylist, and an invite code where one is needed. */
export function RoleFields<Values extends RoleValues, Output>(props: Props<Values, Output>) {
  const { testID, control } = props;
  const { field } = useController({ control, name: 'role' as FieldPath<Values> });
  const role = field.value as Role;
  const isByInvite = useAbout()?.signUp === 'invite';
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
      {(role === 'stylist' || isByInvite) && (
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

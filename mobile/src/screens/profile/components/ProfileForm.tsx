import { LIMITS } from '@lookbook/core/limits';
import { Button } from '#/components/design-system/Button';
import { Field } from '#/components/design-system/Field';
import { ErrorNotice } from '#/components/design-system/Notice';
import type { ProfileForm } from '#/screens/profile/hooks/useProfileForm';
import { t } from '#/translations';

export function ProfileFields({ form }: { form: ProfileForm }) {
  return (
    <>
      <Field
        {...form.field('bio')}
        testID="profile-bio"
        label={t('clients.profile.bio')}
        placeholder={t('clients.profile.bioPlaceholder')}
        multiline
        limit={LIMITS.bio}
      />
      <Field
        {...form.field('specialties')}
        testID="profile-specialties"
        label={t('clients.profile.specialties')}
        placeholder={t('clients.profile.specialtiesPlaceholder')}
        multiline
        hint={t('clients.profile.specialtiesHint', { count: LIMITS.specialties })}
      />
    </>
  );
}

export function ProfileSave({ form }: { form: ProfileForm }) {
  return (
    <>
      <ErrorNotice testID="profile-error" error={form.failure} />
      <Button
        testID="profile-save"
        label={t('common.save')}
        disabled={!form.isValid}
        busy={form.isSaving}
        onPress={form.save}
      />
    </>
  );
}

import { profileChangesSchema, type StylistProfile } from '@lookbook/core/api/stylists';
import { LIMITS } from '@lookbook/core/limits';
import { distinctNames } from '@lookbook/core/text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { describeError } from '../../format/errors';
import { useChangeProfile } from '../../stores/styling';
import { useUnsentForm } from '../../stores/unsent-form';

interface Typed {
  bio: string;
  specialties: string;
}

const SEPARATORS = /[,;\n،、，]/;

export function ProfileForm({ profile }: { profile: StylistProfile }) {
  const { t } = useTranslation();
  const change = useChangeProfile();
  const [unsent, setUnsent] = useUnsentForm<Typed>('profile');
  const typed = unsent ?? { bio: profile.bio, specialties: profile.specialties.join(', ') };

  const { data: changes, error } = profileChangesSchema.safeParse({
    bio: typed.bio,
    specialties: distinctNames(typed.specialties.split(SEPARATORS)),
  });
  const faultIn = (field: keyof Typed) =>
    error?.issues.find(issue => issue.path[0] === field)?.message;

  const save = () =>
    changes &&
    change.mutate(changes, {
      onSuccess: () => {
        setUnsent(null);
        showToast(t('clients.profile.saved'));
      },
    });

  return (
    <>
      <Field
        testID="profile-bio"
        label={t('clients.profile.bio')}
        placeholder={t('clients.profile.bioPlaceholder')}
        multiline
        limit={LIMITS.bio}
        readOnly={change.isPending}
        value={typed.bio}
        error={faultIn('bio')}
        onChangeText={bio => setUnsent({ ...typed, bio })}
      />
      <Field
        testID="profile-specialties"
        label={t('clients.profile.specialties')}
        placeholder={t('clients.profile.specialtiesPlaceholder')}
        hint={t('clients.profile.specialtiesHint', { count: LIMITS.specialties })}
        readOnly={change.isPending}
        value={typed.specialties}
        error={faultIn('specialties')}
        onChangeText={specialties => setUnsent({ ...typed, specialties })}
      />
      <Notice testID="profile-error" message={change.error && describeError(change.error)} danger />
      <Button
        testID="profile-save"
        label={t('common.save')}
        disabled={!unsent || !changes}
        busy={change.isPending}
        onPress={save}
      />
    </>
  );
}

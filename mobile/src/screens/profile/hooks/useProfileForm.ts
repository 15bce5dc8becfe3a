import { profileChangesSchema, type StylistProfile } from '@lookbook/core/api/stylists';
import { splitNames } from '@lookbook/core/looks/names';
import { distinctNames } from '@lookbook/core/text';
import { useDraft } from '#/state/drafts/useDrafts';
import { showToast } from '#/state/session/toasts';
import { useChangeProfile } from '#/state/styling/services';
import { t } from '#/translations';

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm(profile: StylistProfile | undefined) {
  const { value: unsent, keep, discard } = useDraft('profile');
  const typed = unsent ?? {
    bio: profile?.bio ?? '',
    specialties: profile?.specialties.join(', ') ?? '',
  };
  const { data: changes, error: faults } = profileChangesSchema.safeParse({
    bio: typed.bio,
    specialties: distinctNames(splitNames(typed.specialties)),
  });

  const change = useChangeProfile(() => {
    discard();
    showToast(t('clients.profile.saved'));
  });

  return {
    isChanged: !!profile && !!unsent,
    isValid: !!changes,
    isSaving: change.isPending,
    failure: change.error,
    field: (name: keyof typeof typed) => ({
      value: typed[name],
      error: faults?.issues.find(issue => issue.path[0] === name)?.message,
      readOnly: change.isPending,
      onChangeText: (text: string) => keep({ ...typed, [name]: text }),
    }),
    save: () => changes && change.mutate(changes),
  };
}

import type { StylistProfile } from '@lookbook/core/api/stylists';
import { StyleSheet, View } from 'react-native';
import { describePhotoProblem } from '#/components/capture/photo-problem';
import { PickNotice } from '#/components/capture/PickNotice';
import { usePhotoPicking } from '#/components/capture/usePhotoPicking';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { Text } from '#/components/design-system/Text';
import { StylistAvatar } from '#/components/styling/StylistIntro';
import { PhotoError } from '#/device/photos/photo-error';
import type { PickedPhoto } from '#/device/types';
import { describeError } from '#/format/errors';
import { formatTerms } from '#/format/services';
import { uploadPickedPhoto } from '#/state/lookbook/upload-photo';
import { useOnlineAction } from '#/state/session/queries';
import { useChangeProfile } from '#/state/styling/services';
import { space } from '#/theme';
import { t } from '#/translations';

const describeFailure = (error: Error, name = '') =>
  error instanceof PhotoError
    ? describePhotoProblem({ problem: error.problem, name })
    : describeError(error);

export function ProfilePhoto({ profile }: { profile: StylistProfile }) {
  const { pick, problem } = usePhotoPicking();
  const change = useChangeProfile();
  const replace = useOnlineAction({
    mutationFn: async (photo: PickedPhoto | null) =>
      change.mutateAsync({ photoKey: photo && (await uploadPickedPhoto(photo)) }),
  });

  const choose = async () => {
    const [photo] = await pick('library', 1);
    if (photo) replace.mutate(photo);
  };

  return (
    <View style={styles.block}>
      <View style={styles.identity}>
        <StylistAvatar stylist={profile} large />
        <Text variant="title" centered style={styles.name}>
          {profile.displayName}
        </Text>
        <Text variant="small" tone="muted" centered>
          {t('clients.profile.terms', { terms: formatTerms(profile) })}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          testID="profile-photo"
          label={t(`clients.profile.${profile.photoKey ? 'changePhoto' : 'addPhoto'}`)}
          variant="outline"
          compact
          busy={replace.isPending}
          onPress={() => void choose()}
        />
        {!!profile.photoKey && (
          <Button
            testID="profile-photo-remove"
            label={t('clients.profile.removePhoto')}
            variant="text"
            compact
            disabled={replace.isPending}
            onPress={() => replace.mutate(null)}
          />
        )}
      </View>
      <PickNotice problem={problem} />
      <Notice
        testID="profile-photo-error"
        message={replace.error && describeFailure(replace.error, replace.variables?.name)}
        danger
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  identity: { alignItems: 'center', gap: space.xs },
  name: { marginTop: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});

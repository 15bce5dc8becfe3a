import type { StylistProfile } from '@lookbook/core/api/stylists';
import { View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { OnlineData } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import { SwitchRow } from '#/components/design-system/SwitchRow';
import { QuizReminder } from '#/components/styling/QuizReminder';
import { useAppNavigation } from '#/navigation/types';
import { attempt } from '#/state/session/toasts';
import { useChangeProfile, useProfile } from '#/state/styling/services';
import { t } from '#/translations';
import { ProfileFields, ProfileSave } from './components/ProfileForm';
import { ProfilePhoto } from './components/ProfilePhoto';
import { useProfileForm } from './hooks/useProfileForm';

export function ProfileScreen() {
  const query = useProfile();
  const form = useProfileForm(query.data);
  return (
    <Screen
      testID="profile"
      title={t('clients.profile.title')}
      footer={form.isChanged ? <ProfileSave form={form} /> : undefined}
    >
      <OnlineData query={query}>
        {profile => (
          <>
            <ProfilePhoto profile={profile} />
            {!profile.quizVector && <QuizReminder />}
            <Matching profile={profile} />
            <ProfileFields form={form} />
          </>
        )}
      </OnlineData>
    </Screen>
  );
}

/** The two things that decide whether clients are matched with the stylist. */
function Matching({ profile }: { profile: StylistProfile }) {
  const navigation = useAppNavigation();
  const change = useChangeProfile();
  const available = (change.isPending ? change.variables : profile).available ?? false;
  const whenAvailable = profile.quizVector ? 'availableOn' : 'availableAfterQuiz';

  return (
    <View>
      <SwitchRow
        testID="profile-available"
        title={t('clients.profile.available')}
        subtitle={t(`clients.profile.${available ? whenAvailable : 'availableOff'}`)}
        value={available}
        onChange={next => void attempt(change.mutateAsync({ available: next }))}
      />
      {profile.quizVector && (
        <ListRow
          testID="profile-quiz"
          title={t('clients.profile.quiz')}
          subtitle={t('clients.profile.quizTaken')}
          onPress={() => navigation.navigate('Quiz')}
        />
      )}
    </View>
  );
}

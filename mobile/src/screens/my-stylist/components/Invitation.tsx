import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Text } from '#/components/design-system/Text';
import { useAppNavigation } from '#/navigation/types';
import { t } from '#/translations';

/** The way to a stylist: the quiz, or the matches of one that was taken. */
export function Invitation({ quizTaken }: { quizTaken?: boolean }) {
  const navigation = useAppNavigation();
  const quiz = { testID: 'stylist-take-quiz', onPress: () => navigation.navigate('Quiz') };

  if (quizTaken) {
    return (
      <EmptyState
        testID="stylist-invitation"
        icon={Sparkles}
        title={t('stylist.invite.againTitle')}
        message={t('stylist.invite.againMessage')}
        action={{
          testID: 'stylist-see-matches',
          label: t('stylist.invite.seeMatches'),
          onPress: () => navigation.navigate('Matches'),
        }}
      >
        <Button {...quiz} label={t('stylist.quiz.retake')} variant="text" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      testID="stylist-invitation"
      icon={Sparkles}
      title={t('stylist.invite.title')}
      message={t('stylist.invite.message')}
      action={{ ...quiz, label: t('stylist.invite.takeQuiz') }}
    >
      <Text variant="caption" tone="muted">
        {t('stylist.invite.duration')}
      </Text>
    </EmptyState>
  );
}

import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { useAppNavigation } from '#/navigation/types';
import { t } from '#/translations';

export function QuizReminder() {
  const navigation = useAppNavigation();
  return (
    <Notice testID="quiz-reminder" message={t('clients.profile.needsQuiz')}>
      <Button
        testID="stylist-take-quiz"
        label={t('stylist.invite.takeQuiz')}
        compact
        onPress={() => navigation.navigate('Quiz')}
      />
    </Notice>
  );
}

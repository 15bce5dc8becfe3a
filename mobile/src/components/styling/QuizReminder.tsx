import { useTranslation } from 'react-i18next';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { useAppNavigation } from '#/navigation/types';

export function QuizReminder() {
  const { t } = useTranslation();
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

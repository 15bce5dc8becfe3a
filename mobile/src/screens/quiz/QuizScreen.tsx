import type { QuizAnswers } from '@lookbook/core/api/stylists';
import { chosenOptions } from '@lookbook/core/stylists/quiz';
import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { ErrorNotice } from '#/components/design-system/Notice';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { useDismissOnBack } from '#/components/design-system/useDismissOnBack';
import type { ScreenProps } from '#/navigation/types';
import { useDraft } from '#/state/drafts/useDrafts';
import { useUser } from '#/state/session/account';
import { showToast } from '#/state/session/toasts';
import { useMatches, useSubmitQuiz } from '#/state/styling/services';
import { space } from '#/theme';
import { t } from '#/translations';
import { Question } from './components/Question';

interface Progress {
  step: number;
  answers: QuizAnswers;
}

const TOTAL = QUIZ_QUESTIONS.length;
const NOT_BEGUN: Progress = { step: 0, answers: {} };

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>) {
  const isClient = useUser().role === 'client';
  const { loaded, value: progress, keep: change, discard } = useDraft('quiz');
  const earlierAnswers = useMatches().data?.answers;
  const submit = useSubmitQuiz(() => {
    discard();
    if (navigation.isFocused()) navigation.popTo(isClient ? 'Matches' : 'Profile');
    if (!isClient) showToast(t('stylist.quiz.saved'));
  });
  const scroll = useRef<ScrollView>(null);

  const { step, answers: given } = progress ?? NOT_BEGUN;
  const question = QUIZ_QUESTIONS[step];
  if (!loaded || !question) return null;

  const answers = { ...earlierAnswers, ...given };
  const chosen = chosenOptions(question, answers).map(option => option.id);
  const isLast = step === TOTAL - 1;
  const count = t('stylist.quiz.count', { number: step + 1, total: TOTAL });
  const finishLabel = t(isClient ? 'stylist.quiz.finish' : 'stylist.quiz.finishAsStylist');

  const choose = (options: string[]) =>
    change({ step, answers: { ...given, [question.id]: options } });

  const moveBy = (steps: number) => {
    change({ step: step + steps, answers: { ...given, [question.id]: chosen } });
    submit.reset();
    scroll.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <Screen
      testID="quiz"
      title={t('stylist.quiz.title')}
      onBack={step > 0 ? () => moveBy(-1) : undefined}
      scrollRef={scroll}
      footer={
        <>
          <ErrorNotice testID="quiz-error" error={submit.error} />
          <Button
            testID={isLast ? 'quiz-submit' : 'quiz-next'}
            label={isLast ? finishLabel : t('stylist.quiz.next')}
            disabled={chosen.length === 0}
            busy={submit.isPending}
            onPress={() => (isLast ? submit.mutate(answers) : moveBy(1))}
          />
        </>
      }
    >
      {step > 0 && <SystemBack key={step} onPress={() => moveBy(-1)} />}
      <View style={styles.progress}>
        <Text testID="quiz-count" accessibilityLiveRegion="polite" variant="caption" tone="muted">
          {count}
        </Text>
        <ProgressBar label={count} value={step + 1} max={TOTAL} segmented />
      </View>
      <Question key={question.id} question={question} chosen={chosen} onChange={choose} />
    </Screen>
  );
}

/** Android's and the browser's Back act as the header's does. Each question needs one of its own. */
function SystemBack({ onPress }: { onPress: () => void }) {
  useDismissOnBack(useIsFocused() ? onPress : undefined);
  return null;
}

const styles = StyleSheet.create({ progress: { gap: space.sm } });

import type { QuizAnswers } from '@lookbook/core/api/stylists';
import { chosenOptions } from '@lookbook/core/stylists/quiz';
import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '#/components/design-system/Text';
import { questionWording } from '#/format/quiz';
import { colors, sizes, space } from '#/theme';
import { Swatches } from './Swatches';

export function QuizAnswerList({ answers }: { answers?: QuizAnswers | null }) {
  const { t } = useTranslation();
  if (answers === undefined) return null;
  if (!answers) return <Text tone="muted">{t('clients.request.noAnswers')}</Text>;
  return (
    <View testID="quiz-answers">
      {QUIZ_QUESTIONS.map(question => {
        const { topic, options } = questionWording(question.id);
        const chosen = chosenOptions(question, answers).map(option => option.id);
        return (
          <View key={question.id} style={styles.row}>
            <Text variant="small" tone="muted" style={styles.topic}>
              {topic}
            </Text>
            <View style={styles.answer}>
              <Text variant="smallStrong">{chosen.map(id => options[id]).join(', ')}</Text>
              {question.id === 'colours' && <Swatches palettes={chosen} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  topic: { flex: 2 },
  answer: { flex: 3, gap: space.xs },
});

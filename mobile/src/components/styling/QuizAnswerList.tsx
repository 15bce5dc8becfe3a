import type { QuizAnswers } from '@lookbook/core/api/stylists';
import { chosenOptions } from '@lookbook/core/stylists/quiz';
import { QUIZ_QUESTIONS } from '@lookbook/core/stylists/quiz-questions';
import { StyleSheet, View } from 'react-native';
import { Text } from '#/components/design-system/Text';
import { useLargeText } from '#/components/design-system/text-scale';
import { questionWording } from '#/format/quiz';
import { colors, sizes, space } from '#/theme';
import { t } from '#/translations';
import { Swatches } from './Swatches';

export function QuizAnswerList({ answers }: { answers?: QuizAnswers | null }) {
  const isLarge = useLargeText();
  if (answers === undefined) return null;
  if (!answers) return <Text tone="muted">{t('clients.request.noAnswers')}</Text>;
  return (
    <View testID="quiz-answers">
      {QUIZ_QUESTIONS.map(question => {
        const { topic, options } = questionWording(question.id);
        const chosen = chosenOptions(question, answers).map(option => option.id);
        return (
          <View key={question.id} style={[styles.row, !isLarge && styles.oneLine]}>
            <Text variant="small" tone="muted" style={!isLarge && styles.topic}>
              {topic}
            </Text>
            <View style={[styles.answer, !isLarge && styles.beside]}>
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
    paddingVertical: space.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  oneLine: { flexDirection: 'row', gap: space.md },
  topic: { flex: 2 },
  answer: { gap: space.xs },
  beside: { flex: 3 },
});

import type { QuizQuestion } from '@lookbook/core/stylists/quiz-questions';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { toggled } from '#/components/design-system/useSelection';
import { Swatches } from '#/components/styling/Swatches';
import { questionWording } from '#/format/quiz';
import { useUser } from '#/state/session/account';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

interface Props {
  question: QuizQuestion;
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function Question({ question, chosen, onChange }: Props) {
  const isStylist = useUser().role === 'stylist';
  const { multiple } = question;
  const { text, options, details } = questionWording(question.id);

  const toggle = (id: string) => onChange(multiple ? [...toggled(chosen, id)] : [id]);

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {text}
        </Text>
        <Text tone="muted">
          {t(multiple ? 'stylist.quiz.chooseSeveral' : 'stylist.quiz.chooseOne')}
          {isStylist && ` ${t('stylist.quiz.forStylists')}`}
        </Text>
      </View>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={text} style={styles.options}>
        {question.options.map(({ id }) => {
          const isChosen = chosen.includes(id);
          return (
            <Tappable
              key={id}
              testID={`quiz-option-${id}`}
              label={[options[id], details?.[id]].filter(Boolean).join('. ')}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() => toggle(id)}
              style={[styles.card, isChosen && styles.chosenCard]}
            >
              {question.id === 'colours' && <Swatches palettes={[id]} />}
              <View style={styles.texts}>
                <Text variant="bodyStrong">{options[id]}</Text>
                {details && (
                  <Text variant="small" tone="muted">
                    {details[id]}
                  </Text>
                )}
              </View>
              <View style={[styles.mark, multiple && styles.square, isChosen && styles.chosenMark]}>
                {isChosen && <Icon glyph={Check} tone="inverse" small />}
              </View>
            </Tappable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  options: { gap: space.sm },
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.clear,
    backgroundColor: colors.surface,
  },
  chosenCard: { borderColor: colors.control, backgroundColor: colors.tile },
  texts: { flex: 1 },
  mark: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  square: { borderRadius: radii.control },
  chosenMark: { borderColor: colors.control, backgroundColor: colors.control },
});

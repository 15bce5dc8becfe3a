import type { QuizAnswers } from '@lookbook/core/api/stylists';
import { realStyle } from '@lookbook/core/insights/style';
import { compareSaidAndWorn, type WornTag } from '@lookbook/core/stylists/said-and-worn';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useOverlay } from '../../../components/useOverlay';
import { tagLabel } from '../../../format/looks';
import { useAppNavigation } from '../../../navigation/types';
import { colors, grid, radii, sizes, space } from '../../../theme';
import { useFigure, type Scope } from '../../insights/scope';
import { QuizAnswerList } from '../QuizAnswerList';

const inWords = ({ tag, percent }: WornTag) => ({ tag: tagLabel(tag), percent });

/** The occasions and moods of the quiz, beside those that the client really wears. */
export function SaidAndWorn({ scope, answers }: { scope: Scope; answers: QuizAnswers | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allAnswers = useOverlay();
  const style = useFigure(scope, realStyle);
  const { categories, overstated, unmentioned } = compareSaidAndWorn(answers, style);

  const said = categories.map(each => each.said.map(tagLabel).join(', ')).filter(Boolean);
  const worn = categories
    .map(each => each.worn.map(share => t('clients.brief.share', inWords(share))).join(', '))
    .filter(Boolean);
  const noneWorn = t(style.enough ? 'clients.brief.untagged' : 'clients.brief.tooFewWears');
  const findings = [
    overstated && t('clients.brief.overstated', inWords(overstated)),
    unmentioned && t('clients.brief.unmentioned', inWords(unmentioned)),
  ].filter(Boolean);

  return (
    <View style={styles.block}>
      <View style={styles.sides}>
        <Side
          testID="brief-said"
          title={t('clients.brief.said')}
          lines={said.length > 0 ? said : [t('clients.request.noAnswers')]}
          onPress={allAnswers.open}
        />
        <Side
          testID="brief-worn"
          title={t('clients.brief.worn')}
          lines={worn.length > 0 ? worn : [noneWorn]}
          onPress={() => navigation.navigate('Insights', scope.owner)}
        />
      </View>
      {findings.length > 0 && (
        <Text testID="brief-findings" variant="small" tone="muted">
          {findings.join(' ')}
        </Text>
      )}
      <Sheet {...allAnswers.props} testID="quiz-sheet" title={t('clients.request.answers')}>
        <QuizAnswerList answers={answers} />
      </Sheet>
    </View>
  );
}

interface SideProps {
  testID: string;
  title: string;
  lines: string[];
  onPress: () => void;
}

function Side({ testID, title, lines, onPress }: SideProps) {
  return (
    <Tappable
      testID={testID}
      label={[title, ...lines].join('. ')}
      onPress={onPress}
      style={styles.side}
    >
      <View style={styles.title}>
        <Text variant="heading">{title}</Text>
        <Icon glyph={ChevronRight} tone="muted" small />
      </View>
      {lines.map(line => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  sides: { flexDirection: 'row', gap: grid.gap },
  side: {
    flex: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.chip,
  },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

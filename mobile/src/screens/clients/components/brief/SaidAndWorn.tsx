import type { QuizAnswers } from '@lookbook/core/api/stylists';
import { realStyle } from '@lookbook/core/insights/style';
import { compareSaidAndWorn, type WornTag } from '@lookbook/core/stylists/said-and-worn';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Icon } from '#/components/design-system/Icon';
import { Sheet } from '#/components/design-system/Sheet';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { useOverlay } from '#/components/design-system/useOverlay';
import type { Scope } from '#/components/insights/scope';
import { QuizAnswerList } from '#/components/styling/QuizAnswerList';
import { tagLabel } from '#/format/looks';
import { useAppNavigation } from '#/navigation/types';
import { figureOf } from '#/state/insights/figures';
import { colors, grid, radii, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';

const inWords = ({ tag, percent }: WornTag) => ({
  tag: tagLabel(tag),
  share: t('insights.percent', { value: percent }),
});

/** The occasions and moods of the quiz, beside those that the client really wears. */
export const SaidAndWorn = memo(function SaidAndWorn({
  scope,
  answers,
}: {
  scope: Scope;
  answers?: QuizAnswers | null;
}) {
  const navigation = useAppNavigation();
  const allAnswers = useOverlay();
  const style = figureOf(scope, realStyle);
  const { said, worn, overstated, unmentioned } = compareSaidAndWorn(answers ?? null, style);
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
          spoken={said.map(tagLabel)}
          hint={t(answers === null ? 'clients.request.noAnswers' : 'common.loading')}
          onPress={allAnswers.open}
        >
          <View style={styles.tags}>
            {said.map(tag => (
              <Badge key={tag} label={tagLabel(tag)} />
            ))}
          </View>
        </Side>
        <Side
          testID="brief-worn"
          title={t('clients.brief.worn')}
          spoken={worn.map(inWords).map(({ tag, share }) => `${tag} ${share}`)}
          hint={t(style.enough ? 'clients.brief.untagged' : 'clients.brief.tooFewWears')}
          onPress={() => navigation.navigate('Insights', scope.owner)}
        >
          {worn.map(each => (
            <ShareBar key={each.tag} worn={each} />
          ))}
        </Side>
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
});

interface SideProps {
  testID: string;
  title: string;
  /** What the children show, in words. With none, the hint takes their place. */
  spoken: string[];
  hint: string;
  onPress: () => void;
  children: ReactNode;
}

function Side({ testID, title, spoken, hint, onPress, children }: SideProps) {
  const label = `${title}: ${spoken.join(', ') || hint}`;
  return (
    <Tappable testID={testID} label={label} onPress={onPress} style={styles.side}>
      <View style={styles.line}>
        <TightText>
          <Text variant="heading">{title}</Text>
        </TightText>
        <Icon glyph={ChevronRight} tone="muted" small />
      </View>
      {spoken.length > 0 ? (
        children
      ) : (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Tappable>
  );
}

function ShareBar({ worn }: { worn: WornTag }) {
  const { tag, share } = inWords(worn);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${worn.percent}%` }]} />
      <View style={[styles.line, styles.onTrack]}>
        <Text variant="captionStrong" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {tag}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {share}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  sides: { flexDirection: 'row', gap: grid.gap },
  side: {
    flex: 1,
    gap: space.xs,
    padding: space.md,
    paddingTop: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  track: { borderRadius: radii.full, backgroundColor: colors.page, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.chip },
  onTrack: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});

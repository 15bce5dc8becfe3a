import { ENOUGH_WEARS } from '@lookbook/core/insights/period';
import { largestDifference, realStyle, type TagShare } from '@lookbook/core/insights/style';
import { BUILT_IN_CATEGORIES, type BuiltInCategory } from '@lookbook/core/looks/tags';
import { percent } from '@lookbook/core/numbers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { InsightCard } from '#/components/insights/InsightCard';
import type { Scope } from '#/components/insights/scope';
import { ShareBars, ShareLegend } from '#/components/insights/ShareBars';
import { categoryLabel, tagLabel, tagsAsWords } from '#/format/looks';
import { figureOf } from '#/state/insights/figures';
import { sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';

const inWords = (share: TagShare) => ({
  tag: tagLabel(share.tag),
  wears: percent(share.wearShare),
  looks: percent(share.lookShare),
});

/** Opens on occasion or mood, whichever has the larger difference. */
export function StyleCard({ scope }: { scope: Scope }) {
  const { voice: context } = scope;
  const style = figureOf(scope, realStyle);
  const [chosen, setChosen] = useState<BuiltInCategory>();
  const category = chosen ?? style.standout?.category ?? 'occasion';
  const shares = style.shares[category];
  const longest = Math.max(...shares.flatMap(share => [share.wearShare, share.lookShare]));

  const sentence = () => {
    const standout = largestDifference(shares);
    if (!shares.length) return t(`insights.style.untagged.${category}`);
    if (!standout) return t('insights.style.balanced', { context });
    const direction = standout.wearShare > standout.lookShare ? 'more' : 'less';
    return t(`insights.style.${direction}`, {
      ...inWords(standout),
      tag: tagsAsWords([standout.tag]),
      context,
    });
  };

  return (
    <InsightCard
      testID="style-card"
      title={t('insights.style.title', { context })}
      hint={
        !style.enough &&
        t('insights.style.hint', { count: ENOUGH_WEARS - style.wearCount, context })
      }
    >
      <ChipGroup>
        {BUILT_IN_CATEGORIES.map(name => (
          <Chip
            key={name}
            testID={`style-category-${name}`}
            label={categoryLabel(name)}
            role="radio"
            selected={name === category}
            onPress={() => setChosen(name)}
          />
        ))}
      </ChipGroup>
      <Text testID="style-sentence">{sentence()}</Text>
      <View>
        {shares.map(share => (
          <ShareRow
            key={share.tag}
            {...{ share, longest }}
            onPress={() => scope.openFigure({ figure: 'tagged', tags: share.tag })}
          />
        ))}
      </View>
      {shares.length > 0 && (
        <ShareLegend labels={[t('insights.style.ofWears'), t('insights.style.ofLooks')]} />
      )}
    </InsightCard>
  );
}

interface RowProps {
  share: TagShare;
  longest: number;
  onPress: () => void;
}

function ShareRow({ share, longest, onPress }: RowProps) {
  const words = inWords(share);
  return (
    <Tappable
      testID={`style-tag-${share.tag}`}
      label={t('insights.style.row', words)}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="small" maxFontSizeMultiplier={TIGHT_FONT_SCALE} style={styles.tag}>
        {words.tag}
      </Text>
      <View style={styles.bars}>
        <ShareBars lengths={[share.wearShare / longest, share.lookShare / longest]} />
      </View>
      <View style={styles.figures}>
        <Text variant="captionStrong" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {t('insights.percent', { value: words.wears })}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {t('insights.percent', { value: words.looks })}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tag: { flex: 1 },
  bars: { flex: 2 },
  figures: { minWidth: sizes.target - space.sm, alignItems: 'flex-end' },
});

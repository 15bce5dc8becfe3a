import { findGaps, type Gap } from '@lookbook/core/insights/gaps';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#/components/design-system/IconButton';
import { ListRow } from '#/components/design-system/ListRow';
import { taggedLooks } from '#/format/looks';
import { useAppNavigation } from '#/navigation/types';
import { figureOf } from '#/state/insights/figures';
import { useMayStyle } from '#/state/styling/clients';
import { colors, radii, space } from '#/theme';
import { t } from '#/translations';
import { InsightCard } from './InsightCard';
import type { Scope } from './scope';

const SHOWN = 2;

export const GapsCard = memo(function GapsCard({ scope }: { scope: Scope }) {
  const { voice: context } = scope;
  const gaps = figureOf(scope, findGaps);
  const mayStyle = useMayStyle(scope.ownerId);
  if (!gaps.length) return null;

  return (
    <InsightCard
      testID="gaps-card"
      title={t('insights.gaps.title')}
      subtitle={t('insights.gaps.about', { context })}
    >
      {gaps.slice(0, SHOWN).map(gap => (
        <GapRow key={`${gap.occasion} ${gap.weather}`} {...{ scope, gap, mayStyle }} />
      ))}
    </InsightCard>
  );
});

/** For a stylist at work the row starts a board and its button shows the Looks; otherwise the reverse. */
function GapRow({ scope, gap, mayStyle }: { scope: Scope; gap: Gap; mayStyle: boolean }) {
  const navigation = useAppNavigation();
  const pair = [gap.occasion, gap.weather];
  const [id, tags, title] = [pair.join('-'), pair.join(','), taggedLooks(pair)];
  const subtitle = t('insights.gaps.row', {
    wears: t('common.wears', { count: gap.wearCount }),
    count: gap.lookCount,
  });
  const add = {
    testID: `gap-add-${id}`,
    label: t('insights.gaps.add', { pair: title }),
    icon: Plus,
    onPress: () => navigation.navigate(mayStyle ? 'Board' : 'LookForm', { tags, ...scope.owner }),
  };
  const show = {
    testID: `gap-looks-${id}`,
    label: t('insights.gaps.show', { pair: title }),
    icon: LayoutGrid,
    onPress: () => scope.openFigure({ figure: 'tagged', tags }),
  };
  const [main, side] = mayStyle ? [add, show] : [show, scope.isOwn && add];

  return (
    <View style={styles.gap}>
      <ListRow
        testID={`gap-${id}`}
        {...{ title, subtitle }}
        name={`${title}. ${subtitle}. ${main.label}`}
        icon={mayStyle ? Plus : undefined}
        trailing={side ? null : undefined}
        last
        onPress={main.onPress}
        style={styles.main}
      />
      {side && <IconButton variant="raised" {...side} />}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  main: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { InsightCard } from '#/components/insights/InsightCard';
import type { Scope } from '#/components/insights/scope';
import { LookStrip } from '#/components/looks/LookStrip';
import { formatLastWorn } from '#/format/dates';
import { useAppNavigation } from '#/navigation/types';
import { unwornOf } from '#/state/insights/figures';
import { grid, space } from '#/theme';
import { t } from '#/translations';

/** The headline: Looks that suit the weather and still go unworn, and the way to decide on them. */
export function SkippedCard({ scope }: { scope: Scope }) {
  const navigation = useAppNavigation();
  const unworn = unwornOf(scope);
  const { skipped } = unworn;
  const excused = (['outOfSeason', 'new'] as const)
    .filter(name => unworn[name].length > 0)
    .map(name => t(`insights.skipped.${name}`, { count: unworn[name].length }));
  const leftOut = t('insights.skipped.leftOut', { groups: excused.join(', ') });

  return (
    <InsightCard
      testID="skipped-card"
      title={t('insights.skipped.title', { count: skipped.length })}
      subtitle={t('insights.skipped.about')}
      hint={!skipped.length && t('insights.skipped.none')}
      onSeeAll={() => scope.openFigure({ figure: 'skipped' })}
    >
      <LookStrip
        testIDPrefix="skipped-look"
        items={skipped
          .slice(0, grid.minColumns)
          .map(look => ({ look, badge: formatLastWorn(look.lastWornAt, scope.today) }))}
        places={grid.minColumns}
        onPress={scope.openLook}
      />
      <View style={styles.below}>
        {scope.isOwn && (
          <Button
            testID="insights-review"
            label={t('insights.review.open', { count: skipped.length })}
            compact
            onPress={() => navigation.navigate('Review')}
          />
        )}
        {excused.length > 0 && (
          <Tappable
            testID="skipped-excused"
            label={leftOut}
            onPress={() => scope.openFigure({ figure: 'notWorn' })}
            style={styles.leftOut}
          >
            <Text variant="small" tone="muted" centered>
              {leftOut}
            </Text>
          </Tappable>
        )}
      </View>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  below: { marginTop: space.xs },
  leftOut: { justifyContent: 'center' },
});

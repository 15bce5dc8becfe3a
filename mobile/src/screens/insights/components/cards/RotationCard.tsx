import { looksPerMonth, rotation } from '@lookbook/core/insights/rotation';
import { percent } from '@lookbook/core/numbers';
import { StyleSheet } from 'react-native';
import { Text } from '#/components/design-system/Text';
import { InsightCard } from '#/components/insights/InsightCard';
import { MonthChart } from '#/components/insights/MonthChart';
import type { Scope } from '#/components/insights/scope';
import { Stat, StatRow } from '#/components/insights/Stat';
import { figureOf } from '#/state/insights/figures';
import { space } from '#/theme';
import { t } from '#/translations';

export function RotationCard({ scope }: { scope: Scope }) {
  const { period, openFigure } = scope;
  const { lookCount, wornLookCount, shareWorn, usualGapDays } = figureOf(scope, rotation);
  const months = figureOf(scope, looksPerMonth);
  const when = t(`insights.period.within.${period}`);

  return (
    <InsightCard
      testID="rotation-card"
      title={t('insights.figure.rotation')}
      hint={!wornLookCount && t('insights.rotation.hint', { when })}
    >
      <StatRow>
        <Stat
          testID="rotation-share"
          value={t('insights.percent', { value: percent(shareWorn) })}
          label={t('insights.rotation.share', { worn: wornLookCount, all: lookCount })}
          onPress={() => openFigure({ figure: 'rotation' })}
        />
        {usualGapDays !== null && (
          <Stat
            testID="rotation-gap"
            value={t('insights.days', { count: usualGapDays })}
            label={t('insights.rotation.gap')}
            onPress={() => openFigure({ figure: 'repeats' })}
          />
        )}
      </StatRow>
      <Text variant="smallStrong" style={styles.chartTitle}>
        {t('insights.rotation.perMonth')}
      </Text>
      <MonthChart
        testID="rotation-month"
        months={months}
        onPress={month => openFigure({ figure: 'month', month })}
      />
    </InsightCard>
  );
}

const styles = StyleSheet.create({ chartTitle: { marginTop: space.sm } });

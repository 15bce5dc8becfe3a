import { type CountedLook, MOST_WORN_SHOWN } from '@lookbook/core/insights/rankings';
import { memo } from 'react';
import { LookStrip, type StripItem } from '#/components/looks/LookStrip';
import { figureOf, topMostWorn } from '#/state/insights/figures';
import type { LookView } from '#/state/lookbook/lookbook';
import { t } from '#/translations';
import { InsightCard } from './InsightCard';
import type { Scope } from './scope';

const withWearCount = ({ look, count }: CountedLook<LookView>): StripItem => ({
  look,
  badge: t('insights.times', { count }),
  detail: t('common.wears', { count }),
});

export const MostWornCard = memo(function MostWornCard({ scope }: { scope: Scope }) {
  const { period } = scope;
  const top = figureOf(scope, topMostWorn);
  return (
    <InsightCard
      testID="top-looks-card"
      title={t('insights.figure.mostWorn')}
      subtitle={t(`insights.period.long.${period}`)}
      hint={!top.length && t('insights.noWears', { when: t(`insights.period.within.${period}`) })}
      onSeeAll={() => scope.openFigure({ figure: 'mostWorn' })}
    >
      <LookStrip
        testIDPrefix="most-worn"
        items={top.map(withWearCount)}
        places={MOST_WORN_SHOWN}
        onPress={scope.openLook}
      />
    </InsightCard>
  );
});

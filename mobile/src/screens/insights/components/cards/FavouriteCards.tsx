import { forgottenFavourites } from '@lookbook/core/insights/rankings';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { InsightCard } from '#/components/insights/InsightCard';
import { withWearCount } from '#/components/insights/MostWornCard';
import type { Scope } from '#/components/insights/scope';
import { LookStrip } from '#/components/looks/LookStrip';
import { formatLastWorn } from '#/format/dates';
import { figureOf, STRIP_PLACES, topBestLooks } from '#/state/insights/figures';

export function BestLooksCard({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const { voice: context } = scope;
  const best = figureOf(scope, topBestLooks);
  return (
    <InsightCard
      testID="best-card"
      title={t('insights.figure.best')}
      subtitle={t('insights.best.about', { context })}
      hint={!best.length && t('insights.best.hint', { context })}
      onSeeAll={() => scope.openFigure({ figure: 'best' })}
    >
      <LookStrip
        testIDPrefix="best-look"
        items={best.map(withWearCount)}
        places={STRIP_PLACES}
        onPress={scope.openLook}
      />
    </InsightCard>
  );
}

export function ForgottenCard({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const { looks, today, voice: context } = scope;
  const forgotten = useMemo(() => forgottenFavourites(looks, today), [looks, today]);
  return (
    <InsightCard
      testID="forgotten-card"
      title={t('insights.figure.forgotten')}
      subtitle={t('insights.forgotten.about', { count: forgotten.length })}
      hint={!forgotten.length && t('insights.forgotten.hint', { context })}
      onSeeAll={() => scope.openFigure({ figure: 'forgotten' })}
    >
      <LookStrip
        testIDPrefix="forgotten-look"
        items={forgotten
          .slice(0, STRIP_PLACES)
          .map(look => ({ look, badge: formatLastWorn(look.lastWornAt, today) }))}
        places={STRIP_PLACES}
        onPress={scope.openLook}
      />
    </InsightCard>
  );
}

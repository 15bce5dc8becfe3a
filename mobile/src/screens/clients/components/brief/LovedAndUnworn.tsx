import type { CalendarDate } from '@lookbook/core/dates';
import type { Period } from '@lookbook/core/insights/period';
import { lovedButUnworn, lovedLooks, notWorn } from '@lookbook/core/insights/rankings';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Scope } from '#/components/insights/scope';
import { Stat, StatRow } from '#/components/insights/Stat';
import { formatNumber } from '#/format/numbers';
import { figureOf } from '#/state/insights/figures';

export const lovedAndUnworn = (looks: Scope['looks'], period: Period, today: CalendarDate) =>
  [
    ['loved', lovedLooks(looks).length],
    ['lovedUnworn', lovedButUnworn(looks, today).length],
    ['notWorn', notWorn(looks, period, today).length],
  ] as const;

export const LovedAndUnworn = memo(function LovedAndUnworn({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  return (
    <StatRow>
      {figureOf(scope, lovedAndUnworn).map(([figure, count]) => (
        <Stat
          key={figure}
          testID={`brief-${figure}`}
          value={formatNumber(count)}
          label={t(`clients.brief.${figure}`)}
          onPress={() => scope.openFigure({ figure })}
        />
      ))}
    </StatRow>
  );
});

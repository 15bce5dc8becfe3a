import { lovedButUnworn, lovedLooks, notWorn } from '@lookbook/core/insights/rankings';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../format/numbers';
import type { Scope } from '../../insights/scope';
import { Stat, StatRow } from '../../insights/Stat';

export const LovedAndUnworn = memo(function LovedAndUnworn({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const { looks, period, today } = scope;
  const counts = useMemo(
    () =>
      [
        ['loved', lovedLooks(looks).length],
        ['lovedUnworn', lovedButUnworn(looks, today).length],
        ['notWorn', notWorn(looks, period, today).length],
      ] as const,
    [looks, period, today],
  );

  return (
    <StatRow>
      {counts.map(([figure, count]) => (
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

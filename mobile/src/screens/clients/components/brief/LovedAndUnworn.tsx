import type { Figure } from '@lookbook/core/insights/looks-behind';
import { lovedLooks } from '@lookbook/core/insights/rankings';
import { countUnworn, withoutNewBy } from '@lookbook/core/insights/unworn';
import { memo } from 'react';
import type { Scope } from '#/components/insights/scope';
import { Stat, StatRow } from '#/components/insights/Stat';
import { formatNumber } from '#/format/numbers';
import { figureOf, unwornOf } from '#/state/insights/figures';
import { useUser } from '#/state/session/account';
import { t } from '#/translations';

export const LovedAndUnworn = memo(function LovedAndUnworn({ scope }: { scope: Scope }) {
  const { id: stylistId } = useUser();
  const unworn = withoutNewBy(unwornOf(scope), stylistId);
  const stat = (name: 'loved' | 'notWorn' | 'skipped', count: number, figure: Figure) => (
    <Stat
      testID={`brief-${name}`}
      value={formatNumber(count)}
      label={t(`clients.brief.${name}`)}
      onPress={() => scope.openFigure(figure)}
    />
  );
  return (
    <StatRow>
      {stat('loved', figureOf(scope, lovedLooks).length, { figure: 'loved' })}
      {stat('notWorn', countUnworn(unworn), { figure: 'notWorn', stylistId })}
      {stat('skipped', unworn.skipped.length, { figure: 'skipped' })}
    </StatRow>
  );
});

import { useEffect } from 'react';
import { Button } from '#/components/design-system/Button';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { MostWornCard } from '#/components/insights/MostWornCard';
import { useScope } from '#/components/insights/scope';
import { Stat, StatRow } from '#/components/insights/Stat';
import { formatNumber } from '#/format/numbers';
import { useAppNavigation } from '#/navigation/types';
import { forgetEndedImport } from '#/state/merging/put-away';
import { t } from '#/translations';

interface Props {
  foundNone: boolean;
  /** Stacks that can still be checked. */
  more: number;
  onMore: () => void;
}

export function Result({ foundNone, more, onMore }: Props) {
  const navigation = useAppNavigation();
  const scope = useScope(undefined, 'all');
  const looks = scope.looks.filter(look => !look.archived).length;
  const wears = scope.looks.reduce((sum, look) => sum + look.wearCount, 0);
  const leave = () => navigation.popTo('Lookbook');
  useEffect(forgetEndedImport, []);

  return (
    <Screen
      testID="same-outfit-result"
      title={t('merging.stacks.title')}
      footer={
        <>
          {more > 0 && (
            <Button
              testID="same-outfit-more"
              label={t('merging.result.more', { count: more })}
              variant="outline"
              onPress={onMore}
            />
          )}
          <Button testID="same-outfit-done" label={t('common.done')} onPress={leave} />
        </>
      }
    >
      <Text role="heading" variant="title">
        {t(foundNone ? 'merging.result.none' : 'merging.result.title')}
      </Text>
      <StatRow>
        <Stat
          testID="same-outfit-looks"
          value={formatNumber(looks)}
          label={t('merging.result.looks', { count: looks })}
          onPress={leave}
        />
        <Stat
          testID="same-outfit-wears"
          value={formatNumber(wears)}
          label={t('merging.result.wears', { count: wears })}
          onPress={() => navigation.navigate('Calendar')}
        />
      </StatRow>
      {wears > 0 && <MostWornCard scope={scope} />}
    </Screen>
  );
}

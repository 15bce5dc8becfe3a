import { monthOf } from '@lookbook/core/dates';
import { type Figure, FIGURES, looksBehind } from '@lookbook/core/insights/looks-behind';
import { isMonth } from '@lookbook/core/insights/months';
import { PERIODS, RECENT } from '@lookbook/core/insights/period';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '#/components/design-system/EmptyState';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { ColumnGrid } from '#/components/looks/LookGrid';
import { formatMonth } from '#/format/dates';
import { tagLabel } from '#/format/looks';
import { oneOf, type ScreenProps } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t as translate } from '#/translations';

function titleOf({ figure, tags, month }: Required<Figure>): string {
  if (figure === 'month') return formatMonth(month);
  if (figure === 'tagged') return tags.split(',').map(tagLabel).join(' + ');
  return translate(`insights.figure.${figure}`);
}

function timeOf({ figure, period }: Required<Figure>): string | undefined {
  if (figure === 'month' || figure === 'loved') return undefined;
  if (figure === 'forgotten' || figure === 'lovedUnworn') return translate('history.worn.notWorn');
  return translate(`insights.period.long.${period}`);
}

/** The Looks behind any figure. */
export function FigureScreen({ route: { params }, navigation }: ScreenProps<'FigureLooks'>) {
  const { t } = useTranslation();
  const scope = useScope(params.ownerId, oneOf(PERIODS, params.period, RECENT));
  const { looks, period, today } = scope;
  const figure = useMemo(
    () => ({
      figure: oneOf(FIGURES, params.figure, 'mostWorn'),
      tags: String(params.tags ?? ''),
      month: isMonth(params.month) ? params.month : monthOf(today),
      period,
    }),
    [params.figure, params.tags, params.month, period, today],
  );
  const groups = useMemo(() => looksBehind(looks, figure, today), [looks, figure, today]);
  const group =
    groups.find(({ name }) => name === params.group) ??
    groups.find(each => each.looks.length) ??
    groups[0];

  const counts = group?.counts;
  const badgeOf = useCallback(
    (look: LookView) => counts && t('common.wears', { count: counts.get(look) ?? 0 }),
    [counts, t],
  );
  const total = groups.reduce((sum, each) => sum + each.looks.length, 0);
  const subtitle = [t('common.looks', { count: total }), timeOf(figure)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen
      testID="figure-screen"
      title={titleOf(figure)}
      subtitle={scope.status === 'ready' ? subtitle : undefined}
      scroll={false}
    >
      <WhenReady scope={scope}>
        {groups.length > 1 && (
          <View style={[readableColumn, styles.groups]}>
            <SegmentedControl
              testID="figure-group"
              label={t('insights.group.label')}
              options={groups.map(({ name, looks: { length: total } }) => ({
                value: name,
                label: t(`insights.group.${name}`, { total }),
              }))}
              value={group?.name ?? 'all'}
              onChange={name => navigation.setParams({ group: name })}
            />
          </View>
        )}
        <ColumnGrid
          key={group?.name}
          testID="figure-grid"
          looks={group?.looks ?? []}
          badgeOf={badgeOf}
          onPress={scope.openLook}
          empty={<EmptyState testID="figure-empty" title={t('insights.group.empty')} />}
        />
      </WhenReady>
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { paddingBottom: space.sm } });

import { monthOf } from '@lookbook/core/dates';
import { type Figure, FIGURES, looksBehind } from '@lookbook/core/insights/looks-behind';
import { isMonth } from '@lookbook/core/insights/months';
import { PERIODS, RECENT } from '@lookbook/core/insights/period';
import { NEW_DAYS, UNWORN_GROUPS } from '@lookbook/core/insights/unworn';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { Text } from '#/components/design-system/Text';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { ColumnGrid } from '#/components/looks/LookGrid';
import { formatMonth } from '#/format/dates';
import { taggedLooks } from '#/format/looks';
import { oneOf, type ScreenProps } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';

function titleOf({ figure, tags, month }: Required<Figure>): string {
  if (figure === 'month') return formatMonth(month);
  if (figure === 'tagged') return taggedLooks(tags.split(','));
  return t(`insights.figure.${figure}`);
}

function timeOf({ figure, period }: Required<Figure>): string | undefined {
  if (figure === 'month' || figure === 'loved') return undefined;
  if (figure === 'notWorn' || figure === 'skipped') return t(`insights.period.unworn.${RECENT}`);
  return t(`insights.period.long.${period}`);
}

/** The Looks behind any figure. */
export function FigureScreen({ route: { params }, navigation }: ScreenProps<'FigureLooks'>) {
  const scope = useScope(params.ownerId, oneOf(PERIODS, params.period, RECENT));
  const { looks, period, today } = scope;
  const figure = useMemo(
    () => ({
      figure: oneOf(FIGURES, params.figure, 'mostWorn'),
      tags: String(params.tags ?? ''),
      month: isMonth(params.month) ? params.month : monthOf(today),
      period,
      stylistId: String(params.stylistId ?? ''),
    }),
    [params.figure, params.stylistId, params.tags, params.month, period, today],
  );
  const groups = useMemo(() => looksBehind(looks, figure, today), [looks, figure, today]);
  const group =
    groups.find(({ name }) => name === params.group) ??
    groups.find(each => each.looks.length) ??
    groups[0];

  const counts = group?.counts;
  const badgeOf = useCallback(
    (look: LookView) =>
      counts?.has(look) ? t('common.wears', { count: counts.get(look) }) : undefined,
    [counts],
  );
  const total = groups.reduce((sum, each) => sum + each.looks.length, 0);
  const subtitle = [t('common.looks', { count: total }), timeOf(figure)]
    .filter(Boolean)
    .join(' · ');

  const unworn = UNWORN_GROUPS.find(name => name === group?.name);
  const hasSkipped = (unworn ?? figure.figure) === 'skipped' && !!group?.looks.length;
  const review = scope.isOwn && scope.status === 'ready' && hasSkipped && (
    <Button
      testID="figure-review"
      label={t('insights.review.open', { count: group?.looks.length })}
      onPress={() => navigation.navigate('Review')}
    />
  );

  return (
    <Screen
      testID="figure-screen"
      title={titleOf(figure)}
      subtitle={scope.status === 'ready' ? subtitle : undefined}
      scroll={false}
      footer={review}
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
            {unworn && (
              <Text variant="small" tone="muted" centered>
                {t(`insights.group.about.${unworn}`, { days: NEW_DAYS })}
              </Text>
            )}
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

const styles = StyleSheet.create({ groups: { gap: space.sm, paddingBottom: space.sm } });

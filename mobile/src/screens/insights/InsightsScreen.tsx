import { PERIODS, RECENT } from '@lookbook/core/insights/period';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { DESTINATION_ICONS } from '#/components/design-system/destination-icons';
import { EmptyState } from '#/components/design-system/EmptyState';
import { PageScroll } from '#/components/design-system/PageScroll';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { useValueAfterPaint } from '#/components/design-system/useValueAfterPaint';
import { BelowTheFold } from '#/components/insights/BelowTheFold';
import { GapsCard } from '#/components/insights/GapsCard';
import { type Scope, useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { oneOf, type ScreenProps, useAppNavigation } from '#/navigation/types';
import { space } from '#/theme';
import { t } from '#/translations';
import { PiecesCard } from './components/cards/PiecesCard';
import { RotationCard } from './components/cards/RotationCard';
import { SkippedCard } from './components/cards/SkippedCard';
import { StyleCard } from './components/cards/StyleCard';
import { PeriodControl } from './components/PeriodControl';

export function InsightsScreen({ route, navigation }: ScreenProps<'Insights'>) {
  const period = oneOf(PERIODS, route.params?.period, RECENT);
  // The cards follow a moment later, so they never delay a tap here or on a screen above.
  const scope = useValueAfterPaint(useScope(route.params?.ownerId, period));
  return (
    <Screen testID="insights-screen" title={t('menu.Insights')} scroll={false}>
      <WhenReady scope={scope}>
        {scope.looks.some(look => look.wearCount > 0) ? (
          <PageScroll
            testID="insights-cards"
            contentContainerStyle={[readableColumn, styles.cards]}
          >
            <Decisions scope={scope} />
            <BelowTheFold>
              <PeriodControl
                testID="insights-period"
                value={period}
                onChange={next => navigation.setParams({ period: next })}
              />
              <Habits scope={scope} />
            </BelowTheFold>
          </PageScroll>
        ) : (
          <EmptyState
            testID="insights-empty"
            icon={DESTINATION_ICONS.Insights}
            title={t('insights.emptyTitle')}
            message={t('insights.emptyMessage', { context: scope.voice })}
          />
        )}
      </WhenReady>
    </Screen>
  );
}

/** What could be acted on now. No period applies. */
const Decisions = memo(function Decisions({ scope }: { scope: Scope }) {
  return (
    <>
      <SkippedCard scope={scope} />
      <PiecesCard scope={scope} />
    </>
  );
});

const Habits = memo(function Habits({ scope }: { scope: Scope }) {
  const navigation = useAppNavigation();
  return (
    <>
      <RotationCard scope={scope} />
      <StyleCard scope={scope} />
      <GapsCard scope={scope} />
      {scope.isOwn && (
        <Button
          testID="insights-before-you-buy"
          label={t('menu.BeforeYouBuy')}
          variant="outline"
          icon={DESTINATION_ICONS.BeforeYouBuy}
          onPress={() => navigation.navigate('BeforeYouBuy')}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  cards: { gap: space.xl, paddingTop: space.sm, paddingBottom: space.xxl },
});

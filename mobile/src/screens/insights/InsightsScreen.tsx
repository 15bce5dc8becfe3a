import { PERIODS, RECENT } from '@lookbook/core/insights/period';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { DESTINATION_ICONS } from '#/components/design-system/destination-icons';
import { PageScroll } from '#/components/design-system/PageScroll';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { useValueAfterPaint } from '#/components/design-system/useValueAfterPaint';
import { BelowTheFold } from '#/components/insights/BelowTheFold';
import { GapsCard } from '#/components/insights/GapsCard';
import { type Scope, useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { oneOf, type ScreenProps, useAppNavigation } from '#/navigation/types';
import { space } from '#/theme';
import { BestLooksCard, ForgottenCard } from './components/cards/FavouriteCards';
import { PiecesCard } from './components/cards/PiecesCard';
import { RotationCard } from './components/cards/RotationCard';
import { StyleCard } from './components/cards/StyleCard';
import { PeriodControl } from './components/PeriodControl';

export function InsightsScreen({ route, navigation }: ScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const period = oneOf(PERIODS, route.params?.period, RECENT);
  // The cards follow a moment later, so they never delay a tap here or on a screen above.
  const scope = useValueAfterPaint(useScope(route.params?.ownerId, period));
  return (
    <Screen testID="insights-screen" title={t('menu.Insights')} scroll={false}>
      <WhenReady scope={scope}>
        <View style={[readableColumn, styles.period]}>
          <PeriodControl
            testID="insights-period"
            value={period}
            onChange={next => navigation.setParams({ period: next })}
          />
        </View>
        <Cards scope={scope} />
      </WhenReady>
    </Screen>
  );
}

const Cards = memo(function Cards({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PageScroll testID="insights-cards" contentContainerStyle={[readableColumn, styles.cards]}>
      <RotationCard scope={scope} />
      <BestLooksCard scope={scope} />
      <BelowTheFold>
        <StyleCard scope={scope} />
        <ForgottenCard scope={scope} />
        <PiecesCard scope={scope} />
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
      </BelowTheFold>
    </PageScroll>
  );
});

const styles = StyleSheet.create({
  period: { paddingBottom: space.sm },
  cards: { gap: space.xxl, paddingTop: space.lg, paddingBottom: space.xxl },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '#/components/design-system/EmptyState';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { type Scope, useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { Photo } from '#/components/looks/Photo';
import { WornElsewhere } from '#/components/looks/WornElsewhere';
import { formatUse, lookName } from '#/format/looks';
import type { ScreenProps } from '#/navigation/types';
import { unwornOf } from '#/state/insights/figures';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { radii, space } from '#/theme';
import { t } from '#/translations';
import { ReviewChoices } from './components/ReviewChoices';

/** One skipped Look at a time. A Look leaves the queue by being decided, so Undo brings it back. */
export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const scope = useScope(undefined);
  const [passed, setPassed] = useState<ReadonlySet<string>>(new Set());
  const { plans } = useLookbook();
  const planned = new Set(plans.filter(plan => plan.date >= scope.today).map(plan => plan.lookId));
  const waiting =
    scope.status === 'ready'
      ? unwornOf(scope).skipped.filter(({ id }) => !passed.has(id) && !planned.has(id))
      : [];
  const [look] = waiting;

  return (
    <Screen
      testID="review-screen"
      title={t('insights.review.title')}
      subtitle={look && t('insights.review.left', { count: waiting.length })}
      scroll={false}
      footer={
        look && (
          <ReviewChoices
            key={look.id}
            look={look}
            onPass={() => setPassed(before => new Set(before).add(look.id))}
          />
        )
      }
    >
      <WhenReady scope={scope}>
        {look ? (
          <SkippedLook {...{ scope, look }} />
        ) : (
          <EmptyState
            testID="review-done"
            title={t('insights.review.doneTitle')}
            message={t('insights.review.doneMessage')}
            action={{ testID: 'review-close', label: t('common.done'), onPress: navigation.goBack }}
          />
        )}
      </WhenReady>
    </Screen>
  );
}

function SkippedLook({ scope, look }: { scope: Scope; look: LookView }) {
  const history = formatUse(look, scope.today);
  return (
    <View style={[readableColumn, styles.page]}>
      {/* Above the photo, since the last choice's Undo toast covers the foot of the page. */}
      <View aria-live="polite">
        <TightText>
          <Text variant="heading" numberOfLines={1} centered>
            {lookName(look)}
          </Text>
          <Text variant="small" tone="muted" centered>
            {look.favourite ? `${t('insights.figure.loved')} · ${history}` : history}
          </Text>
          <WornElsewhere look={look} centered />
        </TightText>
      </View>
      <Tappable
        testID={`review-look-${look.id}`}
        label={lookName(look)}
        onPress={() => scope.openLook(look)}
        style={styles.fill}
      >
        <Photo key={look.id} photo={look.photo} size="full" fit="contain" style={styles.photo} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.md, paddingBottom: space.md },
  fill: { flex: 1 },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.tile },
});

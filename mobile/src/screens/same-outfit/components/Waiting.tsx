import CloudOff from 'lucide-react-native/icons/cloud-off';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '#/components/design-system/EmptyState';
import { LoadFailure } from '#/components/design-system/OnlineData';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { useIsOffline } from '#/state/lookbook/sync-status';
import type { Suggestions } from '#/state/merging/suggestions';
import { space } from '#/theme';
import { t } from '#/translations';

/** While photos are sent, and then read by the server. */
export function Waiting({ suggestions }: { suggestions: Suggestions }) {
  const { unsent, unread, error, refetch } = suggestions;
  const stage = unsent > 0 ? 'sending' : 'reading';
  const isOffline = useIsOffline();

  function content() {
    if (isOffline) {
      return (
        <EmptyState
          testID="same-outfit-offline"
          icon={CloudOff}
          title={t('merging.waiting.offlineTitle')}
          message={t('merging.waiting.offlineMessage')}
        />
      );
    }
    if (error) return <LoadFailure error={error} onRetry={refetch} />;
    return (
      <EmptyState
        testID={`same-outfit-${stage}`}
        icon={Layers}
        title={t(`merging.waiting.${stage}`)}
        message={t('merging.waiting.message')}
      >
        <Countdown key={stage} left={unsent || unread} />
      </EmptyState>
    );
  }

  return (
    <Screen testID="same-outfit" title={t('merging.stacks.title')}>
      {content()}
    </Screen>
  );
}

function Countdown({ left }: { left: number }) {
  const [most, setMost] = useState(left);
  if (left > most) setMost(left);
  if (left === 0) return null;
  const label = t('merging.waiting.photos', { count: left });
  return (
    <View style={styles.countdown}>
      <ProgressBar testID="same-outfit-progress" label={label} value={most - left} max={most} />
      <Text variant="small" tone="muted" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
});

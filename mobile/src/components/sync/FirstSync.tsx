import { StyleSheet, View } from 'react-native';
import { LoadFailure } from '#/components/design-system/OnlineData';
import { readableColumn } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { GRID_INSET } from '#/components/looks/LookGrid';
import { syncNow } from '#/state/lookbook/lookbook-actions';
import { useSyncStatus } from '#/state/lookbook/sync-status';

/** Stands in for a lookbook that this device has not yet received. */
export function FirstSync({ shape }: { shape: 'rows' | 'tiles' }) {
  const { failure } = useSyncStatus();
  if (failure) return <LoadFailure error={failure} onRetry={syncNow} />;
  return (
    <View style={shape === 'rows' ? readableColumn : styles.inGrid}>
      <Skeleton shape={shape} />
    </View>
  );
}

// The grid and the skeleton each bring a margin.
const styles = StyleSheet.create({ inGrid: { marginHorizontal: -GRID_INSET } });

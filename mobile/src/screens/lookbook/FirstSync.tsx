import { StyleSheet, View } from 'react-native';
import { GRID_INSET } from '../../components/LookGrid';
import { LoadFailure } from '../../components/OnlineData';
import { readableColumn } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { syncNow } from '../../stores/lookbook-actions';
import { useSyncStatus } from '../../stores/sync-status';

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

import { LoadFailure } from '../../components/OnlineData';
import { Skeleton } from '../../components/Skeleton';
import { syncNow } from '../../stores/lookbook-actions';
import { useSyncStatus } from '../../stores/sync-status';

/** Stands in for a lookbook that this device has not yet received. */
export function FirstSync({ shape }: { shape: 'rows' | 'tiles' }) {
  const { failure } = useSyncStatus();
  return failure ? <LoadFailure error={failure} onRetry={syncNow} /> : <Skeleton shape={shape} />;
}

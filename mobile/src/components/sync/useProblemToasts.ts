import { useEffect } from 'react';
import { type QueuedWrite, useReplicaState } from '#/state/lookbook/replica-state';
import { describeProblem } from '#/state/lookbook/sync-status';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';

const parked = (writes: readonly QueuedWrite[]) => writes.filter(write => write.problem);

/** Tells the user when a change could not be saved. The Sync screen needs no `review`, nor a toast. */
export function useProblemToasts(review: (() => void) | undefined): void {
  useEffect(
    () =>
      useReplicaState.subscribe(({ writes }, before) => {
        if (!review || writes === before.writes) return;
        const known = new Set(parked(before.writes).map(write => write.id));
        const problem = parked(writes).find(write => !known.has(write.id))?.problem;
        if (!problem) return;
        const action = { testID: 'toast-review-sync', label: t('sync.review'), onPress: review };
        showToast(describeProblem(problem), action);
      }),
    [review],
  );
}

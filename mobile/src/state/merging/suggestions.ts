import type { Stack } from '@lookbook/core/api/recognition';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchDuplicates, NO_DUPLICATES } from '#/api/recognition';
import { importsUnderWay } from '#/state/drafts/imports';
import { useDrafts } from '#/state/drafts/useDrafts';
import type { LookbookView } from '#/state/lookbook/lookbook';
import { type QueuedWrite, useReplicaState } from '#/state/lookbook/replica-state';
import { createForSignIn } from '#/state/session/lifetime';
import { queryClient } from '#/state/session/queries';
import { type StackView, viewStacks } from './stacks';

const POLL_MS = { first: 1500, longest: 30_000 };

const NONE: readonly Stack[] = [];

const BEARS_ON_STACKS = new Set<QueuedWrite['type']>([
  'addLook',
  'addPhoto',
  'mergeLooks',
  'keepApart',
  'splitPhoto',
]);

/** The stacks that the user has answered. An answer of the server's may be older than that. */
const useAnswered = createForSignIn<ReadonlySet<string>>(() => new Set());

export function markAnswered(stacks: readonly StackView[], isAnswered: boolean): void {
  const keys = new Set(useAnswered.getState());
  for (const { key } of stacks) keys[isAnswered ? 'add' : 'delete'](key);
  useAnswered.setState(keys, true);
}

export function useOpenStacks(lookbook: LookbookView, stacks = NONE): StackView[] {
  const answered = useAnswered();
  return useMemo(
    () => viewStacks(stacks, lookbook).filter(stack => !answered.has(stack.key)),
    [stacks, lookbook, answered],
  );
}

interface Polling {
  /** Whether to ask again while the server is still reading photos. */
  polls: boolean;
  /** Nobody is watching, so it asks ever less often. */
  slows?: boolean;
}

/** What the server takes to be repeats. It is asked once it has all that this device has done. */
export function useSuggestions({ looks, status }: LookbookView, { polls, slows }: Polling) {
  const { loaded, drafts } = useDrafts();
  const unprepared = importsUnderWay(drafts).reduce((sum, { photos }) => sum + photos.length, 0);
  const unsentPhotos = useReplicaState(({ waiting }) => waiting.filter(one => one.photo).length);
  const isBehind = useReplicaState(({ waiting }) =>
    waiting.some(write => BEARS_ON_STACKS.has(write.type)),
  );
  const isSettled = loaded && status === 'ready' && unprepared === 0 && !isBehind;

  const { data, error, isPlaceholderData, refetch } = useQuery(
    {
      queryKey: ['other', 'duplicates', isSettled && looks.length],
      queryFn: async () => (looks.length > 1 ? fetchDuplicates() : NO_DUPLICATES),
      enabled: isSettled,
      staleTime: Infinity,
      gcTime: 0,
      placeholderData: keepPreviousData,
      refetchInterval: ({ state }) =>
        polls &&
        !!state.data?.waiting &&
        Math.min(POLL_MS.first * (slows ? state.dataUpdateCount : 1), POLL_MS.longest),
    },
    queryClient,
  );

  return {
    stacks: data?.stacks,
    /** The stacks are those of the lookbook as it is now. */
    isCurrent: isSettled && !isPlaceholderData && data?.waiting === 0,
    unsent: unprepared + unsentPhotos,
    unread: data?.waiting ?? 0,
    error,
    refetch,
  };
}

export type Suggestions = ReturnType<typeof useSuggestions>;

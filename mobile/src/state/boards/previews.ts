import { onBoard } from '@lookbook/core/boards/board';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchPreview } from '#/api/boards';
import { queryClient } from '#/state/session/queries';
import type { Garment } from './garments';

/** A garment is drawn again only when its size has changed about this many times over. */
const STEP = 1.6;

/** A garment as the server will draw it, and the width on the board that it was drawn for. */
export function usePreview(ownerId: string, garment: Garment, ratio: number, shownWidth: number) {
  const stepped = STEP ** Math.round(Math.log(shownWidth) / Math.log(STEP));
  const { width } = onBoard({ x: 0, y: 0, width: stepped }, ratio);
  const { imageKey, crop, keepBackground } = garment;
  const query = { ownerId, imageKey, crop, keepBackground, width };
  return useQuery(
    {
      queryKey: ['other', 'boardPreview', query],
      queryFn: async () => ({ ...(await fetchPreview(query)), width }),
      placeholderData: keepPreviousData,
      staleTime: Infinity,
      // A client's clothes do not stay in memory once the board is closed.
      gcTime: 0,
    },
    queryClient,
  );
}

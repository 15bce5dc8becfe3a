import type { OwnedPiece } from '@lookbook/core/insights/pieces';
import { looksShowing, partFor } from '@lookbook/core/pieces/picture';
import { categoryOf, type PieceRecords } from '@lookbook/core/pieces/wardrobe';
import { useMemo } from 'react';
import { fetchAlikeLooks } from '#/api/recognition';
import type { LookView } from '#/state/lookbook/lookbook';
import { imageKeysOf } from '#/state/lookbook/photos';
import { useOnlineData } from '#/state/session/queries';

const EXAMPLES = 5;

/** The ids of the Looks in which the part of the body that wears this piece looks alike, best first. */
export function useAlikeLooks(piece: OwnedPiece<LookView>, records: PieceRecords) {
  const part = partFor(categoryOf(piece.name, records));
  const imageKeys = useMemo(
    () => imageKeysOf(looksShowing(piece, records, EXAMPLES)),
    [piece, records],
  );
  const { data, refetch } = useOnlineData(
    ['other', 'alikeLooks', part, imageKeys],
    async () => {
      const { looks, waiting } = await fetchAlikeLooks({ part: part!, imageKeys });
      return { lookIds: looks.map(look => look.lookId), isWhole: waiting === 0 };
    },
    !!part && imageKeys.length > 0,
  );
  return {
    lookIds: data?.lookIds,
    /** Asks again if the server had not read every photo. */
    complete: () => void (data && !data.isWhole && refetch()),
  };
}

import { queryClient, useOnlineData } from '#/state/session/queries';
import { readNote, writeNote } from '#/state/styling/client-notes';
import type { Cut } from './board-draft';

type Cuts = Record<string, Cut>;

const keyOf = (ownerId: string) => ['other', 'pieceCuts', ownerId] as const;
const read = async (ownerId: string): Promise<Cuts> => (await readNote(ownerId, 'cuts')) ?? {};

/**
 * How each piece was last cropped on this device, by folded name. A stylist cannot change a piece's
 * picture, and would otherwise crop the same bag for every board.
 */
export const useRememberedCuts = (ownerId: string): Cuts | undefined =>
  useOnlineData(keyOf(ownerId), () => read(ownerId)).data;

export async function rememberCut(ownerId: string, pieceKey: string, cut: Cut): Promise<void> {
  const cuts = { ...(await read(ownerId)), [pieceKey]: cut };
  writeNote(ownerId, 'cuts', cuts);
  queryClient.setQueryData(keyOf(ownerId), cuts);
}

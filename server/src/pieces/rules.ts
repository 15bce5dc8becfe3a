import type { PieceChanges } from '@lookbook/core/api/pieces';
import { withPieceRenamed } from '@lookbook/core/looks/changes';
import { renamedPiece } from '@lookbook/core/looks/prices';
import type { Piece } from '@lookbook/core/records/piece';
import { foldName } from '@lookbook/core/text';
import { requireRole } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import { saveLook } from '../looks/queries';
import { notFound } from '../refusal';
import { type LookbookWrite, writeLookbook } from '../sync/lookbook-write';
import { findPiece, looksWithPiece, savePiece } from './queries';

const unpriced = (name: string): Piece => ({ name, priceCents: null, currency: null });

/** The piece under its stored spelling, if a Look names it or it has a price. */
async function existingPiece(lookbook: LookbookWrite, name: string): Promise<Piece | undefined> {
  const stored = await findPiece(lookbook, name);
  if (stored && stored.priceCents !== null) return stored;
  const [look] = await looksWithPiece(lookbook, name);
  const spelling = look?.pieces.find(piece => foldName(piece) === foldName(name));
  return spelling === undefined ? undefined : unpriced(spelling);
}

async function rename(lookbook: LookbookWrite, source: Piece, name: string): Promise<Piece> {
  const target = await findPiece(lookbook, name);
  for (const spelling of [source.name, name]) {
    for (const look of await looksWithPiece(lookbook, spelling)) {
      const pieces = withPieceRenamed(look.pieces, source.name, name);
      if (pieces.join('\n') !== look.pieces.join('\n'))
        await saveLook(lookbook, { ...look, pieces });
    }
  }
  // The old name stays without a price, which is how other devices learn that it has gone.
  if (source.priceCents !== null) await savePiece(lookbook, unpriced(source.name));
  return renamedPiece(name, source, target);
}

export async function changePiece(
  context: Context,
  account: Account,
  name: string,
  changes: PieceChanges,
): Promise<Piece> {
  requireRole(account, 'client');
  return writeLookbook(context, account.id, async lookbook => {
    if (await lookbook.isRepeat(changes.editId)) {
      const currentName = changes.name ?? name;
      return (await findPiece(lookbook, currentName)) ?? unpriced(currentName);
    }
    const source = await existingPiece(lookbook, name);
    if (!source) throw notFound('piece');
    const named = changes.name ? await rename(lookbook, source, changes.name) : source;
    const { priceCents = named.priceCents, currency = named.currency } = changes;
    const piece = priceCents === null ? unpriced(named.name) : { ...named, priceCents, currency };
    await savePiece(lookbook, piece);
    return piece;
  });
}

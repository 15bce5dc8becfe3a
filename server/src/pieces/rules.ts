import type { PieceChanges } from '@lookbook/core/api/pieces';
import {
  currentName,
  meantName,
  nameGiven,
  plainPiece,
  withPieceRenamed,
} from '@lookbook/core/looks/renames';
import { changedPieces, deletedPiece } from '@lookbook/core/pieces/changes';
import type { Piece } from '@lookbook/core/records/piece';
import { requireRole } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import { attachImage, discardImages } from '../images/attachments';
import { saveLook } from '../looks/queries';
import { conflict, notFound } from '../refusal';
import { type LookbookWrite, writeLookbook } from '../sync/lookbook-write';
import { findPiece, looksWithPiece, renamesIn, savePiece, spellingInLooks } from './queries';

/** The piece under its stored spelling, if a Look names it or it stands alone. */
async function pieceInUse(lookbook: LookbookWrite, name: string): Promise<Piece | undefined> {
  const stored = await findPiece(lookbook, name);
  if (stored?.standalone) return stored;
  const spelling = await spellingInLooks(lookbook, name);
  return spelling ? (stored ?? plainPiece(spelling)) : undefined;
}

async function requirePiece(lookbook: LookbookWrite, name: string, changes: PieceChanges) {
  const piece = await pieceInUse(lookbook, name);
  if (piece) return piece;
  const stored = await findPiece(lookbook, name);
  if (changes.standalone) return { ...(stored ?? plainPiece(name)), name };
  if (!stored || stored.priceCents === null) throw notFound('piece');
  return stored;
}

const pieceMergedInto = async (lookbook: LookbookWrite, name: string, { merge }: PieceChanges) =>
  (await pieceInUse(lookbook, name)) ?? (merge && (await findPiece(lookbook, name)));

/** Takes the piece's new photo, and erases those that it no longer has. */
async function settlePhotos(lookbook: LookbookWrite, before: (Piece | undefined)[], after: Piece) {
  const { ownerId } = lookbook;
  const held = before.flatMap(piece => piece?.imageKey ?? []);
  if (after.imageKey && !held.includes(after.imageKey)) {
    await attachImage(lookbook, ownerId, after.imageKey, { kind: 'piece', id: ownerId });
  }
  await discardImages(
    lookbook,
    held.filter(key => key !== after.imageKey),
  );
}

async function renameInLooks(lookbook: LookbookWrite, from: string, to: string): Promise<void> {
  for (const spelling of [from, to]) {
    for (const look of await looksWithPiece(lookbook, spelling)) {
      const pieces = withPieceRenamed(look.pieces, from, to);
      if (pieces.join('\n') !== look.pieces.join('\n')) {
        await saveLook(lookbook, { ...look, pieces });
      }
    }
  }
}

async function applyChanges(lookbook: LookbookWrite, givenName: string, changes: PieceChanges) {
  const renames = await renamesIn(lookbook);
  if (await lookbook.isRepeat(changes.editId)) {
    const name = currentName(changes.name ?? givenName, renames);
    return (await findPiece(lookbook, name)) ?? plainPiece(name);
  }
  const meant = meantName(givenName, changes.newPieces ?? [], renames);
  const source = await requirePiece(lookbook, meant, changes);
  const name = nameGiven(changes, renames);
  const merged = name === undefined ? undefined : await pieceMergedInto(lookbook, name, changes);
  const { piece, left } = changedPieces(source, { ...changes, name }, renames, merged);
  await settlePhotos(lookbook, [source, merged], piece);
  if (name !== undefined) await renameInLooks(lookbook, source.name, name);
  for (const record of [piece, ...left]) await savePiece(lookbook, record);
  return piece;
}

/** A name that has been changed since stands for the piece under its new one. */
export async function changePiece(
  context: Context,
  account: Account,
  name: string,
  changes: PieceChanges,
): Promise<Piece> {
  requireRole(account, 'client');
  const { renamedTo: _renamedTo, ...piece } = await writeLookbook(context, account.id, lookbook =>
    applyChanges(lookbook, name, changes),
  );
  return piece;
}

/** A piece that has been renamed since is not the one that its owner saw, and stays. */
export async function deletePiece(
  context: Context,
  account: Account,
  name: string,
  editId?: string,
) {
  requireRole(account, 'client');
  await writeLookbook(context, account.id, async lookbook => {
    if (await lookbook.isRepeat(editId)) return;
    if (await spellingInLooks(lookbook, name)) {
      throw conflict('piece_in_use', 'That piece is in a Look, so it stays.');
    }
    const piece = await findPiece(lookbook, name);
    if (!piece) return;
    await settlePhotos(lookbook, [piece], deletedPiece(piece));
    await savePiece(lookbook, deletedPiece(piece));
  });
}

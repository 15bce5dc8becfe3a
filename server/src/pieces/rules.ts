import type { PieceChanges } from '@lookbook/core/api/pieces';
import {
  changedPieces,
  currentName,
  nameGiven,
  plainPiece,
  withPieceRenamed,
} from '@lookbook/core/looks/renames';
import type { Piece } from '@lookbook/core/records/piece';
import { foldName } from '@lookbook/core/text';
import { requireRole } from '../access';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import { saveLook } from '../looks/queries';
import { notFound } from '../refusal';
import { type LookbookWrite, writeLookbook } from '../sync/lookbook-write';
import { findPiece, looksWithPiece, renamesIn, savePiece } from './queries';

/** The piece under its stored spelling, if a Look names it. */
async function pieceInUse(lookbook: LookbookWrite, name: string): Promise<Piece | undefined> {
  const [look] = await looksWithPiece(lookbook, name);
  const spelling = look?.pieces.find(piece => foldName(piece) === foldName(name));
  return spelling ? { ...plainPiece(spelling), ...(await findPiece(lookbook, name)) } : undefined;
}

async function requirePiece(lookbook: LookbookWrite, name: string): Promise<Piece> {
  const stored = await findPiece(lookbook, name);
  const piece = stored && stored.priceCents !== null ? stored : await pieceInUse(lookbook, name);
  if (!piece) throw notFound('piece');
  return piece;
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
  const source = await requirePiece(lookbook, currentName(givenName, renames));
  const name = nameGiven(changes, renames);
  const merged = name === undefined ? undefined : await pieceInUse(lookbook, name);
  const { piece, left } = changedPieces(source, { ...changes, name }, renames, merged);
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

import type { Place } from '@lookbook/core/boards/board';
import { nameEntry } from '@lookbook/core/looks/names';
import { distinctNames } from '@lookbook/core/text';
import { drawBoard } from '#/api/boards';
import { UnreachableError } from '#/api/errors';
import { api, apiRequest } from '#/api/http';
import { eraseUpload, imagePath } from '#/api/images';
import { newId } from '#/device/system/ids';
import { logAs, logError } from '#/device/system/log';
import { draftPhoto } from '#/state/drafts/draft';
import type { DraftStore } from '#/state/drafts/draft-store';
import { blankFields } from '#/state/drafts/fields';
import { newLookDraft } from '#/state/drafts/look-draft';
import type { Garment } from './garments';

export interface LaidGarment extends Garment {
  place: Place;
  /** Its picture's width over its height. */
  ratio: number;
}

interface FinishedBoard {
  id: string;
  ownerId: string;
  userId: string;
  tags: readonly string[];
  /** The lowest first. */
  laid: readonly LaidGarment[];
}

/** The picture is kept on the device like any photo, since an unused upload lasts only a day. */
async function fetchDrawing(store: DraftStore, { ownerId, laid }: FinishedBoard): Promise<string> {
  const http = api();
  const items = laid.map(({ imageKey, crop, keepBackground, place }) => ({
    ...{ imageKey, crop, keepBackground, place },
  }));
  const { imageKey } = await drawBoard({ ownerId, items });
  const file = `${newId()}.jpg`;
  try {
    await store.folder.download(file, apiRequest(imagePath(imageKey, 'full')));
    return file;
  } catch (error) {
    logError(error, 'boards.download');
    throw new UnreachableError();
  } finally {
    eraseUpload(http, imageKey).catch(logAs('boards.eraseUpload'));
  }
}

/**
 * Has the board drawn and turns its draft into a new Look's, with the same id. False if it was no
 * longer wanted by then, in which case the board's draft stays as it is.
 */
export async function finishBoard(
  store: DraftStore,
  board: FinishedBoard,
  isWanted: () => boolean,
) {
  const { id, ownerId, userId, tags, laid } = board;
  const file = await fetchDrawing(store, board);
  const isTaken = isWanted() && !!store.find({ kind: 'board', id });
  if (isTaken) {
    const pieces = nameEntry(distinctNames(laid.flatMap(({ piece }) => piece?.name ?? [])));
    const fields = { ...blankFields('flatlay', tags), pieces };
    const photos = [{ ...draftPhoto(), file }];
    const look = newLookDraft({ id, kind: 'new', ownerId, userId }, fields, photos, true);
    store.replace({ kind: 'board', id }, { ...look, fromBoard: true });
  }
  store.own(file);
  return isTaken;
}

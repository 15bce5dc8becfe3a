import type { Piece } from '@lookbook/core/records/piece';
import type { WearEntry } from '@lookbook/core/records/wear';
import type { WornLook } from '@lookbook/core/wears/worn-look';

/** An image on the server. It leaves the device when access to its owner ends. */
export interface StoredPhoto {
  ownerId: string;
  imageKey: string;
}

/** Anything that can be shown: on the server, waiting in the outbox, or just picked. */
export type PhotoRef = StoredPhoto | { file: string } | { uri: string };

export interface WearView extends WearEntry {
  pending?: boolean;
}

export interface LookView extends WornLook<WearView> {
  photo: PhotoRef;
  syncState: 'saved' | 'pending' | 'parked';
}

/** What screens show: the saved copy with the waiting writes applied on top. */
export interface LookbookView {
  ownerId: string;
  /** `loading` until the first sync is whole; `ended` once a stylist's access is gone. */
  status: 'loading' | 'ready' | 'ended';
  /** Archived ones too, least recently worn first. An unchanged Look keeps its identity. */
  looks: readonly LookView[];
  /** Changed in place, as a copy for each wear would be felt. Watch `looks` to learn of a change. */
  lookById: ReadonlyMap<string, LookView>;
  /** By folded name. */
  prices: ReadonlyMap<string, Piece>;
}

export const emptyView = (ownerId: string, status: LookbookView['status']): LookbookView => ({
  ownerId,
  status,
  looks: [],
  lookById: new Map(),
  prices: new Map(),
});

export const storedPhotosOf = (looks: readonly LookView[]): StoredPhoto[] =>
  looks.map(look => look.photo).filter(photo => 'imageKey' in photo);

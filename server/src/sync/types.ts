import { SYNCED_MESSAGES, SYNCED_THREADS } from '../chat/records';
import { SYNCED_LOOKS } from '../looks/records';
import { SYNCED_PHOTOS } from '../photos/records';
import { SYNCED_PIECES } from '../pieces/records';
import { SYNCED_PLANS } from '../plans/records';
import { SYNCED_WEARS } from '../wears/records';
import type { SyncedType } from './synced-type';

/** Everything that `/sync` pages, a merge moves and the export holds. */
export const SYNCED_TYPES: readonly SyncedType[] = [
  SYNCED_LOOKS,
  SYNCED_WEARS,
  SYNCED_PHOTOS,
  SYNCED_PIECES,
  SYNCED_PLANS,
  SYNCED_THREADS,
  SYNCED_MESSAGES,
];

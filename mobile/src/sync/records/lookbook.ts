import type { Feed } from '#/sync/engine/records';
import { emptyView, type LookbookView, watchLookbook } from '#/sync/lookbook-view';
import { LOOKS } from './look';
import { PHOTOS } from './photo';
import { PIECES } from './piece';
import { PLANS } from './plan';
import { WEARS } from './wear';

export const LOOKBOOK: Feed<LookbookView> = {
  name: 'lookbooks',
  types: [LOOKS, WEARS, PHOTOS, PIECES, PLANS],
  unstatedVersions: { looks: 1, wears: 1, pieces: 1 },
  storageKey: ownerId => ownerId,
  watch: watchLookbook,
  ended: ownerId => emptyView(ownerId, 'ended'),
};

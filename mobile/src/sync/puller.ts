import type { SyncPage } from '@lookbook/core/api/sync';
import { foldName } from '@lookbook/core/text';
import { isNotFound } from '#/api/errors';
import type { LookbookApi } from '#/api/lookbook';
import type { SyncDevice } from '#/device/types';
import type { ClientCopies } from './client-copies';
import type { LocalState } from './local-state';
import { type FullCopy, offerWhatTheServerLost } from './recovery';
import type { SavedCopy, SyncProgress } from './saved-copy';

const progressAfter = (page: SyncPage, before?: SyncProgress | null): SyncProgress => ({
  cursor: page.cursor,
  epoch: page.epoch,
  complete: !page.hasMore || Boolean(before?.complete),
});

const lastByKey = <Item>(items: Item[], keyOf: (item: Item) => string) =>
  new Map(items.map(item => [keyOf(item), item]));

/** Brings saved copies up to date with the server. */
export class Puller {
  constructor(
    private readonly local: LocalState,
    private readonly api: LookbookApi,
    private readonly clients: ClientCopies,
    private readonly device: SyncDevice,
  ) {}

  async pull(ownerId: string): Promise<void> {
    const copy = this.local.copyOf(ownerId);
    if (!copy) return;
    try {
      await this.catchUp(copy);
    } catch (error) {
      if (!isNotFound(error) || ownerId === this.local.user.id) throw error;
      await this.clients.drop(ownerId);
    }
  }

  private async catchUp(copy: SavedCopy): Promise<void> {
    const { local } = this;
    for (let hasMore = true; hasMore && local.copyOf(copy.ownerId) === copy;) {
      const page = await this.api.sync(copy.ownerId, copy.progress?.cursor);
      await this.clients.renew(copy.ownerId, page.accessEndsAt);
      if (page.reset) return this.startOver(copy, page);
      const progress = progressAfter(page, copy.progress);
      if (
        progress.cursor !== copy.progress?.cursor ||
        progress.complete !== copy.progress.complete
      ) {
        await local.change(() => local.save(copy.ownerId, page, progress));
      }
      hasMore = page.hasMore;
    }
  }

  /** The old copy stays until the new one is whole: it may be all that is left of some Looks. */
  private async startOver(copy: SavedCopy, firstPage: SyncPage): Promise<void> {
    const pages = [firstPage];
    let page = firstPage;
    while (page.hasMore) {
      page = await this.api.sync(copy.ownerId, page.cursor);
      if (page.reset) pages.length = 0;
      pages.push(page);
    }

    const deletedLookIds = pages.flatMap(each => each.deletedLookIds);
    const deletedWearIds = pages.flatMap(each => each.deletedWearIds);
    const deleted = new Set([...deletedLookIds, ...deletedWearIds]);
    const looks = lastByKey(
      pages.flatMap(each => each.looks).filter(look => !deleted.has(look.id)),
      look => look.id,
    );
    const wears = lastByKey(
      pages
        .flatMap(each => each.wears)
        .filter(wear => !deleted.has(wear.id) && looks.has(wear.lookId)),
      wear => wear.id,
    );
    const pieces = lastByKey(
      pages.flatMap(each => each.pieces),
      piece => foldName(piece.name),
    );
    const server: FullCopy = {
      looks: [...looks.values()],
      wears: [...wears.values()],
      pieces: [...pieces.values()],
      deletedLookIds,
      deletedWearIds,
    };

    const { local } = this;
    await local.change(async () => {
      if (local.copyOf(copy.ownerId) !== copy) return;
      await offerWhatTheServerLost(local, copy, server, this.device.newId);
      const lostPrices = copy.prices.filter(piece => !pieces.has(foldName(piece.name)));
      const replacement: FullCopy = {
        ...server,
        pieces: [...server.pieces, ...lostPrices.map(piece => ({ ...piece, priceCents: null }))],
        deletedLookIds: copy.looks.map(look => look.id).filter(id => !looks.has(id)),
        deletedWearIds: copy.wears.map(wear => wear.id).filter(id => !wears.has(id)),
      };
      await local.save(copy.ownerId, replacement, progressAfter(page));
    });
  }
}

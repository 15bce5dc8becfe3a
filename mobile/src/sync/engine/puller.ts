import type { SyncPage } from '@lookbook/core/api/sync';
import { deletionsField } from '@lookbook/core/records/record-type';
import type { AxiosInstance } from 'axios';
import { pause } from '#/api/backoff';
import { ApiError } from '#/api/errors';
import { t } from '#/translations';
import type { LocalState } from './local-state';
import type { OpenCopy } from './open-copy';
import type { StoredType } from './records';
import { offerWhatWasLost } from './recovery';
import { type RecordChanges, SavedCopy } from './saved-copy';
import type { Queued } from './writes';

/** After a long first sync, what is deferred leaves the first screen this long to get its photos. */
const DEFER_MS = 1000;

type Types = readonly StoredType[];

const versionsOf = (types: Types) =>
  Object.fromEntries(types.map(({ record }) => [record.name, record.version]));

const changesIn = (page: SyncPage, types: Types): RecordChanges =>
  new Map(
    types.map(type => {
      const { name, kind } = type.record;
      const removedKeys = kind ? (page[deletionsField(kind)] as string[]) : [];
      return [type, { puts: page[name] as unknown[], removedKeys }];
    }),
  );

/** It would take today's writes and ignore what it does not know of them. */
const outdatedServer = () =>
  new ApiError(503, { error: { code: 'outdated', message: t('sync.serverOutdated') } });

export interface PullerParts {
  local: LocalState;
  http: AxiosInstance;
  newId(): string;
  onPage(copy: OpenCopy, page: SyncPage): Promise<void>;
  /** A first sync is whole. Screens see it once this resolves. */
  beforeFirstShown(copy: OpenCopy): Promise<void>;
}

/** Brings saved copies up to date. Nothing else changes them. */
export class Puller {
  constructor(private readonly parts: PullerParts) {}

  /**
   * The writes that were `sent` leave the queue in the step that brings their effect. If the
   * server has gone back meanwhile they stay, and are sent again.
   */
  async pull(copy: OpenCopy, sent: readonly Queued[]): Promise<void> {
    const { local } = this.parts;
    const { saved } = copy;
    const held = saved.feed.types.filter(type =>
      saved.progress ? saved.isCurrent(type) : !type.isDeferred,
    );
    const next = this.pages(copy, held, saved.progress?.cursor);
    let wasLong = false;
    for (let page; (page = await next());) {
      if (page.reset) return this.startOver(copy, page.lostAfter);
      const before = saved.progress;
      const complete = !page.hasMore || Boolean(before?.complete);
      wasLong ||= !complete;
      const progress = {
        cursor: page.cursor,
        epoch: page.epoch,
        complete,
        hasMore: page.hasMore,
        versions: versionsOf(held),
      };
      const isNews = page.cursor !== before?.cursor || complete !== before.complete;
      if (!isNews && sent.length === 0) continue;
      const save = async () => {
        if (isNews) await local.save(copy, changesIn(page, held), progress);
        if (!page.hasMore) await local.dropWrites(sent);
      };
      // No screen shows part of a first sync, so its view is worked out once.
      await (before?.complete ? local.change(save) : local.changeUnseen(save));
      if (complete && !before?.complete)
        await this.parts.beforeFirstShown(copy).finally(() => local.refresh());
    }
    const missing = saved.feed.types.filter(type => !held.includes(type));
    if (missing.length === 0) return;
    if (wasLong) await pause(DEFER_MS);
    await this.fetchSkipped(copy, missing);
  }

  /** Types that the cursor does not stand for. Once fetched to the end, they join it. */
  private async fetchSkipped(copy: OpenCopy, types: Types): Promise<void> {
    const { local } = this.parts;
    const next = this.pages(copy, types);
    for (let page; (page = await next());) {
      const { progress, feed } = copy.saved;
      if (!progress || page.reset) return;
      const joined = page.hasMore ? progress : { ...progress, versions: versionsOf(feed.types) };
      await local.change(() => local.save(copy, changesIn(page, types), joined));
    }
  }

  /** The old copy stays until the new one is whole: it may be all that is left of some records. */
  private async startOver(copy: OpenCopy, lostAfter: string | null): Promise<void> {
    const { local, newId } = this.parts;
    const { saved } = copy;
    const { feed, ownerId } = saved;
    const server = new SavedCopy(feed, ownerId);
    const deleted = new Set<string>();
    const next = this.pages(copy, feed.types);
    for (let page; (page = await next());) {
      if (page.reset) return this.pull(copy, []);
      const changes = changesIn(page, feed.types);
      server.stage(changes).commit();
      for (const { removedKeys } of changes.values()) removedKeys.forEach(key => deleted.add(key));
      const { cursor, epoch } = page;
      server.progress = { cursor, epoch, complete: true, versions: versionsOf(feed.types) };
    }

    const replacing = (type: StoredType) => {
      const savedKeys = saved.all(type).map(item => type.record.keyOf(item));
      return {
        puts: server.all(type),
        removedKeys: savedKeys.filter(key => !server.get(type, key)),
      };
    };
    await local.change(async () => {
      if (!local.copies.includes(copy)) return;
      await offerWhatWasLost(local, { saved, server, deleted, lostAfter, newId });
      await local.save(
        copy,
        new Map(feed.types.map(type => [type, replacing(type)])),
        server.progress,
      );
    });
  }

  /** Gives a page at each call, and nothing after the last or once the copy has been dropped. */
  private pages(copy: OpenCopy, types: Types, from?: string) {
    const { local, http, onPage } = this.parts;
    const { ownerId } = copy.saved;
    const names = types.map(type => type.record.name);
    const ask = (cursor?: string) =>
      http.get<SyncPage>('/sync', { params: { ownerId, cursor, types: names.join(',') } });
    let asked: ReturnType<typeof ask> | undefined = ask(from);
    return async (): Promise<SyncPage | undefined> => {
      if (!asked) return undefined;
      const { data: page } = await asked;
      if (names.some(name => !(name in page))) throw outdatedServer();
      if (!local.copies.includes(copy)) return undefined;
      // The next page travels while this one is saved. Its failure is thrown when its turn comes.
      asked = page.hasMore && !page.reset ? ask(page.cursor) : undefined;
      asked?.catch(() => {});
      await onPage(copy, page);
      return page;
    };
  }
}

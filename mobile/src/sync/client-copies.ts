import { DAYS_READABLE_AFTER_CLOSE, daysAfter } from '@lookbook/core/stylists/service-steps';
import type { SyncDevice } from '../device/types';
import type { LocalState } from './local-state';
import { asStorageError } from './stored-format';

/**
 * The client lookbooks on a stylist's device. Each has a deadline, so that it leaves even if the
 * device never reaches the server again.
 */
export class ClientCopies {
  constructor(
    private readonly local: LocalState,
    private readonly device: SyncDevice,
  ) {}

  /** After a sync. The client could close the service this moment, which caps the deadline. */
  async renew(ownerId: string, accessEndsAt: string | null): Promise<void> {
    if (ownerId === this.local.user.id) return;
    const cap = this.latestDeadline;
    const deadline = accessEndsAt && accessEndsAt < cap ? accessEndsAt : cap;
    await this.local.change(() =>
      this.deadlines.setMany({ [ownerId]: deadline }).catch(asStorageError),
    );
  }

  /** Threads bring a client's photos to the device even if their lookbook is never opened. */
  track(ownerIds: readonly string[]): Promise<void> {
    return this.local.change(async () => {
      const tracked = new Set(await this.deadlines.getAllKeys());
      const added = ownerIds.filter(id => id !== this.local.user.id && !tracked.has(id));
      for (const ownerId of new Set(added)) {
        await this.deadlines.setMany({ [ownerId]: this.latestDeadline }).catch(asStorageError);
        this.local.photos.admit(ownerId);
      }
    });
  }

  drop(ownerId: string): Promise<void> {
    return this.local.change(async () => {
      await this.local.dropCopy(ownerId);
      await this.deadlines.removeMany([ownerId]);
    });
  }

  async dropExpired(): Promise<void> {
    const now = this.device.now().toISOString();
    const deadlines = await this.deadlines.getMany(await this.deadlines.getAllKeys());
    for (const [ownerId, deadline] of Object.entries(deadlines)) {
      if (!deadline || deadline <= now) await this.drop(ownerId);
    }
  }

  /** Drops every client but those whose lookbooks the server says are still readable. */
  async keepOnly(readableOwnerIds: readonly string[]): Promise<void> {
    for (const ownerId of await this.deadlines.getAllKeys()) {
      if (!readableOwnerIds.includes(ownerId)) await this.drop(ownerId);
    }
  }

  private get latestDeadline(): string {
    return daysAfter(this.device.now().toISOString(), DAYS_READABLE_AFTER_CLOSE);
  }

  private get deadlines() {
    return this.local.space.clientDeadlines;
  }
}

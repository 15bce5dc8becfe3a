import type { KeyValueStorage, PhotoFolder, SyncDevice } from '../device/types';
import type { PhotoFolders } from './photo-store';

const openOnce = <Place>(open: (name: string) => Place) => {
  const opened = new Map<string, Place>();
  return (name: string): Place => {
    const place = opened.get(name) ?? open(name);
    opened.set(name, place);
    return place;
  };
};

/** Every place where the device keeps something for one user of one server. */
export class AccountSpace {
  private readonly storage: (name: string) => KeyValueStorage;
  private readonly folder: (name: string) => PhotoFolder;

  constructor(
    device: SyncDevice,
    serverUrl: string,
    private readonly userId: string,
  ) {
    const prefix = `${serverUrl.replace(/[^a-z0-9]+/gi, '-').slice(-80)}.${userId}`;
    this.storage = openOnce(name => device.openStorage(`${prefix}.${name}`));
    this.folder = openOnce(name => device.openFolder(`${prefix}.${name}`));
  }

  get queue(): KeyValueStorage {
    return this.storage('queue');
  }

  /** What the user has begun and not yet saved. */
  get drafts(): KeyValueStorage {
    return this.storage('drafts');
  }

  get draftPhotos(): PhotoFolder {
    return this.folder('drafts');
  }

  get unsentMessages(): KeyValueStorage {
    return this.storage('messages');
  }

  get messagePhotos(): PhotoFolder {
    return this.folder('messages');
  }

  /** Small things to remember. Nothing here is irreplaceable. */
  get preferences(): KeyValueStorage {
    return this.storage('preferences');
  }

  /** A stylist's saved client lookbooks, each with the time at which it must go. */
  get clientDeadlines(): KeyValueStorage {
    return this.storage('clients');
  }

  get photoFolders(): PhotoFolders {
    return {
      outbox: this.folder('outbox'),
      thumbnails: this.folder('thumbnails'),
      recent: this.folder('recent'),
    };
  }

  copyOf(ownerId: string): KeyValueStorage {
    return this.storage(`copy.${ownerId}`);
  }

  /** What a stylist's device remembers of a client. Write only while that lookbook is `ready`. */
  clientNotes(ownerId: string): KeyValueStorage {
    return this.storage(`notes.${ownerId}`);
  }

  async clearRecordsOf(ownerId: string): Promise<void> {
    await Promise.all([this.copyOf(ownerId).clear(), this.clientNotes(ownerId).clear()]);
  }

  /** Removes what the server can supply again. */
  async clearCopies(): Promise<void> {
    const { thumbnails, recent } = this.photoFolders;
    const ownerIds = [this.userId, ...(await this.clientDeadlines.getAllKeys())];
    await Promise.all([
      ...ownerIds.map(ownerId => this.clearRecordsOf(ownerId)),
      ...[thumbnails, recent, this.preferences].map(place => place.clear()),
    ]);
    await this.clientDeadlines.clear();
  }

  async clearAll(): Promise<void> {
    await this.clearCopies();
    const stores = [this.queue, this.drafts, this.unsentMessages];
    const folders = [this.photoFolders.outbox, this.draftPhotos, this.messagePhotos];
    await Promise.all([...stores, ...folders].map(place => place.clear()));
  }
}

import type { KeyValueStorage, PhotoFolder, SyncDevice } from '#/device/types';
import { removeAll } from './stored-format';

export interface PhotoFolders {
  /** Photos that wait for their upload. */
  outbox: PhotoFolder;
  /** A thumbnail of every saved Look, so that the whole lookbook shows offline. */
  thumbnails: PhotoFolder;
  /** Full photos and attachments, bounded in number. */
  recent: PhotoFolder;
}

const openOnce = <Place>(open: (name: string) => Place) => {
  const opened = new Map<string, Place>();
  return (name: string): Place => {
    const place = opened.get(name) ?? open(name);
    opened.set(name, place);
    return place;
  };
};

/** A draft that must go with a client's lookbook names it, so that it can go without being read. */
export const draftKey = (kind: string, id: string, ownerId?: string) =>
  ownerId ? `draft.${kind}.${ownerId}.${id}` : `draft.${kind}.${id}`;

/** Version 0.1 kept unsent forms among the preferences. They stay until the drafts take them over. */
export const OLDER_FORM_PREFIX = 'form.';

/** Marks, among the preferences, a choice that must hold when an ended sign-in is taken up again. */
export const choiceKey = (name = '') => `choice.${name}`;

/** Threads are saved apart from the lookbook, so that either opens without the other. */
export const chatKey = (ownerId: string) => `${ownerId}.chat`;

/** Every place where the device keeps something for one user of one server. */
export class AccountSpace {
  private readonly storage: (name: string) => KeyValueStorage;
  private readonly folder: (name: string) => PhotoFolder;

  constructor(
    device: Pick<SyncDevice, 'openStorage' | 'openFolder'>,
    serverUrl: string,
    readonly userId: string,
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

  /** This and the next are version 0.1's. The queue and the drafts take over what they hold. */
  get unsentMessages(): KeyValueStorage {
    return this.storage('messages');
  }

  get messagePhotos(): PhotoFolder {
    return this.folder('messages');
  }

  /** Small things to remember. Only the unsent forms and choices among them are irreplaceable. */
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
    const stores = [this.copyOf(ownerId), this.copyOf(chatKey(ownerId)), this.clientNotes(ownerId)];
    await Promise.all(stores.map(store => store.clear()));
  }

  /** The ids of that lookbook's Looks that have an unsaved edit or unsaved notes. */
  async looksBeingEdited(ownerId: string): Promise<string[]> {
    const keys = await this.drafts.getAllKeys();
    const ids = ['edit', 'notes']
      .map(kind => draftKey(kind, '', ownerId))
      .flatMap(prefix =>
        keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)),
      );
    return [...new Set(ids)];
  }

  /** Every draft that may show something of that client's: edits, notes and messages. */
  async clearEditDraftsOf(ownerId: string): Promise<void> {
    const keys = await this.drafts.getAllKeys();
    await removeAll(
      this.drafts,
      keys.filter(key => key.includes(`.${ownerId}.`)),
    );
  }

  /** Removes what the server can supply again. Deadlines stay, for the edits that do. */
  async clearCopies(): Promise<void> {
    const { thumbnails, recent } = this.photoFolders;
    const ownerIds = [this.userId, ...(await this.clientDeadlines.getAllKeys())];
    const remembered = await this.preferences.getAllKeys();
    const lasting = [OLDER_FORM_PREFIX, choiceKey()];
    const replaceable = remembered.filter(key => !lasting.some(mark => key.startsWith(mark)));
    await Promise.all([
      ...ownerIds.map(ownerId => this.clearRecordsOf(ownerId)),
      ...[thumbnails, recent].map(place => place.clear()),
      removeAll(this.preferences, replaceable),
    ]);
  }

  async clearAll(): Promise<void> {
    await this.clearCopies();
    const stores = [
      this.queue,
      this.drafts,
      this.unsentMessages,
      this.preferences,
      this.clientDeadlines,
    ];
    const folders = [this.photoFolders.outbox, this.draftPhotos, this.messagePhotos];
    await Promise.all([...stores, ...folders].map(place => place.clear()));
  }
}

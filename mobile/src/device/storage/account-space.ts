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

/** Names its lookbook, so that the draft can go with it without being read. */
export const editDraftKey = (ownerId: string, lookId = '') => `draft.edit.${ownerId}.${lookId}`;

/** Marks, among the preferences, what the user has typed and not yet sent. */
export const unsentFormKey = (name = '') => `form.${name}`;

/** Marks, among the preferences, a choice that must hold when an ended sign-in is taken up again. */
export const choiceKey = (name = '') => `choice.${name}`;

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
    await Promise.all([this.copyOf(ownerId).clear(), this.clientNotes(ownerId).clear()]);
  }

  /** The ids of that lookbook's Looks that have an unsaved edit. */
  async looksBeingEdited(ownerId: string): Promise<string[]> {
    const prefix = editDraftKey(ownerId);
    const keys = await this.drafts.getAllKeys();
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  }

  /** An unsaved edit holds a copy of the Look that it started from. */
  async clearEditDraftsOf(ownerId: string): Promise<void> {
    const lookIds = await this.looksBeingEdited(ownerId);
    await removeAll(
      this.drafts,
      lookIds.map(lookId => editDraftKey(ownerId, lookId)),
    );
  }

  /** Removes what the server can supply again. Deadlines stay, for the edits that do. */
  async clearCopies(): Promise<void> {
    const { thumbnails, recent } = this.photoFolders;
    const ownerIds = [this.userId, ...(await this.clientDeadlines.getAllKeys())];
    const remembered = await this.preferences.getAllKeys();
    const lasting = [unsentFormKey(), choiceKey()];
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

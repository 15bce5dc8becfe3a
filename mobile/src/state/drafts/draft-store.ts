import { createStore } from 'zustand';
import { PhotoError } from '#/device/photos/photo-error';
import { keepPickedPhoto } from '#/device/photos/prepare-photo';
import { releasePhoto } from '#/device/photos/temporary-photos';
import { newId } from '#/device/system/ids';
import type { KeyValueStorage, PhotoFolder, PickedPhoto } from '#/device/types';
import { type Draft, type DraftLook, holdsWork } from './draft';
import { DraftStorage } from './draft-storage';

interface DraftsState {
  loaded: boolean;
  /** Newest first. */
  drafts: readonly Draft[];
  /** Why the drafts are in memory only, for as long as that is so. */
  failure: unknown;
}

const looksIn = (drafts: readonly Draft[]) => drafts.flatMap(draft => draft.looks);
const filesIn = (drafts: readonly Draft[]) => looksIn(drafts).flatMap(look => look.file ?? []);

const afterRestart = (look: DraftLook): DraftLook =>
  look.atCamera ? { ...look, atCamera: false, problem: 'interrupted' } : look;

/** One account's drafts. Every change is stored at once, and photos are prepared in the background. */
export class DraftStore {
  readonly state = createStore<DraftsState>(() => ({ loaded: false, drafts: [], failure: null }));
  /** Settles once every change so far has been stored, or has failed to be. */
  stored: Promise<void>;

  private readonly storage: DraftStorage;
  /** The files that the folder holds. Each goes when no stored draft names it. */
  private files = new Set<string>();
  private readable = false;
  private writeWaiting = false;
  private preparing = false;
  private closed = false;

  constructor(
    storage: KeyValueStorage,
    readonly folder: PhotoFolder,
    isObsolete: (draft: Draft) => boolean,
  ) {
    this.storage = new DraftStorage(storage);
    this.stored = this.load(isObsolete);
  }

  private get drafts(): readonly Draft[] {
    return this.state.getState().drafts;
  }

  find(id: string): Draft | undefined {
    return this.drafts.find(draft => draft.id === id);
  }

  add(draft: Draft): void {
    this.publish([draft, ...this.drafts.filter(({ id }) => id !== draft.id)]);
  }

  update(id: string, change: (draft: Draft) => Partial<Draft>): void {
    this.publish(this.drafts.map(old => (old.id === id ? { ...old, ...change(old) } : old)));
  }

  updateLook(lookId: string, change: (look: DraftLook, draft: Draft) => Partial<DraftLook>): void {
    const changed = (draft: Draft) => ({
      ...draft,
      looks: draft.looks.map(old => (old.id === lookId ? { ...old, ...change(old, draft) } : old)),
    });
    const holdsLook = (draft: Draft) => draft.looks.some(look => look.id === lookId);
    this.publish(this.drafts.map(draft => (holdsLook(draft) ? changed(draft) : draft)));
  }

  discard(id: string): void {
    this.publish(this.drafts.filter(draft => draft.id !== id));
  }

  /** Nothing is written after this, so that signing out leaves nothing behind. */
  close(): void {
    this.closed = true;
    for (const { picked } of looksIn(this.drafts)) if (picked) releasePhoto(picked);
  }

  private async load(isObsolete: (draft: Draft) => boolean): Promise<void> {
    let found: Draft[] = [];
    try {
      const [drafts, files] = await Promise.all([this.storage.read(), this.folder.list()]);
      found = drafts
        .map(draft => ({ ...draft, looks: draft.looks.map(afterRestart) }))
        .filter(draft => holdsWork(draft) && !isObsolete(draft))
        .sort((a, b) => b.startedAt - a.startedAt);
      this.files = new Set(files);
      this.readable = true;
    } catch (failure) {
      this.state.setState({ failure });
    }
    this.state.setState({ loaded: true, drafts: [...this.drafts, ...found] });
    this.publish(this.drafts);
  }

  private publish(drafts: readonly Draft[]): void {
    const stillWanted = new Set(looksIn(drafts).map(look => look.picked));
    for (const { picked } of looksIn(this.drafts)) {
      if (picked && !stillWanted.has(picked)) releasePhoto(picked);
    }
    this.state.setState({ drafts });
    if (!this.writeWaiting) this.stored = this.stored.then(() => this.write());
    this.writeWaiting = true;
    if (this.state.getState().loaded && !this.preparing) void this.prepareAll();
  }

  private async write(): Promise<void> {
    this.writeWaiting = false;
    // What could not be read may come from a newer version of the app, and is left untouched.
    if (this.closed || !this.readable) return;
    const { drafts } = this;
    const unused = new Set(this.files);
    for (const file of filesIn(drafts)) unused.delete(file);
    try {
      await this.storage.write(drafts);
      for (const file of unused) {
        await this.folder.remove(file);
        this.files.delete(file);
      }
      this.state.setState({ failure: null });
    } catch (failure) {
      this.state.setState({ failure });
    }
  }

  /** The newest draft goes first, so that a single Look never waits behind an import. */
  private async prepareAll(): Promise<void> {
    this.preparing = true;
    const waiting = () => looksIn(this.drafts).find(look => look.picked);
    for (let look = waiting(); look?.picked && !this.closed; look = waiting()) {
      const { picked } = look;
      const outcome = await this.prepare(picked);
      if (outcome.file && this.closed) await this.folder.remove(outcome.file).catch(() => {});
      if (outcome.file) this.files.add(outcome.file);
      const done = { ...outcome, picked: undefined };
      // If the photo has been replaced or removed meanwhile, the write that follows sweeps its file.
      this.updateLook(look.id, current => (current.picked === picked ? done : {}));
    }
    this.preparing = false;
  }

  private async prepare(picked: PickedPhoto): Promise<Pick<DraftLook, 'file' | 'problem'>> {
    try {
      const file = `${newId()}.jpg`;
      await keepPickedPhoto(this.folder, file, picked);
      return { file };
    } catch (error) {
      return { problem: error instanceof PhotoError ? error.problem : 'storage' };
    }
  }
}

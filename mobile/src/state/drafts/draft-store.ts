import { createStore } from 'zustand';
import { releasePhoto, sweepPickerFiles } from '#/device/photos/temporary-photos';
import type { AccountSpace } from '#/device/storage/account-space';
import { logAs, logError } from '#/device/system/log';
import type { PhotoFolder } from '#/device/types';
import {
  type Draft,
  type DraftKind,
  type DraftPhoto,
  type DraftRef,
  holdsWork,
  isSameDraft,
} from './draft';
import { draftsIn, DraftStorage } from './draft-storage';
import { olderLookDrafts, readOlderForms } from './older-drafts';

interface DraftsState {
  loaded: boolean;
  /** Newest first. */
  drafts: readonly Draft[];
  /** Why the drafts are in memory only, for as long as that is so. */
  failure: unknown;
}

const photosIn = (drafts: readonly Draft[]) => drafts.flatMap(draft => draft.photos);

const afterRestart = (photo: DraftPhoto): DraftPhoto =>
  photo.atCamera ? { ...photo, atCamera: false, problem: 'interrupted' } : photo;

const firstOfEach = (drafts: readonly Draft[]) =>
  drafts.filter(draft => drafts.find(other => isSameDraft(other, draft)) === draft);

/** One account's drafts. Every change shows at once and is stored straight after. */
export class DraftStore {
  readonly state = createStore<DraftsState>(() => ({ loaded: false, drafts: [], failure: null }));
  readonly folder: PhotoFolder;
  /** Settles once every change so far has been stored, or has failed to be. */
  stored: Promise<void>;
  closed = false;

  private readonly storage: DraftStorage;
  /** The files that the folder holds. Each goes when no stored draft names it. */
  private files = new Set<string>();
  private readable = false;
  private writeWaiting = false;

  private eraseOlderForms?: () => Promise<void>;

  constructor(space: AccountSpace) {
    this.folder = space.draftPhotos;
    this.storage = new DraftStorage(space.drafts);
    this.stored = this.load(space);
  }

  get drafts(): readonly Draft[] {
    return this.state.getState().drafts;
  }

  get photos(): readonly DraftPhoto[] {
    return photosIn(this.drafts);
  }

  find<Kind extends DraftKind>(ref: DraftRef<Kind>): Draft<Kind> | undefined {
    return this.drafts.find((draft): draft is Draft<Kind> => isSameDraft(draft, ref));
  }

  add(draft: Draft): void {
    this.publish(firstOfEach([draft, ...this.drafts]));
  }

  /** In one step, so that its photos are never without a draft. */
  replace(old: DraftRef, draft: Draft): void {
    this.publish(firstOfEach([draft, ...this.drafts.filter(each => !isSameDraft(each, old))]));
  }

  update<Kind extends DraftKind>(
    ref: DraftRef<Kind>,
    change: (draft: Draft<Kind>) => Partial<Draft<Kind>>,
  ): void {
    const old = this.find(ref);
    if (old)
      this.publish(this.drafts.map(each => (each === old ? { ...old, ...change(old) } : each)));
  }

  /** Changes every photo for which `change` gives something. */
  updatePhotos(change: (photo: DraftPhoto) => Partial<DraftPhoto> | undefined): void {
    const changed = (draft: Draft) => {
      const photos = draft.photos.map(old => {
        const changes = change(old);
        return changes ? { ...old, ...changes } : old;
      });
      return photos.some((photo, at) => photo !== draft.photos[at]) ? { ...draft, photos } : draft;
    };
    this.publish(this.drafts.map(changed));
  }

  updatePhoto(id: string, changes: Partial<DraftPhoto>): void {
    this.updatePhotos(photo => (photo.id === id ? changes : undefined));
  }

  discard(ref: DraftRef): void {
    this.publish(this.drafts.filter(draft => !isSameDraft(draft, ref)));
  }

  /** Takes charge of a new file in the folder. It goes again unless a draft names it at once. */
  own(file: string): void {
    if (this.closed) return void this.folder.remove(file).catch(logAs('drafts.tidy'));
    this.files.add(file);
    this.writeSoon();
  }

  /** Does `work` on whatever `next` finds in the drafts, one thing at a time, until the store closes. */
  workThrough<Job>(next: () => Job | undefined, work: (job: Job) => Promise<void>): void {
    let working = false;
    this.state.subscribe(async ({ loaded }) => {
      if (working || !loaded) return;
      working = true;
      for (let job; !this.closed && (job = next());) await work(job);
      working = false;
    });
  }

  /** Nothing is written after this, so that signing out leaves nothing behind. */
  close(): void {
    this.closed = true;
    for (const { picked } of this.photos) if (picked) releasePhoto(picked);
  }

  private async load(space: AccountSpace): Promise<void> {
    let found: Draft[] = [];
    try {
      const rows = await this.storage.read();
      const forms = await readOlderForms(space);
      this.eraseOlderForms = forms.erase;
      this.files = new Set(await this.folder.list());
      found = firstOfEach([...draftsIn(rows), ...olderLookDrafts(rows), ...forms.drafts])
        .map(draft => ({ ...draft, photos: draft.photos.map(afterRestart) }))
        .filter(holdsWork)
        .sort((a, b) => b.startedAt - a.startedAt);
      this.readable = true;
      // A kill can leave copies behind, and so did version 0.1.
      await sweepPickerFiles(
        photosIn([...this.drafts, ...found]).flatMap(one => one.picked?.uri ?? []),
      );
    } catch (failure) {
      this.fail(failure);
    }
    // On a slow device, typing can begin before the read ends.
    this.state.setState({ loaded: true, drafts: firstOfEach([...this.drafts, ...found]) });
    this.writeSoon();
  }

  private fail(failure: unknown): void {
    if (!this.state.getState().failure) logError(failure, 'drafts.store');
    this.state.setState({ failure });
  }

  private publish(drafts: readonly Draft[]): void {
    const stillWanted = new Set(photosIn(drafts).map(photo => photo.picked?.uri));
    for (const { picked } of this.photos) {
      if (picked && !stillWanted.has(picked.uri)) releasePhoto(picked);
    }
    this.writeSoon();
    this.state.setState({ drafts });
  }

  private writeSoon(): void {
    if (!this.writeWaiting) this.stored = this.stored.then(() => this.write());
    this.writeWaiting = true;
  }

  private async write(): Promise<void> {
    this.writeWaiting = false;
    // What could not be read may come from a newer version of the app, and is left untouched.
    if (this.closed || !this.readable) return;
    const unused = new Set(this.files);
    for (const { file, picked } of this.photos) {
      if (file) unused.delete(file);
      if (picked) unused.delete(picked.file);
    }
    try {
      await this.storage.write(this.drafts);
      await this.eraseOlderForms?.();
      this.eraseOlderForms = undefined;
      for (const file of unused) {
        await this.folder.remove(file);
        this.files.delete(file);
      }
      if (this.state.getState().failure) this.state.setState({ failure: null });
    } catch (failure) {
      this.fail(failure);
    }
  }
}

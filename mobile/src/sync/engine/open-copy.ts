import type { KeyValueStorage } from '#/device/types';
import { Overlay } from './overlay';
import { type Author, type Records, Touched } from './records';
import type { RecordChanges, SavedCopy } from './saved-copy';
import type { Model, Queued } from './writes';

/** A saved copy in memory, with the waiting writes applied and its view kept current. */
export class OpenCopy {
  private overlay: Overlay;
  private applied: readonly Queued[] = [];
  private hasSaved = false;
  private touched?: Touched;
  private view: unknown;
  private readonly updateView;

  constructor(
    readonly saved: SavedCopy,
    private readonly storage: KeyValueStorage,
    private readonly model: Model,
    private readonly user: Author,
  ) {
    this.overlay = new Overlay(saved);
    this.updateView = saved.feed.watch(saved.ownerId);
  }

  /** What the user sees, as of the last update. */
  get records(): Records {
    return this.overlay;
  }

  holds(write: Queued): boolean {
    const { ownerId, feed } = this.saved;
    return write.ownerId === ownerId && this.model.typeOf(write).feed === feed;
  }

  /** `beforeSaving` is given the images that no record will name. */
  async save(
    changes: RecordChanges,
    progress: SavedCopy['progress'],
    beforeSaving: (lostImages: string[]) => Promise<void>,
  ): Promise<void> {
    const staged = this.saved.stage(changes);
    await beforeSaving(staged.lostImages);
    await staged.save(this.storage, progress, this.touched);
    this.hasSaved = true;
  }

  /** Returns the view. New writes are applied on top; any other change applies them all again. */
  update(queue: readonly Queued[]): unknown {
    const { applied, touched, overlay: earlier } = this;
    const writes = queue.filter(write => this.holds(write));
    const isExtension = !this.hasSaved && applied.every((write, index) => write === writes[index]);
    if (touched && isExtension && writes.length === applied.length) return this.view;

    if (isExtension) this.overlay.touched = touched;
    else this.overlay = new Overlay(this.saved);
    for (const write of isExtension ? writes.slice(applied.length) : writes) this.apply(write);
    if (touched && !isExtension) this.overlay.compare(earlier, touched);

    const isWhole = Boolean(this.saved.progress?.complete);
    const { isPartial } = this.saved;
    this.view = this.updateView({ records: this.overlay, touched, writes, isWhole, isPartial });
    this.applied = writes;
    this.hasSaved = false;
    this.touched = new Touched();
    return this.view;
  }

  private apply(write: Queued): void {
    const type = this.model.typeOf(write);
    const { problem } = write;
    if (!problem || (type.creates && problem.kind !== 'recovered')) {
      type.apply(write, this.overlay, this.user);
    }
  }
}

import { backoffDelay } from '#/api/backoff';

/** Runs one pass at a time, runs again when asked meanwhile, and backs off after a failure. */
export class SyncLoop {
  private running: Promise<void> | null = null;
  private again = false;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(
    private readonly pass: () => Promise<void>,
    private readonly onSettled: (failure: unknown) => void,
  ) {}

  /** The run under way, if there is one. */
  get current(): Promise<void> | null {
    return this.running;
  }

  /** Resolves when the work has been done or has failed once more. It never rejects. */
  run(): Promise<void> {
    this.again = true;
    this.running ??= Promise.resolve().then(() => this.drain());
    return this.running;
  }

  /** For new work, which is no reason to think that a failing server is back. */
  runUnlessBackingOff(): void {
    if (!this.timer) void this.run();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async drain(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    let failure: unknown = null;
    while (this.again && !this.stopped) {
      this.again = false;
      failure = await this.pass().then(
        () => null,
        (error: unknown) => error,
      );
    }
    this.running = null;
    if (this.stopped) return;
    this.failures = failure ? this.failures + 1 : 0;
    if (failure) this.timer = setTimeout(() => void this.run(), backoffDelay(this.failures));
    this.onSettled(failure);
  }
}

// Crashlytics has no browser library, and the page calls no outside host.
export function setCrashUser(_id: string | null): void {}

export function reportCrash(error: unknown): void {
  console.error(error);
}

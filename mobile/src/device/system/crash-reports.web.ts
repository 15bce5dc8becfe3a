// Crashlytics has no browser library, and the page calls no outside host.
export function startCrashReports(): void {}

export function setCrashUser(_id: string | null): void {}

export function recordError(error: Error): void {
  console.warn(error);
}

const LAST_SORTABLE_MS = Date.parse('9999-12-31T23:59:59.999Z');

/** A caller's time as times are stored: UTC with milliseconds, so that they sort as text. */
export const storedTime = (time: string, latestMs = LAST_SORTABLE_MS): string =>
  new Date(Math.max(0, Math.min(Date.parse(time), latestMs))).toISOString();

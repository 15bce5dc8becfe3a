import type { Row } from './scene';

/** The forecast, platform sign-in and export. */
export const EXTRA_ROWS: Row[] = [];

import { ApiError, UnreachableError } from '#/api/errors';
import { recordError } from './crash-reports';

/** A library's or the server's constant, such as ENOSPC or `not_found`. */
const CODE = /^[\w.-]{1,40}$/;

/**
 * A message can quote what the user typed, a file's name or an address, so only the kind of error,
 * its code and its stack frames are kept.
 */
function withoutUserText(error: unknown, where: string): Error {
  if (!(error instanceof Error)) return new Error(`${where}: thrown ${typeof error}`);
  const code = 'code' in error && CODE.test(String(error.code)) ? ` ${String(error.code)}` : '';
  const report = new Error(`${where}: ${error.name}${code}`);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.filter(line => /^\s+at |@.*:\d+/.test(line));
  report.stack = [`Error: ${report.message}`, ...frames].join('\n');
  return report;
}

/** Where every caught error goes. `where` is a fixed label, such as `drafts.read`. */
export function logError(error: unknown, where: string): void {
  // Being offline is no fault.
  if (!(error instanceof UnreachableError)) recordError(withoutUserText(error, where));
}

/** For a failure that stops nothing: `work.catch(logAs('drafts.tidy'))`. */
export const logAs = (where: string) => (error: unknown) => logError(error, where);

/** For a failure that the user is shown. That the server says no to them is no fault. */
export function logUnlessRefused(error: unknown, where: string): void {
  if (!(error instanceof ApiError && error.status < 500)) logError(error, where);
}

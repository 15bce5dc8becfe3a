import { ApiError, UnreachableError } from '#/api/errors';
import { StorageError } from '#/device/storage/stored-format';
import { logUnlessRefused } from '#/device/system/log';
import { t } from '#/translations';

/** What to tell the user about a failed call or save. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof UnreachableError) return t('errors.unreachable');
  return t(error instanceof StorageError ? 'errors.storage' : 'errors.unexpected');
}

/** The same for a failure that has just been caught, which it also logs. */
export function logAndDescribe(error: unknown): string {
  logUnlessRefused(error, 'shown');
  return describeError(error);
}

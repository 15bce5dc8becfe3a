import { ApiError, UnreachableError } from '#/api/errors';
import { StorageError } from '#/device/storage/stored-format';
import { t } from '#/translations';

/** What to tell the user about a failed call or save. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof UnreachableError) return t('errors.unreachable');
  return t(error instanceof StorageError ? 'errors.storage' : 'errors.unexpected');
}

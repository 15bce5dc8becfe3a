import { statfs } from 'node:fs/promises';
import { MEBIBYTE } from '@lookbook/core/limits';
import { Refusal } from './refusal';

/** Kept free of photos, so that wears, sign-ins and deletions can still be written. */
const RESERVE = { share: 0.1, least: 8 * MEBIBYTE, most: 256 * MEBIBYTE };
const FULL_IN_POSTGRES = '53100';
const CANNOT_WRITE = new RegExp(
  `^(ENOSPC|EDQUOT|EROFS|${FULL_IN_POSTGRES}|SQLITE_(FULL|READONLY|IOERR|CANTOPEN))`,
);

let bytesOnTheirWay = 0;

export const isDiskUnwritable = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && CANNOT_WRITE.test(String(error.code));

export const diskUnwritable = () =>
  new Refusal(507, 'disk_full', "The server's disk is full or cannot be written. Try again later.");

/** Runs work that writes up to so many bytes of photos, unless they would eat into the reserve. */
export async function withRoomFor<Result>(
  bytes: number,
  folder: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const { bsize, blocks, bavail } = await statfs(folder);
  const reserve = Math.min(RESERVE.most, Math.max(RESERVE.least, blocks * bsize * RESERVE.share));
  // A file system that does not know its size reports no blocks at all.
  if (blocks > 0 && bavail * bsize - bytesOnTheirWay - bytes < reserve) {
    throw new Refusal(507, 'disk_full', "The server's disk is too full for more photos.");
  }
  bytesOnTheirWay += bytes;
  return work().finally(() => (bytesOnTheirWay -= bytes));
}

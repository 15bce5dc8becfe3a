// A server that is restored from a backup has never heard of an account made since. Its lookbook is
// then on the device alone, and goes to the account that its owner makes next.
import type { User } from '@lookbook/core/api/accounts';
import { AccountSpace } from '#/device/storage/account-space';
import { openFolder } from '#/device/storage/folders';
import { handOver } from '#/device/storage/hand-over';
import { openStorage } from '#/device/storage/key-value';
import { deviceSettings, readSetting, storedUnderKey } from '#/device/storage/settings';
import type { ServerPlace } from './session';

/** The address tells that it is the same person, so nobody else is offered their lookbook. */
const keyOf = (serverUrl: string, user: User) =>
  `stranded.${serverUrl} ${user.email ?? user.displayName}`;

export async function noteStranded({ serverUrl, storedUnder }: ServerPlace, user: User) {
  if (user.role !== 'client') return;
  const place = JSON.stringify([storedUnder, user.id]);
  await deviceSettings().setMany({ [keyOf(serverUrl, user)]: place });
}

/** The first sync then finds that the server lacks it all, and offers it as Recovered. */
export async function takeInStranded(
  { serverUrl, storedUnder }: ServerPlace,
  user: User,
): Promise<void> {
  const key = keyOf(serverUrl, user);
  const place = user.role === 'client' && (await readSetting(key));
  if (!place) return;
  const device = { openStorage, openFolder };
  const [formerlyUnder, userId]: [string, string] = JSON.parse(place);
  const former = userId !== user.id && new AccountSpace(device, formerlyUnder, userId);
  if (former) await handOver(former, new AccountSpace(device, storedUnder, user.id));
  await deviceSettings().removeMany(former ? [key, storedUnderKey(userId)] : [key]);
  if (former) await former.clearAll();
}

import { proofText, SIGN_IN_ID_LENGTH } from '@lookbook/core/server-proof';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { revokeToken } from '#/api/account';
import { backoffDelay } from '#/api/backoff';
import { ApiError } from '#/api/errors';
import { fetchProof } from '#/api/server';
import { deviceSettings } from '#/device/storage/settings';
import { watchForeground } from '#/device/system/connectivity';
import { newId } from '#/device/system/ids';
import { logAs, logError } from '#/device/system/log';

const hashOf = (token: string) => bytesToHex(sha256(utf8ToBytes(token)));

/** Whether the server at this address issued the token. It is not sent the token to find out. */
export async function provesItself(address: string, token: string): Promise<boolean> {
  const key = hashOf(token);
  const challenge = newId();
  const signInId = key.slice(0, SIGN_IN_ID_LENGTH);
  const { proof } = await fetchProof({ signInId, challenge, address });
  return (
    proof === bytesToHex(hmac(sha256, utf8ToBytes(key), utf8ToBytes(proofText(challenge, address))))
  );
}

/** Followed by a token's hash, which can end its sign-in but not use it. The value is its server. */
const TO_REVOKE = 'revoke.';

let retry: { timer?: ReturnType<typeof setTimeout>; failures: number } | undefined;

async function sendRevocation(key: string, serverUrl: string): Promise<boolean> {
  try {
    await revokeToken(serverUrl, key.slice(TO_REVOKE.length));
  } catch (error) {
    logError(error, 'signOut.revoke');
    if (!(error instanceof ApiError && error.isFinal)) return false;
  }
  await deviceSettings().removeMany([key]).catch(logAs('signOut.forget'));
  return true;
}

async function sendRevocations(known: Record<string, string> = {}): Promise<void> {
  const settings = deviceSettings();
  const stored = await settings
    .getAllKeys()
    .then(keys => settings.getMany(keys.filter(key => key.startsWith(TO_REVOKE))))
    .catch(logAs('signOut.list'));
  const waiting = Object.entries({ ...stored, ...known });
  const sent = await Promise.all(waiting.map(([key, url]) => sendRevocation(key, url ?? '')));
  if (!retry) return;
  clearTimeout(retry.timer);
  if (sent.every(Boolean)) retry.failures = 0;
  else retry.timer = setTimeout(() => void sendRevocations(), backoffDelay(++retry.failures));
}

/** Ends the token on its server: now, or else at the next connection. */
export async function revoke(serverUrl: string, token: string): Promise<void> {
  const waiting = { [TO_REVOKE + hashOf(token)]: serverUrl };
  await deviceSettings().setMany(waiting).catch(logAs('signOut.note'));
  await sendRevocations(waiting);
}

/** For as long as the app runs, whoever is signed in. Returns how to stop. */
export function keepRevoking(): () => void {
  retry = { failures: 0 };
  void sendRevocations();
  const stopWatching = watchForeground(() => void sendRevocations());
  return () => {
    stopWatching();
    clearTimeout(retry?.timer);
    retry = undefined;
  };
}

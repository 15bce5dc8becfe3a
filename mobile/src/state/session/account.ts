import type { SignedIn, User } from '@lookbook/core/api/accounts';
import { create } from 'zustand';
import { fetchUser, revokeToken } from '#/api/account';
import { activateConnection, connect } from '#/api/http';
import { clearSecret, readSecret, writeSecret } from '#/device/storage/keychain';
import { deviceSettings } from '#/device/storage/settings';
import { setCrashUser } from '#/device/system/crash-reports';
import { canChangeServer, defaultServerUrl } from '#/device/system/server-address';
import { claimInstance } from '#/device/system/single-instance';
import { onServerEvent } from './server-events';
import { closeSession, openSession, type Session } from './session';

type Ending = 'expired' | 'deleted';

interface AccountState {
  status: 'loading' | 'openElsewhere' | 'storageFailed' | 'signedOut' | 'signedIn';
  /** Stays set after sign-out, so that screens on their way out can still render. */
  user: User | null;
  serverUrl: string;
  /** Why the sign-in ended, unless the user signed out. */
  ending?: Ending;
}

/** What the keychain holds. */
interface Secret extends SignedIn {
  serverUrl: string;
}

const SERVER_URL_KEY = 'serverUrl';

export const useAccount = create<AccountState>(() => ({
  status: 'loading',
  user: null,
  serverUrl: defaultServerUrl,
}));

let secret: Secret | null = null;
let instanceClaim: Promise<unknown> | undefined;
let expectingRejection = false;
let leaving: Promise<void> = Promise.resolve();

/** For screens behind sign-in. */
export function useUser(): User {
  const user = useAccount(state => state.user);
  if (!user) throw new Error('Nobody has signed in.');
  return user;
}

/** Picks up where the device left off. Call it at start, and again to retry after a failure. */
export async function restoreAccount(): Promise<void> {
  instanceClaim ??= claimInstance('account', () =>
    useAccount.setState({ status: 'openElsewhere' }),
  );
  await instanceClaim;
  try {
    const stored = await readSecret();
    if (stored) return await enter(JSON.parse(stored));
    const settings = canChangeServer ? await deviceSettings().getMany([SERVER_URL_KEY]) : {};
    showSignedOut(settings[SERVER_URL_KEY] ?? defaultServerUrl);
  } catch {
    useAccount.setState({ status: 'storageFailed' });
  }
}

export async function changeServer(serverUrl: string): Promise<void> {
  await deviceSettings().setMany({ [SERVER_URL_KEY]: serverUrl });
  showSignedOut(serverUrl);
}

/** Takes the answer of any kind of sign-in or sign-up. */
export async function beginSession(signedIn: SignedIn): Promise<void> {
  await leaving;
  const next = { ...signedIn, serverUrl: useAccount.getState().serverUrl };
  await writeSecret(JSON.stringify(next));
  await enter(next);
}

/** For a call that ends the token and answers with a new one, such as a change of password. */
export async function renewSession(call: () => Promise<SignedIn>): Promise<void> {
  expectingRejection = true;
  try {
    await remember(await call());
  } finally {
    expectingRejection = false;
  }
}

export const rememberUser = (user: User): Promise<void> => remember({ user });

/** Erases the account from the device, waiting writes too: ask the user first if there are any. */
export async function signOut(): Promise<void> {
  await endSessionWith(() => revokeToken().catch(() => {}));
}

/** For a call that ends the sign-in for good, such as deleting the account. */
export async function endSessionWith(call: () => Promise<unknown>, ending?: Ending): Promise<void> {
  expectingRejection = true;
  try {
    await call();
    await leave(({ space }) => space.clearAll(), ending);
  } finally {
    expectingRejection = false;
  }
}

async function enter(next: Secret): Promise<void> {
  await closeSession();
  secret = next;
  const { user, serverUrl } = next;
  await openSession(serverUrl, user, {
    token: () => secret?.token ?? '',
    onRejected,
  });
  setCrashUser(user.id);
  useAccount.setState({ status: 'signedIn', user, serverUrl, ending: undefined });
}

async function remember(changes: Partial<SignedIn>): Promise<void> {
  if (!secret) return;
  const next = { ...secret, ...changes };
  if (JSON.stringify(next) === JSON.stringify(secret)) return;
  secret = next;
  useAccount.setState({ user: next.user });
  await writeSecret(JSON.stringify(next));
}

function onRejected(token: string, serverEpoch?: string): void {
  if (expectingRejection || token !== secret?.token) return;
  leave(async ({ replica, space }) => {
    // A server that went back to an older copy forgets sign-ins, and may need what is saved here.
    const serverWentBack = replica.epoch && serverEpoch && replica.epoch !== serverEpoch;
    if (!serverWentBack) await space.clearCopies();
  }, 'expired').catch(() => useAccount.setState({ status: 'storageFailed' }));
}

function leave(erase: (ended: Session) => Promise<void>, ending?: Ending): Promise<void> {
  secret = null;
  setCrashUser(null);
  const closing = closeSession();
  showSignedOut(useAccount.getState().serverUrl, ending);
  const left = closing.then(async ended => {
    // The token goes last: if the app is killed first, its next 401 repeats the clean-up.
    try {
      if (ended) await erase(ended);
    } finally {
      await clearSecret();
    }
  });
  leaving = left.catch(() => {});
  return left;
}

function showSignedOut(serverUrl: string, ending?: Ending): void {
  activateConnection(connect(serverUrl));
  useAccount.setState({ status: 'signedOut', serverUrl, ending });
}

onServerEvent(({ type }) => {
  // After `signed_out` this call meets the 401, so there is one way to be signed out.
  if (type === 'ready' || type === 'account_changed' || type === 'signed_out') {
    fetchUser()
      .then(rememberUser)
      .catch(() => {});
  }
});

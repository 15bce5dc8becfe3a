import type { SignedIn, User } from '@lookbook/core/api/accounts';
import { create } from 'zustand';
import { deleteAccount, fetchUser } from '#/api/account';
import { UnreachableError } from '#/api/errors';
import { activateConnection, connect } from '#/api/http';
import { clearSecret, readSecret, writeSecret } from '#/device/storage/keychain';
import { askForLastingStorage } from '#/device/storage/persistence';
import { discardArchives } from '#/device/storage/save-archive';
import { deviceSettings, readSetting, storedUnderKey } from '#/device/storage/settings';
import { setCrashUser } from '#/device/system/crash-reports';
import { logAs, logError } from '#/device/system/log';
import { canChangeServer, defaultServerUrl } from '#/device/system/server-address';
import { claimInstance } from '#/device/system/single-instance';
import { onSignInEnd, signInSignal } from './lifetime';
import { onServerEvent } from './server-events';
import { closeSession, openSession, type Session, session, sessionIfAny } from './session';
import { noteStranded, takeInStranded } from './stranded';
import { provesItself, revoke } from './tokens';

/** `passwordUnsure`: a change of password got no answer, and then the sign-in ended. */
type Ending = 'expired' | 'restored' | 'deleted' | 'passwordUnsure';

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
let renewalUnanswered = false;
let leaving: Promise<void> = Promise.resolve();

onSignInEnd(() => (renewalUnanswered = false));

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
    showSignedOut(await chosenServer());
  } catch (error) {
    failStorage(error);
  }
}

/** The way out when the saved sign-in cannot be read. What the device holds of it stays. */
export async function signInAfresh(): Promise<void> {
  await clearSecret();
  showSignedOut((await chosenServer().catch(logAs('account.server'))) ?? defaultServerUrl);
}

/** While signed out. */
export async function changeServer(serverUrl: string): Promise<void> {
  await deviceSettings().setMany({ [SERVER_URL_KEY]: serverUrl });
  showSignedOut(serverUrl);
}

/** While signed in. False, with nothing changed, unless it is the same server that answers there. */
export async function followServer(serverUrl: string): Promise<boolean> {
  const signal = signInSignal();
  if (!secret || !(await provesItself(serverUrl, secret.token)) || signal.aborted) return false;
  session().moveTo(serverUrl);
  useAccount.setState({ serverUrl });
  await remember({ serverUrl });
  await deviceSettings().setMany({ [SERVER_URL_KEY]: serverUrl });
  return true;
}

/** Takes the answer of any kind of sign-in or sign-up. */
export async function beginSession(signedIn: SignedIn): Promise<void> {
  await leaving;
  const next = { ...signedIn, serverUrl: useAccount.getState().serverUrl };
  await takeInStranded(await placeOf(next), next.user);
  await keepSecret(next);
  await enter(next);
}

/** For a change of password, which ends the token and answers with a new one. */
export async function renewSession(call: () => Promise<SignedIn>): Promise<void> {
  expectingRejection = true;
  try {
    await remember(await call());
    renewalUnanswered = false;
  } catch (error) {
    renewalUnanswered ||= error instanceof UnreachableError;
    throw error;
  } finally {
    expectingRejection = false;
    refreshUser();
  }
}

export const rememberUser = (user: User): Promise<void> => remember({ user });

/** Erases the account from the device, waiting writes too: ask the user first if there are any. */
export async function signOut(): Promise<void> {
  if (!secret) return;
  expectingRejection = true;
  await revoke(secret.serverUrl, secret.token);
  expectingRejection = false;
  await leave(eraseEverything);
}

export async function deleteOwnAccount(): Promise<void> {
  await deleteAccount();
  await leave(eraseEverything, 'deleted');
}

const chosenServer = async () =>
  (canChangeServer && (await readSetting(SERVER_URL_KEY))) || defaultServerUrl;

function failStorage(error: unknown): void {
  logError(error, 'account.storage');
  useAccount.setState({ status: 'storageFailed' });
}

/** Where the keychain fails, the sign-in still lasts until the app is closed. */
const keepSecret = (next: Secret) =>
  writeSecret(JSON.stringify(next)).catch(logAs('keychain.write'));

/** The address at which this device first stored the account. */
async function findStores({ user, serverUrl }: Secret): Promise<string> {
  const known = await readSetting(storedUnderKey(user.id));
  if (known) return known;
  const first = { [storedUnderKey(user.id)]: serverUrl };
  await deviceSettings().setMany(first).catch(logAs('account.noteStores'));
  return serverUrl;
}

const placeOf = async (of: Secret) => ({
  serverUrl: of.serverUrl,
  storedUnder: await findStores(of),
});

async function enter(next: Secret): Promise<void> {
  await closeSession();
  secret = next;
  const { user, serverUrl } = next;
  await openSession(await placeOf(next), user, { token: () => secret?.token ?? '', onRejected });
  setCrashUser(user.id);
  useAccount.setState({ status: 'signedIn', user, serverUrl, ending: undefined });
  askForLastingStorage().catch(logAs('account.persist'));
}

async function remember(changes: Partial<Secret>): Promise<void> {
  if (!secret) return;
  const next = { ...secret, ...changes };
  if (JSON.stringify(next) === JSON.stringify(secret)) return;
  secret = next;
  useAccount.setState({ user: next.user });
  await keepSecret(next);
}

async function eraseEverything({ space }: Session, userId: string): Promise<void> {
  await space.clearAll();
  await deviceSettings().removeMany([storedUnderKey(userId)]);
}

function onRejected(token: string, serverEpoch?: string, accountDeleted?: boolean): void {
  if (expectingRejection || token !== secret?.token) return;
  if (accountDeleted) return void leave(eraseEverything, 'deleted').catch(failStorage);
  const epoch = sessionIfAny()?.replica.epoch;
  if (epoch && serverEpoch && epoch !== serverEpoch) {
    // A server that went back to an older copy forgets sign-ins, and may need what is saved here.
    const ended = secret;
    const keep = async () => noteStranded(await placeOf(ended), ended.user);
    return void leave(keep, 'restored').catch(failStorage);
  }
  const ending = renewalUnanswered ? 'passwordUnsure' : 'expired';
  leave(({ space }) => space.clearCopies(), ending).catch(failStorage);
}

/** The one way in which a sign-in ends. */
function leave(erase: typeof eraseEverything, ending?: Ending): Promise<void> {
  if (!secret) return leaving;
  const { user, serverUrl } = secret;
  secret = null;
  setCrashUser(null);
  const closing = closeSession();
  showSignedOut(serverUrl, ending);
  const left = closing.then(async ended => {
    // The token goes last: if the app is killed first, its next 401 repeats the clean-up.
    try {
      await discardArchives().catch(logAs('export.tidy'));
      if (ended) await erase(ended, user.id);
    } finally {
      await clearSecret();
    }
  });
  leaving = left.catch(logAs('account.leave'));
  return left;
}

function showSignedOut(serverUrl: string, ending?: Ending): void {
  activateConnection(connect(serverUrl));
  useAccount.setState({ status: 'signedOut', serverUrl, ending });
}

let refreshes = 0;

function refreshUser(): void {
  if (!secret) return;
  const turn = ++refreshes;
  fetchUser()
    // An answer that was overtaken may predate the change that the later call is about.
    .then(user => (turn === refreshes ? rememberUser(user) : undefined))
    .catch(logAs('account.refresh'));
}

onServerEvent(({ type }) => {
  // After `signed_out` this call meets the 401, so there is one way to be signed out.
  if (type === 'ready' || type === 'account_changed' || type === 'signed_out') refreshUser();
});

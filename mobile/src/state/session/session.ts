import type { User } from '@lookbook/core/api/accounts';
import { activateConnection, apiUrl, connect, type Credentials } from '#/api/http';
import { LiveSocket, type SocketEvent } from '#/api/socket';
import { AccountSpace } from '#/device/storage/account-space';
import { openFolder } from '#/device/storage/folders';
import { openStorage } from '#/device/storage/key-value';
import { watchConnectivity, watchForeground } from '#/device/system/connectivity';
import { newId } from '#/device/system/ids';
import { logAs } from '#/device/system/log';
import type { SyncDevice } from '#/device/types';
import { readyThumbnails } from '#/state/lookbook/ready-thumbnails';
import { lookbookNow, NO_REPLICA, useReplicaState } from '#/state/lookbook/replica-state';
import { firstScreenful } from '#/sync/prefetch-thumbnails';
import { Replica } from '#/sync/replica';
import { endSignIn } from './lifetime';
import { announceServerEvent } from './server-events';
import { hideToast } from './toasts';
import { today, watchDate } from './today';

const device: SyncDevice = { openStorage, openFolder, newId, now: () => new Date() };

/** Everything that runs while someone is signed in. */
export interface Session {
  replica: Replica;
  socket: LiveSocket;
  space: AccountSpace;
  /** Carries on with the same server at its new address. */
  moveTo(serverUrl: string): void;
}

export interface ServerPlace {
  serverUrl: string;
  /** The address after which the device's stores are named. It stays when the server moves. */
  storedUnder: string;
}

let running: { session: Session; stopWatching: () => void } | null = null;

/** For screens on their way out, which still render after sign-out. */
export const sessionIfAny = (): Session | undefined => running?.session;

export function session(): Session {
  if (!running) throw new Error('Nobody is signed in.');
  return running.session;
}

/**
 * A sync before `ready` would have to be repeated, as changes are announced only from then on.
 * Where sockets cannot get through, each failed attempt stands in for a nudge.
 */
const SYNC_EVERYTHING_ON: SocketEvent['type'][] = ['ready', 'unavailable', 'services_changed'];

function syncOn(event: SocketEvent, replica: Replica): void {
  if (event.type === 'lookbook_changed') void replica.sync([event.ownerId]);
  if (SYNC_EVERYTHING_ON.includes(event.type)) void replica.sync();
}

/** Calls `resume` whenever the server may have come within reach. Returns how to stop. */
function watchReach(serverUrl: string, resume: () => void, replica: Replica): () => void {
  let wasOnline = true;
  const stops = [
    watchForeground(resume),
    watchConnectivity(apiUrl(serverUrl, '/health'), online => {
      if (online && !wasOnline) resume();
      // A failed attempt is what tells screens that the server is out of reach.
      else if (!online) void replica.sync();
      wasOnline = online;
    }),
  ];
  return () => stops.forEach(stop => stop());
}

/** Resolves once the saved lookbook is read and its first photos are ready to draw. */
export async function openSession(place: ServerPlace, user: User, credentials: Credentials) {
  const { serverUrl, storedUnder } = place;
  const connection = connect(serverUrl, credentials);
  const space = new AccountSpace(device, storedUnder, user.id);
  const onChange = useReplicaState.setState;
  const replica = await Replica.open({ user, device, space, connection, today, onChange });
  const looks = lookbookNow(user.id)?.looks ?? [];
  await readyThumbnails(replica.photos, firstScreenful(looks));

  const socket = new LiveSocket(serverUrl, credentials.token, event => {
    syncOn(event, replica);
    announceServerEvent(event);
  });
  const resume = () => {
    socket.reconnect();
    if (replica.hasUrgentWork) void replica.sync();
  };

  let stopWatching = watchReach(serverUrl, resume, replica);
  const moveTo = (address: string) => {
    stopWatching();
    connection.moveTo(address);
    socket.moveTo(address);
    stopWatching = watchReach(address, resume, replica);
  };

  activateConnection(connection);
  let shownDay = today();
  const stopWatchingDate = watchDate(() => {
    if (shownDay !== today()) replica.showToday().catch(logAs('sync.today'));
    shownDay = today();
  });
  const stop = () => [stopWatching, stopWatchingDate].forEach(each => each());
  running = { session: { replica, socket, space, moveTo }, stopWatching: stop };
  resume();
}

/** Resolves with the session that ran, once it has stopped sending and storing. */
export async function closeSession(): Promise<Session | null> {
  if (!running) return null;
  const { session: ended, stopWatching } = running;
  running = null;
  stopWatching();
  endSignIn();
  ended.socket.close();
  await ended.replica.close();
  useReplicaState.setState(NO_REPLICA);
  // Last, since the calls that were cut short may each have shown one.
  hideToast();
  return ended;
}

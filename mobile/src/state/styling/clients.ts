import type { Client, ClientSummary, StylingService } from '@lookbook/core/api/services';
import {
  accessEndsAt,
  type AccessLevel,
  accessLevel,
  allows,
  isReadable,
} from '@lookbook/core/stylists/access';
import { neediestFirst } from '@lookbook/core/stylists/client-order';
import { serviceAt } from '@lookbook/core/stylists/service-steps';
import { useEffect, useState } from 'react';
import { isNotFound } from '#/api/errors';
import { fetchClient, fetchClients } from '#/api/styling';
import { keepOnlyClients, openClientLookbook } from '#/state/lookbook/lookbook';
import { lookbookNow, useReplicaState } from '#/state/lookbook/replica-state';
import { useUser } from '#/state/session/account';
import { queryClient, refetchAll, useOnlineData } from '#/state/session/queries';
import { session } from '#/state/session/session';
import { readNote, readSavedClient, readSavedClients, writeNote } from './client-notes';

/** The quiz answers are undefined while only the client's row of the list is at hand. */
export type KnownClient = ClientSummary & Partial<Client>;

/** Each open lookbook takes memory and is kept in sync. */
const PREPARED_AHEAD = 3;

const CLIENTS = ['services', 'clients'] as const;

export const serviceAllows = (service: StylingService | undefined, needed: AccessLevel): boolean =>
  !!service && allows(accessLevel(service, new Date()), needed);

let listings = 0;

async function fetchAndPruneClients(): Promise<ClientSummary[]> {
  const listing = ++listings;
  const clients = await fetchClients();
  // An answer that was overtaken may not know of a client who has been accepted since.
  if (listing !== listings) return clients;
  const readable = clients.filter(isReadable);
  await keepOnlyClients(readable.map(client => client.clientId));
  // The list shows their photos, which must leave the device when access ends.
  const ends = readable.map(each => [
    each.clientId,
    accessEndsAt(each.earlierService ?? each.service),
  ]);
  await session().replica.clients.renew(Object.fromEntries(ends));
  return clients;
}

/** Offline, no answer from the server would take a former client off the list. */
useReplicaState.subscribe(({ lookbooks }, before) => {
  const hasJustEnded = (id: string) =>
    lookbooks[id]?.status === 'ended' && lookbooks[id] !== before.lookbooks[id];
  if (lookbooks === before.lookbooks) return;
  const listed = queryClient.getQueryData<ClientSummary[]>(CLIENTS) ?? [];
  const left = listed.filter(client => !isReadable(client) || !hasJustEnded(client.clientId));
  if (left.length === listed.length) return;
  queryClient.setQueryData(CLIENTS, left);
  void queryClient.invalidateQueries({ queryKey: CLIENTS }, { cancelRefetch: false });
});

/** It cancels no call, or frequent changes on a slow connection would let none finish. */
export const refetchClients = () => refetchAll(CLIENTS, { cancelRefetch: false });

/** The stylist's clients. While the server cannot be asked, `saved` has those on this device. */
export function useClients() {
  const query = useOnlineData(CLIENTS, fetchAndPruneClients);
  const lookbooks = useReplicaState(state => state.lookbooks);
  const [saved, setSaved] = useState<Client[]>();
  const failed = query.isError;
  useEffect(() => {
    if (failed) void readSavedClients().then(setSaved);
  }, [failed]);
  const remaining = saved?.filter(({ clientId }) => lookbooks[clientId]?.status !== 'ended');
  return { query, saved: query.data ? undefined : remaining };
}

/** Reads a client's saved lookbook into memory, without waiting for their workspace to ask. */
export async function prepareWorkspace(client: ClientSummary): Promise<void> {
  const status = lookbookNow(client.clientId)?.status ?? 'ended';
  if (status === 'ended' && isReadable(client)) await openClientLookbook(client.clientId);
}

/** Does that for those of the first few clients whose lookbooks this device has. */
export async function prepareLikelyWorkspaces(clients: readonly ClientSummary[]): Promise<void> {
  for (const client of clients.filter(isReadable).sort(neediestFirst).slice(0, PREPARED_AHEAD)) {
    if (await readNote(client.clientId, 'client')) await prepareWorkspace(client);
  }
}

const listedClient = (ownerId: string) =>
  queryClient
    .getQueryData<ClientSummary[]>(CLIENTS)
    ?.find(client => client.clientId === ownerId && isReadable(client));

/** Null stands for a 404, so that the answer also pushes the client out of the query cache. */
async function fetchAndFollowAccess(ownerId: string): Promise<Client | null> {
  try {
    const client = await fetchClient(ownerId);
    const wasShut = lookbookNow(ownerId)?.status === 'ended';
    if (wasShut && isReadable(client)) await openClientLookbook(ownerId);
    return client;
  } catch (error) {
    if (!isNotFound(error)) throw error;
    await session().replica.clients.drop(ownerId);
    return null;
  }
}

/**
 * One of the stylist's clients: from the device at once, then from the server. `data` is null once
 * access has ended. For the user's own id, or none, it asks nobody.
 */
export function useClient(givenOwnerId: string | undefined) {
  const userId = useUser().id;
  const ownerId = givenOwnerId ?? userId;
  const isClient = ownerId !== userId;
  const query = useOnlineData(
    ['services', 'client', ownerId],
    () => fetchAndFollowAccess(ownerId),
    isClient,
  );
  const lookbookStatus = useReplicaState(state => state.lookbooks[ownerId]?.status);
  const fetched = query.data;

  const [saved, setSaved] = useState<Client | null>(null);
  useEffect(() => {
    if (isClient) void readSavedClient(ownerId).then(setSaved);
  }, [ownerId, isClient]);

  useEffect(() => {
    if (fetched && lookbookStatus === 'ready') writeNote(ownerId, 'client', fetched);
  }, [ownerId, fetched, lookbookStatus]);

  const noted = saved?.clientId === ownerId ? saved : undefined;
  const listed = listedClient(ownerId);
  const remembered: KnownClient | undefined = listed ? { ...noted, ...listed } : noted;
  const known = fetched === undefined ? remembered : fetched;
  const hasLapsed = lookbookStatus === 'ended' && isReadable(known);
  const client = hasLapsed ? null : known;
  return {
    data: client && { ...client, service: serviceAt(client.service, new Date()) },
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}

export const useClientService = (ownerId: string | undefined): StylingService | undefined =>
  useClient(ownerId).data?.service;

/** Whether the user is a stylist who may add Looks to that lookbook now. */
export const useMayStyle = (ownerId: string | undefined): boolean =>
  serviceAllows(useClientService(ownerId), 'style');

/** How many of the stylist's changes to that lookbook are still being sent. */
export const useWaitingWrites = (ownerId: string): number =>
  useReplicaState(state => state.waiting.filter(each => each.ownerId === ownerId).length);

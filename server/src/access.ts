/**
 * Every answer to "who may do what". Whatever no rule here grants is refused: with 404 when the
 * caller may not know of the thing, and with 403 when they see it but may not act.
 */
import type { Role } from '@lookbook/core/api/accounts';
import type { StylingService } from '@lookbook/core/api/services';
import type { Look, LookContent } from '@lookbook/core/records/look';
import type { WearEntry } from '@lookbook/core/records/wear';
import {
  accessEndsAt,
  type AccessLevel,
  accessLevel,
  allows,
  clientHasAdopted,
  stylistMayEdit,
} from '@lookbook/core/stylists/access';
import {
  isActive,
  type ServiceStep,
  type ServiceTimeline,
  STEP_RULES,
} from '@lookbook/core/stylists/service-steps';
import type { Account } from './accounts/sessions';
import type { Scope } from './context';
import type { Tables } from './database/tables';
import { ownerOfLook } from './looks/queries';
import { forbidden, notFound } from './refusal';
import { findServices, linkedService, PARTY_COLUMN } from './styling/queries';

/** Someone who may see a lookbook: its owner, or a stylist through a service. */
export type Viewer = { isOwner: true } | { isOwner: false; service: StylingService };

type ThreadParties = Pick<Tables['threads'], 'clientId' | 'stylistId'>;

/** Of services listed newest first, the newest that allows this much. */
export const serviceAllowing = <Service extends ServiceTimeline>(
  services: Service[],
  needed: AccessLevel,
  now: Date,
) => services.find(service => allows(accessLevel(service, now), needed));

/** A stylist can hold a closed service beside an active one. The active one counts first. */
export function currentService<Service extends ServiceTimeline>(
  services: Service[],
  needed: AccessLevel,
  now: Date,
) {
  const active = services.filter(service => isActive(service.status));
  return serviceAllowing(active, needed, now) ?? serviceAllowing(services, needed, now);
}

export function requireRole(account: Account, role: Role): void {
  if (account.role !== role) throw forbidden(`Only a ${role} can do that.`);
}

// Lookbooks

export async function findViewer(
  scope: Scope,
  account: Account,
  ownerId: string,
): Promise<Viewer | undefined> {
  if (account.id === ownerId) return { isOwner: true };
  const services = await findServices(scope, { clientId: ownerId, stylistId: account.id });
  const service = currentService(services, 'read', scope.now);
  return service && { isOwner: false, service };
}

export async function requireViewer(
  scope: Scope,
  account: Account,
  ownerId: string,
  thing = 'lookbook',
): Promise<Viewer> {
  const viewer = await findViewer(scope, account, ownerId);
  if (!viewer) throw notFound(thing);
  return viewer;
}

export async function viewerIdsOf(scope: Scope, ownerId: string): Promise<string[]> {
  const services = await findServices(scope, { clientId: ownerId });
  const reading = services.filter(service => serviceAllowing([service], 'read', scope.now));
  return [...new Set([ownerId, ...reading.map(service => service.stylistId)])];
}

export const viewEndsAt = (viewer: Viewer) =>
  viewer.isOwner ? null : accessEndsAt(viewer.service);

export const maySeePrices = (viewer: Viewer): boolean => viewer.isOwner;

/** A note is the owner's alone. */
export const wearsSeenBy = (viewer: Viewer, wears: WearEntry[]): WearEntry[] =>
  viewer.isOwner ? wears : wears.map(wear => ({ ...wear, note: '' }));

/** Wears, plans, merges and piece prices are the client's alone to change. */
export function requireWearer(account: Account, viewer: Viewer): void {
  if (!viewer.isOwner || account.role !== 'client') throw forbidden('Only the client can do that.');
}

// Looks

export function requireLookWriter({ now }: Scope, account: Account, viewer: Viewer): void {
  if (viewer.isOwner && account.role !== 'client') {
    throw forbidden("A stylist adds Looks to a client's lookbook.");
  }
  if (!viewer.isOwner && !serviceAllowing([viewer.service], 'style', now)) {
    throw forbidden('Looks can be added or changed only while the service is in progress.');
  }
}

export function requireMaySet(viewer: Viewer, content: Partial<LookContent>): void {
  const { favourite, archived, restsUntil } = content;
  if (!viewer.isOwner && [favourite, archived, restsUntil].some(value => value !== undefined)) {
    throw forbidden('Only the client can love or archive a Look.');
  }
}

export function requireMayEdit(viewer: Viewer, look: Look): void {
  if (!viewer.isOwner && !stylistMayEdit(look, viewer.service)) {
    throw forbidden('You can change only the Looks that you added in this service.');
  }
}

export function requireMayDelete(viewer: Viewer, look: Look): void {
  requireMayEdit(viewer, look);
  if (!viewer.isOwner && clientHasAdopted(look)) {
    throw forbidden('Your client has worn or loved this Look, so it stays.');
  }
}

/** A merge can put the client's own photos on a stylist's Look. */
export async function requireMayRemovePhotos(
  { db }: Scope,
  account: Account,
  viewer: Viewer,
  photos: readonly { imageKey: string }[],
): Promise<void> {
  if (viewer.isOwner || photos.length === 0) return;
  const keys = photos.map(photo => photo.imageKey);
  const images = await db
    .selectFrom('images')
    .select('uploaderId')
    .where('key', 'in', keys)
    .execute();
  if (images.some(image => image.uploaderId !== account.id)) {
    throw forbidden("Your client's own photo is theirs to remove.");
  }
}

// Services

export function requireParty(account: Account, service: StylingService | undefined) {
  if (service?.[PARTY_COLUMN[account.role]] !== account.id) throw notFound('service');
  return service;
}

export function requireStepTaker(
  account: Account,
  found: StylingService | undefined,
  step: ServiceStep,
): StylingService {
  const service = requireParty(account, found);
  if (STEP_RULES[step][account.role].length === 0) {
    throw forbidden('Only the stylist can take that step.');
  }
  return service;
}

// Threads

/** A client keeps their threads. A stylist sees their own while they may see the lookbook. */
export const seesThread = (
  { now }: Scope,
  account: Account,
  thread: ThreadParties,
  servicesBetween: StylingService[],
): boolean =>
  account.id === thread.clientId ||
  (account.id === thread.stylistId && serviceAllowing(servicesBetween, 'read', now) !== undefined);

export async function maySeeThread(scope: Scope, account: Account, thread: ThreadParties) {
  const { clientId, stylistId } = thread;
  return seesThread(scope, account, thread, await findServices(scope, { clientId, stylistId }));
}

/** The service under which a viewer of this client's lookbook may write, if it is the one meant. */
export async function requireMayDiscuss(
  scope: Scope,
  account: Account,
  clientId: string,
  { id, stylistId }: { id?: string; stylistId?: string },
) {
  const service = await linkedService(scope, clientId);
  const isParty = service && [service.clientId, service.stylistId].includes(account.id);
  const isMeant = (!id || id === service?.id) && (!stylistId || stylistId === service?.stylistId);
  if (isParty && isMeant) return service;
  throw forbidden('Messages can be sent only while a styling service is open.');
}

// Images

/** A new image is its uploader's. An attached one is seen by whoever sees what holds it. */
export async function maySeeImage(scope: Scope, account: Account, image: Tables['images']) {
  switch (image.state) {
    case 'uploaded':
      return image.uploaderId === account.id;
    case 'profile':
      return true;
    case 'look': {
      const ownerId = image.holderId && (await ownerOfLook(scope.db, image.holderId));
      return !!ownerId && (await findViewer(scope, account, ownerId)) !== undefined;
    }
    case 'piece':
      return !!image.holderId && (await findViewer(scope, account, image.holderId)) !== undefined;
    case 'message': {
      const thread = await scope.db
        .selectFrom('messages')
        .innerJoin('threads', 'threads.id', 'messages.threadId')
        .select(['clientId', 'stylistId'])
        .where('messages.id', '=', image.holderId)
        .executeTakeFirst();
      return thread !== undefined && maySeeThread(scope, account, thread);
    }
    case 'discarded':
      return false;
  }
}

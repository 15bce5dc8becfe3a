import { randomUUID } from 'node:crypto';
import type { NewService, Services, StylingService } from '@lookbook/core/api/services';
import {
  isActive,
  looksStillOwed,
  type ServiceStatus,
  type ServiceStep,
  STEP_RULES,
} from '@lookbook/core/stylists/service-steps';
import { requireRole, requireStepTaker } from '../access';
import { lockCaller, lockUser } from '../accounts/lock';
import type { Account } from '../accounts/sessions';
import { postRequestNote } from '../chat/messages';
import type { Context, Scope } from '../context';
import { transact } from '../database/transaction';
import { conflict, notFound } from '../refusal';
import { keptApartFrom } from '../safety/queries';
import { findProfiles, toCard } from '../stylists/profiles';
import { announceService, findServices, saveProgress, servicesOf } from './queries';

const STATUS_IN_WORDS: Record<ServiceStatus, string> = {
  requested: 'has not been accepted yet',
  accepted: 'is accepted and has not started',
  in_progress: 'is in progress',
  delivered: 'has been delivered',
  closed: 'has closed',
  declined: 'was declined',
};

const TERMS = ['priceCents', 'currency', 'looksPromised'] as const;

export async function listServices(scope: Scope, account: Account): Promise<Services> {
  const services = await servicesOf(scope, account);
  const stylistIds = [...new Set(services.map(service => service.stylistId))];
  const cards = (await findProfiles(scope.db, stylistIds)).map(toCard);
  return {
    services: services.map(service => ({
      ...service,
      stylist: cards.find(card => card.userId === service.stylistId) ?? null,
    })),
  };
}

/** The client's lock is what keeps simultaneous requests to one active service. */
export const requestService = (context: Context, account: Account, wanted: NewService) =>
  transact(context, async (write): Promise<StylingService> => {
    const { stylistId, note } = wanted;
    requireRole(account, 'client');
    const [named] = await findProfiles(write.db, [stylistId]);
    if (!named || (await lockUser(write, stylistId)) === undefined) throw notFound('stylist');
    await lockCaller(write, account.id);
    if ((await servicesOf(write, account)).some(({ status }) => isActive(status))) {
      throw conflict('service_active', 'You already have an active service.');
    }
    // A block is not told apart from any other reason.
    if (!named.available || (await keptApartFrom(write.db, account.id)).includes(stylistId)) {
      throw conflict('stylist_unavailable', 'That stylist is not available right now.');
    }
    if (TERMS.some(term => (wanted[term] ?? named[term]) !== named[term])) {
      const message =
        "This stylist's price or number of Looks has changed. Check it and send again.";
      throw conflict('terms_changed', message);
    }
    const service: StylingService = {
      id: randomUUID(),
      clientId: account.id,
      stylistId,
      status: 'requested',
      looksPromised: named.looksPromised,
      looksDelivered: 0,
      priceCents: named.priceCents,
      currency: named.currency,
      note: note.trim(),
      createdAt: write.now.toISOString(),
      deliveredAt: null,
      endedAt: null,
      revokedAt: null,
    };
    await write.db
      .insertInto('services')
      .values({ ...service, updatedAt: service.createdAt })
      .execute();
    announceService(write, service);
    return service;
  });

function afterStep(service: StylingService, account: Account, step: ServiceStep, now: Date) {
  const { to: status, [account.role]: from } = STEP_RULES[step];
  if (!from.includes(service.status)) {
    const message = `That cannot be done: the service ${STATUS_IN_WORDS[service.status]}.`;
    throw conflict('wrong_status', message);
  }
  if (status === 'delivered' && looksStillOwed(service) > 0) {
    const progress = `${service.looksDelivered} of ${service.looksPromised}`;
    throw conflict('looks_owed', `Add the promised Looks first: ${progress} so far.`);
  }
  return {
    ...service,
    status,
    note: '',
    deliveredAt: status === 'delivered' ? now.toISOString() : service.deliveredAt,
    endedAt: isActive(status) ? null : now.toISOString(),
  };
}

export const takeStep = (context: Context, account: Account, id: string, step: ServiceStep) =>
  transact(context, async (write): Promise<StylingService> => {
    const permitted = async () =>
      requireStepTaker(account, (await findServices(write, { id }))[0], step);
    await lockUser(write, (await permitted()).clientId);
    // Read again: another step may have finished before the lock was free.
    const before = await permitted();
    const service = afterStep(before, account, step, write.now);
    await saveProgress(write, service);
    if (step === 'accept' && before.note) await postRequestNote(write, service, before.note);
    announceService(write, service);
    return service;
  });

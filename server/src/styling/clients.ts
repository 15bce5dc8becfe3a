import { type Client, type ClientSummary, NO_WEAR } from '@lookbook/core/api/services';
import { isReadable } from '@lookbook/core/stylists/access';
import { serviceAt } from '@lookbook/core/stylists/service-steps';
import { compareText } from '@lookbook/core/text';
import { currentService, requireRole, serviceAllowing } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { groupedBy } from '../lists';
import { notFound } from '../refusal';
import { findQuizResponse } from '../stylists/quiz';
import { wearByClient } from './client-wear';
import { SERVICE_COLUMNS } from './queries';

/** Each of a stylist's services, newest first, with what the list shows of its client. */
async function serviceRows({ db, now }: Scope, stylistId: string, clientId?: string) {
  const all = db
    .selectFrom('services')
    .innerJoin('users', 'users.id', 'services.clientId')
    .innerJoin('lookbooks', 'lookbooks.ownerId', 'services.clientId')
    .select([...SERVICE_COLUMNS, 'displayName', 'updatedAt', 'changedAt'])
    .select(({ selectFrom }) => {
      const threads = selectFrom('threads')
        .whereRef('threads.stylistId', '=', 'services.stylistId')
        .whereRef('threads.clientId', '=', 'services.clientId');
      return [
        threads.select(({ fn }) => fn.max('lastMessageAt').as('latest')).as('messagedAt'),
        threads
          .whereRef('lastMessageAt', '>', 'stylistReadAt')
          .select(({ fn }) => fn.countAll().as('count'))
          .as('unread'),
      ];
    })
    .where('services.stylistId', '=', stylistId)
    .orderBy('services.createdAt', 'desc');
  const rows = await (clientId ? all.where('services.clientId', '=', clientId) : all).execute();
  return rows.map(row => serviceAt(row, now));
}

type ServiceRow = Awaited<ReturnType<typeof serviceRows>>[number];

function summarise(rows: ServiceRow[], now: Date): ClientSummary[] {
  const row = currentService(rows, 'introduce', now);
  if (!row) return [];
  const { displayName, updatedAt, changedAt, messagedAt, unread, ...service } = row;
  // A request alone does not show when the client last used their lookbook.
  const reading = serviceAllowing(rows, 'read', now);
  const activity = reading ? [updatedAt, changedAt, messagedAt ?? ''] : [updatedAt];
  const summary = {
    clientId: service.clientId,
    displayName,
    service,
    earlierService: (service.status === 'requested' && reading) || null,
    lastActivityAt: activity.reduce((latest, time) => (time > latest ? time : latest)),
    unreadThreads: reading ? Number(unread) : 0,
  };
  return [{ ...summary, ...NO_WEAR }];
}

async function summaries(scope: Scope, stylistId: string, clientId?: string) {
  const byClient = groupedBy(await serviceRows(scope, stylistId, clientId), row => row.clientId);
  const clients = [...byClient.values()].flatMap(rows => summarise(rows, scope.now));
  const readable = clients.filter(isReadable).map(client => client.service);
  const wear = await wearByClient(scope, stylistId, readable);
  return clients.map(client => ({ ...client, ...wear.get(client.clientId) }));
}

/** Most recently active first. */
export async function listClients(scope: Scope, account: Account): Promise<ClientSummary[]> {
  requireRole(account, 'stylist');
  const clients = await summaries(scope, account.id);
  return clients.sort((a, b) => compareText(b.lastActivityAt, a.lastActivityAt));
}

export async function getClient(scope: Scope, account: Account, id: string): Promise<Client> {
  const [summary] = await summaries(scope, account.id, id);
  if (!summary) throw notFound('client');
  return { ...summary, quizAnswers: (await findQuizResponse(scope.db, id))?.answers ?? null };
}

import type { Client, ClientSummary } from '@lookbook/core/api/services';
import { serviceAt } from '@lookbook/core/stylists/service-steps';
import { compareText } from '@lookbook/core/text';
import { currentService, requireRole, serviceAllowing } from '../access';
import type { Account } from '../accounts/sessions';
import type { Scope } from '../context';
import { notFound } from '../refusal';
import { findQuizResponse } from '../stylists/quiz';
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
  const mayRead = serviceAllowing(rows, 'read', now) !== undefined;
  const activity = mayRead ? [updatedAt, changedAt, messagedAt ?? ''] : [updatedAt];
  const lastActivityAt = activity.reduce((latest, time) => (time > latest ? time : latest));
  const unreadThreads = mayRead ? Number(unread) : 0;
  return [{ clientId: service.clientId, displayName, service, lastActivityAt, unreadThreads }];
}

/** Most recently active first, from one query. */
export async function listClients(scope: Scope, account: Account): Promise<ClientSummary[]> {
  requireRole(account, 'stylist');
  const byClient = new Map<string, ServiceRow[]>();
  for (const row of await serviceRows(scope, account.id)) {
    byClient.set(row.clientId, [...(byClient.get(row.clientId) ?? []), row]);
  }
  return [...byClient.values()]
    .flatMap(rows => summarise(rows, scope.now))
    .sort((a, b) => compareText(b.lastActivityAt, a.lastActivityAt));
}

export async function getClient(scope: Scope, account: Account, id: string): Promise<Client> {
  const [summary] = summarise(await serviceRows(scope, account.id, id), scope.now);
  if (!summary) throw notFound('client');
  return { ...summary, quizAnswers: (await findQuizResponse(scope.db, id))?.answers ?? null };
}

import { randomUUID } from 'node:crypto';
import { caller, type Person, signUp, signUpStylist, succeeded } from '../support/caller';
import type { TestServer } from '../support/server';
import { book, takeStep } from '../support/services';

const STYLIST_STATES = [
  'requested',
  'declined',
  'accepted',
  'in_progress',
  'delivered',
  'closed',
  'lapsed',
] as const;

/** Who calls. A service's status means the client's own stylist; `lapsed` is closed 30 days ago. */
export const ACTORS = ['visitor', 'owner', 'stranger', 'otherStylist', ...STYLIST_STATES] as const;
export type Actor = (typeof ACTORS)[number];

export type Scene = Awaited<ReturnType<typeof buildScene>>;

/** What each actor must get. Whoever is not named gets `otherwise`, and a visitor 401. */
export interface Row {
  route: string;
  about?: string;
  call: (actor: Person, scene: Scene) => Promise<{ status: number; body?: unknown }>;
  statuses: Partial<Record<Actor, number>> & { otherwise: number };
}

export const each = (actors: readonly Actor[], status: number) =>
  Object.fromEntries(actors.map(actor => [actor, status]));

export const CLIENTS = ['owner', 'stranger'] as const;
export const DISCUSSING = ['accepted', 'in_progress', 'delivered'] as const;
export const READING = [...DISCUSSING, 'closed'] as const;

/**
 * A client with a piece and a wear, whose stylist added a Look and sent a photo in an
 * earlier service that has lapsed. Their present service stands where the actor's name says.
 */
export async function buildScene(server: TestServer, actorName: Actor) {
  const [client, stylist] = await Promise.all([signUp(server), signUpStylist(server)]);
  const addStylistLook = () => stylist.addLook({ ownerId: client.id, notes: 'Belt it.' });
  const look = await client.addLook({ pieces: ['coat'] });
  const wear = await client.logWear(look.id, '2024-01-01');
  const unattachedKey = await client.newImageKey();

  let service = await book(client, stylist, 'in_progress');
  let stylistLook = await addStylistLook();
  const photo = { id: randomUUID(), imageKey: await stylist.newImageKey() };
  const message = succeeded(await stylist.post(`/looks/${look.id}/messages`, photo));
  await takeStep(client, service.id, 'close');
  server.clock.advance({ days: 30 });

  const isOwnStylist = (STYLIST_STATES as readonly string[]).includes(actorName);
  const status = isOwnStylist ? (actorName as (typeof STYLIST_STATES)[number]) : 'in_progress';
  if (status !== 'lapsed') service = await book(client, stylist, status);
  if (status === 'in_progress') stylistLook = await addStylistLook();

  const others = {
    visitor: async () => ({ ...client, ...caller(server) }),
    owner: async () => client,
    stranger: () => signUp(server),
    async otherStylist() {
      const other = await signUpStylist(server);
      await book(await signUp(server), other, 'in_progress');
      return other;
    },
  };
  const actor: Person = isOwnStylist ? stylist : await others[actorName]();
  return { actor, client, stylist, service, look, stylistLook, wear, message, unattachedKey };
}

/** For what only a stylist whom the client has requested may do. */
export const HAS_MET = status => ({
  owner: 404,
  stranger: 404,
  otherStylist: 404,
  otherwise: status,
});

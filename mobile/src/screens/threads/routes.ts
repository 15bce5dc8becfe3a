import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type ThreadsParams = {
  Threads: undefined;
  ClientThreads: { ownerId: string };
  /** Without `threadId`: the Look's thread with the present stylist, which may not exist yet. */
  Thread: { lookId: string; threadId?: string; ownerId?: string };
};

const list = lazyComponent(async () => (await import('./ThreadsScreen')).ThreadsScreen);

export const threadsRoutes: RouteTable<ThreadsParams> = {
  Threads: { path: 'threads', screen: list },
  ClientThreads: { path: 'clients/:ownerId/threads', audience: 'stylist', screen: list },
  Thread: {
    path: 'threads/:lookId',
    screen: lazyComponent(async () => (await import('./ThreadScreen')).ThreadScreen),
  },
};

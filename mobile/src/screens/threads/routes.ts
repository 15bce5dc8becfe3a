import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type ThreadsParams = {
  Threads: undefined;
  /** Without `threadId`: the Look's thread with the present stylist, which may not exist yet. */
  Thread: { lookId: string; threadId?: string; ownerId?: string };
};

export const threadsRoutes: RouteTable<ThreadsParams> = {
  Threads: {
    path: 'threads',
    screen: lazyComponent(async () => (await import('./ThreadsScreen')).ThreadsScreen),
  },
  Thread: {
    path: 'threads/:lookId',
    screen: lazyComponent(async () => (await import('./ThreadScreen')).ThreadScreen),
  },
};

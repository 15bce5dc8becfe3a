import type { RouteTable } from '../../navigation/route-table';

export type ThreadsParams = {
  Threads: undefined;
  Thread: { lookId: string; threadId?: string; ownerId?: string };
};

export const threadsRoutes: RouteTable<ThreadsParams> = {};

import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type LookDetailParams = {
  LookDetail: {
    lookId: string;
    ownerId?: string;
    /** Opened from the grid, a Look has the grid's neighbours. */
    from?: 'grid';
    focus?: 'notes';
  };
};

export const lookDetailRoutes: RouteTable<LookDetailParams> = {
  LookDetail: {
    path: 'looks/:lookId',
    screen: lazyComponent(async () => (await import('./LookDetailScreen')).LookDetailScreen),
  },
};

import { lazyComponent } from '../../components/lazy-component';
import type { OwnerParams, RouteTable } from '../../navigation/route-table';

export type HistoryParams = {
  Worn: OwnerParams;
  /** `month` is `YYYY-MM`. */
  Calendar: { ownerId?: string; month?: string } | undefined;
};

export const historyRoutes: RouteTable<HistoryParams> = {
  Worn: {
    path: 'worn',
    screen: lazyComponent(async () => (await import('./WornScreen')).WornScreen),
  },
  Calendar: {
    path: 'calendar',
    screen: lazyComponent(async () => (await import('./CalendarScreen')).CalendarScreen),
  },
};

import type { RouteTable } from '../../navigation/route-table';
import { LookbookScreen } from './LookbookScreen';

export type LookbookParams = { Lookbook: undefined };

export const lookbookRoutes: RouteTable<LookbookParams> = {
  Lookbook: { path: '', audience: 'client', screen: LookbookScreen },
};

import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export type StylistParams = {
  MyStylist: undefined;
  Quiz: undefined;
  Matches: undefined;
};

export const stylistRoutes: RouteTable<StylistParams> = {
  MyStylist: {
    path: 'stylist',
    audience: 'client',
    screen: lazyComponent(async () => (await import('./MyStylistScreen')).MyStylistScreen),
  },
  Quiz: {
    path: 'quiz',
    screen: lazyComponent(async () => (await import('./QuizScreen')).QuizScreen),
  },
  Matches: {
    path: 'matches',
    audience: 'client',
    screen: lazyComponent(async () => (await import('./MatchesScreen')).MatchesScreen),
  },
};

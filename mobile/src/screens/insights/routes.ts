import type { Figure } from '@lookbook/core/insights/looks-behind';
import type { Period } from '@lookbook/core/insights/period';
import type { PieceOrder } from '@lookbook/core/insights/pieces';
import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

export const PIECE_TABS = ['looks', 'wears'] as const;
export type PieceTab = (typeof PIECE_TABS)[number];

export type InsightsParams = {
  Insights: { ownerId?: string; period?: Period } | undefined;
  FigureLooks: Figure & { ownerId?: string; group?: string };
  Pieces: { ownerId?: string; period?: Period; order?: PieceOrder } | undefined;
  Piece: { name: string; ownerId?: string; tab?: PieceTab };
  BeforeYouBuy: { query?: string } | undefined;
};

export const insightsRoutes: RouteTable<InsightsParams> = {
  Insights: {
    path: 'insights',
    screen: lazyComponent(async () => (await import('./InsightsScreen')).InsightsScreen),
  },
  FigureLooks: {
    path: 'insights/:figure',
    screen: lazyComponent(async () => (await import('./FigureScreen')).FigureScreen),
  },
  Pieces: {
    path: 'pieces',
    screen: lazyComponent(async () => (await import('./PiecesScreen')).PiecesScreen),
  },
  Piece: {
    // The name goes in the query: in a path, one such as ".." would lead elsewhere.
    path: 'piece',
    screen: lazyComponent(async () => (await import('./piece/PieceScreen')).PieceScreen),
  },
  BeforeYouBuy: {
    path: 'before-you-buy',
    audience: 'client',
    screen: lazyComponent(async () => (await import('./BeforeYouBuyScreen')).BeforeYouBuyScreen),
  },
};

/** A param comes from the address bar, so it may be anything. */
export const oneOf = <Value>(values: readonly Value[], param: unknown, otherwise: Value): Value =>
  values.find(value => value === param) ?? otherwise;

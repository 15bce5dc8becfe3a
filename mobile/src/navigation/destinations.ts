import type { Role } from '@lookbook/core/api/accounts';
import type { Destination } from '#/components/design-system/destination-icons';
import type { Audience } from './types';

/** The main screens, home first. */
export const FOOTER = {
  client: ['Lookbook', 'Worn', 'MyStylist'],
  stylist: ['Clients', 'Threads', 'Profile'],
} as const satisfies Record<Role, Destination[]>;

export type MainScreen = (typeof FOOTER)[Role][number];

/** The rest. The drawer opens only where the footer is in view, and does not repeat it. */
export const MENU: Record<Role, Destination[]> = {
  client: ['Calendar', 'Insights', 'Pieces', 'BeforeYouBuy', 'Threads', 'Settings'],
  stylist: ['Settings'],
};

export function isMainScreen(audience: Audience, name: string): name is MainScreen {
  return audience !== 'signedOut' && FOOTER[audience].some(main => main === name);
}

import type { Role } from '@lookbook/core/api/accounts';
import type { Destination } from '#/components/design-system/destination-icons';
import type { Audience } from './types';

/** The main screens, home first. */
export const FOOTER = {
  client: ['Lookbook', 'Worn', 'MyStylist'],
  stylist: ['Clients', 'Threads', 'Profile'],
} as const satisfies Record<Role, Destination[]>;

export type MainScreen = (typeof FOOTER)[Role][number];

export const MENU: Record<Role, Destination[]> = {
  client: [
    'Lookbook',
    'Worn',
    'Calendar',
    'Insights',
    'Pieces',
    'BeforeYouBuy',
    'MyStylist',
    'Threads',
    'Settings',
  ],
  stylist: ['Clients', 'Threads', 'Profile', 'Settings'],
};

export function isMainScreen(audience: Audience, name: string): name is MainScreen {
  return audience !== 'signedOut' && FOOTER[audience].some(main => main === name);
}

import type { Role } from '@lookbook/core/api/accounts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { Audience } from './route-table';

export const DESTINATION_ICONS = {
  Lookbook: LayoutGrid,
  Worn: History,
  Calendar: CalendarDays,
  Insights: ChartNoAxesColumn,
  Pieces: Shirt,
  BeforeYouBuy: ShoppingBag,
  MyStylist: Sparkles,
  Clients: Users,
  Threads: MessageCircle,
  Profile: UserRound,
  Settings: Settings,
};

export type Destination = keyof typeof DESTINATION_ICONS;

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

/** `BeforeYouBuy` as `before-you-buy`, for test IDs. */
export const slugOf = (name: Destination) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();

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

/** `BeforeYouBuy` as `before-you-buy`, for test IDs. */
export const slugOf = (name: Destination) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();

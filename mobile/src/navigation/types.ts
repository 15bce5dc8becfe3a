import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';
import type { CaptureParams } from '../screens/capture/routes';
import type { ClientsParams } from '../screens/clients/routes';
import type { HistoryParams } from '../screens/history/routes';
import type { InsightsParams } from '../screens/insights/routes';
import type { LookDetailParams } from '../screens/look-detail/routes';
import type { LookbookParams } from '../screens/lookbook/routes';
import type { PlatformSignInParams } from '../screens/platform-sign-in/routes';
import type { SettingsParams } from '../screens/settings/routes';
import type { StylistParams } from '../screens/stylist/routes';
import type { SyncParams } from '../screens/sync/routes';
import type { ThreadsParams } from '../screens/threads/routes';
import type { WelcomeParams } from '../screens/welcome/routes';

export type AppParams = CaptureParams &
  ClientsParams &
  HistoryParams &
  InsightsParams &
  LookDetailParams &
  LookbookParams &
  PlatformSignInParams &
  SettingsParams &
  StylistParams &
  SyncParams &
  ThreadsParams &
  WelcomeParams;

export type RouteName = keyof AppParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<AppParams, Name>;

export const useAppNavigation = () => useNavigation() as NativeStackNavigationProp<AppParams>;

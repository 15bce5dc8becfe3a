import type { Role } from '@lookbook/core/api/accounts';
import type { Figure } from '@lookbook/core/insights/looks-behind';
import type { Period } from '@lookbook/core/insights/period';
import type { PieceOrder } from '@lookbook/core/insights/pieces';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Audience = Role | 'signedOut';

interface OwnerParams {
  /** Whose lookbook the screen shows. Without it, the signed-in user's. */
  ownerId?: string;
}

interface DraftParams extends OwnerParams {
  /** The draft to continue. Without it the screen begins one. */
  draftId?: string;
  /** Chosen from the start, separated by commas. */
  tags?: string;
}

/** Without these: the thread with the present stylist, which may not exist yet. */
interface ThreadParams extends OwnerParams {
  threadId?: string;
  stylistId?: string;
}

interface PhotoParams extends OwnerParams {
  lookId: string;
  /** Without it, the cover. */
  photoId?: string;
}

export type AppParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PickRole: undefined;
  ResetPassword: { email?: string } | undefined;
  Server: { next?: 'SignIn' | 'SignUp' } | undefined;

  Lookbook: undefined;
  LookDetail: OwnerParams & {
    lookId: string;
    /** Opened from the grid, a Look has the grid's neighbours. */
    from?: 'grid';
    focus?: 'notes';
    /** Shows the photo of that day, if the Look has one. */
    day?: string;
  };
  LookPhotos: PhotoParams;
  CropPhoto: PhotoParams;
  SameOutfit: undefined;

  LookForm: (DraftParams & { lookId?: string }) | undefined;
  Import: DraftParams | undefined;
  /** It starts from the Look to restyle, from one piece, or empty. */
  Board: (DraftParams & { lookId?: string; piece?: string }) | undefined;
  /** With `itemId` it crops that item of the board again. */
  MarkGarment: (OwnerParams & { draftId?: string; itemId?: string }) | undefined;

  Worn: OwnerParams | undefined;
  /** `month` is `YYYY-MM`. */
  Calendar: (OwnerParams & { month?: string }) | undefined;

  DayPicker: { date: string };
  Packing: undefined;

  Insights: (OwnerParams & { period?: Period }) | undefined;
  FigureLooks: OwnerParams & Figure & { group?: string };
  Pieces: (OwnerParams & { period?: Period; order?: PieceOrder }) | undefined;
  Piece: OwnerParams & { name: string; tab?: 'looks' | 'wears' };
  IdlePieces: undefined;
  Review: undefined;
  BeforeYouBuy: { query?: string } | undefined;

  MyStylist: undefined;
  Quiz: undefined;
  Matches: undefined;

  Clients: undefined;
  /** `view` is `brief`, `lookbook` or `mine`. */
  Workspace: { ownerId: string; view?: string };
  Profile: undefined;

  Threads: undefined;
  ClientThreads: { ownerId: string };
  Thread: ThreadParams & { lookId: string };
  ServiceThread: ThreadParams & { serviceId: string };

  Settings: undefined;
  ChangePassword: undefined;
  SyncStatus: undefined;
};

export type RouteName = keyof AppParams;

export const HOME = {
  signedOut: 'Welcome',
  client: 'Lookbook',
  stylist: 'Clients',
} as const satisfies Record<Audience, RouteName>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<AppParams, Name>;

export const useAppNavigation = () => useNavigation() as NativeStackNavigationProp<AppParams>;

/** A param comes from the address bar, so it may be anything. */
export const oneOf = <Value>(values: readonly Value[], param: unknown, otherwise: Value): Value =>
  values.find(value => value === param) ?? otherwise;

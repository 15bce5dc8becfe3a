import { lazyComponent } from '../../components/lazy-component';
import type { RouteTable } from '../../navigation/route-table';

interface DraftParams {
  ownerId?: string;
  /** The draft to continue. Without it the screen begins one. */
  draftId?: string;
  /** Chosen from the start, separated by commas. */
  tags?: string;
}

export type CaptureParams = {
  LookForm: (DraftParams & { lookId?: string }) | undefined;
  Import: DraftParams | undefined;
};

export const captureRoutes: RouteTable<CaptureParams> = {
  LookForm: {
    path: 'look-form',
    screen: lazyComponent(async () => (await import('./form/LookFormScreen')).LookFormScreen),
  },
  Import: {
    path: 'import',
    screen: lazyComponent(async () => (await import('./import/ImportScreen')).ImportScreen),
  },
};

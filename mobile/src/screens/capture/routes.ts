import type { OwnerParams, RouteTable } from '../../navigation/route-table';

export type CaptureParams = {
  LookForm: { lookId?: string; ownerId?: string; tags?: string } | undefined;
  Import: OwnerParams;
};

export const captureRoutes: RouteTable<CaptureParams> = {};

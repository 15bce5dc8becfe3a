import { type LookbookView, useLookbook, useOwner } from '#/state/lookbook/lookbook';
import { serviceAllows, useClient } from '#/state/styling/clients';
import { t } from '#/translations';

/** The lookbook that a draft is for. */
export interface Target {
  lookbook: LookbookView;
  byStylist: boolean;
  /** True also while the service is unknown: the queue keeps what the server then refuses. */
  mayWrite: boolean;
  /** Names the client. */
  caption?: string;
}

export function useTarget(ownerId: string): Target {
  const client = useClient(ownerId).data;
  return {
    lookbook: useLookbook(ownerId),
    byStylist: !useOwner(ownerId).isOwn,
    mayWrite: !client || serviceAllows(client.service, 'style'),
    caption: client ? t('capture.form.forClient', { name: client.displayName }) : undefined,
  };
}

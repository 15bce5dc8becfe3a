import { clientHasAdopted, stylistMayEdit } from '@lookbook/core/stylists/access';
import { useUser } from '#/state/session/account';
import { serviceAllows, useClientService } from '#/state/styling/clients';
import type { LookView } from './lookbook';
import { useReplicaState } from './replica-state';

interface LookRights {
  /** Wears, favourite and archive are the owner's alone. */
  own: boolean;
  edit: boolean;
  delete: boolean;
  /** Also where there is only a closed thread to read. */
  discuss: boolean;
}

export function useLookRights(look: LookView): LookRights {
  const user = useUser();
  const service = useClientService(look.ownerId);
  const hasThread = useReplicaState(
    ({ chats }) => !!chats[look.ownerId]?.threads.some(thread => thread.lookId === look.id),
  );
  if (look.ownerId === user.id) {
    return {
      own: true,
      edit: true,
      delete: true,
      discuss: hasThread || user.linkedStylistId !== null,
    };
  }
  const edit = !!service && stylistMayEdit(look, service);
  return {
    own: false,
    edit,
    delete: edit && !clientHasAdopted(look),
    discuss: hasThread || serviceAllows(service, 'discuss'),
  };
}

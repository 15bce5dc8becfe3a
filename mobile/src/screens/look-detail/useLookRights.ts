import { useUser } from '../../stores/account';
import type { LookView } from '../../stores/lookbook';

export interface LookRights {
  /** Wears, favourite and archive are the owner's alone. */
  own: boolean;
  edit: boolean;
  delete: boolean;
  discuss: boolean;
}

export function useLookRights(look: LookView): LookRights {
  const user = useUser();
  const own = look.ownerId === user.id;
  return { own, edit: own, delete: own, discuss: own && user.linkedStylistId !== null };
}

import { useCallback, useState } from 'react';
import { useDismissOnBack } from '#/components/design-system/useDismissOnBack';

/** `ids` is undefined while the user is not selecting. */
export function usePhotoSelection() {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const end = useCallback(() => setIds(undefined), []);
  useDismissOnBack(ids && end);
  const toggle = useCallback(
    (id: string) =>
      setIds(old => {
        const next = new Set(old);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );
  return { ids, toggle, end, set: (chosen: readonly string[]) => setIds(new Set(chosen)) };
}

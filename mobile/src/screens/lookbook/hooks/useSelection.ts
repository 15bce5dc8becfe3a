import { useCallback, useState } from 'react';
import { useDismissOnBack } from '#/components/design-system/useDismissOnBack';
import type { LookView } from '#/state/lookbook/lookbook';
import { toggled } from '#/state/lookbook/toggled';

/** `ids` is undefined outside selection mode. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const select = useCallback(
    (looks: readonly LookView[]) => setIds(new Set(looks.map(look => look.id))),
    [],
  );
  const stop = useCallback(() => setIds(undefined), []);
  const toggle = useCallback(({ id }: LookView) => setIds(before => toggled(before, id)), []);
  useDismissOnBack(ids && stop);
  return { ids, select, toggle, stop };
}

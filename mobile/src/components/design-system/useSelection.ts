import { useCallback, useState } from 'react';
import { useDismissOnBack } from './useDismissOnBack';

interface Item {
  id: string;
}

/** The choices with this one added, or taken out if it was among them. */
export function toggled(chosen: Iterable<string> | undefined, choice: string): ReadonlySet<string> {
  const after = new Set(chosen);
  return after.delete(choice) ? after : after.add(choice);
}

/** A grid's selection mode, which Back ends. `ids` is undefined outside it. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const select = (items: readonly Item[]) => setIds(new Set(items.map(item => item.id)));
  const stop = useCallback(() => setIds(undefined), []);
  const toggle = useCallback(({ id }: Item) => setIds(before => toggled(before, id)), []);
  useDismissOnBack(ids && stop);
  return { ids, select, toggle, stop };
}

import { useMemo, useState } from 'react';
import { shownLooks } from '#/state/lookbook/filters';
import type { LookbookView, LookView } from '#/state/lookbook/lookbook';

export interface Neighbours {
  index: number;
  count: number;
  previous?: LookView;
  next?: LookView;
}

/** The grid's order is taken once, so that a wear or an edit here does not change what is next. */
export function useNeighbours(
  lookbook: LookbookView,
  lookId: string,
  fromGrid: boolean,
): Neighbours {
  const [order, setOrder] = useState<string[]>();
  if (fromGrid && !order && lookbook.status === 'ready') {
    setOrder(shownLooks(lookbook).map(look => look.id));
  }
  return useMemo(() => {
    const { lookById } = lookbook;
    const ids = order?.filter(id => lookById.has(id)) ?? [];
    const index = ids.indexOf(lookId);
    if (index < 0) return { index: 0, count: 1 };
    const at = (place: number) => lookById.get(ids[place] ?? '');
    return { index, count: ids.length, previous: at(index - 1), next: at(index + 1) };
  }, [order, lookbook, lookId]);
}

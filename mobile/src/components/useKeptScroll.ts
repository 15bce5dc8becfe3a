import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { keepForReload, takeKept } from '../device/reload';

/**
 * Props for a FlashList that is to be scrolled just as far after the browser reloads.
 * A list that starts with only a part of its rows waits for `hasAllRows`.
 */
export function useKeptScroll<Item>(list: string, hasAllRows = true) {
  const name = `scroll.${list}`;
  const ref = useRef<FlashListRef<Item>>(null);
  const hasLoaded = useRef(false);
  useEffect(
    () => keepForReload(name, () => ref.current?.getAbsoluteLastScrollOffset() ?? 0),
    [name],
  );
  const onLoad = useCallback(() => {
    hasLoaded.current = true;
    const offset = hasAllRows && takeKept<number>(name);
    if (offset) ref.current?.scrollToOffset({ offset, animated: false });
  }, [name, hasAllRows]);
  useEffect(() => {
    if (hasLoaded.current) onLoad();
  }, [onLoad]);
  return { ref, onLoad };
}

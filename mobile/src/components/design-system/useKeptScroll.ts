import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { keepForReload, takeKept } from '#/device/system/reload';

/** Props for a `List` that is to be scrolled just as far after the browser reloads. */
export function useKeptScroll<Item>(list: string) {
  const name = `scroll.${list}`;
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(
    () => keepForReload(name, () => ref.current?.getAbsoluteLastScrollOffset() ?? 0),
    [name],
  );
  const onLoad = useCallback(() => {
    const offset = takeKept<number>(name);
    if (offset) ref.current?.scrollToOffset({ offset, animated: false });
  }, [name]);
  return { ref, onLoad };
}

import { useRoute } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { keepForReload, takeKept } from '../device/reload';

/** A page fills in as its data arrives, so this follows it until it is long enough or is moved. */
function scrollOnceReachable(page: HTMLElement, offset: number) {
  let reached = page.scrollTop;
  const growth = new ResizeObserver(() => {
    if (page.scrollTop !== reached) return growth.disconnect();
    page.scrollTop = offset;
    reached = page.scrollTop;
    if (reached >= offset) growth.disconnect();
  });
  for (const content of page.children) growth.observe(content);
}

export function PageScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView | null> }) {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  const route = useRoute();
  // The address gives the params back as text, in an order of its own.
  const params = Object.entries(route.params ?? {}).filter(([, value]) => value !== undefined);
  const name = `scroll.${route.name}.${params.sort().join()}`;

  useEffect(() => {
    const page = scroll.current?.getScrollableNode() as HTMLElement;
    const offset = takeKept<number>(name);
    if (offset) scrollOnceReachable(page, offset);
    return keepForReload(name, () => page.scrollTop);
  }, [name]);

  // A page without controls could otherwise not be scrolled from the keyboard.
  return <ScrollView ref={scroll} tabIndex={0} {...props} />;
}

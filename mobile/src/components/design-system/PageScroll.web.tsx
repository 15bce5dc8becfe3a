import { useRoute } from '@react-navigation/native';
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, type ViewStyle } from 'react-native';
import { keepForReload, takeKept } from '#/device/system/reload';
import { sizes } from '#/theme';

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

type Props = ScrollViewProps & { ref?: Ref<ScrollView | null> };

export function PageScroll({ ref, refreshControl: _onlyOnPhones, ...props }: Props) {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current, []);

  const route = useRoute();
  // The address gives the params back as text, in an order of its own.
  const params = Object.entries(route.params ?? {}).filter(([, value]) => value !== undefined);
  const name = `scroll.${route.name}.${params.sort().join()}.${props.testID}`;

  useEffect(() => {
    const page = scroll.current?.getScrollableNode() as HTMLElement;
    const offset = takeKept<number>(name);
    if (offset) scrollOnceReachable(page, offset);
    // Reading it as the page is left would have the browser style all of that page again.
    let reached = 0;
    const follow = () => (reached = page.scrollTop);
    page.addEventListener('scroll', follow);
    const stopKeeping = keepForReload(name, () => reached);
    return () => {
      page.removeEventListener('scroll', follow);
      stopKeeping();
    };
  }, [name]);

  const style = [props.style, props.stickyHeaderIndices && styles.underHeadings];
  // A page without controls could otherwise not be scrolled from the keyboard.
  return <ScrollView ref={scroll} tabIndex={0} {...props} style={style} />;
}

const styles = StyleSheet.create({
  // Tab stops clear of a heading that sticks to the top.
  underHeadings: { scrollPaddingTop: sizes.target } as ViewStyle,
});

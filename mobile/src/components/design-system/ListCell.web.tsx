import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { ref?: Ref<View> };

/** The browser reports a layout from a timer, and the list throws if that row has gone by then. */
export function Cell({ ref, style, children, onLayout }: Props) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...{ ref, style, children }} onLayout={event => report.current?.(event)} />;
}

import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { styled } from '../../web/primitives/styled';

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

/** Spares rows whose size changes only with their data that second measuring. */
export function SteadyCell({ ref, style, children }: Props) {
  return (
    <div ref={ref as Ref<HTMLDivElement>} {...styled('view', style)}>
      {children}
    </div>
  );
}

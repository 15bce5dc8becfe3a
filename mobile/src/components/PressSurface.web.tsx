import { useRef, type MouseEvent, type PointerEvent } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { styled } from '../../web/primitives/styled';
import { motion, opacities } from '../theme';
import type { PressSurfaceProps } from './PressSurface';

const LONG_PRESS_MS = 500;

/** The browser's own button, which needs no script to show a press or to answer the keyboard. */
export function PressSurface(props: PressSurfaceProps) {
  const { testID, style, role, onPress, onLongPress, ...attributes } = props;
  const hold = useRef<{ timer?: ReturnType<typeof setTimeout>; wasLong?: boolean }>({});
  const letGo = () => clearTimeout(hold.current.timer);
  const longPressEvents = onLongPress && {
    onPointerDown({ button }: PointerEvent) {
      letGo();
      if (button !== 0) return;
      const becomeLong = () => {
        hold.current.wasLong = true;
        onLongPress();
      };
      hold.current = { timer: setTimeout(becomeLong, LONG_PRESS_MS) };
    },
    onContextMenu: (event: MouseEvent) => hold.current.wasLong && event.preventDefault(),
    onPointerUp: letGo,
    // This also follows when the touch turns into a scroll.
    onPointerLeave: letGo,
  };
  return (
    <button
      {...attributes}
      {...longPressEvents}
      {...styled('view pressable', [styles.feedback, style])}
      type="button"
      role={role}
      data-testid={testID}
      onClick={({ detail: clicks }) => {
        // A key's click has no count, and is never the end of a long press.
        if (!hold.current.wasLong || clicks === 0) onPress();
        hold.current.wasLong = false;
      }}
    />
  );
}

const styles = StyleSheet.create({
  feedback: {
    '--press-scale': `${motion.pressScale}`,
    '--press-opacity': `${opacities.pressed}`,
  } as ViewStyle,
});

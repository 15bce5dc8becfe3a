import { type PointerEvent, useRef } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { motion, opacities } from '#/theme';
import { styled } from '../../../web/primitives/styled';
import type { PressSurfaceProps } from './PressSurface';

const LONG_PRESS_MS = 500;

/**
 * `:active` starts only as a quick tap ends, so that the browser would paint it while the tap waits.
 * This mark is painted while the finger is still down.
 */
const markPressed = (button: HTMLElement, pressed: boolean) =>
  button.toggleAttribute('data-pressed', pressed);

/** The browser's own button, which answers the keyboard without a script. */
export function PressSurface(props: PressSurfaceProps) {
  const { testID, style, role, onPress, onLongPress, ...attributes } = props;
  const hold = useRef<{ timer?: ReturnType<typeof setTimeout>; wasLong?: boolean }>({});

  function press({ button, currentTarget }: PointerEvent<HTMLElement>) {
    if (button !== 0) return;
    clearTimeout(hold.current.timer);
    markPressed(currentTarget, true);
    const becomeLong = () => {
      hold.current.wasLong = true;
      onLongPress?.();
    };
    hold.current = { timer: onLongPress && setTimeout(becomeLong, LONG_PRESS_MS) };
  }

  function letGo({ currentTarget }: PointerEvent<HTMLElement>) {
    clearTimeout(hold.current.timer);
    hold.current.timer = setTimeout(markPressed, motion.quick, currentTarget, false);
  }

  return (
    <button
      {...attributes}
      {...styled('view pressable', [styles.feedback, style])}
      type="button"
      role={role}
      data-testid={testID}
      onPointerDown={press}
      onPointerUp={letGo}
      // This also follows when the touch turns into a scroll.
      onPointerLeave={letGo}
      onContextMenu={event => hold.current.wasLong && event.preventDefault()}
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

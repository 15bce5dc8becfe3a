import { StyleSheet } from 'react-native';
import { opacities, sizes } from '#/theme';
import { PressSurface, type PressSurfaceProps } from './PressSurface';

export interface TappableProps extends PressSurfaceProps {
  testID: string;
  /** The accessible name. It includes any text that the control shows. */
  label: string;
}

/** The base of every control. Give its state as `aria-checked` and the like; never nest two. */
export function Tappable({ label, role = 'button', style, ...rest }: TappableProps) {
  return (
    <PressSurface
      {...rest}
      role={role}
      aria-label={label}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  disabled: { opacity: opacities.disabled },
});

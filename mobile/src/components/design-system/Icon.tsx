import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { sizes, type Tone, tones } from '#/theme';

export type Glyph = LucideIcon;

const KEEP_SIZE = { flexShrink: 0 };

interface Props {
  glyph: Glyph;
  tone?: Tone;
  small?: boolean;
  tiny?: boolean;
  filled?: boolean;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon(props: Props) {
  const { glyph: Shape, tone = 'default', small, tiny, filled } = props;
  return (
    <Shape
      aria-hidden
      size={tiny ? sizes.iconTiny : small ? sizes.iconSmall : sizes.icon}
      strokeWidth={sizes.iconStroke}
      color={tones[tone]}
      fill={filled ? tones[tone] : 'none'}
      style={KEEP_SIZE}
    />
  );
});

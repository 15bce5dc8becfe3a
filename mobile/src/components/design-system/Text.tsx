import { memo, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { PINNED_FONT_SCALE, type Tone, tones, typography } from '#/theme';
import { TextScaleLimit } from './text-scale';

interface Props extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
}

export const Text = memo(function Text(props: Props) {
  const { variant = 'body', tone = 'default', centered, style, ...rest } = props;
  const limit = use(TextScaleLimit) ?? (variant === 'title' ? PINNED_FONT_SCALE : undefined);
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      {...rest}
      style={[styles.text, variants[variant], inks[tone], centered && styles.centered, style]}
    />
  );
});

const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({
  // In a browser, a long word would otherwise widen its text past the screen.
  text: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';
import { IconButton } from './IconButton';
import { Section } from './Section';
import { PinnedText } from './text-scale';
import { Overlay, type OverlayState } from './useOverlay';

interface Props extends OverlayState {
  testID: string;
  title: string;
  subtitle?: string;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** False for a sheet that holds its own list; it then takes the full height. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet(props: Props) {
  const { testID, title, subtitle, footer, scroll = true, children, ...state } = props;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  return (
    <Overlay {...state} label={title} placement="bottom">
      <View testID={testID} style={[styles.sheet, !scroll && styles.fill, { paddingBottom }]}>
        <PinnedText>
          <Section
            title={title}
            subtitle={subtitle}
            style={styles.heading}
            action={
              <IconButton
                testID={`${testID}-close`}
                label={t('common.close')}
                icon={X}
                onPress={state.onClose}
              />
            }
          />
        </PinnedText>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <PinnedText>{footer}</PinnedText>
          </View>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.readable,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  fill: { flex: 1 },
  heading: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});

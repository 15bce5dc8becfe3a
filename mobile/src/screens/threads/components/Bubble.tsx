import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { colors, radii, space } from '#/theme';
import { MessagePhoto } from './MessagePhoto';

interface Props {
  id: string;
  text: string;
  photo?: PhotoRef;
  isOwn: boolean;
  /** Beneath it: the time, or how sending stands. */
  note: string;
  failed?: boolean;
  onOpenPhoto?: () => void;
  children?: ReactNode;
}

export function Bubble({ id, text, photo, isOwn, note, failed, onOpenPhoto, children }: Props) {
  const { t } = useTranslation();
  const picture = photo && <MessagePhoto photo={photo} />;
  return (
    <View testID={`message-${id}`} style={[styles.message, isOwn && styles.ownMessage]}>
      {picture && onOpenPhoto ? (
        <Tappable testID={`photo-of-${id}`} label={t('threads.openPhoto')} onPress={onOpenPhoto}>
          {picture}
        </Tappable>
      ) : (
        picture
      )}
      {!!text && (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Text selectable tone={isOwn ? 'inverse' : 'default'}>
            {text}
          </Text>
        </View>
      )}
      <Text
        variant="caption"
        tone={failed ? 'danger' : 'muted'}
        role={failed ? 'alert' : undefined}
        style={isOwn && styles.ownNote}
      >
        {note}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { width: '85%', alignItems: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  ownBubble: { backgroundColor: colors.control },
  ownNote: { textAlign: 'right' },
});

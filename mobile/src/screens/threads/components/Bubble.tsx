import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';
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
  onReport?: () => void;
  children?: ReactNode;
}

export function Bubble(props: Props) {
  const { id, text, photo, isOwn, note, failed, onOpenPhoto, onReport, children } = props;
  const picture = photo && <MessagePhoto photo={photo} />;
  return (
    <View
      testID={`message-${id}`}
      style={[styles.message, isOwn ? styles.ownMessage : styles.theirMessage]}
    >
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
      {onReport && (
        <Tappable
          testID={`report-message-${id}`}
          label={t('threads.report')}
          onPress={onReport}
          style={styles.report}
        >
          <Icon glyph={Ellipsis} tone="muted" small />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { width: '85%', alignItems: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  theirMessage: { width: '100%', paddingRight: sizes.target },
  report: { position: 'absolute', right: 0, alignItems: 'center', justifyContent: 'center' },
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

import type { CalendarDate } from '@lookbook/core/dates';
import type { Message, Thread } from '@lookbook/core/records/thread';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { ListRow } from '#/components/design-system/ListRow';
import { readableColumn } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { dateOf, formatAgo, formatTime } from '#/format/dates';
import { useUser } from '#/state/session/account';
import { space } from '#/theme';
import { lookPhotoOf, LookThumbnail } from './LookThumbnail';

const PREVIEW_CHARACTERS = 120;

interface Props {
  thread: Thread;
  today: CalendarDate;
  hasUnsent: boolean;
  onPress: () => void;
}

function oneLine({ text }: Message): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  const isCut = characters.length > PREVIEW_CHARACTERS;
  return characters.slice(0, PREVIEW_CHARACTERS).join('') + (isCut ? '…' : '');
}

export function ThreadRow({ thread, today, hasUnsent, onPress }: Props) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const { id, lastMessage, lastMessageAt, unread } = thread;
  const photo = lookPhotoOf(thread);
  const title = thread.partnerName ?? t('threads.deletedPartner');
  const text = lastMessage && (oneLine(lastMessage) || t('threads.photo'));
  const preview = lastMessage?.senderId === userId ? t('threads.fromYou', { text }) : text;
  const subtitle = [!photo && t('threads.lookRemoved'), preview].filter(Boolean).join('\n');
  const date = dateOf(lastMessageAt);
  const when = date === today ? formatTime(lastMessageAt) : formatAgo(date, today);
  const marks = [unread && t('threads.unread'), hasUnsent && t('threads.notSent')];

  return (
    <View style={readableColumn}>
      <ListRow
        testID={`thread-row-${id}`}
        title={title}
        subtitle={subtitle}
        name={[title, subtitle, when, ...marks].filter(Boolean).join(', ')}
        leading={<LookThumbnail photo={photo} />}
        trailing={
          <View style={styles.marks}>
            <Text variant="caption" tone="muted">
              {when}
            </Text>
            {unread && (
              <Badge
                testID={`thread-unread-${id}`}
                label={t('threads.unread')}
                variant="highlight"
                style={styles.badge}
              />
            )}
            {hasUnsent && (
              <Badge label={t('threads.notSent')} variant="danger" style={styles.badge} />
            )}
          </View>
        }
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end', gap: space.xs },
  badge: { alignSelf: 'flex-end' },
});

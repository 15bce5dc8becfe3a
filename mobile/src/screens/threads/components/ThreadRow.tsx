import type { CalendarDate } from '@lookbook/core/dates';
import Handshake from 'lucide-react-native/icons/handshake';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { ListRow } from '#/components/design-system/ListRow';
import { readableColumn } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { PinnedText, TightText } from '#/components/design-system/text-scale';
import { dateOf, formatAgo, formatTime } from '#/format/dates';
import { useAppNavigation } from '#/navigation/types';
import { usePartnerName } from '#/screens/threads/hooks/useConversations';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { useUser } from '#/state/session/account';
import type { Conversation } from '#/state/threads/conversations';
import { space } from '#/theme';
import { t } from '#/translations';
import { lookPhotoOf, LookThumbnail } from './LookThumbnail';

const PREVIEW_CHARACTERS = 120;

interface Props {
  conversation: Conversation;
  today: CalendarDate;
}

function oneLine(text: string): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  const isCut = characters.length > PREVIEW_CHARACTERS;
  return characters.slice(0, PREVIEW_CHARACTERS).join('') + (isCut ? '…' : '');
}

/** What the user has not sent comes first, unless a reply waits to be read. */
function previewOf({ thread, unsent, draft }: Conversation, userId: string): string {
  const line = (text: string) => ({ text: oneLine(text) || t('threads.photo') });
  const [last, waiting] = [thread?.lastMessage, unsent.at(-1)];
  if (draft && !thread?.unread) return t('threads.draft', line(draft.value));
  if (waiting && !thread?.unread) return t('threads.fromYou', line(waiting.text));
  if (last?.senderId === userId) return t('threads.fromYou', line(last.text));
  return last ? line(last.text).text : '';
}

export function ThreadRow({ conversation, today }: Props) {
  const navigation = useAppNavigation();
  const userId = useUser().id;
  const {
    thread,
    unsent,
    latestAt,
    clientId: ownerId,
    stylistId,
    lookId,
    serviceId,
  } = conversation;
  const id = thread?.id ?? conversation.key;
  const unread = thread?.unread;
  const lookPhoto = useReplicaState(
    state => state.lookbooks[ownerId]?.lookById.get(lookId ?? '')?.photo,
  );
  const photo = thread ? lookPhotoOf(thread) : (lookPhoto ?? null);
  const knownName = usePartnerName(thread ? undefined : conversation);
  const title = thread
    ? (thread.partnerName ?? t('threads.deletedPartner'))
    : (knownName ?? t('threads.thread'));
  const about = lookId ? thread && !photo && t('threads.lookRemoved') : t('threads.aboutService');
  const subtitle = [about, previewOf(conversation, userId)].filter(Boolean).join('\n');
  const date = dateOf(latestAt);
  const time = date === today ? formatTime(latestAt) : formatAgo(date, today);
  // A draft of version 0.1 has no time.
  const when = Date.parse(latestAt) > 0 ? time : '';
  const hasFailed = unsent.some(message => message.problem);
  const marks = [unread && t('threads.unread'), hasFailed && t('threads.notSent')];

  function open() {
    const parties = { ownerId, stylistId, threadId: thread?.id };
    if (lookId) navigation.navigate('Thread', { lookId, ...parties });
    else if (serviceId) navigation.navigate('ServiceThread', { serviceId, ...parties });
  }

  return (
    <View style={readableColumn}>
      <PinnedText>
        <ListRow
          testID={`thread-row-${id}`}
          title={title}
          subtitle={subtitle}
          name={[title, subtitle, when, ...marks].filter(Boolean).join(', ')}
          leading={<LookThumbnail photo={photo} otherwise={lookId ? undefined : Handshake} />}
          trailing={
            <View style={styles.marks}>
              <TightText>
                <Text variant="caption" tone="muted">
                  {when}
                </Text>
              </TightText>
              {unread && (
                <Badge
                  testID={`thread-unread-${id}`}
                  label={t('threads.unread')}
                  variant="highlight"
                  style={styles.badge}
                />
              )}
              {hasFailed && (
                <Badge label={t('threads.notSent')} variant="danger" style={styles.badge} />
              )}
            </View>
          }
          onPress={open}
        />
      </PinnedText>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end', gap: space.xs },
  badge: { alignSelf: 'flex-end' },
});

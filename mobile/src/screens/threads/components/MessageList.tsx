import type { Message, Thread } from '@lookbook/core/records/thread';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { List } from '#/components/design-system/List';
import { readableColumn } from '#/components/design-system/Screen';
import { Sheet } from '#/components/design-system/Sheet';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useSpoken } from '#/components/design-system/useSpoken';
import { dateOf, formatDate, formatTime } from '#/format/dates';
import { useReading } from '#/screens/threads/hooks/useReading';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { useUser } from '#/state/session/account';
import { useToday } from '#/state/session/today';
import type { UnsentMessage } from '#/state/threads/conversations';
import { space } from '#/theme';
import { t } from '#/translations';
import { Bubble } from './Bubble';
import { MessagePhoto } from './MessagePhoto';
import { UnsentBubble } from './UnsentBubble';

type Row = Message | UnsentMessage;

interface Props {
  thread: Thread | undefined;
  messages: readonly Message[];
  unsent: readonly UnsentMessage[];
  /** The client, whose photos these count as on the device. */
  ownerId: string;
  canSend: boolean;
  onReport: (messageId: string) => void;
}

const isSent = (row: Row | undefined): row is Message => !!row && 'sentAt' in row;
const keyOf = (row: Row) => (isSent(row) ? row.id : row.messageId);
const typeOf = (row: Row) => (isSent(row) ? (row.imageKey ? 'photo' : 'text') : 'unsent');
const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ thread, messages, unsent, ownerId, canSend, onReport }: Props) {
  const userId = useUser().id;
  const today = useToday();
  const list = useRef<FlashListRef<Row>>(null);
  const rows = useMemo((): Row[] => [...messages, ...unsent], [messages, unsent]);
  const viewer = useOverlay();
  const [opened, setOpened] = useState<PhotoRef>();
  const { unseen, checkSoon } = useReading(list, thread, messages);
  const [firstUnseen] = unseen;
  const cue = firstUnseen === undefined ? null : t('threads.unseen', { count: unseen.length });
  useSpoken(cue);

  // One's own new message comes into view from anywhere in the thread.
  const lastUnsent = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastUnsent) list.current?.scrollToEnd();
  }, [lastUnsent]);

  // The keyboard and a growing draft take room from the bottom, where the latest messages are.
  const height = useRef(0);
  function keepBottomInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    checkSoon();
    const lost = height.current - layout.height;
    height.current = layout.height;
    if (lost <= 0 || layout.height === 0 || !list.current) return;
    list.current.scrollToOffset({ offset: list.current.getAbsoluteLastScrollOffset() + lost });
  }

  function renderSent({ id, senderId, text, imageKey, sentAt }: Message, before: Row | undefined) {
    const date = dateOf(sentAt);
    const time = formatTime(sentAt);
    const isOwn = senderId === userId;
    const opensDay = !isSent(before) || dateOf(before.sentAt) !== date;
    const photo = imageKey ? { ownerId, imageKey } : undefined;
    const openPhoto = () => {
      setOpened(photo);
      viewer.open();
    };
    return (
      <>
        {opensDay && (
          <Text variant="captionStrong" tone="muted" centered style={styles.day}>
            {date === today ? t('when.today') : formatDate(date)}
          </Text>
        )}
        <Bubble
          {...{ id, text, photo }}
          isOwn={isOwn}
          note={isOwn ? t('threads.sentAt', { time }) : time}
          onOpenPhoto={openPhoto}
          onReport={isOwn ? undefined : () => onReport(id)}
        />
      </>
    );
  }

  return (
    <View style={styles.list} onLayout={keepBottomInView}>
      <List
        ref={list}
        testID="thread-messages"
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item, index }) => (
          <View style={readableColumn}>
            {isSent(item) ? (
              renderSent(item, rows[index - 1])
            ) : (
              <UnsentBubble key={item.id} message={item} canSend={canSend} />
            )}
          </View>
        )}
        maintainVisibleContentPosition={FOLLOW_THE_END}
        keyboardShouldPersistTaps="handled"
        onScroll={checkSoon}
        onLoad={checkSoon}
      />
      {cue && (
        <Button
          testID="thread-unseen"
          label={cue}
          compact
          onPress={() => void list.current?.scrollToIndex({ index: firstUnseen ?? 0 })}
          style={styles.cue}
        />
      )}
      <Sheet {...viewer.props} testID="thread-photo" title={t('threads.photo')} scroll={false}>
        {opened && <MessagePhoto photo={opened} whole />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cue: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
  day: { paddingTop: space.lg, paddingBottom: space.sm },
});

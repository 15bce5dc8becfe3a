import type { Message, Thread } from '@lookbook/core/records/thread';
import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { markRead } from '#/api/threads';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Notice } from '#/components/design-system/Notice';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { describeError } from '#/format/errors';
import type { ScreenProps } from '#/navigation/types';
import { refetchAll } from '#/state/session/queries';
import { useConversation } from '#/state/threads/threads';
import { dropMessage, useUnsentMessages } from '#/state/threads/unsent-messages';
import { space } from '#/theme';
import { Composer } from './components/Composer';
import { LeftInComposer } from './components/LeftInComposer';
import { MessageList } from './components/MessageList';
import { PinnedLook } from './components/PinnedLook';
import { ReportInThread } from './components/ReportInThread';
import { useDiscussion } from './hooks/useDiscussion';

const NONE: Message[] = [];

/** Only what has been on the screen counts as read. */
function useReadMark(thread: Thread | undefined, shownUpTo: string | undefined): void {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  const unreadId = useIsFocused() && appState !== 'background' && thread?.unread && thread.id;
  useEffect(() => {
    // If this fails the thread stays unread, which loses nothing.
    if (unreadId && shownUpTo) markRead(unreadId, shownUpTo).catch(() => undefined);
  }, [unreadId, shownUpTo]);
}

function useUnsentAbout(lookId: string, messages: Message[]) {
  const all = useUnsentMessages();
  const arrived = useMemo(() => new Set(messages.map(message => message.id)), [messages]);
  useEffect(() => {
    // A message can arrive although its acknowledgement does not.
    for (const { id, sending } of all) {
      if (!sending && arrived.has(id)) dropMessage(id).catch(() => undefined);
    }
  }, [all, arrived]);
  return useMemo(
    () => all.filter(message => message.lookId === lookId && !arrived.has(message.id)),
    [all, lookId, arrived],
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { threads, thread, partnerName, readOnly, ...subject } = useDiscussion(params);
  const conversation = useConversation(thread?.id);
  const messages = conversation.data?.messages ?? NONE;
  const unsent = useUnsentAbout(params.lookId, messages);
  useReadMark(thread, messages.at(-1)?.sentAt);

  const error = threads.error ?? conversation.error;
  const isLoaded = thread ? conversation.data !== undefined : threads.data !== undefined;
  const hasRows = messages.length + unsent.length > 0;
  const title = partnerName ?? t(thread ? 'threads.deletedPartner' : 'threads.thread');

  return (
    <Screen
      testID="thread"
      title={title}
      right={thread && <ReportInThread thread={thread} messages={messages} />}
      scroll={false}
      footer={
        readOnly ? (
          <>
            <LeftInComposer key={params.lookId} lookId={params.lookId} ownerId={subject.ownerId} />
            <Notice testID="thread-read-only" message={t(`threads.readOnly.${readOnly}`)} />
          </>
        ) : (
          <Composer key={params.lookId} lookId={params.lookId} ownerId={subject.ownerId} />
        )
      }
    >
      <View style={[readableColumn, styles.pinned]}>
        <PinnedLook {...subject} lookId={params.lookId} />
        <Notice testID="thread-load-failed" message={error && describeError(error)}>
          <Button
            testID="thread-load-retry"
            label={t('common.retry')}
            variant="outline"
            compact
            onPress={() => void refetchAll('threads')}
          />
        </Notice>
      </View>
      {hasRows && (
        <MessageList {...{ messages, unsent }} ownerId={subject.ownerId} canSend={!readOnly} />
      )}
      {!hasRows && !isLoaded && !error && <Skeleton shape="list" />}
      {!hasRows && isLoaded && !readOnly && (
        <EmptyState
          testID="thread-empty"
          icon={MessageCircle}
          title={t('threads.start.title')}
          message={t('threads.start.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pinned: { gap: space.sm } });

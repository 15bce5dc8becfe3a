import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Notice } from '#/components/design-system/Notice';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { TightText } from '#/components/design-system/text-scale';
import type { SafetySheet } from '#/components/styling/ReportOrBlock';
import { describeError } from '#/format/errors';
import type { ScreenProps } from '#/navigation/types';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { topicKey } from '#/state/threads/conversations';
import { space } from '#/theme';
import { t } from '#/translations';
import { Composer } from './components/Composer';
import { LeftInComposer, OlderDraft } from './components/LeftInComposer';
import { MessageList } from './components/MessageList';
import { PinnedLook } from './components/PinnedLook';
import { ReportInThread } from './components/ReportInThread';
import { useDiscussion } from './hooks/useDiscussion';

export function ThreadScreen({ route }: Pick<ScreenProps<'Thread' | 'ServiceThread'>, 'route'>) {
  const discussion = useDiscussion(route.params);
  const { topic, thread, messages, unsent, isLoading, look, photo, readOnly } = discussion;
  const { clientId: ownerId, stylistId, lookId } = topic;
  const failure = useReplicaState(state => (isLoading ? state.failure : null));
  const hasRows = messages.length + unsent.length > 0;
  const safety = useRef<SafetySheet>(null);
  const key = topicKey(topic);

  return (
    <Screen
      testID="thread"
      title={discussion.partnerName ?? t(thread ? 'threads.deletedPartner' : 'threads.thread')}
      subtitle={lookId ? undefined : t('threads.aboutService')}
      right={thread && <ReportInThread ref={safety} thread={thread} messages={messages} />}
      scroll={false}
      footer={
        <>
          {lookId && stylistId && <OlderDraft topic={topic} canSend={!readOnly} />}
          {readOnly || !stylistId ? (
            <>
              <LeftInComposer key={key} topic={topic} />
              <Notice
                testID="thread-read-only"
                message={readOnly && t(`threads.readOnly.${readOnly}`)}
              />
            </>
          ) : (
            <Composer key={key} {...topic} stylistId={stylistId} />
          )}
        </>
      }
    >
      <View style={[readableColumn, styles.pinned]}>
        <TightText>{lookId && <PinnedLook {...{ lookId, ownerId, look, photo }} />}</TightText>
        <Notice testID="thread-load-failed" message={failure ? describeError(failure) : null} />
      </View>
      {hasRows && (
        <MessageList
          key={key}
          {...{ thread, messages, unsent, ownerId }}
          canSend={!readOnly}
          onReport={id => safety.current?.openAbout(id)}
        />
      )}
      {!hasRows && isLoading && !failure && !readOnly && <Skeleton shape="list" />}
      {!hasRows && !isLoading && !readOnly && (
        <EmptyState
          testID="thread-empty"
          icon={MessageCircle}
          title={t('threads.start.title')}
          message={t(lookId ? 'threads.start.look' : 'threads.start.service')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pinned: { gap: space.sm } });

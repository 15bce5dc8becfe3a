import { type ReactNode, useCallback, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { useMessageDraft } from '#/screens/threads/hooks/useMessageDraft';
import { holdsWork } from '#/state/drafts/draft';
import { useDrafts, useDraftStore } from '#/state/drafts/useDrafts';
import { useUser } from '#/state/session/account';
import { useServices } from '#/state/styling/services';
import { type Topic, topicKey } from '#/state/threads/conversations';
import { sizes } from '#/theme';
import { t } from '#/translations';

/** What was being written when the thread turned read-only, so that it can still be copied. */
export function LeftInComposer({ topic, children }: { topic: Topic; children?: ReactNode }) {
  const { typed: text, photo, discard } = useMessageDraft(topic);
  return (
    <Notice testID="composer-left" message={text?.trim() || photo ? t('threads.notSent') : null}>
      <ScrollView tabIndex={0} style={styles.message}>
        {photo && <Thumbnail photo={photo} width={sizes.button} label={t('threads.photo')} />}
        {!!text && <Text selectable>{text}</Text>}
      </ScrollView>
      {children}
      <Button
        testID="composer-left-discard"
        label={t('common.discard')}
        variant="dangerText"
        compact
        onPress={discard}
      />
    </Notice>
  );
}

/** A draft of version 0.1 names no stylist. It joins this thread only if it can be for no other. */
export function OlderDraft({ topic, canSend }: { topic: Topic; canSend: boolean }) {
  const store = useDraftStore();
  const { role } = useUser();
  const { clientId: ownerId, lookId } = topic;
  const id = topicKey(topic);
  const messages = useDrafts().drafts.filter(each => each.kind === 'message' && holdsWork(each));
  const older = messages.find(draft => draft.id === lookId);
  const isFree = !messages.some(draft => draft.id === id);
  const services = useServices(!!older && role === 'client').data;
  const hadNoOther =
    role === 'stylist' ||
    services?.every(each => each.stylistId === topic.stylistId || each.status === 'declined');

  const adopt = useCallback(() => {
    if (!older) return;
    store.add({ ...older, id, ownerId, startedAt: Date.now() });
    store.discard(older);
  }, [store, older, id, ownerId]);
  useEffect(() => {
    if (isFree && hadNoOther) adopt();
  }, [isFree, hadNoOther, adopt]);

  return (
    older && (
      <LeftInComposer topic={{ clientId: ownerId, lookId }}>
        {canSend && isFree && (
          <Button
            testID="composer-left-continue"
            label={t('threads.continueHere')}
            variant="outline"
            compact
            onPress={adopt}
          />
        )}
      </LeftInComposer>
    )
  );
}

const styles = StyleSheet.create({ message: { maxHeight: sizes.multilineField } });

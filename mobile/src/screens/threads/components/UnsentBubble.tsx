import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { discardWrite, edits } from '#/state/lookbook/lookbook-actions';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { describeProblem } from '#/state/lookbook/sync-status';
import { attempt } from '#/state/session/toasts';
import type { UnsentMessage } from '#/state/threads/conversations';
import { space } from '#/theme';
import { t } from '#/translations';
import { Bubble } from './Bubble';

export function UnsentBubble({ message, canSend }: { message: UnsentMessage; canSend: boolean }) {
  const { messageId: id, text, photo, problem } = message;
  const isHeldUp = useReplicaState(state => !!(state.failure ?? state.uploadFailure));
  const note = problem
    ? t('threads.notSentBecause', { reason: describeProblem(problem) })
    : t(isHeldUp ? 'threads.waiting' : 'threads.sending');

  return (
    <Bubble {...{ id, text, note }} photo={photo && { file: photo.file }} isOwn failed={!!problem}>
      {(problem ?? isHeldUp) && (
        <View style={styles.actions}>
          <Button
            testID={`unsent-discard-${id}`}
            label={t('common.discard')}
            variant="dangerText"
            compact
            onPress={() => void discardWrite(message)}
          />
          {problem && canSend && (
            <Button
              testID={`unsent-retry-${id}`}
              label={t('common.retry')}
              variant="outline"
              compact
              onPress={() => void attempt(edits().retry([message.id]))}
            />
          )}
        </View>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.sm } });

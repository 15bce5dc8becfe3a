import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { describeError } from '#/format/errors';
import { attempt } from '#/state/session/toasts';
import { sendMessage } from '#/state/threads/send-message';
import { dropMessage, type UnsentMessage, useUnsentPhoto } from '#/state/threads/unsent-messages';
import { space } from '#/theme';
import { Bubble } from './Bubble';

export function UnsentBubble({ message, canSend }: { message: UnsentMessage; canSend: boolean }) {
  const { t } = useTranslation();
  const { id, text, hasPhoto, sending, failure } = message;
  const photo = useUnsentPhoto(hasPhoto ? id : null);

  const notSent = failure
    ? t('threads.notSentBecause', { reason: describeError(failure) })
    : t('threads.notSent');
  return (
    <Bubble
      {...{ id, text, photo }}
      isOwn
      note={sending ? t('threads.sending') : notSent}
      failed={!sending}
    >
      {!sending && (
        <View style={styles.actions}>
          <Button
            testID={`unsent-discard-${id}`}
            label={t('common.discard')}
            variant="dangerText"
            compact
            onPress={() => void attempt(dropMessage(id))}
          />
          {canSend && (
            <Button
              testID={`unsent-retry-${id}`}
              label={t('common.retry')}
              variant="outline"
              compact
              onPress={() => sendMessage(message)}
            />
          )}
        </View>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.sm } });

import { faultIn } from '@lookbook/core/api/fields';
import { newMessageSchema } from '@lookbook/core/api/threads';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { PickNotice } from '#/components/capture/PickNotice';
import { GROW_WITH_TEXT } from '#/components/design-system/Field';
import { IconButton } from '#/components/design-system/IconButton';
import { Notice } from '#/components/design-system/Notice';
import { Thumbnail } from '#/components/looks/Photo';
import { useMessageDraft } from '#/screens/threads/hooks/useMessageDraft';
import { edits } from '#/state/lookbook/lookbook-actions';
import { attempt } from '#/state/session/toasts';
import type { Topic } from '#/state/threads/conversations';
import { colors, PINNED_FONT_SCALE, radii, sizes, space, typography } from '#/theme';
import { t } from '#/translations';

export function Composer(topic: Topic & { stylistId: string }) {
  const { typed, type, putBack, photo, preparing, problem, pick, dropPhoto } =
    useMessageDraft(topic);
  const [storing, setStoring] = useState(false);

  const text = typed?.trim() ?? '';
  const refusal = faultIn(newMessageSchema.shape.text, text);
  const canSend = (!!text || !!photo) && !refusal && !preparing && !storing;

  // The field empties at the tap, so that the next message can be typed at once.
  async function send() {
    setStoring(true);
    type('');
    const { clientId, stylistId, lookId, serviceId } = topic;
    const subject = lookId ? { lookId } : { serviceId };
    const message = { ...subject, stylistId, text, photoUri: photo?.uri };
    if (await attempt(edits().sendMessage(clientId, message))) dropPhoto();
    else putBack(text);
    setStoring(false);
  }

  return (
    <>
      <PickNotice problem={problem} />
      <Notice testID="composer-error" message={refusal} danger />
      <Notice
        testID="composer-preparing"
        message={preparing ? t('threads.preparingPhoto') : null}
      />
      {photo && (
        <View style={styles.attachment}>
          <Thumbnail
            testID="composer-photo"
            photo={photo}
            width={sizes.button}
            label={t('threads.photo')}
          />
          <IconButton
            testID="composer-remove-photo"
            label={t('threads.removePhoto')}
            icon={X}
            onPress={dropPhoto}
          />
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.pickers}>
          <IconButton
            testID="composer-camera"
            label={t('threads.takePhoto')}
            icon={Camera}
            onPress={() => void pick('flatlay')}
          />
          <IconButton
            testID="composer-library"
            label={t('threads.choosePhoto')}
            icon={ImageIcon}
            onPress={() => void pick('library')}
          />
        </View>
        <TextInput
          testID="composer-text"
          aria-label={t('threads.message')}
          placeholder={t('threads.message')}
          placeholderTextColor={colors.textMuted}
          multiline
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          readOnly={typed === undefined}
          value={typed ?? ''}
          onChangeText={type}
          style={[styles.input, GROW_WITH_TEXT]}
        />
        <IconButton
          testID="composer-send"
          label={t('threads.send')}
          icon={ArrowUp}
          variant="primary"
          disabled={!canSend}
          onPress={() => void send()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'flex-start' },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  pickers: { flexDirection: 'row', marginLeft: -space.sm, paddingBottom: space.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.floatingButton,
    maxHeight: sizes.multilineField,
    padding: space.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    color: colors.text,
    ...typography.body,
  },
});

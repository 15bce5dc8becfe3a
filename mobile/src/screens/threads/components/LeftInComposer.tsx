import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { type MessagePlace, useMessageDraft } from '#/screens/threads/hooks/useMessageDraft';
import { sizes } from '#/theme';

/** What was being written when the thread turned read-only, so that it can still be copied. */
export function LeftInComposer(place: MessagePlace) {
  const { t } = useTranslation();
  const { typed: text, photo, discard } = useMessageDraft(place);
  return (
    <Notice testID="composer-left" message={text?.trim() || photo ? t('threads.notSent') : null}>
      <ScrollView tabIndex={0} style={styles.message}>
        {photo && <Thumbnail photo={photo} width={sizes.button} label={t('threads.photo')} />}
        {!!text && <Text selectable>{text}</Text>}
      </ScrollView>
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

const styles = StyleSheet.create({ message: { maxHeight: sizes.multilineField } });

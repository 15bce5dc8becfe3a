import X from 'lucide-react-native/icons/x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Dialog } from '#/components/design-system/Dialog';
import { IconButton } from '#/components/design-system/IconButton';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import type { LookDraft } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { space } from '#/theme';
import { t } from '#/translations';

/** A saved import that goes on in the background. */
export function ImportProgress({
  draft,
  style,
}: {
  draft: LookDraft;
  style: StyleProp<ViewStyle>;
}) {
  const store = useDraftStore();
  const stopping = useOverlay();
  const done = draft.value.saving?.added ?? 0;
  const total = done + draft.photos.length;
  const progress = t('capture.import.progress', { done, total });
  return (
    <View style={style}>
      <View style={styles.progress}>
        <Text variant="smallStrong">{progress}</Text>
        <ProgressBar testID="import-progress" label={progress} value={done} max={total} />
      </View>
      <IconButton
        testID="import-stop"
        label={t('capture.import.stop')}
        icon={X}
        tone="muted"
        onPress={stopping.open}
      />
      <Dialog
        {...stopping.props}
        testID="import-stop-dialog"
        title={t('capture.import.stopTitle')}
        message={t('capture.import.stopMessage')}
        cancelLabel={t('capture.import.goOn')}
        confirmLabel={t('capture.import.stop')}
        danger
        onConfirm={() => stopping.closeThen(() => store.discard(draft))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, gap: space.sm, padding: space.md } });

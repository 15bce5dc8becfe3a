import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { Text } from '#/components/design-system/Text';
import { useDrafts } from '#/state/drafts/useDrafts';
import { space } from '#/theme';
import { t } from '#/translations';

interface Props {
  testID: string;
  label: string;
  /** Disables Save, and is shown as the reason. */
  obstacle?: string;
  /** A small control beside the reason. */
  remedy?: ReactNode;
  saving: boolean;
  onSave: () => void;
}

export function SaveBar({ testID, label, obstacle, remedy, saving, onSave }: Props) {
  const { failure } = useDrafts();
  return (
    <>
      <Notice
        testID="draft-not-stored"
        message={failure ? t('capture.draft.notStored') : null}
        danger
      />
      {!!obstacle && (
        <View style={styles.reason}>
          <Text
            testID={`${testID}-missing`}
            role="status"
            accessibilityLiveRegion="polite"
            variant="small"
            tone="muted"
            centered
            style={styles.text}
          >
            {obstacle}
          </Text>
          {remedy}
        </View>
      )}
      <Button
        testID={`${testID}-save`}
        label={label}
        disabled={!!obstacle}
        busy={saving}
        onPress={onSave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});

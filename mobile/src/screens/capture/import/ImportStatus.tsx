import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { isUnusable, type DraftLook } from '../drafts/draft';
import { describePhotoProblem } from '../picking/photo-problem';

const MOST_NAMED = 3;

/** How far the photos are prepared, and which of them cannot be used. */
export function ImportStatus({ looks }: { looks: readonly DraftLook[] }) {
  const { t } = useTranslation();
  const total = looks.length;
  const done = looks.filter(look => !look.picked).length;
  const progress = t('capture.import.progress', { done, total });
  const unusable = looks.filter(isUnusable);
  const count = unusable.length;
  return (
    <>
      {done < total && (
        <View style={styles.progress}>
          <Text variant="small" tone="muted">
            {progress}
          </Text>
          <ProgressBar testID="import-progress" label={progress} value={done} max={total} />
        </View>
      )}
      <Notice
        testID="import-unusable"
        message={count > 0 ? t('capture.import.unusable', { count }) : null}
        danger
      >
        {unusable.slice(0, MOST_NAMED).map(look => (
          <Text key={look.id} variant="small">
            {describePhotoProblem(look)}
          </Text>
        ))}
        {count > MOST_NAMED && (
          <Text variant="small">{t('capture.import.andMore', { count: count - MOST_NAMED })}</Text>
        )}
      </Notice>
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.xs } });

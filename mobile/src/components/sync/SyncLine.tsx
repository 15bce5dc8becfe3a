import { percent } from '@lookbook/core/numbers';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { UnreachableError } from '#/api/errors';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { StorageError } from '#/device/storage/stored-format';
import { useAppNavigation } from '#/navigation/types';
import { useSyncStatus } from '#/state/lookbook/sync-status';
import { sizes, TIGHT_FONT_SCALE, typography } from '#/theme';
import { t } from '#/translations';

/** Most writes are confirmed sooner than this, and the line need not flicker for them. */
const QUIET_MS = 600;

function describe(status: ReturnType<typeof useSyncStatus>, slow: boolean): string | false {
  const { needAttention, failure, waiting, waitingPhotos, loading, reached } = status;
  if (needAttention) return t('sync.line.attention', { count: needAttention });
  if (failure instanceof StorageError) return t('sync.line.storage');
  if (failure instanceof UnreachableError) {
    return waiting ? t('sync.line.offlineWaiting', { count: waiting }) : t('sync.line.offline');
  }
  if (failure) return t('sync.line.retrying');
  if (waitingPhotos) return t('sync.line.uploading', { count: waitingPhotos });
  if (slow && waiting > 1) return t('sync.line.sendingMany', { count: waiting });
  if (loading && reached) return t('sync.line.loadingShare', { percent: percent(reached) });
  if (loading) return t('sync.line.loading');
  return waiting > 0 && slow && t('sync.line.sending');
}

function useHasLasted(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return setLasted(false);
    const timer = setTimeout(() => setLasted(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, [condition]);
  return lasted;
}

interface Props {
  /** Why the screen's own data did not load, which syncing may have had no call to notice. */
  screenFailure?: unknown;
}

/** Shows only with something to say, under a header's title, where it moves nothing on the page. */
export function SyncLine({ screenFailure }: Props) {
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const failure = status.failure ?? screenFailure;
  const text = describe({ ...status, failure }, useHasLasted(status.waiting > 0));
  if (!text) return null;
  const urgent = status.needAttention > 0 || status.failure instanceof StorageError;
  return (
    <Tappable
      testID="sync-line"
      label={t('sync.line.open', { status: text })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.line}
    >
      <Text
        variant={urgent ? 'captionStrong' : 'caption'}
        tone={urgent ? 'danger' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        centered
      >
        {text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The target reaches up over the title.
  line: { marginTop: typography.caption.lineHeight - sizes.target, justifyContent: 'flex-end' },
});

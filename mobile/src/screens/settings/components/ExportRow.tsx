import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { create } from 'zustand';
import { exportRequest } from '#/api/settings';
import { Icon } from '#/components/design-system/Icon';
import { ListRow } from '#/components/design-system/ListRow';
import { saveArchive } from '#/device/storage/save-archive';
import { syncNow } from '#/state/lookbook/lookbook-actions';
import { useReplicaState } from '#/state/lookbook/replica-state';
import { showToast } from '#/state/session/toasts';
import { today } from '#/state/session/today';
import { colors } from '#/theme';
import { t as translate } from '#/translations';

// An export goes on after the screen is left, and two at once would share a file.
const useIsExporting = create(() => false);

async function exportData(): Promise<void> {
  useIsExporting.setState(true);
  try {
    await syncNow();
    const count = useReplicaState.getState().writes.length;
    const outcome = await saveArchive(`lookbook-${today()}.zip`, exportRequest());
    if (outcome === 'cancelled') return;
    showToast(translate(`settings.export.${count > 0 ? 'incomplete' : outcome}`, { count }));
  } catch {
    showToast(translate('settings.export.failed'));
  } finally {
    useIsExporting.setState(false);
  }
}

export function ExportRow() {
  const { t } = useTranslation();
  const busy = useIsExporting();
  return (
    <ListRow
      testID="settings-export"
      title={t('settings.export.title')}
      subtitle={t(busy ? 'settings.export.running' : 'settings.export.about')}
      trailing={
        busy ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon glyph={Download} />
      }
      aria-busy={busy}
      onPress={() => void (busy || exportData())}
    />
  );
}

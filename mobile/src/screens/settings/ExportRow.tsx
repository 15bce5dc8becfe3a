import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { create } from 'zustand';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { saveArchive } from '../../device/save-archive';
import { exportRequest } from '../../services/settings-api';
import { syncNow } from '../../stores/lookbook-actions';
import { useReplicaState } from '../../stores/replica-state';
import { today } from '../../stores/today';
import { colors } from '../../theme';
import { t as translate } from '../../translations';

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

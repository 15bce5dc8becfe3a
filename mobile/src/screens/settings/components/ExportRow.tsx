import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { ListRow } from '#/components/design-system/ListRow';
import { exportData, useIsExporting } from '#/state/session/export';
import { colors } from '#/theme';
import { t } from '#/translations';

export function ExportRow() {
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
      onPress={() => void exportData()}
    />
  );
}

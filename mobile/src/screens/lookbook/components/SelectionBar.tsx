import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { useOverlay } from '#/components/design-system/useOverlay';
import { DeleteLooksDialog } from '#/components/looks/DeleteLooksDialog';
import { setArchived } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { TagSheet } from './TagSheet';

interface Props {
  looks: readonly LookView[];
  onDone: () => void;
}

export function SelectionBar({ looks, onDone }: Props) {
  const { t } = useTranslation();
  const tagging = useOverlay();
  const deleting = useOverlay();
  const restoring = looks.length > 0 && looks.every(look => look.archived);
  const shared = { compact: true, disabled: looks.length === 0, style: styles.action };

  return (
    <View style={styles.bar}>
      <Button
        {...shared}
        testID="selection-tag"
        label={t('lookbook.select.tag')}
        icon={Tag}
        onPress={tagging.open}
      />
      <Button
        {...shared}
        testID={restoring ? 'selection-restore' : 'selection-archive'}
        label={t(restoring ? 'lookDetail.archive.restore' : 'lookDetail.archive.action')}
        icon={restoring ? ArchiveRestore : Archive}
        variant="outline"
        onPress={async () => (await setArchived(looks, !restoring)) && onDone()}
      />
      <Button
        {...shared}
        testID="selection-delete"
        label={t('common.delete')}
        icon={Trash}
        variant="dangerText"
        onPress={deleting.open}
      />
      <TagSheet {...tagging.props} looks={looks} onDone={onDone} />
      <DeleteLooksDialog {...deleting.props} looks={looks} onDone={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});

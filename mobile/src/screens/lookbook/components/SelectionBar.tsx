import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { useOverlay } from '#/components/design-system/useOverlay';
import { DeleteLooksDialog } from '#/components/looks/DeleteLooksDialog';
import { setArchived } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';
import { MergeButton } from './MergeButton';
import { TagSheet } from './TagSheet';

interface Props {
  looks: readonly LookView[];
  onDone: () => void;
}

export function SelectionBar({ looks, onDone }: Props) {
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
        onPress={tagging.open}
      />
      <MergeButton looks={looks} onDone={onDone} style={styles.action} />
      <Button
        {...shared}
        testID={restoring ? 'selection-restore' : 'selection-archive'}
        label={t(restoring ? 'lookDetail.archive.restore' : 'lookDetail.archive.action')}
        variant="outline"
        onPress={async () => (await setArchived(looks, !restoring)) && onDone()}
      />
      <Button
        {...shared}
        testID="selection-delete"
        label={t('common.delete')}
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

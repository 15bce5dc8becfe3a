import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { useToastRoom } from '#/components/design-system/text-scale';
import { useOverlay } from '#/components/design-system/useOverlay';
import { DeleteLooksDialog } from '#/components/looks/DeleteLooksDialog';
import { useAppNavigation } from '#/navigation/types';
import { setArchived } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { t } from '#/translations';

interface Props {
  look: LookView;
  isOwn: boolean;
  /** Rows above its own. */
  children: ReactNode;
}

export function MoreActions({ look, isOwn, children }: Props) {
  const navigation = useAppNavigation();
  const deleting = useOverlay();
  return (
    <View style={{ paddingBottom: useToastRoom() }}>
      {children}
      {isOwn && (
        <ListRow
          testID={look.archived ? 'look-restore' : 'look-archive'}
          title={t(look.archived ? 'lookDetail.archive.restore' : 'lookDetail.archive.action')}
          subtitle={t(look.archived ? 'lookDetail.archive.restoreHint' : 'lookDetail.archive.hint')}
          icon={look.archived ? ArchiveRestore : Archive}
          trailing={null}
          onPress={() => setArchived([look], !look.archived)}
        />
      )}
      <ListRow
        testID="look-delete"
        title={t('lookDetail.delete.action')}
        icon={Trash}
        danger
        last
        onPress={deleting.open}
      />
      <DeleteLooksDialog {...deleting.props} looks={[look]} onDone={() => navigation.goBack()} />
    </View>
  );
}

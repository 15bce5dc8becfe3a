import { clientHasAdopted } from '@lookbook/core/stylists/access';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useOverlay } from '../../../components/useOverlay';
import { useAppNavigation } from '../../../navigation/types';
import { DeleteLooksDialog } from '../../look-detail/DeleteLooksDialog';
import type { Draft } from '../drafts/draft';
import { useDraftStore } from '../drafts/useDrafts';
import { useTarget } from '../drafts/useTarget';

export function DeleteLookButton({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const { lookbook, byStylist, mayWrite } = useTarget(draft.ownerId);
  const deleting = useOverlay();
  const [openedFromDetail] = useState(
    () => navigation.getState().routes.at(-2)?.name === 'LookDetail',
  );
  const look = lookbook.lookById.get(draft.id);
  if (!look || !mayWrite || (byStylist && clientHasAdopted(look))) return null;

  const finish = (outcome: 'deleted' | 'archived') => {
    if (outcome === 'deleted') store.discard(draft.id);
    navigation.pop(openedFromDetail ? 2 : 1);
  };
  return (
    <>
      <IconButton
        testID="look-form-delete"
        label={t('capture.form.delete')}
        icon={Trash}
        tone="danger"
        variant="raised"
        onPress={deleting.open}
      />
      <DeleteLooksDialog {...deleting.props} looks={[look]} onDone={finish} />
    </>
  );
}

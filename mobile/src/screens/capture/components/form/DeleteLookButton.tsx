import Trash from 'lucide-react-native/icons/trash-2';
import { IconButton } from '#/components/design-system/IconButton';
import { useOverlay } from '#/components/design-system/useOverlay';
import { DeleteLooksDialog } from '#/components/looks/DeleteLooksDialog';
import { useAppNavigation } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { useLookRights } from '#/state/lookbook/useLookRights';
import { t } from '#/translations';

export function DeleteLookButton({ look }: { look: LookView }) {
  const navigation = useAppNavigation();
  const deleting = useOverlay();
  if (!useLookRights(look).delete) return null;

  const finish = (outcome: 'deleted' | 'archived') => {
    // The detail screen beneath would have nothing left to show.
    const beneath = navigation.getState().routes.slice(-2)[0];
    navigation.pop(outcome === 'deleted' && beneath?.name === 'LookDetail' ? 2 : 1);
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

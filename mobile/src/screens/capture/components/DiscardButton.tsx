import Trash from 'lucide-react-native/icons/trash-2';
import { DiscardDialog } from '#/components/capture/DiscardDialog';
import { IconButton } from '#/components/design-system/IconButton';
import { useOverlay } from '#/components/design-system/useOverlay';
import { t } from '#/translations';

/** For a screen's header. */
export function DiscardButton({ testID, onDiscard }: { testID: string; onDiscard: () => void }) {
  const discarding = useOverlay();
  return (
    <>
      <IconButton
        testID={testID}
        label={t('capture.draft.discard')}
        icon={Trash}
        variant="raised"
        onPress={discarding.open}
      />
      <DiscardDialog overlay={discarding} onDiscard={onDiscard} />
    </>
  );
}

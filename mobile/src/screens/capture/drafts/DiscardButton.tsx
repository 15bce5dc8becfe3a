import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useOverlay } from '../../../components/useOverlay';
import { DiscardDialog } from './DiscardDialog';

/** For a screen's header. */
export function DiscardButton({ testID, onDiscard }: { testID: string; onDiscard: () => void }) {
  const { t } = useTranslation();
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

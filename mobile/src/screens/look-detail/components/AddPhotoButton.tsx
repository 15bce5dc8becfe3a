import Plus from 'lucide-react-native/icons/plus';
import { PhotoSourceSheet } from '#/components/capture/PhotoSourceSheet';
import { IconButton } from '#/components/design-system/IconButton';
import { useOverlay } from '#/components/design-system/useOverlay';
import type { LookView } from '#/state/lookbook/lookbook';
import { addPhoto } from '#/state/lookbook/photo-actions';
import { useUser } from '#/state/session/account';
import { t } from '#/translations';

export function AddPhotoButton({ look }: { look: LookView }) {
  const sheet = useOverlay();
  // The front camera would show the stylist, not the client.
  const camera = look.ownerId === useUser().id ? look.kind : 'flatlay';
  return (
    <>
      <IconButton
        testID="photo-add"
        label={t('photos.add')}
        icon={Plus}
        variant="raised"
        onPress={sheet.open}
      />
      <PhotoSourceSheet
        testID="photo-add"
        title={t('photos.add')}
        overlay={sheet}
        camera={camera}
        onPicked={(picked, fromCamera) => addPhoto(look, picked, fromCamera)}
      />
    </>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describePhotoProblem } from '#/components/capture/photo-problem';
import { PickNotice } from '#/components/capture/PickNotice';
import { PICKER_NEEDS_TAP, usePhotoPicking } from '#/components/capture/usePhotoPicking';
import { IconButton } from '#/components/design-system/IconButton';
import { ListRow } from '#/components/design-system/ListRow';
import { Sheet } from '#/components/design-system/Sheet';
import { useOverlay } from '#/components/design-system/useOverlay';
import { PhotoError } from '#/device/photos/photo-error';
import type { PhotoSource } from '#/device/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { addPhoto } from '#/state/lookbook/photo-actions';
import { useUser } from '#/state/session/account';

export function AddPhotoButton({ look }: { look: LookView }) {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const picking = usePhotoPicking();
  const [unusable, setUnusable] = useState<string>();
  const problem = unusable ? { message: unusable, inSettings: false } : picking.problem;
  // The front camera would show the stylist, not the client.
  const camera = look.ownerId === useUser().id ? look.kind : 'flatlay';

  async function add(source: PhotoSource) {
    const [picked] = await picking.pick(source, 1);
    if (!picked) return;
    await addPhoto(look, picked, source !== 'library').catch((error: unknown) => {
      const cause = error instanceof PhotoError ? error.problem : 'storage';
      setUnusable(describePhotoProblem({ problem: cause, name: picked.name }));
    });
  }

  function close(then?: () => void) {
    setUnusable(undefined);
    picking.dismissProblem();
    if (then) sheet.closeThen(then);
    else sheet.close();
  }

  function choose(source: PhotoSource) {
    if (!PICKER_NEEDS_TAP) return close(() => void add(source));
    close();
    void add(source);
  }

  return (
    <>
      <IconButton
        testID="photo-add"
        label={t('photos.add')}
        icon={Plus}
        variant="raised"
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        visible={sheet.props.visible || !!problem}
        onClose={() => close()}
        testID="photo-add-sheet"
        title={t('photos.add')}
      >
        <PickNotice problem={problem} />
        <View>
          <ListRow
            testID="photo-add-camera"
            title={t('photos.camera')}
            icon={Camera}
            onPress={() => choose(camera)}
          />
          <ListRow
            testID="photo-add-library"
            title={t('photos.library')}
            icon={Images}
            last
            onPress={() => choose('library')}
          />
        </View>
      </Sheet>
    </>
  );
}

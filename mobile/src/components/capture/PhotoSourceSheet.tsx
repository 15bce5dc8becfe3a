import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Sheet } from '#/components/design-system/Sheet';
import type { useOverlay } from '#/components/design-system/useOverlay';
import { PhotoError } from '#/device/photos/photo-error';
import type { PhotoSource, PickedPhoto } from '#/device/types';
import { describePhotoProblem } from './photo-problem';
import { PickNotice } from './PickNotice';
import { PICKER_NEEDS_TAP, usePhotoPicking } from './usePhotoPicking';

interface Props {
  /** Its parts get `<testID>-sheet`, `-camera` and `-library`. */
  testID: string;
  title: string;
  subtitle?: string;
  overlay: ReturnType<typeof useOverlay>;
  camera: PhotoSource;
  /** If it rejects, the sheet comes back with the cause. */
  onPicked: (picked: PickedPhoto, fromCamera: boolean) => Promise<unknown>;
  /** Further rows, above the camera's. `closeThen` runs an action once the sheet has gone. */
  rows?: (closeThen: (action: () => void) => void) => ReactNode;
}

/** Offers the camera and the library for one photo. Keep it mounted while closed. */
export function PhotoSourceSheet({ testID, overlay, camera, onPicked, rows, ...words }: Props) {
  const { t } = useTranslation();
  const picking = usePhotoPicking();
  const [unusable, setUnusable] = useState<string>();
  const problem = unusable ? { message: unusable, inSettings: false } : picking.problem;

  async function take(source: PhotoSource) {
    const [picked] = await picking.pick(source, 1);
    if (!picked) return;
    await onPicked(picked, source !== 'library').catch((error: unknown) => {
      const cause = error instanceof PhotoError ? error.problem : 'storage';
      setUnusable(describePhotoProblem({ problem: cause, name: picked.name }));
    });
  }

  function close(then?: () => void) {
    setUnusable(undefined);
    picking.dismissProblem();
    if (then) overlay.closeThen(then);
    else overlay.close();
  }

  function choose(source: PhotoSource) {
    if (!PICKER_NEEDS_TAP) return close(() => void take(source));
    close();
    void take(source);
  }

  return (
    <Sheet
      {...overlay.props}
      {...words}
      visible={overlay.props.visible || !!problem}
      onClose={() => close()}
      testID={`${testID}-sheet`}
    >
      <PickNotice problem={problem} />
      <View>
        {rows?.(close)}
        <ListRow
          testID={`${testID}-camera`}
          title={t('photos.camera')}
          icon={Camera}
          onPress={() => choose(camera)}
        />
        <ListRow
          testID={`${testID}-library`}
          title={t('photos.library')}
          icon={Images}
          last
          onPress={() => choose('library')}
        />
      </View>
    </Sheet>
  );
}

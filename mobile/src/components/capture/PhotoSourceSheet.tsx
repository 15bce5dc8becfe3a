import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Sheet } from '#/components/design-system/Sheet';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import { problemBehind } from '#/device/photos/photo-error';
import type { PhotoSource, PickedPhoto } from '#/device/types';
import { t } from '#/translations';
import { describePhotoProblem } from './photo-problem';
import { PickNotice } from './PickNotice';
import { usePhotoPicking, usePickerSheet } from './usePhotoPicking';

interface Props {
  /** Its parts get `<testID>-sheet`, `-camera` and `-library`. */
  testID: string;
  title: string;
  subtitle?: string;
  overlay: OverlayControl;
  camera: PhotoSource;
  /** If it rejects, the sheet comes back with the cause. */
  onPicked: (picked: PickedPhoto, fromCamera: boolean) => Promise<unknown>;
  /** Further rows, above the camera's. `closeThen` runs an action once the sheet has gone. */
  rows?: (closeThen: (action: () => void) => void) => ReactNode;
}

/** Offers the camera and the library for one photo. Keep it mounted while closed. */
export function PhotoSourceSheet({ testID, overlay, camera, onPicked, rows, ...words }: Props) {
  const picking = usePhotoPicking();
  const [unusable, setUnusable] = useState<string>();
  const problem = unusable ? { message: unusable, inSettings: false } : picking.problem;

  async function take(source: PhotoSource) {
    const [picked] = await picking.pick(source, 1);
    if (!picked) return;
    await onPicked(picked, source !== 'library').catch((error: unknown) => {
      setUnusable(describePhotoProblem({ problem: problemBehind(error), name: picked.name }));
    });
  }

  const sheet = usePickerSheet(overlay.props, problem, () => {
    setUnusable(undefined);
    picking.dismissProblem();
  });
  const choose = (source: PhotoSource) => sheet.launch(() => take(source));

  return (
    <Sheet {...sheet.props} {...words} testID={`${testID}-sheet`}>
      <PickNotice problem={problem} />
      <View>
        {rows?.(sheet.closeThen)}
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

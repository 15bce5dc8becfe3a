import { cropInPixels, turnCrop, turnedSize, WHOLE_PHOTO } from '@lookbook/core/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { Button } from '#/components/design-system/Button';
import { IconButton } from '#/components/design-system/IconButton';
import { OnlineData } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { CropFrame } from '#/components/looks/crop/CropFrame';
import { CropSteps } from '#/components/looks/crop/CropSteps';
import { type ScreenProps, useAppNavigation } from '#/navigation/types';
import {
  awaitsPhotos,
  type LookView,
  type PhotoView,
  useLookbook,
} from '#/state/lookbook/lookbook';
import { replaceWithCut } from '#/state/lookbook/photo-actions';
import { useLookRights } from '#/state/lookbook/useLookRights';
import { useWholePhoto } from '#/state/lookbook/whole-photo';
import { useFollowedLook } from '#/state/merging/survivor';
import { showErrorToast, showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import { MissingLook } from './components/MissingLook';

export function CropPhotoScreen({ route }: ScreenProps<'CropPhoto'>) {
  const { lookId, ownerId, photoId } = route.params;
  const lookbook = useLookbook(ownerId);
  const look = useFollowedLook(lookbook, lookId);
  // Saving replaces the photo, which stays on the screen while that slides away.
  const [saved, setSaved] = useState<PhotoView>();
  const photo = saved ?? look?.photos.find(({ id }) => !photoId || id === photoId);
  if (!look || !photo) return <MissingLook testID="crop" lookbook={lookbook} onlyPhoto={!!look} />;
  return <Cropping look={look} photo={photo} isSaving={!!saved} setSaved={setSaved} />;
}

interface Props {
  look: LookView;
  photo: PhotoView;
  isSaving: boolean;
  setSaved: (photo?: PhotoView) => void;
}

function Cropping({ look, photo, isSaving, setSaved }: Props) {
  const navigation = useAppNavigation();
  const rights = useLookRights(look);
  const whole = useWholePhoto(photo.photo);
  const [turns, setTurns] = useState(0);
  const [crop, setCrop] = useState(WHOLE_PHOTO);
  const isChanged = turns > 0 || crop.width * crop.height < 0.999;

  async function save() {
    if (!whole.data) return;
    const { uri, size } = whole.data;
    setSaved(photo);
    const cut = { turns, ...cropInPixels(crop, turnedSize(size, turns)) };
    const photoId = await replaceWithCut(look, photo, uri, cut).catch(showErrorToast);
    if (!photoId) return setSaved(undefined);
    const owner = rights.own ? {} : { ownerId: look.ownerId };
    if (navigation.isFocused())
      navigation.popTo('LookPhotos', { lookId: look.id, photoId, ...owner });
    showToast(t('photos.crop.saved'));
  }

  return (
    <Screen
      testID="crop"
      title={t('photos.crop.title')}
      scroll={false}
      right={
        <IconButton
          testID="crop-rotate"
          label={t('photos.crop.rotate')}
          icon={RotateCw}
          variant="raised"
          onPress={() => {
            setTurns((turns + 1) % 4);
            setCrop(turnCrop(crop));
          }}
        />
      }
      footer={
        <>
          <CropSteps value={crop} onChange={setCrop} />
          <Text variant="caption" tone="muted" centered>
            {t('photos.crop.warning')}
          </Text>
          <Button
            testID="crop-save"
            label={t('photos.crop.save')}
            busy={isSaving}
            disabled={!isChanged || !whole.data || !rights.delete || awaitsPhotos(look)}
            onPress={() => void save()}
          />
        </>
      }
    >
      <OnlineData query={whole}>
        {data => <CropFrame {...data} turns={turns} value={crop} onChange={setCrop} />}
      </OnlineData>
    </Screen>
  );
}

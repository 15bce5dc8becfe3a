import { photoNamed } from '@lookbook/core/records/photo';
import { StyleSheet, View } from 'react-native';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { Photo } from '#/components/looks/Photo';
import { formatFullDate } from '#/format/dates';
import { kindLabel, lookName } from '#/format/looks';
import type { ScreenProps } from '#/navigation/types';
import { awaitsPhotos, type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { useLookRights } from '#/state/lookbook/useLookRights';
import { useFollowedLook } from '#/state/merging/survivor';
import { radii, space } from '#/theme';
import { t } from '#/translations';
import { AddPhotoButton } from './components/AddPhotoButton';
import { MissingLook } from './components/MissingLook';
import { PhotoActions } from './components/PhotoActions';
import { PhotoStrip } from './components/PhotoStrip';

export function LookPhotosScreen({ route, navigation }: ScreenProps<'LookPhotos'>) {
  const { lookId, ownerId, photoId } = route.params;
  const lookbook = useLookbook(ownerId);
  const look = useFollowedLook(lookbook, lookId);
  if (!look) return <MissingLook testID="look-photos" lookbook={lookbook} />;
  return (
    <Photos look={look} photoId={photoId} onShow={id => navigation.setParams({ photoId: id })} />
  );
}

interface Props {
  look: LookView;
  photoId?: string;
  onShow: (photoId: string) => void;
}

function Photos({ look, photoId, onShow }: Props) {
  const rights = useLookRights(look);
  const shown = photoNamed(look.photos, photoId) ?? look.photos[0]!;
  // A stylist may not erase the photos of a Look that the client has made their own.
  const mayChange = rights.delete;
  const undated = awaitsPhotos(look) ? undefined : t('photos.noDate');
  return (
    <Screen
      testID="look-photos"
      title={t('photos.title')}
      subtitle={shown.takenOn ? formatFullDate(shown.takenOn) : undated}
      scroll={false}
      right={mayChange && <AddPhotoButton look={look} />}
      footer={
        <>
          {look.photos.length > 1 && <PhotoStrip look={look} shown={shown} onShow={onShow} />}
          {mayChange && <PhotoActions look={look} photo={shown} isOwn={rights.own} />}
        </>
      }
    >
      <View style={[readableColumn, styles.page]}>
        <Photo
          testID="look-photos-shown"
          label={t('lookDetail.photo', { kind: kindLabel(look.kind), name: lookName(look) })}
          photo={shown.photo}
          size="full"
          fit="contain"
          style={styles.photo}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingBottom: space.md },
  photo: { flex: 1, borderRadius: radii.button },
});

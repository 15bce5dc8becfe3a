import Crop from 'lucide-react-native/icons/crop';
import Split from 'lucide-react-native/icons/split';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '#/components/design-system/Icon';
import { Tappable, type TappableProps } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { useAppNavigation } from '#/navigation/types';
import { awaitsPhotos, type LookView, type PhotoView } from '#/state/lookbook/lookbook';
import { chooseCover, removePhoto, splitPhoto } from '#/state/lookbook/photo-actions';
import { space, TIGHT_FONT_SCALE, type Tone } from '#/theme';
import { t } from '#/translations';

interface Props {
  look: LookView;
  photo: PhotoView;
  isOwn: boolean;
}

export function PhotoActions({ look, photo, isOwn }: Props) {
  const navigation = useAppNavigation();
  const isOnly = look.photos.length === 1;
  const isCover = photo === look.photos[0];
  const params = { lookId: look.id, photoId: photo.id, ...(!isOwn && { ownerId: look.ownerId }) };
  const open = (lookId: string) => navigation.push('LookDetail', { lookId });
  if (awaitsPhotos(look)) {
    return (
      <Text testID="photos-awaited" variant="small" tone="muted" centered>
        {t('photos.awaited')}
      </Text>
    );
  }
  return (
    // New controls for each photo, so that a double tap does not also remove the next one.
    <View key={photo.id} style={styles.row}>
      {!isOnly && (
        <Action
          testID="photo-cover"
          label={t(isCover ? 'photos.cover' : 'photos.makeCover')}
          icon={Star}
          disabled={isCover}
          onPress={() => void chooseCover(look, photo)}
        />
      )}
      <Action
        testID="photo-crop"
        label={t('photos.crop.action')}
        icon={Crop}
        onPress={() => navigation.navigate('CropPhoto', params)}
      />
      {isOwn && !isOnly && (
        <Action
          testID="photo-split"
          label={t('photos.split')}
          icon={Split}
          onPress={() => void splitPhoto(look, photo, open)}
        />
      )}
      {!isOnly && (
        <Action
          testID="photo-remove"
          label={t('common.remove')}
          icon={Trash}
          tone="danger"
          onPress={() => void removePhoto(look, photo)}
        />
      )}
    </View>
  );
}

function Action({ icon, tone, ...control }: TappableProps & { icon: Glyph; tone?: Tone }) {
  return (
    <Tappable {...control} style={styles.action}>
      <Icon glyph={icon} tone={tone} />
      <Text variant="captionStrong" tone={tone} centered maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {control.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
});

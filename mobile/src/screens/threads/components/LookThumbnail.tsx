import type { Thread } from '@lookbook/core/records/thread';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '#/components/design-system/Icon';
import { Thumbnail } from '#/components/looks/Photo';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { colors, grid, radii, sizes } from '#/theme';

/** Null once the Look is removed. */
export const lookPhotoOf = ({ clientId, lookImageKey }: Thread): PhotoRef | null =>
  lookImageKey ? { ownerId: clientId, imageKey: lookImageKey } : null;

interface Props {
  photo: PhotoRef | null;
  /** Shown without a photo. */
  otherwise?: Glyph;
}

export function LookThumbnail({ photo, otherwise = ImageOff }: Props) {
  if (photo) return <Thumbnail photo={photo} width={sizes.button} />;
  return (
    <View style={styles.removed}>
      <Icon glyph={otherwise} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  removed: {
    width: sizes.button,
    aspectRatio: grid.tileRatio,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tile,
  },
});

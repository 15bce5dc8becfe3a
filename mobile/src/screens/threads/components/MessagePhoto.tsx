import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Picture, PICTURE_FRAME } from '#/components/design-system/Picture';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { usePhotoUri } from '#/state/lookbook/photos';
import { colors, grid, radii } from '#/theme';

const BUBBLE_PHOTO_WIDTH = 180;

/** Unlike `Photo` it takes no thumbnail, which the device would keep for good. */
export function MessagePhoto({ photo, whole }: { photo: PhotoRef; whole?: boolean }) {
  const uri = usePhotoUri(photo, 'full');
  return (
    <View style={[styles.frame, whole ? styles.whole : styles.inBubble]}>
      {uri === null && <Icon glyph={ImageOff} tone="muted" />}
      {!!uri && <Picture uri={uri} fit={whole ? 'contain' : 'cover'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', ...PICTURE_FRAME },
  whole: { flex: 1 },
  inBubble: {
    width: BUBBLE_PHOTO_WIDTH,
    aspectRatio: grid.tileRatio,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
});

import type { ImageSize } from '@lookbook/core/api/images';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Picture, PICTURE_FRAME } from '#/components/design-system/Picture';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { usePhotoUri } from '#/state/lookbook/photos';
import { colors, grid, radii } from '#/theme';

interface Props {
  photo: PhotoRef;
  /** `full` shows the thumbnail until the whole photo has arrived. */
  size?: ImageSize;
  /** `contain` shows the photo uncropped. */
  fit?: 'cover' | 'contain';
  /** Leave it out inside a control that already has a name. */
  label?: string;
  testID?: string;
  /** Gives it a size. */
  style?: StyleProp<ViewStyle>;
}

export const Photo = memo(function Photo(props: Props) {
  const { photo, size = 'thumb', fit = 'cover', label, testID, style } = props;
  const uri = usePhotoUri(photo, 'thumb');
  return (
    <View
      testID={testID}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.frame, style]}
    >
      {uri === null && <Icon glyph={ImageOff} tone="muted" />}
      {!!uri && <Picture uri={uri} fit={fit} />}
      {size !== 'thumb' && <FullLayer photo={photo} size={size} fit={fit} />}
    </View>
  );
});

function FullLayer({ photo, size, fit }: Required<Pick<Props, 'photo' | 'size' | 'fit'>>) {
  const uri = usePhotoUri(photo, size);
  return uri ? <Picture uri={uri} fit={fit} /> : null;
}

/** A small photo for a row or a strip. */
export function Thumbnail({ width, ...props }: Omit<Props, 'style' | 'size'> & { width: number }) {
  return <Photo {...props} style={[styles.thumbnail, { width }]} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tile,
    ...PICTURE_FRAME,
  },
  thumbnail: { aspectRatio: grid.tileRatio, borderRadius: radii.control },
});

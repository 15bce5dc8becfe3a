import type { Crop } from '@lookbook/core/crop';
import { grownTo } from '@lookbook/core/pieces/picture';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { usePhotoSize } from '#/state/lookbook/photo-size';
import { colors, grid } from '#/theme';
import { Photo } from './Photo';

interface Props {
  photo: PhotoRef;
  crop: Crop;
  /** Shows as much around the part as fills the tile. */
  fill?: boolean;
  /** Fetches the full photo, of which a thumbnail's part is too coarse for a large tile. */
  sharp?: boolean;
  testID?: string;
  /** Gives it a width. */
  style?: StyleProp<ViewStyle>;
}

const percent = (fraction: number) => `${100 * fraction}%` as const;

/** A part of a photo on a 3:4 tile. */
export function PhotoPart({ photo, crop, fill, sharp, testID, style }: Props) {
  const size = usePhotoSize(photo);
  if (size === undefined) return <View testID={testID} style={[styles.tile, style]} />;
  if (size === null) return <Photo testID={testID} photo={photo} style={[styles.tile, style]} />;

  const ratio = size.width / size.height;
  const { x, y, width, height } = fill ? grownTo(crop, ratio, grid.pieceRatio) : crop;
  const wider = (ratio * width) / height / grid.pieceRatio;
  const scale = fill ? Math.max : Math.min;
  const part = { width: percent(scale(1, wider)), height: percent(scale(1, 1 / wider)) };
  const whole = {
    ...{ left: percent(-x / width), top: percent(-y / height) },
    ...{ width: percent(1 / width), height: percent(1 / height) },
  };
  return (
    <View testID={testID} style={[styles.tile, style]}>
      <View style={[styles.part, part]}>
        <Photo photo={photo} size={sharp ? 'full' : 'thumb'} style={[styles.whole, whole]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: grid.pieceRatio,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tile,
  },
  part: { position: 'absolute', overflow: 'hidden' },
  whole: { position: 'absolute' },
});

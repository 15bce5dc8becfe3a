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
  /** The tile's width over its height, if it is not 3:4. */
  frameRatio?: number;
  /** Fetches the full photo, of which a thumbnail's part is too coarse for a large tile. */
  sharp?: boolean;
  testID?: string;
  /** Gives it a width. */
  style?: StyleProp<ViewStyle>;
}

const percent = (fraction: number) => `${100 * fraction}%` as const;

/** A part of a photo on a 3:4 tile. */
export function PhotoPart(props: Props) {
  const { photo, crop, fill, sharp, testID, frameRatio = grid.pieceRatio } = props;
  const style = [styles.tile, { aspectRatio: frameRatio }, props.style];
  const size = usePhotoSize(photo);
  if (size === undefined) return <View testID={testID} style={style} />;
  if (size === null) return <Photo testID={testID} photo={photo} style={style} />;

  const ratio = size.width / size.height;
  const { x, y, width, height } = fill ? grownTo(crop, ratio, frameRatio) : crop;
  const wider = (ratio * width) / height / frameRatio;
  const scale = fill ? Math.max : Math.min;
  const part = { width: percent(scale(1, wider)), height: percent(scale(1, 1 / wider)) };
  const whole = {
    ...{ left: percent(-x / width), top: percent(-y / height) },
    ...{ width: percent(1 / width), height: percent(1 / height) },
  };
  return (
    <View testID={testID} style={style}>
      <View style={[styles.part, part]}>
        <Photo photo={photo} size={sharp ? 'full' : 'thumb'} style={[styles.whole, whole]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tile,
  },
  part: { position: 'absolute', overflow: 'hidden' },
  whole: { position: 'absolute' },
});

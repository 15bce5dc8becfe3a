import { BOARD } from '@lookbook/core/boards/board';
import { StyleSheet, View } from 'react-native';
import { Picture } from '#/components/design-system/Picture';
import { PhotoPart } from '#/components/looks/PhotoPart';
import type { LaidGarment } from '#/state/boards/finish';
import { usePreview } from '#/state/boards/previews';
import { opacities, radii } from '#/theme';

interface Props {
  ownerId: string;
  garment: LaidGarment;
  /** In points. */
  width: number;
}

/** The server's own drawing of a garment. Until that comes, and offline, the plain crop. */
export function GarmentPicture({ ownerId, garment, width }: Props) {
  const { imageKey, crop, ratio, place } = garment;
  const { data, isPending } = usePreview(ownerId, garment, ratio, place.width);
  if (!data) {
    const style = [styles.plain, isPending && styles.waiting];
    return <PhotoPart photo={{ ownerId, imageKey }} {...{ crop, style }} frameRatio={ratio} />;
  }
  return (
    <View
      testID="board-drawn"
      style={[styles.drawn, { inset: (-width * BOARD.halo) / data.width }]}
    >
      <Picture uri={data.uri} fit="contain" />
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { width: '100%', borderRadius: radii.control },
  waiting: { opacity: opacities.disabled },
  drawn: { position: 'absolute', pointerEvents: 'none' },
});

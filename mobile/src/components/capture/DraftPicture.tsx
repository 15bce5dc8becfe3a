import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Photo } from '#/components/looks/Photo';
import { type DraftPhoto } from '#/state/drafts/draft';
import { useFolderPhoto } from '#/state/drafts/folder-photo';
import { photosInView } from '#/state/drafts/prepare-photos';
import { useDraftStore } from '#/state/drafts/useDrafts';
import type { PhotoRef } from '#/state/lookbook/lookbook';
import { colors, grid, radii } from '#/theme';

interface Props {
  photo: DraftPhoto;
  /** Shown until a new photo is picked. */
  saved?: PhotoRef;
  fit?: 'cover' | 'contain';
  label?: string;
  testID?: string;
  /** Gives it a width; its height follows. */
  style?: StyleProp<ViewStyle>;
}

export function DraftPicture({ photo, saved, style, ...image }: Props) {
  const prepared = useFolderPhoto(useDraftStore().folder, photo.file);
  const { id } = photo;
  useEffect(() => {
    photosInView.add(id);
    return () => void photosInView.delete(id);
  }, [id]);
  const shown = photo.file ? prepared : saved;
  return (
    <View style={[styles.frame, style]}>
      {photo.picked ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : shown ? (
        <Photo {...image} photo={shown} style={StyleSheet.absoluteFill} />
      ) : (
        !photo.file && <Icon glyph={photo.problem ? ImageOff : Camera} tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: grid.tileRatio,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
});

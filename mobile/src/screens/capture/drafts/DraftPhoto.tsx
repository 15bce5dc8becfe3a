import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import type { PhotoRef } from '../../../stores/lookbook';
import { colors, grid, radii } from '../../../theme';
import type { DraftLook } from './draft';
import { useDraftStore } from './useDrafts';

interface Props {
  look: DraftLook;
  /** Shown until a new photo is picked. */
  saved?: PhotoRef;
  fit?: 'cover' | 'contain';
  label?: string;
  testID?: string;
  /** Gives it a width; its height follows. */
  style?: StyleProp<ViewStyle>;
}

function useDraftFile(file?: string): PhotoRef | undefined {
  const { folder } = useDraftStore();
  const [found, setFound] = useState<{ file: string; uri: string }>();
  useEffect(() => {
    if (!file) return;
    let wanted = true;
    folder.uri(file).then(
      uri => wanted && uri && setFound({ file, uri }),
      () => {},
    );
    return () => {
      wanted = false;
    };
  }, [folder, file]);
  // A recycled tile must not show the photo that it held before.
  return found && found.file === file ? { uri: found.uri } : undefined;
}

export function DraftPhoto({ look, saved, style, ...image }: Props) {
  const prepared = useDraftFile(look.file);
  const photo = look.file ? prepared : saved;
  return (
    <View style={[styles.frame, style]}>
      {look.picked ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : photo ? (
        <Photo {...image} photo={photo} style={StyleSheet.absoluteFill} />
      ) : (
        !look.file && <Icon glyph={look.problem ? ImageOff : Camera} tone="muted" />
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

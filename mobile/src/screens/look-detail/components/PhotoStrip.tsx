import { latestPhotoFirst } from '@lookbook/core/looks/merge';
import Star from 'lucide-react-native/icons/star';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { List } from '#/components/design-system/List';
import { Tappable } from '#/components/design-system/Tappable';
import { Thumbnail } from '#/components/looks/Photo';
import { formatDate } from '#/format/dates';
import type { LookView, PhotoView } from '#/state/lookbook/lookbook';
import { colors, grid, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

interface Props {
  look: LookView;
  shown: PhotoView;
  onShow: (photoId: string) => void;
}

/** Every photo, the latest first. The cover is marked in its place, so choosing one moves nothing. */
export function PhotoStrip({ look, shown, onShow }: Props) {
  const photos = useMemo(() => [...look.photos].sort(latestPhotoFirst), [look.photos]);

  function renderPhoto({ item }: { item: PhotoView }) {
    const isCover = item === look.photos[0];
    const day = item.takenOn ? formatDate(item.takenOn) : t('photos.noDate');
    return (
      <Tappable
        testID={`look-photos-${item.id}`}
        label={isCover ? `${day}. ${t('photos.cover')}` : day}
        role="radio"
        aria-checked={item === shown}
        onPress={() => onShow(item.id)}
        style={[styles.choice, item === shown && styles.chosen]}
      >
        <Thumbnail photo={item.photo} width={sizes.button} />
        {isCover && (
          <View style={styles.cover}>
            <Icon glyph={Star} tiny filled />
          </View>
        )}
      </Tappable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('photos.title')} style={styles.strip}>
      <List
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={renderPhoto}
      />
    </View>
  );
}

const RING = space.xxs;

const styles = StyleSheet.create({
  strip: { height: sizes.button / grid.tileRatio + 4 * RING },
  choice: {
    padding: RING,
    borderWidth: RING,
    borderColor: colors.clear,
    borderRadius: radii.tile,
  },
  chosen: { borderColor: colors.control },
  cover: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    padding: space.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.overPhoto,
  },
});

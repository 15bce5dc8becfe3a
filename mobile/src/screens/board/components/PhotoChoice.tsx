import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { Tappable } from '#/components/design-system/Tappable';
import { useGridColumns } from '#/components/design-system/useGridColumns';
import { Photo } from '#/components/looks/Photo';
import { lookName } from '#/format/looks';
import { useLookbook } from '#/state/lookbook/lookbook';
import { grid, radii } from '#/theme';
import { t } from '#/translations';

interface Props {
  ownerId: string;
  onChoose: (imageKey: string) => void;
}

/** Every photo of a lookbook that the server has, from the Look that was worn last. */
export function PhotoChoice({ ownerId, onChoose }: Props) {
  const { looks } = useLookbook(ownerId);
  const photos = useMemo(
    () =>
      [...looks]
        .reverse()
        .flatMap(look =>
          look.photos.flatMap(({ photo }) => ('imageKey' in photo ? { look, photo } : [])),
        ),
    [looks],
  );
  return (
    <List
      testID="mark-photos"
      data={photos}
      numColumns={useGridColumns()}
      keyExtractor={({ photo }) => photo.imageKey}
      contentContainerStyle={styles.photos}
      ListEmptyComponent={
        <EmptyState
          testID="mark-no-photos"
          title={t('board.mark.noPhotos')}
          message={t('board.mark.noPhotosHint')}
        />
      }
      renderItem={({ item: { look, photo } }) => (
        <Tappable
          testID={`mark-photo-${photo.imageKey}`}
          label={lookName(look)}
          onPress={() => onChoose(photo.imageKey)}
          style={styles.cell}
        >
          <Photo photo={photo} style={styles.photo} />
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  photos: { paddingHorizontal: grid.margin - grid.gap / 2 },
  cell: { padding: grid.gap / 2 },
  photo: { aspectRatio: grid.tileRatio, borderRadius: radii.tile },
});

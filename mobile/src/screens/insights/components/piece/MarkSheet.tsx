import { type Crop, WHOLE_PHOTO } from '@lookbook/core/crop';
import { centredOn, cropAround, grownTo, looksShowing } from '@lookbook/core/pieces/picture';
import { categoryOf } from '@lookbook/core/pieces/wardrobe';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Sheet } from '#/components/design-system/Sheet';
import { Tappable } from '#/components/design-system/Tappable';
import { CropFrame } from '#/components/looks/crop/CropFrame';
import { CropSteps } from '#/components/looks/crop/CropSteps';
import { Thumbnail } from '#/components/looks/Photo';
import { edits } from '#/state/lookbook/lookbook-actions';
import { usePhotoSize } from '#/state/lookbook/photo-size';
import { usePhotoUri } from '#/state/lookbook/photos';
import { type Picture, usePiecePicture } from '#/state/pieces/pieces';
import { attempt } from '#/state/session/toasts';
import { colors, grid, radii, sizes, space } from '#/theme';
import { t } from '#/translations';
import type { PieceSheetProps } from './sheet-props';

const PHOTOS_OFFERED = 20;

/** Marks where a piece is in one of its photos. The photo itself is not changed. */
export function MarkSheet(props: PieceSheetProps) {
  const current = usePiecePicture(props.piece);
  return (
    <Sheet
      {...props.overlay.props}
      testID="mark-piece"
      title={props.piece.name}
      subtitle={t('pieces.picture.how')}
      scroll={false}
    >
      {current && <Marking {...props} current={current} />}
    </Sheet>
  );
}

// Mounted each time the sheet opens, so it starts from the picture that the piece has.
function Marking({ scope, piece, overlay, current }: PieceSheetProps & { current: Picture }) {
  const [edited, setEdited] = useState<Picture>();
  const picture = edited ?? current;
  const { photo, photoId, source } = picture;
  const [thumbnail, full] = [usePhotoUri(photo, 'thumb'), usePhotoUri(photo, 'full')];
  const [uri, size] = [full ?? thumbnail, usePhotoSize(photo)];
  const ratio = size ? size.width / size.height : 1;
  const crop =
    picture.crop && source === 'body'
      ? grownTo(picture.crop, ratio, grid.pieceRatio)
      : picture.crop;
  const setCrop = (next: Crop) => setEdited({ ...picture, crop: next, source: 'chosen' });
  const category = categoryOf(piece.name, scope.pieces);

  // A photo of its own is not given up for a Look's here, as that would erase it.
  const others = useMemo(
    () => looksShowing(piece, scope.pieces, PHOTOS_OFFERED).flatMap(look => look.photos),
    [piece, scope.pieces],
  ).slice(0, current.photoId ? PHOTOS_OFFERED : 0);

  const save = () =>
    overlay.closeThen(
      () => void attempt(edits().editPiece(piece.name, { picture: { photoId, crop } })),
    );

  return (
    <>
      {uri && size ? (
        <CropFrame
          {...{ uri, size }}
          value={crop ?? WHOLE_PHOTO}
          onChange={setCrop}
          onTap={at => setCrop(crop ? centredOn(crop, at) : cropAround(at, category, ratio))}
        />
      ) : (
        <View style={styles.stage}>
          {size === null && (
            <EmptyState testID="mark-piece-offline" title={t('common.loadFailed')} />
          )}
        </View>
      )}
      {others.length > 1 && (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.photos}>
          {others.map(({ id, photo: other }, at) => (
            <Tappable
              key={id}
              testID={`mark-piece-photo-${id}`}
              label={t('pieces.picture.photo', { place: at + 1 })}
              role="radio"
              aria-checked={id === photoId}
              onPress={() =>
                id !== photoId && setEdited({ photo: other, photoId: id, source: 'look' })
              }
              style={[styles.choice, id === photoId && styles.chosen]}
            >
              <Thumbnail photo={other} width={sizes.target} />
            </Tappable>
          ))}
        </ScrollView>
      )}
      <View style={styles.controls}>
        <CropSteps value={crop ?? WHOLE_PHOTO} onChange={setCrop} />
        <Button
          testID="mark-piece-save"
          label={t('common.save')}
          disabled={!edited}
          onPress={save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  strip: { flexGrow: 0 },
  photos: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  choice: {
    borderWidth: sizes.selectionBorder,
    borderColor: colors.clear,
    borderRadius: radii.tile,
  },
  chosen: { borderColor: colors.control },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});

import Crop from 'lucide-react-native/icons/crop';
import Undo from 'lucide-react-native/icons/undo-2';
import { PhotoSourceSheet } from '#/components/capture/PhotoSourceSheet';
import { ListRow } from '#/components/design-system/ListRow';
import { useOverlay } from '#/components/design-system/useOverlay';
import { photographPiece, resetPicture } from '#/state/pieces/piece-actions';
import { usePiecePicture } from '#/state/pieces/pieces';
import { t } from '#/translations';
import { MarkSheet } from './MarkSheet';
import type { PieceSheetProps } from './sheet-props';

export function PictureSheet({ scope, piece, overlay }: PieceSheetProps) {
  const marking = useOverlay();
  const { name } = piece;
  const picture = usePiecePicture(piece);
  return (
    <>
      <PhotoSourceSheet
        testID="piece-picture"
        title={t('pieces.picture.title', { name })}
        overlay={overlay}
        camera="flatlay"
        onPicked={picked => photographPiece(name, picked)}
        rows={closeThen => (
          <>
            {picture && (
              <ListRow
                testID="piece-picture-mark"
                title={t(
                  picture.source === 'look' ? 'pieces.picture.mark' : 'pieces.picture.adjust',
                )}
                icon={Crop}
                onPress={() => closeThen(marking.open)}
              />
            )}
            {picture?.source === 'chosen' && (
              <ListRow
                testID="piece-picture-reset"
                title={t(picture.photoId ? 'pieces.picture.reset' : 'pieces.picture.erase')}
                icon={Undo}
                onPress={() => closeThen(() => void resetPicture(name))}
              />
            )}
          </>
        )}
      />
      <MarkSheet {...{ scope, piece }} overlay={marking} />
    </>
  );
}

import { cutAround } from '@lookbook/core/boards/pieces';
import type { Crop } from '@lookbook/core/crop';
import { PIECE_CATEGORIES, type PieceCategory } from '@lookbook/core/garments/categories';
import { regionFor } from '@lookbook/core/pieces/picture';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Chip } from '#/components/design-system/Chip';
import { ChipRow } from '#/components/design-system/ChipRow';
import { EmptyState } from '#/components/design-system/EmptyState';
import { HeaderWord } from '#/components/design-system/Header';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { CropFrame } from '#/components/looks/crop/CropFrame';
import { CropSteps } from '#/components/looks/crop/CropSteps';
import type { Cut } from '#/state/boards/board-draft';
import type { Garment } from '#/state/boards/garments';
import { usePhotoSize } from '#/state/lookbook/photo-size';
import { usePhotoUri } from '#/state/lookbook/photos';
import { useRegions } from '#/state/pieces/regions';
import { t } from '#/translations';

const MIDDLE: Crop = { x: 0.3, y: 0.3, width: 0.4, height: 0.3 };

interface Props {
  ownerId: string;
  imageKey: string;
  /** The one that is being cropped again. */
  garment?: Garment;
  onOtherPhoto: () => void;
  onDone: (cut: Cut) => void;
}

/** The frame goes to where the chosen kind of garment is worn, until the user moves it. */
export function Marking({ ownerId, imageKey, garment, onOtherPhoto, onDone }: Props) {
  const photo = { ownerId, imageKey };
  const [uri, size] = [usePhotoUri(photo, 'full'), usePhotoSize(photo)];
  const regions = useRegions(ownerId, [imageKey])[imageKey];
  const [category, setCategory] = useState(garment ? garment.category : 'top');
  const [drawn, setDrawn] = useState(
    garment?.imageKey === imageKey && !garment.needsCrop ? garment.crop : undefined,
  );
  const region = regions && regionFor(category, regions);
  const crop = drawn ?? (region ? cutAround(region, category) : MIDDLE);

  const chipFor = (one: PieceCategory) => ({
    key: one,
    selected: one === category,
    chip: (
      <Chip
        testID={`mark-category-${one}`}
        label={t(`pieces.category.${one}`)}
        selected={one === category}
        onPress={() => setCategory(one)}
      />
    ),
  });

  return (
    <Screen
      testID="mark"
      title={garment?.piece?.name ?? t('board.mark.title')}
      scroll={false}
      onBack={garment ? undefined : onOtherPhoto}
      right={
        garment && (
          <HeaderWord testID="mark-other" label={t('board.mark.other')} onPress={onOtherPhoto} />
        )
      }
      footer={
        <>
          <CropSteps value={crop} onChange={setDrawn} />
          <Button
            testID="mark-done"
            label={t(garment ? 'common.done' : 'board.mark.add')}
            disabled={!size}
            onPress={() => onDone({ imageKey, crop, category })}
          />
        </>
      }
    >
      <View>
        {!garment?.piece && (
          <ChipRow label={t('board.mark.category')} chips={PIECE_CATEGORIES.map(chipFor)} />
        )}
      </View>
      {uri && size ? (
        <CropFrame {...{ uri, size }} value={crop} onChange={setDrawn} />
      ) : size === null ? (
        <EmptyState
          testID="mark-unloaded"
          title={t('common.loadFailed')}
          message={t('errors.unreachable')}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

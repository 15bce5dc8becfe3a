import { namesByUse } from '@lookbook/core/looks/names';
import { wardrobePiece } from '@lookbook/core/pieces/wardrobe';
import { lookContentSchema } from '@lookbook/core/records/look';
import { distinctNames, foldName } from '@lookbook/core/text';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { NamePicker } from '#/components/design-system/NamePicker';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { type LookbookView, useLookbook } from '#/state/lookbook/lookbook';
import { sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';
import { PiecePicture } from './PiecePicture';
import type { PickerProps } from './TagPicker';

/** Offers the lookbook's pieces by picture: those that are in no Look yet, then the most used. */
export function PiecePicker({ ownerId, ...picker }: PickerProps) {
  const lookbook = useLookbook(ownerId);
  const { looks, pieces } = lookbook;
  const known = useMemo(() => {
    const used = namesByUse(looks.flatMap(look => look.pieces));
    const usedKeys = new Set(used.map(foldName));
    const unused = [...pieces].filter(([key, piece]) => piece.standalone && !usedKeys.has(key));
    return distinctNames([...unused.map(([, piece]) => piece.name), ...used]);
  }, [looks, pieces]);
  return (
    <NamePicker
      {...picker}
      label={t('capture.names.pieces')}
      placeholder={t('capture.names.piecePlaceholder')}
      known={known}
      schema={lookContentSchema.shape.pieces}
      renderSuggestion={(name, control) => (
        <Tappable key={name} {...control} style={styles.suggestion}>
          <NamedPicture {...{ lookbook, name }} />
        </Tappable>
      )}
    />
  );
}

const NamedPicture = memo(function NamedPicture(props: { lookbook: LookbookView; name: string }) {
  const { lookbook, name } = props;
  const piece = wardrobePiece(lookbook.looks, lookbook.pieces, foldName(name));
  return (
    <>
      {piece && <PiecePicture piece={piece} ownerId={lookbook.ownerId} small />}
      <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {name}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  suggestion: {
    width: sizes.pieceSuggestion,
    alignSelf: 'flex-start',
    gap: space.xxs,
    marginTop: space.xs,
  },
});

import { SHELF_NAMES, type ShelfName } from '@lookbook/core/pieces/browse';
import { View } from 'react-native';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { t } from '#/translations';

interface Props {
  value?: ShelfName;
  onChange: (category: ShelfName) => void;
}

export function CategoryChips({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label={t('pieces.categoryTitle')}>
      <ChipGroup>
        {SHELF_NAMES.map(name => (
          <Chip
            key={name}
            testID={`piece-category-${name}`}
            label={t(`pieces.category.${name}`)}
            role="radio"
            selected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

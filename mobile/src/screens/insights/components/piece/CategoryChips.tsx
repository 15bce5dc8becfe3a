import { SHELF_NAMES, type ShelfName } from '@lookbook/core/pieces/browse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup } from '#/components/design-system/Chip';

interface Props {
  value?: ShelfName;
  onChange: (category: ShelfName) => void;
}

export function CategoryChips({ value, onChange }: Props) {
  const { t } = useTranslation();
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

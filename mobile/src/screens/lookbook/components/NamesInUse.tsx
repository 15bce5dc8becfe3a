import { namesByUse } from '@lookbook/core/looks/names';
import { allTags } from '@lookbook/core/looks/tags';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { Text } from '#/components/design-system/Text';
import { toggled } from '#/components/design-system/useSelection';
import { tagLabel } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import type { Names } from '#/state/lookbook/remove-names';
import { t } from '#/translations';

/** Of each kind, the most used first. A smaller selection reaches the rest. */
const MOST_SHOWN = 60;

interface Props {
  looks: readonly LookView[];
  value: Names;
  onChange: (value: Names) => void;
}

/** The tags and pieces that any of these Looks has, to choose from. */
export function NamesInUse({ looks, value, onChange }: Props) {
  const inUse = useMemo(
    () => ({
      tags: namesByUse(looks.flatMap(allTags)),
      pieces: namesByUse(looks.flatMap(look => look.pieces)),
    }),
    [looks],
  );

  return (['tags', 'pieces'] as const).map(list => {
    const title = t(list === 'tags' ? 'lookbook.select.tagsInUse' : 'lookDetail.pieces');
    const chosen = value[list];

    return (
      inUse[list].length > 0 && (
        <View key={list} role="group" aria-label={title}>
          <Text variant="smallStrong">{title}</Text>
          <ChipGroup>
            {inUse[list].slice(0, MOST_SHOWN).map(name => (
              <Chip
                key={name}
                testID={`tag-sheet-remove-${list}-${name}`}
                label={list === 'tags' ? tagLabel(name) : name}
                selected={chosen.includes(name)}
                onPress={() => onChange({ ...value, [list]: [...toggled(chosen, name)] })}
              />
            ))}
          </ChipGroup>
        </View>
      )
    );
  });
}

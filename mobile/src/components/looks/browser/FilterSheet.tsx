import { YES } from '@lookbook/core/looks/facets';
import { activeParts } from '@lookbook/core/looks/filter';
import { namesByUse } from '@lookbook/core/looks/names';
import { LOOK_ORDERS } from '@lookbook/core/looks/order';
import { BUILT_IN_CATEGORIES, BUILT_IN_TAGS, LOOK_KINDS } from '@lookbook/core/looks/tags';
import { foldName } from '@lookbook/core/text';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { Section } from '#/components/design-system/Section';
import { Sheet } from '#/components/design-system/Sheet';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { categoryLabel } from '#/format/looks';
import { formatNumber } from '#/format/numbers';
import {
  changeFilter,
  changeOrder,
  clearFilter,
  type FilteredLooks,
} from '#/state/lookbook/filters';
import { useLookbook, useOwner } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';
import { FilterChip } from './FilterChip';
import { NoShortcutHint } from './WeatherShortcut';

const TAGS_AT_A_TIME = 30;

interface Props {
  shown: FilteredLooks;
}

export function FilterSheet({ shown, ...overlay }: Props & OverlayState) {
  return (
    <Sheet
      {...overlay}
      testID="filter-sheet"
      title={t('lookbook.filters.title')}
      footer={
        <View style={styles.buttons}>
          <Button
            testID="filter-sheet-clear"
            label={t('lookbook.clearAll')}
            variant="outline"
            disabled={activeParts(shown.filter).length === 0}
            onPress={() => clearFilter(shown.ownerId)}
            style={styles.button}
          />
          <Button
            testID="filter-sheet-show"
            label={t('lookbook.filters.show', { count: shown.looks.length })}
            onPress={overlay.onClose}
            style={styles.button}
          />
        </View>
      }
    >
      <BuiltInTags shown={shown} />
      <CustomTags shown={shown} />
      <ShowOnly shown={shown} />
      <Section title={t('lookbook.filters.order')} role="radiogroup">
        <ChipGroup>
          {LOOK_ORDERS.map(order => (
            <Chip
              key={order}
              testID={`order-${order}`}
              label={t(`lookbook.orders.${order}`)}
              role="radio"
              selected={order === shown.order}
              onPress={() => changeOrder(shown.ownerId, order)}
            />
          ))}
        </ChipGroup>
      </Section>
    </Sheet>
  );
}

function BuiltInTags({ shown }: Props) {
  const { isOwn } = useOwner(shown.ownerId);
  return BUILT_IN_CATEGORIES.map(category => (
    <Section key={category} title={categoryLabel(category)}>
      {category === 'weather' && isOwn && <NoShortcutHint />}
      <ChipGroup>
        {BUILT_IN_TAGS[category].map(tag => (
          <FilterChip
            key={tag}
            testID={`filter-sheet-chip-${tag}`}
            shown={shown}
            facet={category}
            choice={tag}
          />
        ))}
      </ChipGroup>
    </Section>
  ));
}

function ShowOnly({ shown }: Props) {
  const { ownerId, filter } = shown;
  const { archivedCount } = shown.counts();
  const hasStylistLooks = useLookbook(ownerId).looks.some(look => look.authorId !== ownerId);
  return (
    <Section title={t('lookbook.filters.only')}>
      <ChipGroup>
        <FilterChip shown={shown} facet="favourite" choice={YES} />
        {LOOK_KINDS.map(kind => (
          <FilterChip key={kind} shown={shown} facet="kind" choice={kind} />
        ))}
        {hasStylistLooks && <FilterChip shown={shown} facet="byStylist" choice={YES} />}
        <Chip
          testID="filter-chip-archived"
          label={t('lookbook.filters.archived')}
          detail={formatNumber(archivedCount)}
          selected={filter.archived}
          quiet={archivedCount === 0}
          onPress={() => changeFilter(ownerId, now => ({ ...now, archived: !now.archived }))}
        />
      </ChipGroup>
    </Section>
  );
}

function CustomTags({ shown }: Props) {
  const { looks } = useLookbook(shown.ownerId);
  const [limit, setLimit] = useState(TAGS_AT_A_TIME);
  const names = useMemo(() => namesByUse(looks.flatMap(look => look.customTags)), [looks]);
  if (names.length === 0) return null;
  return (
    <Section title={categoryLabel('custom')}>
      <ChipGroup>
        {names.slice(0, limit).map(name => (
          <FilterChip
            key={name}
            shown={shown}
            facet="custom"
            choice={foldName(name)}
            label={name}
          />
        ))}
        {names.length > limit && (
          <Chip
            testID="filter-more-tags"
            label={t('lookbook.filters.moreTags', { count: names.length - limit })}
            quiet
            onPress={() => setLimit(limit + TAGS_AT_A_TIME)}
          />
        )}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

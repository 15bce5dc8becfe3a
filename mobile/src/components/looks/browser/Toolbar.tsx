import { activeParts, withoutPart } from '@lookbook/core/looks/filter';
import { prepareSearch } from '@lookbook/core/looks/search';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Icon } from '#/components/design-system/Icon';
import { IconButton } from '#/components/design-system/IconButton';
import { SearchField } from '#/components/design-system/SearchField';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { afterPaint } from '#/device/system/after-paint';
import {
  changeFilter,
  clearFilter,
  type FilteredLooks,
  useSearchText,
} from '#/state/lookbook/filters';
import { space } from '#/theme';
import { t } from '#/translations';

interface Props {
  shown: FilteredLooks;
  onOpenSheet: () => void;
}

/** The quiet line above the grid: how many Looks in what order, search, and the other filters. */
export function Toolbar({ shown: { ownerId, filter, looks, all, order }, onOpenSheet }: Props) {
  const [searchOpened, setSearchOpened] = useState(false);
  const searchText = useSearchText(ownerId);
  const searching = searchOpened || searchText !== '';

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <TightText>
            <Text testID="lookbook-count" variant="captionStrong">
              {t('common.looks', { count: looks.length })}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {t(`lookbook.orderLine.${order}`)}
            </Text>
          </TightText>
        </View>
        {activeParts(filter).length > 0 && (
          <Tappable
            testID="filter-clear"
            label={t('lookbook.clearFilters')}
            onPress={() => {
              setSearchOpened(false);
              clearFilter(ownerId);
            }}
            style={styles.quiet}
          >
            <Text variant="smallStrong">{t('lookbook.clear')}</Text>
          </Tappable>
        )}
        <Tappable
          testID="lookbook-search-open"
          label={t('lookbook.search.open')}
          onPress={() => setSearchOpened(true)}
          style={styles.quiet}
        >
          <Icon glyph={Search} small />
        </Tappable>
        <Button
          testID="filter-summary"
          label={t('lookbook.filters.open')}
          icon={SlidersHorizontal}
          variant="text"
          compact
          onPress={onOpenSheet}
          style={styles.filter}
        />
      </View>
      {searching && (
        <View style={styles.search}>
          <SearchField
            testID="lookbook-search"
            label={t('lookbook.search.label')}
            placeholder={t('lookbook.search.placeholder')}
            autoFocus={searchOpened}
            onFocus={() => void afterPaint().then(() => prepareSearch(all))}
            value={searchText}
            onChangeText={search => changeFilter(ownerId, current => ({ ...current, search }))}
            trailing={
              <IconButton
                testID="lookbook-search-close"
                label={t('lookbook.search.close')}
                icon={X}
                tone="muted"
                onPress={() => {
                  setSearchOpened(false);
                  changeFilter(ownerId, current => withoutPart(current, 'search'));
                }}
              />
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.xxs },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingLeft: space.xxs,
  },
  quiet: { alignItems: 'center', justifyContent: 'center' },
  filter: { gap: space.xs + space.xxs, paddingHorizontal: space.xxs },
  search: { paddingBottom: space.sm },
});

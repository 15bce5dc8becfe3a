import { activeParts, withoutPart } from '@lookbook/core/looks/filter';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { Field } from '#/components/design-system/Field';
import { Icon } from '#/components/design-system/Icon';
import { IconButton } from '#/components/design-system/IconButton';
import {
  changeFilter,
  clearFilter,
  type FilteredLooks,
  useSearchText,
} from '#/state/lookbook/filters';
import { space } from '#/theme';
import { TodayStrip } from './TodayStrip';

interface Props {
  shown: FilteredLooks;
  onOpenSheet: () => void;
}

/** What is logged today, search, and the chip that opens the other filters. */
export function Toolbar({ shown: { ownerId, filter, looks }, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const [searchOpened, setSearchOpened] = useState(false);
  const searchText = useSearchText(ownerId);
  const searching = searchOpened || searchText !== '';
  const summary = t('common.looks', { count: looks.length });

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <TodayStrip ownerId={ownerId} />
        {!searching && (
          <IconButton
            testID="lookbook-search-open"
            label={t('lookbook.search.open')}
            icon={Search}
            onPress={() => setSearchOpened(true)}
          />
        )}
        {activeParts(filter).length > 0 && (
          <Chip
            testID="filter-clear"
            label={t('lookbook.clear')}
            name={t('lookbook.clearFilters')}
            quiet
            onPress={() => {
              setSearchOpened(false);
              clearFilter(ownerId);
            }}
          />
        )}
        <Chip
          testID="filter-summary"
          label={summary}
          name={t('lookbook.filters.summary', { summary })}
          icon={SlidersHorizontal}
          onPress={onOpenSheet}
        />
      </View>
      {searching && (
        <Field
          testID="lookbook-search"
          label={t('lookbook.search.label')}
          hideLabel
          placeholder={t('lookbook.search.placeholder')}
          autoFocus={searchOpened}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={searchText}
          onChangeText={search => changeFilter(ownerId, current => ({ ...current, search }))}
          leading={<Icon glyph={Search} tone="muted" small />}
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space.xs, paddingHorizontal: space.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

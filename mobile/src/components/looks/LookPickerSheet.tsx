import { hasWords, searchWords } from '@lookbook/core/looks/search';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '#/components/design-system/EmptyState';
import { SearchField } from '#/components/design-system/SearchField';
import { Sheet } from '#/components/design-system/Sheet';
import type { OverlayState } from '#/components/design-system/useOverlay';
import type { LookView } from '#/state/lookbook/lookbook';
import { grid, space } from '#/theme';
import { t } from '#/translations';
import { ColumnGrid } from './LookGrid';

interface Choices {
  testID: string;
  looks: readonly LookView[];
  /** Lets several be chosen. */
  selectedIds?: ReadonlySet<string>;
  onPress: (look: LookView) => void;
}

interface Props extends Choices, OverlayState {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
}

export function LookPickerSheet({ looks, selectedIds, onPress, ...sheet }: Props) {
  return (
    <Sheet {...sheet} scroll={false}>
      <SearchableLooks {...{ testID: sheet.testID, looks, selectedIds, onPress }} />
    </Sheet>
  );
}

// Mounted each time the sheet opens, so the search starts empty.
function SearchableLooks({ testID, looks, ...tiles }: Choices) {
  const [search, setSearch] = useState('');
  const found = useMemo(() => {
    const words = searchWords(search);
    return looks.filter(look => hasWords(look, words));
  }, [looks, search]);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID={`${testID}-search`}
          label={t('history.picker.search')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <ColumnGrid
        {...tiles}
        testID={`${testID}-grid`}
        looks={found}
        empty={
          <EmptyState
            testID={`${testID}-empty`}
            title={t(looks.length ? 'history.picker.noMatch' : 'history.picker.noLooks')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: grid.margin, paddingBottom: space.sm },
});

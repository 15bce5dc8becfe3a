import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { lazyOverlay } from '../../components/lazy-component';
import { LookGrid, type LookGridProps } from '../../components/LookGrid';
import { useKeptScroll } from '../../components/useKeptScroll';
import { useOverlay } from '../../components/useOverlay';
import { useAppNavigation } from '../../navigation/types';
import { releaseHeld, useFilteredLooks } from '../../stores/filters';
import { useOwner, type LookView } from '../../stores/lookbook';
import { syncNow } from '../../stores/lookbook-actions';
import { space } from '../../theme';
import { ChipRows } from './ChipRows';
import { FirstSync } from './FirstSync';
import { NoMatch } from './NoMatch';
import { SheetFilters } from './SheetFilters';
import { Toolbar } from './Toolbar';

const FilterSheet = lazyOverlay(async () => (await import('./FilterSheet')).FilterSheet);

interface Props extends Partial<
  Pick<LookGridProps, 'onPress' | 'onLongPress' | 'onWear' | 'selectedIds'>
> {
  ownerId: string;
  /** Above the filters; it scrolls away with them. */
  header?: ReactNode;
  /** For a lookbook without any Look. */
  empty?: ReactElement;
}

/** One person's lookbook: search, filters and the grid. It only reads unless given `onWear`. */
export function LookBrowser({ ownerId, header, empty, ...tiles }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isOwn } = useOwner(ownerId);
  const shown = useFilteredLooks(ownerId);
  const sheet = useOverlay();
  const scroll = useKeptScroll<LookView>(`lookbook.${ownerId}`);
  const [refreshing, setRefreshing] = useState(false);

  const openLook = useCallback(
    ({ id: lookId }: LookView) =>
      navigation.navigate('LookDetail', { lookId, from: 'grid', ...(!isOwn && { ownerId }) }),
    [navigation, ownerId, isOwn],
  );
  const refresh = useCallback(() => {
    releaseHeld(ownerId);
    setRefreshing(true);
    void syncNow().finally(() => setRefreshing(false));
  }, [ownerId]);

  const nothingYet = empty ?? (
    <EmptyState
      testID="lookbook-empty"
      title={t('lookbook.empty.clientTitle')}
      message={t('lookbook.empty.clientMessage')}
    />
  );
  const withoutLooks = shown.status === 'loading' ? <FirstSync shape="tiles" /> : nothingYet;

  return (
    <>
      <LookGrid
        {...tiles}
        {...scroll}
        testID="lookbook-grid"
        looks={shown.looks}
        onPress={tiles.onPress ?? openLook}
        onRefresh={refresh}
        refreshing={refreshing}
        header={
          <View style={styles.header}>
            {header}
            {shown.total > 0 && (
              <>
                <Toolbar shown={shown} onOpenSheet={sheet.open} />
                <ChipRows shown={shown} withWeatherShortcut={isOwn} />
                <SheetFilters shown={shown} />
              </>
            )}
          </View>
        }
        empty={shown.total > 0 ? <NoMatch shown={shown} /> : withoutLooks}
      />
      <FilterSheet {...sheet.props} shown={shown} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
});

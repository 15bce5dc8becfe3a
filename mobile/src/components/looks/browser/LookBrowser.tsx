import { type ReactElement, useCallback, useState } from 'react';
import { MidScreen } from '#/components/design-system/EmptyState';
import { lazyOverlay } from '#/components/design-system/lazy-component';
import { useOverlay } from '#/components/design-system/useOverlay';
import { LookGrid, type LookGridProps } from '#/components/looks/LookGrid';
import { FirstSync } from '#/components/sync/FirstSync';
import { useAppNavigation } from '#/navigation/types';
import { releaseHeld, useFilteredLooks } from '#/state/lookbook/filters';
import { type LookView, useOwner } from '#/state/lookbook/lookbook';
import { syncNow } from '#/state/lookbook/lookbook-actions';
import { FilterBar } from './FilterBar';
import { NoMatch } from './NoMatch';

const FilterSheet = lazyOverlay(async () => (await import('./FilterSheet')).FilterSheet);

interface Props extends Partial<
  Pick<LookGridProps, 'onPress' | 'onLongPress' | 'onWear' | 'selectedIds'>
> {
  ownerId: string;
  /** For a lookbook without any Look. */
  empty?: ReactElement;
  /** Above the filters. */
  lead?: ReactElement;
}

/** One person's lookbook: search, filters and the grid. It only reads unless given `onWear`. */
export function LookBrowser({ ownerId, empty, lead, ...tiles }: Props) {
  const navigation = useAppNavigation();
  const { isOwn } = useOwner(ownerId);
  const shown = useFilteredLooks(ownerId);
  const sheet = useOverlay();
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

  const withoutTiles = () => {
    if (shown.status === 'loading') return <FirstSync shape="tiles" />;
    return shown.hasLooks ? <NoMatch shown={shown} /> : empty && <MidScreen>{empty}</MidScreen>;
  };

  return (
    <>
      <LookGrid
        {...tiles}
        testID="lookbook-grid"
        looks={shown.looks}
        onPress={tiles.onPress ?? openLook}
        onRefresh={refresh}
        refreshing={refreshing}
        header={
          shown.hasLooks ? (
            <>
              {lead}
              <FilterBar {...{ shown, isOwn }} onOpenSheet={sheet.open} />
            </>
          ) : undefined
        }
        empty={withoutTiles()}
      />
      <FilterSheet {...sheet.props} shown={shown} />
    </>
  );
}

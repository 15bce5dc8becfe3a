import { activeParts, withoutPart } from '@lookbook/core/looks/filter';
import { EmptyState } from '#/components/design-system/EmptyState';
import { partLabel } from '#/format/filters';
import { changeFilter, clearFilter, type FilteredLooks } from '#/state/lookbook/filters';
import { useLookbook } from '#/state/lookbook/lookbook';
import { t } from '#/translations';

/** The lookbook has Looks, but the grid shows none. It offers the shortest way back to some. */
export function NoMatch({ shown: { ownerId, filter, counts } }: { shown: FilteredLooks }) {
  const { looks } = useLookbook(ownerId);
  const showArchive = {
    testID: 'lookbook-show-archive',
    label: t('lookbook.empty.allArchivedAction'),
    onPress: () => changeFilter(ownerId, current => ({ ...current, archived: true })),
  };

  if (activeParts(filter).length === 0) {
    return (
      <EmptyState
        testID="lookbook-all-archived"
        title={t('lookbook.empty.allArchivedTitle')}
        action={showArchive}
      />
    );
  }

  const { bestToDrop, archivedCount } = counts();
  if (archivedCount > 0 && filter.search.trim()) {
    return (
      <EmptyState
        testID="no-match"
        title={t('lookbook.noMatch.title')}
        message={t('lookbook.noMatch.inArchive', { count: archivedCount })}
        action={showArchive}
      />
    );
  }

  const way = bestToDrop && {
    count: bestToDrop.count,
    part: partLabel(filter, bestToDrop.part, looks),
  };
  return (
    <EmptyState
      testID="no-match"
      title={t('lookbook.noMatch.title')}
      message={way ? t('lookbook.noMatch.message', way) : t('lookbook.noMatch.noSingleDrop')}
      action={
        way
          ? {
              testID: 'no-match-drop',
              label: t('lookbook.noMatch.drop', way),
              onPress: () => changeFilter(ownerId, now => withoutPart(now, bestToDrop.part)),
            }
          : {
              testID: 'no-match-clear',
              label: t('lookbook.clearFilters'),
              onPress: () => clearFilter(ownerId),
            }
      }
    />
  );
}

import type { CalendarDate } from '@lookbook/core/dates';
import { LIMITS } from '@lookbook/core/limits';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickNotice } from '#/components/capture/PickNotice';
import { usePhotoPicking } from '#/components/capture/usePhotoPicking';
import { Button } from '#/components/design-system/Button';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { EmptyState } from '#/components/design-system/EmptyState';
import { IconButton } from '#/components/design-system/IconButton';
import { List } from '#/components/design-system/List';
import { Screen } from '#/components/design-system/Screen';
import { SectionWord } from '#/components/design-system/Section';
import { useGridColumns } from '#/components/design-system/useGridColumns';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useSelection } from '#/components/design-system/useSelection';
import { GRID_INSET } from '#/components/looks/LookGrid';
import { formatNumber } from '#/format/numbers';
import { DiscardButton } from '#/screens/capture/components/DiscardButton';
import { SaveBar } from '#/screens/capture/components/form/SaveBar';
import { useDraftActions } from '#/screens/capture/hooks/useDraftActions';
import { useRecognition } from '#/screens/capture/hooks/useRecognition';
import { type DraftPhoto, draftPhoto, isUnusable } from '#/state/drafts/draft';
import { saveImport } from '#/state/drafts/imports';
import { lacksDay, type LookDraft } from '#/state/drafts/look-draft';
import { importObstacle } from '#/state/drafts/readiness';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { useTarget } from '#/state/drafts/useTarget';
import { grid, sizes, space } from '#/theme';
import { t } from '#/translations';
import { BatchCard } from './BatchCard';
import { ImportTile } from './ImportTile';
import { LeftOutPhotos } from './LeftOutPhotos';
import { PhotoSheet } from './PhotoSheet';
import { SelectionFooter } from './SelectionFooter';
import { WornDateSheet } from './WornDateSheet';

const keyOf = (photo: DraftPhoto) => photo.id;

/** A sheet about one photo. `openFor` keeps its identity, so that tiles need not redraw. */
function usePhotoOverlay(choose: (photoId: string) => void) {
  const { open, props } = useOverlay();
  const openFor = useCallback(
    ({ id }: DraftPhoto) => {
      choose(id);
      open();
    },
    [choose, open],
  );
  return { openFor, props };
}

export function ImportEditor({ draft }: { draft: LookDraft }) {
  const { photos, value: form } = draft;
  const store = useDraftStore();
  const target = useTarget(draft.ownerId);
  const { byStylist } = target;
  const { save, saving, discard } = useDraftActions(draft);
  const { pick, problem } = usePhotoPicking();
  const columns = useGridColumns();
  const selection = useSelection();
  useRecognition(draft);

  const [chosenId, setChosenId] = useState<string>();
  const chosen = photos.find(photo => photo.id === chosenId);
  const adjusting = usePhotoOverlay(setChosenId);
  const dating = usePhotoOverlay(setChosenId);
  const [lastDay, setLastDay] = useState<CalendarDate>();

  const undated = photos.filter(photo => lacksDay(form, photo));
  const [wantsUndated, setWantsUndated] = useState(false);
  const mayFilter = undated.length > 0 && undated.length < photos.length;
  const shown = mayFilter && wantsUndated ? undated : photos;

  const room = LIMITS.importPhotos - photos.length;
  const addPhotos = async () => {
    const added = (await pick('library', room)).map(draftPhoto);
    store.update(draft, old => ({ photos: [...old.photos, ...added] }));
  };
  const addButton = { testID: 'import-add', icon: ImagePlus, onPress: () => void addPhotos() };

  if (photos.length === 0) {
    return (
      <Screen testID="import" title={t('capture.import.title')} subtitle={target.caption}>
        <PickNotice problem={problem} />
        <LeftOutPhotos draft={draft} />
        <EmptyState
          testID="import-empty"
          title={t('capture.import.emptyTitle')}
          message={t('capture.import.emptyMessage', { most: LIMITS.importPhotos })}
          action={{ ...addButton, label: t('capture.import.choose') }}
        />
      </Screen>
    );
  }

  const selected = photos.filter(photo => selection.ids?.has(photo.id));
  const allSelected = shown.every(photo => selection.ids?.has(photo.id));
  const obstacle = importObstacle(draft, target);
  const lacking = obstacle?.photo;
  const footer = selection.ids ? (
    <SelectionFooter draft={draft} selected={selected} onDone={selection.stop} />
  ) : (
    <SaveBar
      testID="import"
      label={t('capture.import.save', { count: photos.filter(one => !isUnusable(one)).length })}
      obstacle={obstacle?.message}
      remedy={
        lacking && (
          <Button
            testID="import-show-lacking"
            label={t('capture.import.show')}
            variant="outline"
            compact
            onPress={() => adjusting.openFor(lacking)}
          />
        )
      }
      saving={saving}
      onSave={() => void save(() => saveImport(store, draft.id))}
    />
  );

  const selectButton = selection.ids
    ? {
        testID: 'import-select-all',
        label: t(allSelected ? 'capture.import.selectNone' : 'capture.import.selectAll'),
        onPress: () => selection.select(allSelected ? [] : shown),
      }
    : {
        testID: 'import-select',
        label: t('capture.import.select'),
        onPress: () => selection.select([]),
      };
  const header = (
    <View style={styles.block}>
      <BatchCard {...{ draft, byStylist }} action={<SectionWord {...selectButton} />} />
      {mayFilter && (
        <ChipGroup>
          <Chip
            testID="import-undated"
            label={t('capture.import.noDate')}
            detail={formatNumber(undated.length)}
            selected={wantsUndated}
            onPress={() => setWantsUndated(!wantsUndated)}
          />
        </ChipGroup>
      )}
      <PickNotice problem={problem} />
      <LeftOutPhotos draft={draft} />
    </View>
  );

  return (
    <Screen
      testID="import"
      title={t('capture.import.title')}
      subtitle={target.caption ?? t('capture.import.photos', { count: photos.length })}
      // A client's name needs the room more than the title needs the middle.
      endWidth={target.caption ? undefined : 2 * sizes.target + space.sm}
      right={
        <>
          {room > 0 && (
            <IconButton {...addButton} label={t('capture.import.addMore')} variant="raised" />
          )}
          <DiscardButton testID="import-discard" onDiscard={discard} />
        </>
      }
      scroll={false}
      footer={footer}
    >
      <List
        testID="import-grid"
        data={shown}
        numColumns={columns}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <ImportTile
            {...{ form, byStylist }}
            photo={item}
            position={photos.indexOf(item) + 1}
            total={photos.length}
            selected={selection.ids?.has(item.id)}
            onPress={selection.ids ? selection.toggle : adjusting.openFor}
            onLongPress={selection.toggle}
            onDate={dating.openFor}
          />
        )}
        ListHeaderComponent={header}
      />
      {chosen && (
        <>
          <PhotoSheet
            {...adjusting.props}
            {...{ draft, byStylist, lastDay }}
            photo={chosen}
            onChoose={setChosenId}
            onDated={setLastDay}
          />
          <WornDateSheet
            {...dating.props}
            {...{ draft, lastDay }}
            photo={chosen}
            onDated={setLastDay}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_INSET, paddingBottom: space.md },
  block: { gap: space.xs, paddingHorizontal: grid.gap / 2, paddingVertical: space.xs },
});

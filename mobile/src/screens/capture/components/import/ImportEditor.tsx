import { LIMITS } from '@lookbook/core/limits';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickNotice } from '#/components/capture/PickNotice';
import { usePhotoPicking } from '#/components/capture/usePhotoPicking';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { useGridColumns } from '#/components/design-system/useGridColumns';
import { useOverlay } from '#/components/design-system/useOverlay';
import { GRID_INSET } from '#/components/looks/LookGrid';
import { DiscardButton } from '#/screens/capture/components/DiscardButton';
import { SaveBar } from '#/screens/capture/components/form/SaveBar';
import { useDraftActions } from '#/screens/capture/hooks/useOpenDraft';
import { type DraftPhoto, draftPhoto, isUnusable } from '#/state/drafts/draft';
import { type LookDraft } from '#/state/drafts/look-draft';
import { importObstacle } from '#/state/drafts/readiness';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { useTarget } from '#/state/drafts/useTarget';
import { grid, space } from '#/theme';
import { BatchCard } from './BatchCard';
import { PreparingProgress, UnusablePhotos } from './ImportStatus';
import { ImportTile } from './ImportTile';
import { PhotoSheet } from './PhotoSheet';
import { WornDateSheet } from './WornDateSheet';

const keyOf = (look: DraftPhoto) => look.id;

export function ImportEditor({ draft }: { draft: LookDraft }) {
  const { t } = useTranslation();
  const store = useDraftStore();
  const target = useTarget(draft.ownerId);
  const { change, save, saving, discard } = useDraftActions(draft);
  const { pick, problem } = usePhotoPicking();
  const columns = useGridColumns();

  const [chosenId, setChosenId] = useState<string>();
  const { open: openAdjusting, ...adjusting } = useOverlay();
  const { open: openDating, ...dating } = useOverlay();
  const adjust = useCallback(
    (id: string) => {
      setChosenId(id);
      openAdjusting();
    },
    [openAdjusting],
  );
  const date = useCallback(
    (id: string) => {
      setChosenId(id);
      openDating();
    },
    [openDating],
  );
  const chosen = draft.photos.find(look => look.id === chosenId);

  const room = LIMITS.importPhotos - draft.photos.length;
  const addPhotos = async () => {
    const added = (await pick('library', room)).map(draftPhoto);
    store.update(draft, ({ photos }) => ({
      photos: [...photos, ...added].slice(0, LIMITS.importPhotos),
    }));
  };
  const addButton = { testID: 'import-add', icon: Images, onPress: () => void addPhotos() };

  if (draft.photos.length === 0) {
    return (
      <Screen testID="import" title={t('capture.import.title')} subtitle={target.caption}>
        <PickNotice problem={problem} />
        <EmptyState
          testID="import-empty"
          title={t('capture.import.emptyTitle')}
          message={t('capture.import.emptyMessage', { most: LIMITS.importPhotos })}
          action={{ ...addButton, label: t('capture.import.choose') }}
        />
      </Screen>
    );
  }

  const count = draft.photos.filter(look => !isUnusable(look)).length;
  const obstacle = importObstacle(draft, target);
  const lackingId = obstacle?.look?.id;
  return (
    <Screen
      testID="import"
      title={t('capture.import.title')}
      subtitle={target.caption ?? t('capture.import.photos', { count: draft.photos.length })}
      right={<DiscardButton testID="import-discard" onDiscard={discard} />}
      scroll={false}
      footer={
        <>
          <PreparingProgress looks={draft.photos} />
          <SaveBar
            testID="import"
            label={t('capture.import.save', { count })}
            obstacle={obstacle?.message}
            remedy={
              lackingId && (
                <Button
                  testID="import-show-lacking"
                  label={t('capture.import.show')}
                  variant="outline"
                  compact
                  onPress={() => adjust(lackingId)}
                />
              )
            }
            saving={saving}
            onSave={() => void save(t('capture.import.saved', { count }))}
          />
        </>
      }
    >
      <List
        testID="import-grid"
        data={draft.photos}
        numColumns={columns}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <ImportTile
            look={item}
            form={draft.value}
            position={index + 1}
            total={draft.photos.length}
            byStylist={target.byStylist}
            onAdjust={adjust}
            onDate={date}
          />
        )}
        ListHeaderComponent={
          <View style={styles.block}>
            <BatchCard draft={draft} onChange={change} />
            <UnusablePhotos looks={draft.photos} />
            <Text variant="caption" tone="muted" centered>
              {t(`capture.import.${target.byStylist ? 'stylistHint' : 'hint'}`)}
            </Text>
          </View>
        }
        ListFooterComponent={
          <View style={styles.block}>
            <PickNotice problem={problem} />
            {room > 0 && (
              <Button {...addButton} label={t('capture.import.addMore')} variant="text" />
            )}
          </View>
        }
      />
      {chosen && (
        <>
          <PhotoSheet
            {...adjusting.props}
            draft={draft}
            look={chosen}
            byStylist={target.byStylist}
            onChoose={setChosenId}
          />
          <WornDateSheet {...dating.props} draft={draft} look={chosen} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_INSET },
  block: { gap: space.md, paddingHorizontal: grid.gap / 2, paddingVertical: space.sm },
});

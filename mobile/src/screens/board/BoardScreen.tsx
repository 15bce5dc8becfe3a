import CropIcon from 'lucide-react-native/icons/crop';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnreachableError } from '#/api/errors';
import { useOnLeavingDraft } from '#/components/capture/useDraftScreen';
import { Button } from '#/components/design-system/Button';
import { Chip } from '#/components/design-system/Chip';
import { EmptyState } from '#/components/design-system/EmptyState';
import { IconButton } from '#/components/design-system/IconButton';
import { Notice } from '#/components/design-system/Notice';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { describeError } from '#/format/errors';
import type { ScreenProps } from '#/navigation/types';
import { finishBoard } from '#/state/boards/finish';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { useTarget } from '#/state/drafts/useTarget';
import { useOwner } from '#/state/lookbook/lookbook';
import { useIsOffline } from '#/state/lookbook/sync-status';
import { useUser } from '#/state/session/account';
import { useOnlineAction } from '#/state/session/queries';
import { showToast } from '#/state/session/toasts';
import { grid, sizes, space } from '#/theme';
import { t } from '#/translations';
import { Canvas } from './components/Canvas';
import { garmentName } from './components/garment-name';
import { PieceTray } from './components/PieceTray';
import { Tools } from './components/Tools';
import { useBoard } from './hooks/useBoard';

export function BoardScreen({ route: { params }, navigation }: ScreenProps<'Board'>) {
  const { ownerId, isOwn } = useOwner(params?.ownerId);
  const userId = useUser().id;
  const { lookbook, mayWrite, caption } = useTarget(ownerId);
  const store = useDraftStore();
  const board = useBoard(ownerId, params);
  const { id, tags, laid, garments } = board;
  const [selectedId, select] = useState<string>();
  const selected = laid.find(({ item }) => item.id === selectedId);
  const uncropped = garments.find(garment => garment.needsCrop);

  const drawing = useOnlineAction({
    mutationFn: () => finishBoard(store, { id, ownerId, userId, tags, laid }, navigation.isFocused),
    onSuccess(isTaken) {
      if (isTaken) navigation.replace('LookForm', { ownerId: params?.ownerId, draftId: id });
    },
  });
  function finish() {
    board.keep();
    drawing.mutate();
  }

  useOnLeavingDraft(isOfferedNext => {
    const left = store.find({ kind: 'board', id });
    if (left?.value.items.length === 0) store.discard(left);
    else if (left && !isOfferedNext) showToast(t('capture.draft.kept'));
  });

  const offline = useIsOffline();
  const problem =
    offline || drawing.error instanceof UnreachableError
      ? t('board.offline')
      : drawing.error && describeError(drawing.error);
  const frame = {
    testID: 'board',
    title: t(isOwn ? 'board.title' : 'board.title_their'),
    subtitle: caption,
  };
  if (lookbook.status === 'ended' || !mayWrite) {
    const reason = lookbook.status === 'ended' ? 'accessEnded' : 'notStyling';
    return (
      <Screen {...frame}>
        <EmptyState testID="board-closed" title={t(`board.${reason}`)} />
      </Screen>
    );
  }
  if (lookbook.status === 'loading' || !board.loaded) {
    return (
      <Screen {...frame}>
        <Skeleton />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      scroll={false}
      endWidth={sizes.rowPhoto}
      right={
        <Button
          testID="board-next"
          label={t('board.next')}
          compact
          busy={drawing.isPending}
          disabled={laid.length === 0 || laid.length < garments.length}
          onPress={finish}
        />
      }
    >
      <View style={[styles.stage, drawing.isPending && styles.still]}>
        <Canvas board={board} selectedId={selectedId} onSelect={select} />
        {garments.some(({ item }) => item.moved) && (
          <IconButton
            testID="board-tidy"
            label={t('board.tidy')}
            icon={WandSparkles}
            variant="raised"
            onPress={board.tidy}
            style={styles.tidy}
          />
        )}
        {uncropped && !selected && (
          <View style={styles.hint}>
            <Chip
              testID="board-needs-crop"
              label={t('board.needsCrop', { name: garmentName(uncropped) })}
              icon={CropIcon}
              onPress={() => board.mark(uncropped.item.id)}
            />
          </View>
        )}
      </View>
      <View style={[styles.tray, drawing.isPending && styles.still]}>
        <View style={!!problem && styles.problem}>
          <Notice testID="board-problem" message={problem} danger={drawing.isError} />
        </View>
        {selected && <Tools board={board} garment={selected} onDone={() => select(undefined)} />}
        <PieceTray board={board} hidden={!!selected} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 11, marginHorizontal: grid.margin, marginBottom: space.xs },
  tray: { flex: 9 },
  still: { pointerEvents: 'none' },
  tidy: { position: 'absolute', right: 0, bottom: 0 },
  hint: { position: 'absolute', top: 0, alignSelf: 'center', maxWidth: '100%' },
  problem: { paddingHorizontal: grid.margin, paddingTop: space.xs },
});

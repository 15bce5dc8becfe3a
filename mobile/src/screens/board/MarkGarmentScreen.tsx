import { useEffect, useState } from 'react';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import { newId } from '#/device/system/ids';
import type { ScreenProps } from '#/navigation/types';
import type { BoardItem, Cut } from '#/state/boards/board-draft';
import { useGarments } from '#/state/boards/garments';
import { rememberCut } from '#/state/boards/remembered-cuts';
import { useDraft } from '#/state/drafts/useDrafts';
import { useLookbook } from '#/state/lookbook/lookbook';
import { t } from '#/translations';
import { Marking } from './components/Marking';
import { PhotoChoice } from './components/PhotoChoice';

const NO_ITEMS: BoardItem[] = [];

export function MarkGarmentScreen({ route, navigation }: ScreenProps<'MarkGarment'>) {
  const { ownerId, status } = useLookbook(route.params?.ownerId);
  const { value, keep, loaded } = useDraft('board', { id: route.params?.draftId, ownerId });
  const [id] = useState(() => route.params?.itemId ?? newId());
  const garments = useGarments(ownerId, value?.items ?? NO_ITEMS);
  const garment = garments.find(({ item }) => item.id === route.params?.itemId);
  /** Null while another is being chosen. */
  const [chosenKey, choose] = useState<string | null>();
  const imageKey = chosenKey === undefined ? garment?.imageKey : chosenKey;

  // A browser's history can lead back here after the board is finished.
  const isGone = status === 'ended' || (loaded && !value);
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [navigation, isGone]);

  const frame = { testID: 'mark', title: t('board.mark.choose') };
  if (!value || status !== 'ready') {
    return (
      <Screen {...frame}>
        <Skeleton />
      </Screen>
    );
  }
  if (!imageKey) {
    return (
      <Screen {...frame} scroll={false}>
        <PhotoChoice ownerId={ownerId} onChoose={choose} />
      </Screen>
    );
  }

  const done = (cut: Cut) => {
    if (!navigation.isFocused()) return;
    const items = value.items.some(item => item.id === id) ? value.items : [...value.items, { id }];
    keep({ ...value, items: items.map(item => (item.id === id ? { ...item, cut } : item)) });
    if (garment?.piece) void rememberCut(ownerId, garment.piece.key, cut);
    const { ownerId: owner, draftId } = route.params ?? {};
    navigation.popTo('Board', { ownerId: owner, draftId });
  };
  return (
    <Marking {...{ ownerId, imageKey, garment }} onOtherPhoto={() => choose(null)} onDone={done} />
  );
}

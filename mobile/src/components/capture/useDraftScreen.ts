import { useEffect, useEffectEvent, useState } from 'react';
import { afterPaint } from '#/device/system/after-paint';
import { newId } from '#/device/system/ids';
import { useAppNavigation } from '#/navigation/types';

/** With the id in the browser's address, a reload finds the same draft. */
export function useDraftId(givenId: string | undefined): string {
  const navigation = useAppNavigation();
  const [id] = useState(() => givenId ?? newId());
  useEffect(() => {
    let isWanted = !givenId;
    // It renders the whole screen again, so the first frame goes first.
    void afterPaint().then(() => isWanted && navigation.setParams({ draftId: id }));
    return () => void (isWanted = false);
  }, [navigation, givenId, id]);
  return id;
}

/** `isOfferedNext`: it goes back to the lookbook, which offers a draft just where a toast would lie. */
export function useOnLeavingDraft(onLeave: (isOfferedNext: boolean) => void): void {
  const navigation = useAppNavigation();
  const leave = useEffectEvent(() =>
    onLeave(navigation.getState().routes.at(-2)?.name === 'Lookbook'),
  );
  useEffect(() => navigation.addListener('beforeRemove', () => leave()), [navigation]);
}

import {
  CommonActions,
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId } from 'react';
import { keepForReload, takeKept } from '#/device/system/reload';

type Navigator = NavigationContainerRef<ParamListBase>;

const openLayers = new Map<string, () => void>();
const followed = new WeakSet<Navigator>();

// A reload closes every layer, but the browser still holds their entries.
const currentEntry = () => (window.history.state as { id?: string } | null)?.id;
const leftOpen = takeKept<{ entry: string; count: number }>('layers');
if (leftOpen?.count && leftOpen.entry === currentEntry()) window.history.go(-leftOpen.count);
keepForReload('layers', () => ({ entry: currentEntry(), count: openLayers.size }));

/**
 * React Navigation adds a browser entry when its state's `history` grows longer, and takes one off
 * when it shrinks. Going through it keeps a layer's entry in step with a change of screen.
 */
function recordLayers(navigator: Navigator) {
  if (!navigator.isReady()) return;
  const ids = [...openLayers.keys()];
  navigator.dispatch(state => {
    // Upper layers count twice: between histories one apart, Back would close the screen instead.
    const history = ids.length ? [...state.routes, ...ids, ...ids.slice(1)] : undefined;
    return CommonActions.reset({ ...state, history });
  });
}

function followBrowser(navigator: Navigator) {
  const history = navigator.getRootState()?.history ?? [];
  for (const [id, dismiss] of openLayers) if (!history.includes(id)) dismiss();
  // Forward leads to the entry of a layer that has closed since.
  const isClosed = (entry: unknown) => typeof entry === 'string' && !openLayers.has(entry);
  if (history.some(isClosed)) recordLayers(navigator);
}

/** While `dismiss` is given, the browser's Back calls it and stays on the screen. */
export function useDismissOnBack(dismiss: (() => void) | undefined) {
  const navigator = use(NavigationContainerRefContext);
  const id = useId();
  const isOpen = !!dismiss;
  const onBack = useEffectEvent(() => dismiss?.());

  useEffect(() => {
    if (!isOpen || !navigator) return;
    if (!followed.has(navigator)) navigator.addListener('state', () => followBrowser(navigator));
    followed.add(navigator);
    openLayers.set(id, () => onBack());
    recordLayers(navigator);
    return () => {
      openLayers.delete(id);
      recordLayers(navigator);
    };
  }, [isOpen, navigator, id]);
}

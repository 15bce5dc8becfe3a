import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For whatever lies over a screen: while `dismiss` is given, Android's Back only calls it. */
export function useDismissOnBack(dismiss: (() => void) | undefined) {
  useEffect(() => {
    if (!dismiss || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, [dismiss]);
}

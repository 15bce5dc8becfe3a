import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `dismiss` is given, Android's Back button calls it and goes no further. */
export function useAndroidBack(dismiss: (() => void) | undefined) {
  useEffect(() => {
    if (!dismiss || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, [dismiss]);
}

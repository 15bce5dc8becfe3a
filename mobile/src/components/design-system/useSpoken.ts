import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone say a message as it appears. `aria-live` on a `Text` works only in a browser. */
export function useSpoken(message: string | null | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

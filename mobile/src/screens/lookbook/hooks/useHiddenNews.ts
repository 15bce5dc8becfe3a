import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { clearFilter, hiddenArrivals } from '#/state/lookbook/filters';
import type { LookbookView } from '#/state/lookbook/lookbook';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';

/** Says so when the filter hides a Look that is new since the screen was last in view. */
export function useHiddenNews(lookbook: LookbookView) {
  const seen = useRef(lookbook);
  useFocusEffect(
    useCallback(() => {
      const count = seen.current.status === 'ready' ? hiddenArrivals(seen.current, lookbook) : 0;
      seen.current = lookbook;
      if (count === 0) return;
      showToast(t('lookbook.hiddenNew', { count }), {
        testID: 'toast-clear-filter',
        label: t('lookbook.showAll'),
        onPress: () => clearFilter(lookbook.ownerId),
      });
    }, [lookbook]),
  );
}

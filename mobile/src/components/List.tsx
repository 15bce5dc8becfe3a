import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { motion } from '../theme';
import { Cell } from './ListCells';

const STAY_AT_OFFSET = { disabled: true };
const STICKY_HEADERS = { useNativeDriver: motion.useNativeDriver };

/** Every long list. Rows that arrive above push the others down, unless the caller says otherwise. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      stickyHeaderConfig={STICKY_HEADERS}
      {...props}
    />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useState } from 'react';
import { Cell } from './ListCell';

const STAY_AT_OFFSET = { disabled: true };
/** Left alone, the list draws and measures its first screenful two rows at a time. */
const IN_ONE_PASS = { initialDrawBatchSize: 16 };

const DRAW_AHEAD = 250;
/** At 0 the list still draws as far ahead as its header is tall. It never draws less than it shows. */
const IN_VIEW_ONLY = -1000;
/** Time for the first screenful to be painted with its photos. */
const OPENING_MS = 800;

interface Props<Item> extends Omit<FlashListProps<Item>, 'drawDistance'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A long list of rows of any height. By default, rows that arrive above push the others down. */
export function List<Item>(props: Props<Item>) {
  const [isOpening, setOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      overrideProps={IN_ONE_PASS}
      // Lets the browser hand it the focus of a row that was reused.
      tabIndex={-1}
      {...props}
      drawDistance={isOpening ? IN_VIEW_ONLY : DRAW_AHEAD}
    />
  );
}

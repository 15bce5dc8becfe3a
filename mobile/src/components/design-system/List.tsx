import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useImperativeHandle, useRef } from 'react';
import { Cell } from './ListCell';
import { useBackToTop } from './main-screen';

const STAY_AT_OFFSET = { disabled: true };
/** Left alone, the list draws and measures its first screenful two rows at a time. */
const IN_ONE_PASS = { initialDrawBatchSize: 16 };

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item> | null>;
}

/** A long list of rows of any height. By default, rows that arrive above push the others down. */
export function List<Item>({ ref, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<typeof list.current, typeof list.current>(ref, () => list.current);
  useBackToTop(animated => list.current?.scrollToOffset({ offset: 0, animated }));
  return (
    <FlashList
      ref={list}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      overrideProps={IN_ONE_PASS}
      // Lets the browser hand it the focus of a row that was reused.
      tabIndex={-1}
      {...props}
    />
  );
}

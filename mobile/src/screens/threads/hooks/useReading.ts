import type { Message, Thread } from '@lookbook/core/records/thread';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { logAs } from '#/device/system/log';
import { useUser } from '#/state/session/account';
import { sessionIfAny } from '#/state/session/session';
import { readingOf } from '#/state/threads/reading';
import { sizes } from '#/theme';

/** The list has come to rest by then, also after scrolling to a message that has just arrived. */
const REST_MS = 300;

function isInView<Row>(list: FlashListRef<Row> | null, index: number): boolean {
  const row = list?.getLayout(index);
  if (!list || !row) return false;
  const top = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const bottom = top + list.getWindowSize().height;
  const shown = Math.min(bottom, row.y + row.height) - Math.max(top, row.y);
  return shown >= Math.min(row.height / 2, sizes.target);
}

/** Marks as read what rests on screen, and gives the places of the replies that have not. */
export function useReading<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  thread: Thread | undefined,
  messages: readonly Message[],
) {
  const userId = useUser().id;
  const isFocused = useIsFocused();
  const [unseen, setUnseen] = useState<readonly number[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const checkSoon = useCallback(() => {
    clearTimeout(timer.current);
    if (!thread?.unread) return setUnseen(before => (before.length > 0 ? [] : before));
    timer.current = setTimeout(() => {
      if (!isFocused || AppState.currentState === 'background') return;
      const read = readingOf(messages, userId, thread.readUpTo, at => isInView(list.current, at));
      setUnseen(read.unseen);
      if (!read.upTo) return;
      sessionIfAny()
        ?.replica.editor.markRead(thread.clientId, thread.id, read.upTo)
        .catch(logAs('threads.markRead'));
    }, REST_MS);
  }, [list, thread, messages, userId, isFocused]);

  useEffect(() => {
    checkSoon();
    const subscription = AppState.addEventListener('change', checkSoon);
    return () => {
      subscription.remove();
      clearTimeout(timer.current);
    };
  }, [checkSoon]);

  return { unseen, checkSoon };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { onQueued } from '../../stores/outbox';

const NEAR_BOTTOM = 80;

/** Keeps the newest message in view as rows arrive and the keyboard opens, unless the user has scrolled back. */
export function useFollowBottom<Row>(list: RefObject<FlashListRef<Row> | null>) {
  const following = useRef(true);
  const last = useRef({ offset: 0, room: 0 });
  const [isAway, setAway] = useState(false);

  const keepUp = useCallback(() => {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  const goToBottom = useCallback(() => {
    following.current = true;
    setAway(false);
    keepUp();
  }, [keepUp]);

  useEffect(() => onQueued(goToBottom), [goToBottom]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const room = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    // Rows that shrink pull the offset up too, but no further than they shrank.
    const wentBack = offset - last.current.offset < Math.min(0, room - last.current.room);
    last.current = { offset, room };
    if (room - offset < NEAR_BOTTOM) following.current = true;
    else if (wentBack) following.current = false;
    setAway(!following.current);
  }

  return { isAway, goToBottom, keepUp, onScroll };
}

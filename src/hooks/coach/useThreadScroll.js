// Keeps the thread at its end while a reply grows, and loads earlier messages near its start.
import { useEffect, useRef, useState } from 'react';

const NEAR_END = 40;
const NEAR_START = 400;

// The list's own scrollToEnd measures its last row later, and throws if that row has gone by then.
const scrollToEnd = (list) => list?.getNativeScrollRef()?.scrollToEnd({ animated: false });

/** Gives the list's props. Scrolling up lets go of the end, and a change of `trigger` returns to it. */
export function useThreadScroll({ hasNextPage, isFetching, isError, fetchNextPage }, trigger) {
  const ref = useRef(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);
  const [isNearStart, setIsNearStart] = useState(false);
  const wantsEarlier = isNearStart && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    isFollowing.current = true;
    scrollToEnd(ref.current);
  }, [trigger]);

  // The list's onStartReached fires only once, and is lost if the thread is being refreshed then.
  useEffect(() => {
    if (wantsEarlier) fetchNextPage();
  }, [wantsEarlier, fetchNextPage]);

  return {
    ref,
    onContentSizeChange: () => isFollowing.current && scrollToEnd(ref.current),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (contentOffset.y < lastOffset.current) isFollowing.current = toEnd < NEAR_END;
      lastOffset.current = contentOffset.y;
      setIsNearStart(contentOffset.y < NEAR_START);
    },
  };
}

// Keeps a list at its end while its last row grows, as a reply does when its proposal loads.
import { useEffect, useRef } from 'react';

const NEAR_END = 40;

/** Gives the list's props. Scrolling up lets go of the end, and a change of `trigger` returns to it. */
export function useFollowEnd(trigger) {
  const ref = useRef(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  useEffect(() => {
    isFollowing.current = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [trigger]);

  return {
    ref,
    onContentSizeChange: () => isFollowing.current && ref.current?.scrollToEnd({ animated: false }),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (contentOffset.y < lastOffset.current) isFollowing.current = toEnd < NEAR_END;
      lastOffset.current = contentOffset.y;
    },
  };
}

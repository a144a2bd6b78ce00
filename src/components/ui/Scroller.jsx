// The scroll view of screens and sheets. It moves to a failure that appears out of sight.
import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACE } from '../../constants/layout';

const BringIntoViewContext = createContext(null);

const edgesOf = (view) =>
  new Promise((resolve) => {
    view.measureInWindow((x, top, width, height) => resolve({ top, bottom: top + height }));
  });

/** How far to scroll for the highest of `views` to show. If it can't all fit, its top does. */
async function distanceTo(views, scrollView, coveredBelow) {
  const [frame, ...parts] = await Promise.all([scrollView, ...views].map(edgesOf));
  const [highest] = parts.sort((a, b) => a.top - b.top);
  const toTop = highest.top - frame.top - SPACE.md;
  const toBottom = highest.bottom - frame.bottom + coveredBelow + SPACE.md;
  return Math.min(toTop, Math.max(toBottom, 0));
}

/** A ref for the view that shows `failure`, which is scrolled to whenever that is a new one. */
export function useBringIntoView(failure) {
  const ref = useRef(null);
  const bringIntoView = use(BringIntoViewContext);
  useEffect(() => {
    if (failure) bringIntoView?.(ref);
  }, [failure, bringIntoView]);
  return ref;
}

/** `coveredBelow` is how much of its foot lies under the tab bar or the home bar. */
export default function Scroller({ coveredBelow = 0, children, ...props }) {
  const scroller = useRef(null);
  const offset = useRef(0);
  const waiting = useRef([]);
  const animated = !useReducedMotion();

  // Several fields fail at once, so they are gathered until the next frame.
  const bringIntoView = useCallback(
    (ref) => {
      waiting.current.push(ref);
      requestAnimationFrame(async () => {
        const views = waiting.current.splice(0).flatMap(({ current }) => current ?? []);
        if (views.length === 0) return;
        const distance = await distanceTo(views, scroller.current, coveredBelow);
        if (distance !== 0) scroller.current?.scrollTo({ y: offset.current + distance, animated });
      });
    },
    [animated, coveredBelow],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...props}
    >
      <BringIntoViewContext value={bringIntoView}>{children}</BringIntoViewContext>
    </ScrollView>
  );
}

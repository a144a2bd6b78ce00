// The width that a view was laid out at: `const [width, onLayout] = useWidth()`.
import { useCallback, useState } from 'react';

export function useWidth() {
  const [width, setWidth] = useState(0);
  // A hidden screen measures 0, and keeps its drawing for when it is shown again.
  const onLayout = useCallback(
    ({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last),
    [],
  );
  return [width, onLayout];
}

// Whether the whole live screen fits on this phone at its full size.
import { useWindowDimensions } from 'react-native';

const LEAST = { width: 360, height: 760 };

export function useIsRoomy() {
  const { width, height, fontScale } = useWindowDimensions();
  return width >= LEAST.width && height / fontScale >= LEAST.height;
}

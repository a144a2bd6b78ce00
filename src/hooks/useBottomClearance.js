// The padding that keeps the end of a screen clear of the tab bar and the phone's home bar.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, TAB_BAR_HEIGHT } from '../constants/layout';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

export const useHomeBarGap = () => Math.max(useSafeAreaInsets().bottom, SPACE.md);

export function useBottomClearance() {
  const tabBar = use(BottomTabBarHeightContext) === undefined ? 0 : TAB_BAR_HEIGHT;
  const bars = useHomeBarGap() + tabBar;
  const paddingBottom = SPACE.md + (useIsKeyboardOpen() ? 0 : bars);
  return useMemo(() => ({ paddingBottom }), [paddingBottom]);
}

// The typefaces and the icons' font. They start loading on import, while the rest of the app is read.
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';

import { FONT_FILES } from '../src/constants/typography';

const FONTS = { ...FONT_FILES, ...Ionicons.font };

// `useFonts` reports a failure.
loadAsync(FONTS).catch(() => {});

/** True also when they failed: the phone's own fonts are better than no app. */
export function useFontsSettled() {
  const [areLoaded, error] = useFonts(FONTS);
  return areLoaded || error !== null;
}

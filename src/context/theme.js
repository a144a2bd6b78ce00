// The current theme, and styles that follow it.
import { createContext, use } from 'react';

import { THEME_COLOURS } from '../constants/themes';

export const ThemeContext = createContext(THEME_COLOURS.dark);

export const useTheme = () => use(ThemeContext);

/** Makes a `useStyles()` hook that builds its style sheet once for each theme. */
export function themedStyles(create) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, create(theme));
    return sheets.get(theme);
  };
}

// Applies the chosen theme to the screens, the status bar and the window behind them.
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLOURS } from '../constants/themes';
import { usePreferences } from '../stores/preferences';
import { ThemeContext } from './theme';

export default function ThemeProvider({ children }) {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEME_COLOURS[chosen === 'system' ? system : chosen];

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.ground);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

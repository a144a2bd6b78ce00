// The providers that every screen sits in.
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_FILES } from '../src/constants/typography';
import { ServicesContext } from '../src/context/services';
import ThemeProvider from '../src/context/ThemeProvider';
import Navigation from './Navigation';

export default function App({ services }) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.cache.queryClient}>
          <SafeAreaProvider>
            <ThemeProvider>{(hasFonts || fontError) && <Navigation />}</ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

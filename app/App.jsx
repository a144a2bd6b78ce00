// The providers that every screen sits in.
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_FILES } from '../src/constants/typography';
import { ServicesContext } from '../src/context/services';
import ThemeProvider from '../src/context/ThemeProvider';
import Navigation from './Navigation';

export default function App({ services }) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { queryClient, persistOptions } = services.cache;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SafeAreaProvider>
            <ThemeProvider>{(hasFonts || fontError) && <Navigation />}</ThemeProvider>
          </SafeAreaProvider>
        </PersistQueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

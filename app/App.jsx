// The providers that every screen sits in.
import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../src/context/services';
import ThemeProvider from '../src/context/ThemeProvider';
import { useFontsSettled } from './fonts';
import Navigation from './Navigation';

export default function App({ services }) {
  const canWrite = useFontsSettled();

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.cache.queryClient}>
          <SafeAreaProvider>
            <ThemeProvider>{canWrite && <Navigation />}</ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

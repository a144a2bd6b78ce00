// Starts the app on the adapters that an entry hands in.
import './fonts';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createServices } from '../src/lib/createServices';
import App from './App';

export default function startApp(adapters) {
  SplashScreen.preventAutoHideAsync();
  // Built outside React, because background tasks run them with no screen.
  const services = createServices(adapters);
  registerRootComponent(() => <App services={services} />);
  return services;
}

// Chooses between sign-in, onboarding and the app itself, and links each screen to its address.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useServices } from '../src/context/services';
import { useTheme } from '../src/context/theme';
import { useAccountStage } from '../src/hooks/account/useAccountStage';
import { useAccountSync } from '../src/hooks/account/useAccountSync';
import AccountLoadingScreen from './auth/AccountLoadingScreen';
import { SCREENS, TABS } from './screens';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const SCREENS_BY_STAGE = {
  signedOut: [{ name: 'SignIn', getComponent: () => require('./auth/SignInScreen').default }],
  confirming: [
    { name: 'ConfirmAddress', getComponent: () => require('./auth/ConfirmAddressScreen').default },
  ],
  onboarding: [
    { name: 'Onboarding', getComponent: () => require('./onboarding/OnboardingScreen').default },
  ],
  ready: [{ name: 'Tabs', getComponent: () => Tabs }, ...SCREENS],
};

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const LINKING = {
  prefixes: ['passada://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      ConfirmAddress: 'confirm',
      Onboarding: 'welcome',
      Tabs: { screens: pathsOf(TABS) },
      ...pathsOf(SCREENS),
    },
  },
};
const SCREEN_OPTIONS = { headerShown: false, title: 'Passada' };

export default function Navigation() {
  const { navigation } = useServices();
  const { isDark } = useTheme();
  const stage = useAccountStage();
  useAccountSync();

  useEffect(() => {
    if (stage !== 'starting') SplashScreen.hide();
  }, [stage]);

  if (stage === 'starting') return null;
  if (stage === 'loading') return <AccountLoadingScreen />;

  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      theme={isDark ? DarkTheme : DefaultTheme}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {SCREENS_BY_STAGE[stage].map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

// Taps open their screen on a real navigator, and permission is asked for at the right moment.
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';

import { ServicesContext } from '../../../src/context/services';
import { useReminders } from '../../../src/hooks/reminders/useReminders';
import { createCache } from '../../../src/lib/cache';
import { createReminders } from '../../../src/lib/reminders/createReminders';
import { useNotificationPermission } from '../../../src/stores/reminders';
import { useSession } from '../../../src/stores/session';
import { createRecordingNotifier } from '../doubles/recordingNotifier';
import { FACTS, MONDAY, planOf, TUESDAY } from './plans';

const Stack = createNativeStackNavigator();
const Session = () => null;

function Tabs() {
  useReminders();
  return null;
}

function launch(notifier, plan) {
  useSession.setState({ token: 'token' });
  const replies = { '/v1/plan': plan, '/v1/health': FACTS.health, '/v1/me': FACTS };
  const services = {
    notifier,
    api: { get: async (path) => replies[path] },
    cache: createCache(),
    clock: { now: () => new Date(`${MONDAY}T12:00:00`) },
    navigation: createNavigationContainerRef(),
    session: { onEnd: () => {} },
  };
  render(
    <ServicesContext value={{ ...services, reminders: createReminders(services) }}>
      <QueryClientProvider client={services.cache.queryClient}>
        <NavigationContainer ref={services.navigation}>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Session" component={Session} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { ...services, replies };
}

test('a tap opens its screen from a cold start, and later ones go back to the tabs', async () => {
  const notifier = createRecordingNotifier();
  const params = { date: TUESDAY, index: 0 };
  notifier.launchedBy = { opens: { screen: 'Session', params } };
  const { navigation } = launch(notifier, FACTS.plan);
  await waitFor(() => expect(notifier.pending.size).toBe(3));
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Session', params });

  act(() => notifier.tap([...notifier.pending.values()].at(-1)));
  expect(navigation.getRootState().routes).toMatchObject([{ params: { screen: 'Week' } }]);
});

test('permission is asked for when the first week exists, and not before', async () => {
  const notifier = createRecordingNotifier('askable');
  const { cache, replies } = launch(notifier, planOf(null));
  await waitFor(() => expect(useNotificationPermission.getState().permission).toBe('askable'));
  expect(notifier.requestPermission).not.toHaveBeenCalled();

  replies['/v1/plan'] = FACTS.plan;
  await act(cache.refresh);
  await waitFor(() => expect(notifier.pending.size).toBe(3));
  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

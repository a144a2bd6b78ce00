// The health store's card, from a phone without the store to a disconnected one.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openHealthConnectSettings } from 'react-native-health-connect';

import HealthStoreCard from '../../../src/components/healthSync/HealthStoreCard';
import { ServicesContext } from '../../../src/context/services';
import ThemeProvider from '../../../src/context/ThemeProvider';
import { createCache } from '../../../src/lib/cache';
import { healthStore } from '../../../src/services/healthStore';
import { phone } from '../doubles/healthConnect';
import { at, connect, healthSync, resetRig, rig } from './syncRig';

jest.mock('react-native-health-connect', () => require('../doubles/healthConnect').library);

beforeEach(() => phone.reset() && resetRig());

const showCard = () =>
  render(
    <ServicesContext value={{ clock: rig.clock, healthStore, healthSync }}>
      <QueryClientProvider client={createCache().queryClient}>
        <ThemeProvider>
          <HealthStoreCard />
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>,
  );

const tap = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a missing store can be fetched, and can’t be connected', async () => {
  phone.sdkStatus = 2;
  showCard();
  expect(await screen.findByText('Get Health Connect')).toBeOnTheScreen();
  expect(screen.queryByText('Connect and import')).toBeNull();
});

test('a refusal leads to the store’s settings, and an empty store says what to check', async () => {
  phone.allows = () => false;
  showCard();
  await tap('Connect and import');
  await tap('Open Health Connect');
  phone.allows = () => true;
  await tap('Allow access');
  expect(await screen.findByText(/Nothing has arrived yet/)).toBeOnTheScreen();
  expect(openHealthConnectSettings).toHaveBeenCalled();
});

test('a connected store shows its last sync and skipped records, until disconnected', async () => {
  phone.write('Weight', { time: at('06:00'), weight: { inKilograms: 0 } });
  rig.api.post.mockResolvedValue({ workouts: 0, readings: 0, skipped: [{ code: 'invalid' }] });
  showCard();
  await tap('Connect and import');
  expect(await screen.findByText('Last sync today at 20:00')).toBeOnTheScreen();
  expect(screen.getByText('1 record was skipped')).toBeOnTheScreen();

  await tap('Disconnect');
  await tap('Disconnect');
  expect(await screen.findByText('Connect and import')).toBeOnTheScreen();
});

test('each type that has stopped is named with its cause, until it is dismissed', async () => {
  const morningOf = (date) => ({ startTime: at('01:00', date), endTime: at('07:00', date) });
  phone.write('SleepSession', { ...morningOf('2027-01-01'), stages: [] });
  phone.write('Steps', { ...morningOf('2027-01-07'), count: 900 });
  await connect();
  phone.granted.delete('Steps');
  phone.failing = ['ExerciseSession', 'Weight'];
  await healthSync.sync();

  showCard();
  expect(await screen.findByText('Couldn’t be read: Workouts, Weight')).toBeOnTheScreen();
  expect(screen.getByText('No longer allowed: Steps')).toBeOnTheScreen();
  expect(screen.getByText('Stopped arriving: Sleep')).toBeOnTheScreen();

  await tap('Close the list of data that stopped arriving');
  await act(healthSync.sync);
  expect(screen.queryByText(/Stopped arriving/)).toBeNull();
});

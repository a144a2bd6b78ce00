import { strengthSession } from '@passada/domain/strength/session';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import Guide from '../../app/strength/components/Guide';
import { ServicesContext } from '../../src/context/services';

const Stack = createNativeStackNavigator();
const { steps, durationMin } = strengthSession({ sport: 'run', weeksDone: 0, slot: 0 });

jest.useFakeTimers();

test('the guide speaks until it is muted, and finishes once', async () => {
  let now = new Date('2027-01-04T12:00:00Z');
  const spoken = [];
  const services = {
    clock: { now: () => now },
    speaker: { say: (text) => spoken.push(text), stop: () => {} },
  };
  const onFinish = jest.fn();
  const wait = (seconds) =>
    act(async () => {
      now = new Date(now.getTime() + seconds * 1000);
      jest.advanceTimersByTime(250);
    });

  render(
    <ServicesContext value={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Strength">
            {() => <Guide run={{ steps, countsFor: null, place: null }} onFinish={onFinish} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await wait(160);
  expect(screen.getByText('0:20')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Turn voice cues off'));
  await wait(30);
  expect(spoken).toEqual(['Warm up: march on the spot.', '10 reps. Go.']);

  await wait(3600);
  await wait(1);
  expect(onFinish.mock.calls).toEqual([
    [{ startAt: '2027-01-04T12:00:00.000Z', durationS: durationMin * 60, countsFor: null }],
  ]);
});

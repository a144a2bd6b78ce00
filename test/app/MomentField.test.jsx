import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import MomentField from '../../src/components/form/MomentField';
import { ServicesContext } from '../../src/context/services';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const services = { clock: { now: () => new Date(2027, 0, 4, 9) } };
const picker = () =>
  Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock.lastCall[0];

function openField(props) {
  const onChange = jest.fn();
  render(
    <ServicesContext value={services}>
      <MomentField label="When" value={null} onChange={onChange} {...props} />
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'When: Choose' }));
  return onChange;
}

test.each([
  ['date', '1990-06-15'],
  ['time', '23:45'],
])('a picked %s is read in local time', async (mode, expected) => {
  const onChange = openField({ mode });
  await act(async () => picker().onValueChange({ nativeEvent: {} }, new Date(1990, 5, 15, 23, 45)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('closing the picker changes nothing', async () => {
  const onChange = openField();
  await act(async () =>
    Platform.OS === 'ios'
      ? fireEvent.press(screen.getByRole('button', { name: 'Close' }))
      : picker().onDismiss(),
  );
  expect(onChange).not.toHaveBeenCalled();
});

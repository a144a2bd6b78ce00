import { formatFor } from '@passada/domain/format';

const metric = formatFor({ language: 'en', units: 'metric' });
const imperial = formatFor({ language: 'en', units: 'imperial' });
const brazilian = formatFor({ language: 'pt', units: 'metric' });

test.each([
  ['distance', 7210, '7.21 km', '4.48 mi', '7,21 km'],
  ['pace', 1000 / 335, '5:35 /km', '8:59 /mi', '5:35 /km'],
  ['speed', 7.5, '27.0 km/h', '16.8 mph', '27,0 km/h'],
  ['elevation', 1250, '1,250 m', '4,101 ft', '1.250 m'],
  ['weight', 72.5, '72.5 kg', '159.8 lb', '72,5 kg'],
  ['temperature', 36.5, '36.5 °C', '97.7 °F', '36,5 °C'],
  ['temperatureChange', -0.5, '-0.5 °C', '-0.9 °F', '-0,5 °C'],
  ['day', '2027-01-09', 'Sat 9 Jan', 'Sat 9 Jan', 'sáb, 9 jan'],
])('%s of %j', (measure, value, ...expected) => {
  expect([metric, imperial, brazilian].map((format) => format[measure](value))).toEqual(expected);
});

test('rounding carries into the next minute and hour', () => {
  expect(metric.pace(1000 / 299.7)).toBe('5:00 /km');
  expect(metric.duration(3599.6)).toBe('1:00:00');
  expect(metric.hoursAndMinutes(119.7)).toBe('2 h');
});

test('a tiny negative value is not written as minus zero', () => {
  expect(metric.temperatureChange(-0.02)).toBe('0.0 °C');
});

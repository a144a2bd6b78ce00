// What the dev panel can switch in the browser's stand-in hardware. The first option is the default.

export const SWITCHES = [
  { name: 'replaySpeed', label: 'Recording speed', options: ['1×', '10×', '60×'] },
  { name: 'movement', label: 'The athlete is', options: ['moving', 'standing'] },
  { name: 'effort', label: 'Their effort is', options: ['on target', 'too hard', 'too easy'] },
  {
    name: 'locationAccess',
    label: 'Location access',
    options: ['granted', 'denied', 'approximate', 'off'],
  },
  { name: 'gpsSignal', label: 'GPS signal', options: ['good', 'weak', 'lost'] },
  { name: 'bluetooth', label: 'Bluetooth', options: ['granted', 'denied', 'off'] },
  { name: 'strap', label: 'Heart rate strap', options: ['worn', 'dropped'] },
  { name: 'powerMeter', label: 'Power meter', options: ['awake', 'dropped'] },
  { name: 'disk', label: 'Phone storage', options: ['roomy', 'almost full'] },
  {
    name: 'healthAccess',
    label: 'Health store access',
    options: ['granted', 'partial', 'refused', 'missing', 'unsupported'],
  },
  {
    name: 'healthData',
    label: 'Health store holds',
    options: ['a watch', 'nothing', 'a poor night', 'bad records'],
  },
  { name: 'notifications', label: 'Notifications', options: ['granted', 'refused'] },
];

export const DEFAULT_SWITCHES = Object.fromEntries(
  SWITCHES.map(({ name, options }) => [name, options[0]]),
);

// What the dev panel can switch in the browser's stand-in hardware. The first option is the default.

export const SWITCHES = [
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

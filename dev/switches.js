// What the dev panel can switch in the browser's stand-in hardware. The first option is the default.

export const SWITCHES = [];

export const DEFAULT_SWITCHES = Object.fromEntries(
  SWITCHES.map(({ name, options }) => [name, options[0]]),
);

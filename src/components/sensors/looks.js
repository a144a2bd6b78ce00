// The icon and colour of each kind of sensor.

export const SENSOR_LOOKS = {
  strap: { icon: 'heart', tone: 'zone5' },
  powerMeter: { icon: 'flash', tone: 'zone4' },
};

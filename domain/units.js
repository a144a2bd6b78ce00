// Records are metric. This table says how each quantity is shown in each system of units.

export const UNIT_SYSTEMS = ['metric', 'imperial'];

const unit = (symbol, size = 1, zero = 0) => ({
  symbol,
  size,
  fromMetric: (value) => value / size + zero,
  toMetric: (value) => (value - zero) * size,
});

export const UNITS = {
  metric: {
    distance: unit('km', 1000),
    speed: unit('km/h', 1000 / 3600),
    elevation: unit('m'),
    weight: unit('kg'),
    height: unit('cm'),
    volume: unit('ml'),
    temperature: unit('°C'),
    temperatureChange: unit('°C'),
  },
  imperial: {
    distance: unit('mi', 1609.344),
    speed: unit('mph', 1609.344 / 3600),
    elevation: unit('ft', 0.3048),
    weight: unit('lb', 0.45359237),
    height: unit('in', 2.54),
    volume: unit('fl oz', 29.5735295625),
    temperature: unit('°F', 5 / 9, 32),
    temperatureChange: unit('°F', 5 / 9),
  },
};

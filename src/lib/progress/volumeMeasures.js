// The three ways to measure a week. Charts use the athlete's own units, so their levels are round.
import { UNITS } from '@passada/domain/units';

export function volumeMeasures(format) {
  const distance = UNITS[format.units].distance;
  const number = (level) => format.number(level, Number.isInteger(level) ? 0 : 1);
  return {
    load: {
      figureOf: ({ load }) => format.parts.load(load),
      heightOf: ({ load }) => load,
      formatLevel: number,
    },
    time: {
      figureOf: ({ durationS }) => format.parts.hoursAndMinutes(durationS / 60),
      heightOf: ({ durationS }) => durationS / 3600,
      formatLevel: (hours) => `${number(hours)} h`,
    },
    distance: {
      figureOf: ({ distanceM }) => format.parts.distance(distanceM),
      heightOf: ({ distanceM }) => distance.fromMetric(distanceM),
      formatLevel: (level) => `${number(level)} ${distance.symbol}`,
    },
  };
}

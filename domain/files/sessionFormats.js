// The workout files that a planned session can be shared as.

const SPORTS = ['run', 'walk', 'cycle'];

/** Any of 'fit' and 'zwo'. Strength has neither. */
export function formatsOf({ sport, steps }) {
  if (!SPORTS.includes(sport)) return [];
  return steps.some((step) => step.target?.kind === 'power') ? ['fit', 'zwo'] : ['fit'];
}

/** Short and plain, since a watch may ignore any other. */
export const sessionFileName = ({ date, index, sport, format }) =>
  `${date}-${index + 1}-${sport}.${format}`;

// Sorts readings into groups, in an order that doesn't depend on the order they came in.

export function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.keys()].sort().map((key) => groups.get(key));
}

/** Tells apart the apps and linked accounts that readings come from. */
export const writerOf = ({ source, origin }) => `${source} ${origin}`;

/** The first of the items with the highest score. */
export const bestOf = (items, scoreOf) =>
  items.reduce((best, item) => (scoreOf(item) > scoreOf(best) ? item : best));

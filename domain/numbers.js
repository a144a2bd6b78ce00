// Small arithmetic that the rules share.

export const sum = (items, valueOf = (item) => item) =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const mean = (values) => (values.length ? sum(values) / values.length : null);

export function median(values) {
  if (!values.length) return null;
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

export const roundTo = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

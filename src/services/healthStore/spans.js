// The stores give instants, where a workout counts seconds from its start.

export const secondsBetween = (from, to) => Math.round((new Date(to) - new Date(from)) / 1000);

/** Of `[{ at, bpm }]`, those from `start` to `end`, in order, as `[{ t, bpm }]`. */
export function heartRateDuring(beats, start, end) {
  const lengthS = secondsBetween(start, end);
  return beats
    .map(({ at, bpm }) => ({ t: secondsBetween(start, at), bpm: Math.round(bpm) }))
    .filter(({ t }) => t >= 0 && t <= lengthS)
    .sort((a, b) => a.t - b.t);
}

// Which of a workout's curves shows it against its session, and where the targets lie on it.

const UNPLANNED_ZONE = 4;

/** Each effort with its step, or for an easy session or a race the whole workout with its one step. */
function spansOf({ durationS }, { session, efforts }) {
  if (efforts.length > 0) {
    return efforts.map((effort) => ({
      fromS: effort.startS,
      toS: Math.min(effort.startS + effort.durationS, durationS),
      step: session?.steps[effort.step] ?? { zone: effort.zone ?? UNPLANNED_ZONE, target: null },
    }));
  }
  return session.steps.length === 1 ? [{ fromS: 0, toS: durationS, step: session.steps[0] }] : [];
}

function boundsOn(curve, { zone, target }, zones) {
  if (target?.kind === curve.key) return target;
  if (curve.key !== 'heartRate' || zones === null) return { low: null, high: null };
  return { kind: 'heartRate', low: zones[zone - 1].lowBpm, high: zones[zone - 1].highBpm };
}

/**
 * `{ curve, bands, target }`, or null with nothing to compare. A band is `{ fromS, toS, low, high,
 * zone }`, and `target` words the range that all of them share, if there is one.
 */
export function comparisonOf({ workout, review, curves }, { format }) {
  const isJudged = ![null, 'done'].includes(review?.verdict ?? null);
  if (!isJudged && !review?.efforts.length) return null;
  const spans = spansOf(workout, review);
  const output = workout.sport === 'cycle' ? 'power' : 'speed';
  const isByHeart = review.findings[0]?.code !== 'raced' && !review.efforts.length && spans.length;
  const curve = (isByHeart ? ['heartRate', output] : [output, 'heartRate'])
    .map((wanted) => curves.find(({ key }) => key === wanted))
    .find(Boolean);
  if (!curve) return review.efforts.length ? { curve: null, bands: [], target: null } : null;

  const bands = spans.map(({ step, ...span }) => ({
    ...span,
    ...boundsOn(curve, step, isJudged ? review.zones : null),
    zone: step.zone,
  }));
  const ranges = new Set(
    bands.map(({ kind, low, high }) => {
      if (low === null) return null;
      return kind === 'heartRate'
        ? format.heartRateBand({ lowBpm: low, highBpm: high })
        : format.target({ kind, low, high });
    }),
  );
  return { curve, bands, target: ranges.size === 1 ? [...ranges][0] : null };
}

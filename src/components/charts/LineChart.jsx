// Lines on shared axes. Each of `series` is `{ points, colour, filled, dotted }`.
import Plot from './Plot';
import Series from './Series';

/** The range that holds the known values, and is never empty. */
export function extentOf(values) {
  const known = values.filter(Number.isFinite);
  if (!known.length) return [0, 1];
  const [low, high] = [Math.min(...known), Math.max(...known)];
  return low === high ? [low - 1, high + 1] : [low, high];
}

/** Takes Plot's props too. `reversed` puts small values on top, as a pace wants. */
export default function LineChart({ series, reversed, ...plot }) {
  const points = series.flatMap((one) => one.points);
  const yDomain = extentOf([plot.reference, ...points.map(([, value]) => value)]);
  return (
    <Plot
      xDomain={extentOf(points.map(([at]) => at))}
      yDomain={reversed ? yDomain.reverse() : yDomain}
      {...plot}
    >
      {(scales) => series.map((one) => <Series key={one.colour} {...scales} {...one} />)}
    </Plot>
  );
}

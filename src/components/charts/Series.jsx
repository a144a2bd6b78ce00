// One line of `[x, y]` points inside a chart. A null y is a gap, and stays one.
import { area, curveMonotoneX, line } from 'd3-shape';
import { Circle, Path } from 'react-native-svg';

const isKnown = (point) => Number.isFinite(point?.[1]);

export default function Series({ x, y, points, colour, filled, dotted }) {
  const traced = (shape) => shape.defined(isKnown).curve(curveMonotoneX)(points) ?? '';
  const [across, up] = [(point) => x(point[0]), (point) => y(point[1])];
  // A point between two gaps makes no line, so it needs a dot to be seen.
  const dots = points.filter(
    (point, at) =>
      isKnown(point) && (dotted || !(isKnown(points[at - 1]) || isKnown(points[at + 1]))),
  );

  return (
    <>
      {filled && (
        <Path d={traced(area(across, y.range()[0], up))} fill={colour} fillOpacity={0.16} />
      )}
      <Path
        d={traced(line(across, up))}
        fill="none"
        stroke={colour}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {dots.map((point) => (
        <Circle key={point[0]} cx={across(point)} cy={up(point)} r={3} fill={colour} />
      ))}
    </>
  );
}

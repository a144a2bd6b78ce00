// One bar for each of a chart's `[position, value]` points. A null value leaves a gap.
import { Rect } from 'react-native-svg';

const FILLED_SHARE = 0.66;

export default function Bars({ x, y, points, colour }) {
  const width = (x(1) - x(0)) * FILLED_SHARE;
  return points
    .filter(([, value]) => value !== null)
    .map(([position, value]) => (
      <Rect
        key={position}
        x={x(position) - width / 2}
        y={y(value)}
        width={width}
        height={y(0) - y(value)}
        rx={Math.min(4, width / 3)}
        fill={colour}
        fillOpacity={0.8}
      />
    ));
}

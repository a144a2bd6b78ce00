// One week's bar inside a Plot, whose `x` and `y` scales it takes.
import { Rect } from 'react-native-svg';

const WIDTH_IN_WEEKS = 0.7;
const MIN_HEIGHT = 2;

export default function Bar({ x, y, place, value, colour }) {
  const width = (x(1) - x(0)) * WIDTH_IN_WEEKS;
  const height = Math.max(y(0) - y(value), MIN_HEIGHT);
  return (
    <Rect
      x={x(place) - width / 2}
      y={y(0) - height}
      width={width}
      height={height}
      rx={Math.min(width / 4, height / 2)}
      fill={colour}
    />
  );
}

// A running figure, which Ionicons lacks, drawn to match its walker.
import Svg, { Circle, Path } from 'react-native-svg';

const LIMBS =
  'M14.2 7.6 11 13.4l4.2 2.8-1.6 5.3M11 13.4l-2.4 4-5.1-.6M6.5 10.2l3-3.1 4.7.5 2.6 4 3.9-1';

export default function RunnerIcon({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle cx={16.4} cy={3.4} r={2.3} fill={color} />
      <Path
        d={LIMBS}
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

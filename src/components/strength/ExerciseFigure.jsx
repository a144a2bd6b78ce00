// An exercise as a stick figure. It is decoration: the words beside it say what to do.
import { memo, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { FIGURES } from './figures';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Back to front: far arm, far leg, head, trunk, near leg, near arm.
const LIMBS = [
  { joints: [2, 9, 10], strokeWidth: 5, strokeOpacity: 0.5 },
  { joints: [3, 11, 12, 13], strokeWidth: 6, strokeOpacity: 0.5 },
  { joints: [0, 1], strokeWidth: 12 },
  { joints: [2, 3], strokeWidth: 9 },
  { joints: [3, 6, 7, 8], strokeWidth: 6 },
  { joints: [2, 4, 5], strokeWidth: 5 },
];

const pointsOf = (pose) => pose.split(' ').map((point) => point.split(',').map(Number));

function Limb({ joints, from, to, share, ...stroke }) {
  const animatedProps = useAnimatedProps(() => {
    const points = joints.map((joint) =>
      from[joint].map((start, axis) => start + (to[joint][axis] - start) * share.get()),
    );
    return { d: `M${points.join('L')}` };
  });
  return <AnimatedPath animatedProps={animatedProps} {...stroke} />;
}

/** With `repetitionS`, the figure repeats the movement at that pace. */
function ExerciseFigure({ movement, height, repetitionS }) {
  const { tones, track } = useTheme();
  const { poses, wall } = FIGURES[movement];
  const [from, to = from] = poses.map(pointsOf);
  const headroom = Math.min(...[...from, ...to].map(([, y]) => y)) - 10;
  const share = useSharedValue(0);

  useEffect(() => {
    share.set(0);
    if (repetitionS) share.set(withRepeat(withTiming(1, { duration: repetitionS * 500 }), 0, true));
  }, [share, repetitionS]);

  return (
    <Svg aria-hidden width={height * 1.2} height={height} viewBox={`0 ${headroom / 2} 120 100`}>
      <G key={movement} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M10,95H110" stroke={track} strokeWidth={2} />
        {wall && <Path d={`M${wall},93V${headroom + 4}`} stroke={track} strokeWidth={2} />}
        {LIMBS.map((limb) => (
          <Limb
            key={limb.joints}
            {...limb}
            from={from}
            to={to}
            share={share}
            stroke={tones.strength}
          />
        ))}
      </G>
    </Svg>
  );
}

export default memo(ExerciseFigure);

// A bar filled from 0 to 1. `label` is what a screen reader says.
import { useReducedMotion } from 'react-native-reanimated';
import { Bar } from 'react-native-progress';

import { useTheme } from '../../context/theme';

export default function ProgressBar({ progress, label, colour }) {
  const theme = useTheme();
  return (
    <Bar
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(progress, 1) * 100)}
      animated={!useReducedMotion()}
      progress={progress}
      width={null}
      height={8}
      borderWidth={0}
      color={colour ?? theme.glow.blue}
      unfilledColor={theme.track}
    />
  );
}

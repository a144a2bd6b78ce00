// Pulsing blocks, one for each height, that hold the place of cards being loaded.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import { useText } from '../../hooks/useText';

function Block({ height }) {
  return <View style={[useStyles().block, { height }]} />;
}

export default function Skeleton({ heights = [140, 80, 80, 80] }) {
  const styles = useStyles();
  const { t } = useText();
  const opacity = useSharedValue(1);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, pulsing]}
    >
      {heights.map((height, position) => (
        <Block key={position} height={height} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    blocks: { gap: SPACE.md },
    block: { borderRadius: RADIUS.card, backgroundColor: theme.border },
  }),
);

// The base of everything that can be tapped: it springs under the finger, with a light haptic.
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { haptics } from '../../services/haptics';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 180, dampingRatio: 0.7 };

export default function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  const scale = useSharedValue(1);
  const springy = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <SpringyPressable
      role={role}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(0.97, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[style, disabled && styles.disabled, springy]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });

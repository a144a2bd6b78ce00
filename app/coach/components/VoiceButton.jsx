// Voice mode's round button. Its halo swells with the athlete's voice.
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import Icon from '../../../src/components/ui/Icon';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { fade } from '../../../src/constants/themes';
import { themedStyles } from '../../../src/context/theme';

const QUIET_DB = -55;
const LOUD_DB = -15;
const DISC = { width: 64, height: 64, borderRadius: RADIUS.round };

const levelOf = ({ phase, levelDb = QUIET_DB }) => (phase === 'listening' ? levelDb : QUIET_DB);

export default function VoiceButton({ store, icon, label, onPress }) {
  const styles = useStyles();
  const levelDb = useStore(store, levelOf);
  const widest = useReducedMotion() ? 1.2 : 1.5;
  const scale = interpolate(levelDb, [QUIET_DB, LOUD_DB], [1.2, widest], 'clamp');
  const swelling = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: 100 }) }],
  }));

  return (
    <View style={styles.place}>
      <Animated.View style={[styles.halo, swelling]} />
      <Touchable aria-label={label} disabled={!onPress} style={styles.button} onPress={onPress}>
        <Icon name={icon} tone="onFill" size={30} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    place: { marginTop: SPACE.xs, marginBottom: SPACE.md },
    halo: { ...DISC, position: 'absolute', backgroundColor: fade(theme.glow.blue, 0.25) },
    button: {
      ...DISC,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: theme.actionFill,
    },
  }),
);

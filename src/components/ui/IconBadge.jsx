// An icon on a soft disc of its own tone.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { fade } from '../../constants/themes';
import { useTheme } from '../../context/theme';
import Icon from './Icon';

export default function IconBadge({ name, tone = 'action', size = 40 }) {
  const backgroundColor = fade(useTheme().tones[tone], 0.14);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});

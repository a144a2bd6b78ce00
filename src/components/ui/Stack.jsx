// Children one under another, a named step of space apart.
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';

export default function Stack({ gap = 'md', grow, centred, style, ...props }) {
  return (
    <View style={[gaps[gap], grow && styles.grow, centred && styles.centred, style]} {...props} />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});

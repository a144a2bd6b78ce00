// Children side by side. `spread` pushes them to the ends, and `top` aligns their tops.
import { StyleSheet } from 'react-native';

import Stack from './Stack';

export default function Row({ gap = 'sm', wrap, spread, top, style, ...props }) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});

// A few labelled columns with their figures on top. Each is `{ value, text, label, colour }`.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { fade } from '../../constants/themes';
import { useTheme } from '../../context/theme';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const MIN_HEIGHT = 3;

function Column({ height, text, label, colour }) {
  const { glow } = useTheme();
  return (
    <Stack gap="xs" grow accessible>
      <Text variant="caption" centred>
        {text}
      </Text>
      <View style={[styles.column, { height, backgroundColor: colour ?? fade(glow.blue, 0.65) }]} />
      <Text variant="tiny" tone="secondary" centred numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Stack>
  );
}

export default function Columns({ columns, height = 64 }) {
  const tallest = Math.max(1, ...columns.map((column) => column.value));
  return (
    <Row style={styles.baseline}>
      {columns.map((column) => (
        <Column
          key={column.label}
          {...column}
          height={Math.max(MIN_HEIGHT, (height * column.value) / tallest)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  baseline: { alignItems: 'flex-end' },
  column: { borderRadius: RADIUS.bar },
});

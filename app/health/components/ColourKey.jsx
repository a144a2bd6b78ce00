// Says what each colour of a drawing stands for. Each item is `{ colour, label }`.
import { StyleSheet, View } from 'react-native';

import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { RADIUS, SPACE } from '../../../src/constants/layout';

function Item({ colour, label }) {
  return (
    <Row style={styles.item}>
      <View style={[styles.dot, { backgroundColor: colour }]} />
      <Text variant="caption" tone="soft">
        {label}
      </Text>
    </Row>
  );
}

export default function ColourKey({ items }) {
  return (
    <Row gap="xs" wrap>
      {items.map((item) => (
        <Item key={item.label} {...item} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, flexBasis: '45%' },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
});

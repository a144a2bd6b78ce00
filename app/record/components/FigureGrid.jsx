// Live figures side by side: up to four in one row, and more in rows of three.
import { StyleSheet } from 'react-native';

import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';

export default function FigureGrid({ figures }) {
  const column = figures.length === 4 ? styles.quarter : styles.third;
  const variant = figures.length > 3 ? 'figureSmall' : 'figure';
  return (
    <Row wrap top gap="sm">
      {figures.map(({ name, ...figure }) => (
        <Figure key={name} centred variant={variant} style={column} {...figure} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  third: { flexGrow: 1, minWidth: '30%' },
  quarter: { flexGrow: 1, minWidth: '22%' },
});

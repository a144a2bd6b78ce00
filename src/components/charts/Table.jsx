// Figures in rows. A column is `{ heading, share }`, and a cell text or `{ text, tone, variant }`.
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

const HEADING = { role: 'columnheader', variant: 'caption', tone: 'secondary' };

function Line({ columns, cells, isHeading }) {
  const styles = useStyles();
  return (
    <Row role="row" gap="xs" style={[styles.line, !isHeading && styles.divided]}>
      {cells.map((cell, at) => {
        const { text, ...look } = typeof cell === 'string' ? { text: cell } : cell;
        const style = [{ flex: columns[at].share }, at > 0 && styles.figure];
        return (
          <Text
            key={at}
            role="cell"
            maxFontSizeMultiplier={1.3}
            {...(isHeading ? HEADING : look)}
            style={style}
          >
            {text}
          </Text>
        );
      })}
    </Row>
  );
}

export default function Table({ label, columns, rows }) {
  return (
    <Stack gap="none" role="table" aria-label={label}>
      <Line isHeading columns={columns} cells={columns.map(({ heading }) => heading)} />
      {rows.map((cells, at) => (
        <Line key={at} columns={columns} cells={cells} />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    line: { paddingVertical: SPACE.sm },
    divided: { borderTopWidth: 1, borderColor: theme.border },
    figure: { textAlign: 'right' },
  }),
);

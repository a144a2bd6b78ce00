// Rows in one card, with a hairline between them and an optional title above.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import Card from './Card';
import Stack from './Stack';
import Text from './Text';

export default function List({ title, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title && (
        <Text variant="label" tone="soft" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, position) => (
          <View key={row.key} style={position > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    title: { marginTop: SPACE.xs, marginLeft: SPACE.xs },
    card: { gap: 0, paddingVertical: SPACE.xs },
    divided: { borderTopWidth: 1, borderColor: theme.border },
  }),
);

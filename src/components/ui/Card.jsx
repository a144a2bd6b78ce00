// A translucent card. `tone` colours its edge, and `onPress` makes the whole card a button.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { fade } from '../../constants/themes';
import { themedStyles } from '../../context/theme';
import Text from './Text';
import Touchable from './Touchable';

export default function Card({ title, large, tone, style, children, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, large && styles.large, styles[tone], style]} {...props}>
      {title && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </Surface>
  );
}

const edge = (colour) => ({
  borderColor: fade(colour, 0.7),
  boxShadow: `0 0 14px ${fade(colour, 0.14)}`,
});

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    card: {
      gap: SPACE.md,
      padding: SPACE.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    large: { padding: SPACE.xl, borderRadius: RADIUS.largeCard },
    action: edge(theme.glow.blue),
    decision: edge(theme.decisionFill),
    danger: edge(theme.tones.danger),
    good: edge(theme.glow.green),
  }),
);

// A speech bubble: the athlete's own on the right, the coach's on the left.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';

export default function Bubble({ mine, ...props }) {
  const styles = useStyles();
  return <View style={[styles.bubble, mine ? styles.mine : styles.coach]} {...props} />;
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '88%',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.md,
      borderRadius: RADIUS.card,
    },
    mine: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: RADIUS.bar,
      backgroundColor: theme.actionFill,
    },
    coach: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: RADIUS.bar,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
  }),
);

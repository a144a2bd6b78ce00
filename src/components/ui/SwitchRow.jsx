// A row of a List that turns something on or off. The whole row is the switch.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import ListRow from './ListRow';

export default function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      borderRadius: RADIUS.round,
      backgroundColor: theme.fieldBorder,
    },
    on: { alignItems: 'flex-end', backgroundColor: theme.actionFill },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: RADIUS.round,
      backgroundColor: theme.tones.onFill,
    },
  }),
);

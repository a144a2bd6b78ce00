// A round button that shows only an icon. `label` is what a screen reader says.
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, filled, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, filled && styles.filled]} {...props}>
      <Icon name={icon} size={22} tone={filled ? 'onFill' : 'text'} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    button: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    filled: { backgroundColor: theme.actionFill, borderColor: theme.actionFill },
  }),
);

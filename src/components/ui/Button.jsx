// A button. `variant` is 'primary', 'secondary', 'danger' or 'plain'; `busy` shows progress.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { fade } from '../../constants/themes';
import { themedStyles, useTheme } from '../../context/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TONES = { primary: 'onFill', secondary: 'text', danger: 'onFill', plain: 'action' };

export default function Button({
  label,
  icon,
  variant = 'primary',
  busy,
  disabled,
  grow,
  style,
  ...props
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = TONES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={tones[tone]} aria-hidden />}
      {!busy && icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="heading" tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    button: {
      minHeight: TOUCH_TARGET + SPACE.xs,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.button,
    },
    primary: {
      backgroundColor: theme.actionFill,
      boxShadow: `0 4px 14px ${fade(theme.actionFill, 0.35)}`,
    },
    secondary: {
      backgroundColor: theme.card,
      borderWidth: 1,
      borderColor: fade(theme.tones.text, 0.18),
    },
    danger: { backgroundColor: theme.dangerFill },
    plain: { minHeight: TOUCH_TARGET },
    grow: { flex: 1 },
  }),
);

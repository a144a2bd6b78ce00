// The box that text, date and time inputs share.
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { FONT } from '../../constants/typography';
import { themedStyles } from '../../context/theme';

export const useInputStyles = themedStyles((theme) =>
  StyleSheet.create({
    box: {
      minHeight: TOUCH_TARGET + SPACE.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: theme.fieldBorder,
      backgroundColor: theme.wash,
    },
    focused: { borderColor: theme.tones.action, boxShadow: `0 0 0 1px ${theme.tones.action}` },
    invalid: { borderColor: theme.tones.danger },
    input: {
      flex: 1,
      minWidth: 0,
      paddingVertical: SPACE.md,
      fontFamily: FONT.text,
      fontSize: 16,
      color: theme.tones.text,
      backgroundColor: 'transparent',
      borderWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 88, textAlignVertical: 'top' },
  }),
);

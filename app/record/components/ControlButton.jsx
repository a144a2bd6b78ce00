// A button tall enough to hit on the move. The `main` one is wide and blue.
import { StyleSheet } from 'react-native';

import Icon from '../../../src/components/ui/Icon';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { themedStyles } from '../../../src/context/theme';
import { useIsRoomy } from '../../../src/hooks/recorder/useIsRoomy';

export default function ControlButton({ main, icon, label, ...props }) {
  const styles = useStyles();
  const tone = main ? 'onFill' : 'text';
  const large = useIsRoomy() ? 'title' : 'heading';
  return (
    <Touchable aria-label={label} style={[styles.button, main && styles.main]} {...props}>
      <Icon name={icon} tone={tone} size={22} />
      <Text variant={main ? large : 'label'} tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    button: {
      minWidth: '24%',
      minHeight: 64,
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'center',
      padding: SPACE.xs,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: theme.track,
      backgroundColor: theme.card,
    },
    main: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACE.sm,
      borderColor: theme.actionFill,
      backgroundColor: theme.actionFill,
    },
  }),
);

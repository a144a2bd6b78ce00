// The credit that must be shown over Mapbox's tiles.
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../context/theme';
import Text from '../ui/Text';

export default function Attribution() {
  return (
    <Text variant="tiny" tone="secondary" style={useStyles().credit}>
      © Mapbox © OpenStreetMap
    </Text>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    credit: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      paddingLeft: SPACE.sm,
      paddingRight: SPACE.xl,
      paddingVertical: 2,
      borderTopLeftRadius: RADIUS.bar,
      backgroundColor: theme.card,
    },
  }),
);

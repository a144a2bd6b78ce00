// A small tinted label, such as a zone or a status.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { fade } from '../../constants/themes';
import { useTheme } from '../../context/theme';
import Icon from './Icon';
import Text from './Text';

export default function Chip({ label, icon, tone = 'zone1' }) {
  const backgroundColor = fade(useTheme().tones[tone], 0.11);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
  },
});

// Kinds of change, two to a row.
import { StyleSheet } from 'react-native';

import Card from '../../../../src/components/ui/Card';
import Icon from '../../../../src/components/ui/Icon';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import { CHANGE_ICONS } from '../../../../src/constants/icons';
import { SPACE } from '../../../../src/constants/layout';
import { useText } from '../../../../src/hooks/useText';

export default function ChangeTiles({ kinds, disabled, onChoose }) {
  const { t } = useText();
  return (
    <Row wrap>
      {kinds.map((kind) => (
        <Card key={kind} disabled={disabled} onPress={() => onChoose(kind)} style={styles.tile}>
          <Icon name={CHANGE_ICONS[kind]} tone="action" />
          <Text variant="strong">{t(`changeWeek.${kind}.title`)}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
});

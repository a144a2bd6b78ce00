// A card that opens its kind's chart. Unless `untitled`, it starts with the kind's icon and name.
import { readingName } from '@passada/domain/health/format';
import { useNavigation } from '@react-navigation/native';

import Card from '../../../src/components/ui/Card';
import Icon from '../../../src/components/ui/Icon';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';
import { KIND_LOOKS } from '../looks';

export default function KindCard({ kind, method, untitled, children, ...card }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const { icon, tone } = KIND_LOOKS[kind];
  return (
    <Card onPress={() => navigate('HealthChart', { kind })} {...card}>
      {!untitled && (
        <Row>
          <Icon name={icon} tone={tone} size={16} />
          <Text variant="label" tone="soft">
            {t(`health.short.${kind}`, { defaultValue: readingName({ kind, method }, t) })}
          </Text>
        </Row>
      )}
      {children}
    </Card>
  );
}

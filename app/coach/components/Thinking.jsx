// Stands where the coach's reply will be.
import { ActivityIndicator } from 'react-native';

import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import Bubble from './Bubble';

export default function Thinking() {
  const { t } = useText();
  return (
    <Bubble role="status">
      <Row>
        <ActivityIndicator color={useTheme().tones.action} aria-hidden />
        <Text tone="secondary">{t('coach.thinking')}</Text>
      </Row>
    </Bubble>
  );
}

// A sentence or two, led by an icon.
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function IconLine({ icon, tone = 'action', text }) {
  return (
    <Row gap="md" top>
      <Icon name={icon} tone={tone} />
      <Text tone="soft" grow>
        {text}
      </Text>
    </Row>
  );
}

// Holds the place of a card that has no data yet, and says what it needs.
import Card from '../../../src/components/ui/Card';
import IconBadge from '../../../src/components/ui/IconBadge';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function WaitingCard({ topic, icon }) {
  const { t } = useText();
  return (
    <Card title={t(`progress.${topic}.title`)}>
      <Row gap="md">
        <IconBadge name={icon} tone="secondary" />
        <Text tone="soft" grow>
          {t(`progress.${topic}.waiting`)}
        </Text>
      </Row>
    </Card>
  );
}

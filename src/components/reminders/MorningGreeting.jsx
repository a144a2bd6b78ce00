// Last night's sleep, shown in the app too, since a phone can't promise the notification on time.
import { useMorningGreeting } from '../../hooks/reminders/useMorningGreeting';
import { useText } from '../../hooks/useText';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export default function MorningGreeting({ otherwise = null }) {
  const { t } = useText();
  const greeting = useMorningGreeting();
  if (!greeting) return otherwise;

  return (
    <Card role="status">
      <Row gap="md">
        <IconBadge name="sunny" tone="zone2" />
        <Stack gap="none" grow>
          <Text variant="heading">{greeting.title}</Text>
          <Text tone="soft">{greeting.body}</Text>
        </Stack>
        <IconButton icon="close" label={t('reminders.greeting.close')} onPress={greeting.close} />
      </Row>
    </Card>
  );
}

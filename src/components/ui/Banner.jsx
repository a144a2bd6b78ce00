// A message across the screen. Its children, such as buttons, go under the text.
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const ICONS = {
  secondary: 'information-circle-outline',
  action: 'information-circle',
  decision: 'sparkles',
  danger: 'warning',
  good: 'checkmark-circle',
};

export default function Banner({
  tone = 'secondary',
  icon = ICONS[tone],
  title,
  message,
  children,
  ref,
}) {
  const role = tone === 'danger' ? 'alert' : 'status';
  useAnnouncement([title, message].filter(Boolean).join('. '), role);

  return (
    <Card tone={tone} role={role} ref={ref}>
      <Row gap="md">
        <Icon name={icon} tone={tone} size={22} />
        <Stack gap="none" grow>
          {title && <Text variant="heading">{title}</Text>}
          {message && <Text tone="soft">{message}</Text>}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

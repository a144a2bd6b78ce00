// How to get one kind of workout file onto a device. Children go underneath.
import { useText } from '../../hooks/useText';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ICONS = { fit: 'watch', zwo: 'bicycle' };

/** `firstStep` is 'file' or 'zip': what the athlete is about to share. */
export default function DeviceSteps({ format, firstStep, children }) {
  const { t } = useText();
  const steps = [`first.${firstStep}`, `${format}.copy`, `${format}.find`];
  return (
    <Card>
      <Row gap="md">
        <IconBadge name={ICONS[format]} size={36} />
        <Text variant="heading" role="heading" aria-level={3} grow>
          {t(`files.take.${format}.title`)}
        </Text>
      </Row>
      {steps.map((step, index) => (
        <Row key={step} top gap="md">
          <Text variant="strong" tone="action">
            {index + 1}
          </Text>
          <Text tone="soft" grow>
            {t(`files.take.${step}`)}
          </Text>
        </Row>
      ))}
      {children}
    </Card>
  );
}

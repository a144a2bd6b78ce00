// One choice among `{ value, icon, label, detail }` options, each a large card.
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Field from './Field';

function Option({ icon, label, detail, isChosen, onPress }) {
  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      tone={isChosen ? 'action' : undefined}
      onPress={onPress}
    >
      <Row gap="md">
        {icon && <IconBadge name={icon} size={44} />}
        <Stack gap="none" grow>
          <Text variant="heading">{label}</Text>
          {detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </Stack>
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isChosen ? 'action' : 'secondary'}
          size={24}
        />
      </Row>
    </Card>
  );
}

export default function OptionCards({ options, value, onChange, ...field }) {
  return (
    <Field {...field}>
      <Stack role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Option
            key={option.value}
            {...option}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Field>
  );
}

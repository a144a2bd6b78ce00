// A measure with its name: <Figure {...format.parts.distance(metres)} label="Distance" />.
import Stack from './Stack';
import Text from './Text';

export default function Figure({ value, unit, label, variant = 'figure', tone, ...props }) {
  return (
    <Stack gap="none" accessible {...props}>
      <Text variant={variant} tone={tone}>
        {value}
        {unit ? <Text variant="caption" tone="secondary">{` ${unit}`}</Text> : null}
      </Text>
      {label && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
    </Stack>
  );
}

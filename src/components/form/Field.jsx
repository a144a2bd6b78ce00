// The label above an input, and its hint or error below.
import Stack from '../ui/Stack';
import Text from '../ui/Text';

export default function Field({ label, hint, error, grow, children }) {
  return (
    <Stack gap="sm" grow={grow}>
      {label && (
        <Text variant="label" tone="soft">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

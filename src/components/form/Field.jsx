// The label above an input, and its hint or error below.
import { createContext, use } from 'react';

import { useBringIntoView } from '../ui/Scroller';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** The form's own error for the field. Each submit makes a new one, though its words are the same. */
export const FormErrorContext = createContext(null);

export default function Field({ label, hint, error, grow, children }) {
  const formError = use(FormErrorContext);
  const ref = useBringIntoView(error && (formError ?? error));
  return (
    <Stack gap="sm" grow={grow} ref={ref} collapsable={false}>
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

// Asks before something that can't be undone.
import { useText } from '../../hooks/useText';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import Sheet from './Sheet';
import Text from './Text';

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  busy,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useText();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="soft">{message}</Text>
      {children}
      <ErrorBanner error={error} />
      <Button variant="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

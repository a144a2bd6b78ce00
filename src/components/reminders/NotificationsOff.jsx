// Says when the phone doesn't let Passada notify, and offers the way to allow it.
import { useServices } from '../../context/services';
import { useText } from '../../hooks/useText';
import { useNotificationPermission } from '../../stores/reminders';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

export default function NotificationsOff() {
  const { t } = useText();
  const { notifier, reminders } = useServices();
  const { permission } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;

  return (
    <Banner tone="action" icon="notifications-off-outline" message={t(`reminders.${permission}`)}>
      {permission === 'askable' ? (
        <Button label={t('reminders.allow')} onPress={reminders.askPermission} />
      ) : (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={notifier.openSettings}
        />
      )}
    </Banner>
  );
}

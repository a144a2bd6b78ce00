// Asks before signing out everywhere, during a recording, or with `pending` uploads on this phone.
import Banner from '../../../src/components/ui/Banner';
import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import { useSignOut } from '../../../src/hooks/account/useSignOut';
import { useText } from '../../../src/hooks/useText';

export default function SignOutSheet({ everywhere, pending, isRecording, onClose }) {
  const { t } = useText();
  const signOut = useSignOut();
  const title = t(everywhere ? 'settings.signOut.everywhere' : 'common.signOut');

  return (
    <ConfirmSheet
      title={title}
      message={t(everywhere ? 'settings.signOut.allPhones' : 'settings.signOut.thisPhone')}
      confirmLabel={pending > 0 || isRecording ? t('settings.signOut.anyway') : title}
      busy={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate({ everywhere })}
      onClose={onClose}
    >
      {isRecording && (
        <Banner
          tone="decision"
          icon="radio-button-on"
          title={t('settings.signOut.recording')}
          message={t('settings.signOut.recordingDetail')}
        />
      )}
      {pending > 0 && (
        <Banner
          tone="decision"
          icon="cloud-upload"
          title={t('settings.signOut.pending', { count: pending })}
          message={t('settings.signOut.pendingDetail')}
        />
      )}
    </ConfirmSheet>
  );
}

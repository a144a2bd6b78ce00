// Asks before signing out everywhere, or while `pending` uploads are only on this phone.
import Banner from '../../../src/components/ui/Banner';
import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import { useSignOut } from '../../../src/hooks/account/useSignOut';
import { useText } from '../../../src/hooks/useText';

export default function SignOutSheet({ everywhere, pending, onClose }) {
  const { t } = useText();
  const signOut = useSignOut();
  const title = t(everywhere ? 'settings.signOut.everywhere' : 'common.signOut');

  return (
    <ConfirmSheet
      title={title}
      message={t(everywhere ? 'settings.signOut.allPhones' : 'settings.signOut.thisPhone')}
      confirmLabel={pending ? t('settings.signOut.anyway') : title}
      busy={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate({ everywhere })}
      onClose={onClose}
    >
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

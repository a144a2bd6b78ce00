// Exports the account, signs out of it, or deletes it.
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import DeleteAccountSheet from '../../../src/components/profile/DeleteAccountSheet';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import { useMe } from '../../../src/hooks/account/useMe';
import { useSignOut } from '../../../src/hooks/account/useSignOut';
import { useExportAccount } from '../../../src/hooks/files/useExports';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';
import { useQueued } from '../../../src/hooks/workouts/useUploadQueue';
import SignOutSheet from './SignOutSheet';

export default function AccountActions() {
  const { t } = useText();
  const email = useMe().data?.email;
  const share = useExportAccount();
  const signOut = useSignOut();
  const queued = [...useQueued('workout'), ...useQueued('file'), ...useQueued('reading')];
  const pending = queued.filter(({ isPending, refusal }) => isPending && !refusal).length;
  const isRecording = Boolean(useRecording(Boolean));
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);

  return (
    <>
      <List title={t('settings.account')}>
        <ListRow
          icon="download"
          title={t('settings.export.title')}
          detail={t(share.isPending ? 'settings.export.busy' : 'settings.export.detail')}
          disabled={share.isPending}
          onPress={() => share.mutate()}
        >
          {share.isPending && <ActivityIndicator aria-hidden />}
        </ListRow>
        <ListRow
          icon="log-out"
          title={t('common.signOut')}
          aria-label={t('common.signOut')}
          detail={email}
          disabled={signOut.isPending}
          onPress={() => (pending > 0 || isRecording ? setAsking('here') : signOut.mutate())}
        />
        <ListRow
          icon="phone-portrait"
          title={t('settings.signOut.everywhere')}
          onPress={() => setAsking('everywhere')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => setAsking('deletion')}
        />
      </List>
      <ErrorBanner error={share.error} />
      {asking === 'deletion' && (
        <DeleteAccountSheet message={t('settings.deletion.message')} onClose={close} />
      )}
      {['here', 'everywhere'].includes(asking) && (
        <SignOutSheet
          everywhere={asking === 'everywhere'}
          pending={pending}
          isRecording={isRecording}
          onClose={close}
        />
      )}
    </>
  );
}

// Lets someone who is too young, or won't consent, sign out or take their address with them.
import { useState } from 'react';

import DeleteAccountSheet from '../../../src/components/profile/DeleteAccountSheet';
import Button from '../../../src/components/ui/Button';
import Row from '../../../src/components/ui/Row';
import { useSignOut } from '../../../src/hooks/account/useSignOut';
import { useText } from '../../../src/hooks/useText';

export default function WayOut() {
  const { t } = useText();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Row wrap centred gap="none">
      <Button
        variant="plain"
        label={t('common.signOut')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
      <Button
        variant="plain"
        label={t('settings.deletion.title')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteAccountSheet
          message={t('onboarding.deletion')}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Row>
  );
}

// Discard, with its confirmation.
import { useState } from 'react';

import Button from '../../../src/components/ui/Button';
import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import { useDiscardRecording } from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';

export default function Discard() {
  const { t } = useText();
  const discard = useDiscardRecording();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('record.discard.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('record.discard.title')}
          message={t('record.discard.message')}
          confirmLabel={t('record.discard.confirm')}
          busy={discard.isPending}
          error={discard.error}
          onConfirm={() => discard.mutate()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

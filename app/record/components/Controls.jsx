// Pause or Resume, Finish, and Discard with its confirmation.
import { useState } from 'react';

import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import ConfirmSheet from '../../../src/components/ui/ConfirmSheet';
import IconButton from '../../../src/components/ui/IconButton';
import Row from '../../../src/components/ui/Row';
import { useServices } from '../../../src/context/services';
import {
  useDiscardRecording,
  useFinishRecording,
  useRecording,
} from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';

function Discard() {
  const { t } = useText();
  const discard = useDiscardRecording();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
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

export default function Controls() {
  const { t } = useText();
  const { recorder } = useServices();
  const status = useRecording((live) => live.status);
  const finish = useFinishRecording();
  const [toggle, icon] = status === 'paused' ? ['resume', 'play'] : ['pause', 'pause'];

  return (
    <>
      {finish.error && <Banner tone="danger" message={t('record.notSaved')} />}
      <Row>
        <Button
          grow
          icon={icon}
          label={t(`record.${toggle}`)}
          disabled={status === 'finished'}
          onPress={recorder[toggle]}
        />
        <Button
          grow
          variant="secondary"
          label={t('record.finish')}
          busy={finish.isPending}
          onPress={() => finish.mutate()}
        />
        <Discard />
      </Row>
    </>
  );
}

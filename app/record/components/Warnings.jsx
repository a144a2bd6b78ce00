// What threatens a recording, each with what to do about it.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import { useIsDiskLow } from '../../../src/hooks/recorder/useIsDiskLow';
import { useLocationProblem } from '../../../src/hooks/recorder/useLocationProblem';
import { useRecording } from '../../../src/hooks/recorder/useRecording';
import { useText } from '../../../src/hooks/useText';

function Warning({ name, ...props }) {
  const { t } = useText();
  const textOf = (part) => t(`record.warnings.${name}.${part}`);
  return <Banner title={textOf('title')} message={textOf('message')} {...props} />;
}

function LocationWarning() {
  const { t } = useText();
  const problem = useLocationProblem();
  const isSilent = useRecording((live) => live.signal === 'lost');
  if (!problem) return isSilent && <Warning name="silent" tone="decision" icon="navigate" />;
  return (
    <Banner tone="danger" icon="location" title={problem.title} message={problem.message}>
      <Button variant="secondary" label={t('common.openSettings')} onPress={problem.openSettings} />
    </Banner>
  );
}

export default function Warnings() {
  const isDiskLow = useIsDiskLow();
  const isUnsaved = useRecording((live) => live.isUnsaved);
  const isJustRecovered = useRecording((live) => live.isJustRecovered);
  const isIndoor = useRecording((live) => live.isIndoor);
  const isOpen = useRecording(Boolean);
  return (
    <>
      {isUnsaved && <Warning name="diskFull" tone="danger" />}
      {isDiskLow && !isUnsaved && <Warning name="diskLow" tone="decision" icon="warning" />}
      {isOpen && !isIndoor && <LocationWarning />}
      {isJustRecovered && (
        <Warning name={isIndoor ? 'recoveredIndoors' : 'recovered'} tone="good" />
      )}
    </>
  );
}

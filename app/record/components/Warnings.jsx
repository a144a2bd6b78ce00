// What stands in a recording's way, each with what to do about it.
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import { useServices } from '../../../src/context/services';
import { useIsDiskLow } from '../../../src/hooks/recorder/useIsDiskLow';
import { useText } from '../../../src/hooks/useText';
import { useRecorder } from '../../../src/stores/recorder';

const useLocationProblem = () => useRecorder((recorder) => recorder.locationProblem);

function Warning({ name, ...props }) {
  const { t } = useText();
  const textOf = (part) => t(`record.warnings.${name}.${part}`);
  return <Banner title={textOf('title')} message={textOf('message')} {...props} />;
}

export function LocationProblem() {
  const { t } = useText();
  const { location } = useServices();
  const problem = useLocationProblem();
  if (!problem) return null;
  return (
    <Warning name={problem} tone="danger" icon="location">
      <Button
        variant="secondary"
        label={t('common.openSettings')}
        onPress={() => location.openSettings(problem)}
      />
    </Warning>
  );
}

export function LowDisk() {
  return useIsDiskLow() && <Warning name="diskLow" tone="decision" icon="warning" />;
}

export function LiveWarnings({ live }) {
  const isSilent = !useLocationProblem() && live.signal === 'lost';
  return (
    <>
      {live.isUnsaved ? <Warning name="diskFull" tone="danger" /> : <LowDisk />}
      <LocationProblem />
      {isSilent && <Warning name="silent" tone="decision" icon="navigate" />}
      {live.isJustRecovered && <Warning name="recovered" tone="good" />}
    </>
  );
}

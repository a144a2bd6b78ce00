// Why location can't be used, in words and with the way to mend it, or null when it can.
import { useServices } from '../../context/services';
import { useRecorder } from '../../stores/recorder';
import { useText } from '../useText';

export function useLocationProblem() {
  const { t } = useText();
  const { location } = useServices();
  const problem = useRecorder((recorder) => recorder.locationProblem);
  return (
    problem && {
      title: t(`record.warnings.${problem}.title`),
      message: t(`record.warnings.${problem}.message`),
      openSettings: () => location.openSettings(problem),
    }
  );
}

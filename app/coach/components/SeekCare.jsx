// The warning to seek medical care. It shows nothing without one.
import Banner from '../../../src/components/ui/Banner';
import { useText } from '../../../src/hooks/useText';

export default function SeekCare({ warning }) {
  const { t } = useText();
  return warning ? <Banner tone="danger" title={t('coach.seekCare')} message={warning} /> : null;
}

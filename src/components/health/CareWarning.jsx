// Tells the athlete to seek medical care after a very high blood pressure. Otherwise it is absent.
import { useHealth } from '../../hooks/health/useHealth';
import { useText } from '../../hooks/useText';
import Banner from '../ui/Banner';

export default function CareWarning() {
  const { t } = useText();
  const warning = useHealth().data?.warning;
  if (!warning) return null;
  return <Banner tone="danger" icon="medkit" title={t('health.warningTitle')} message={warning} />;
}

// Tells the athlete to seek medical care after a very high blood pressure. Otherwise it is absent.
import { useIsFocused } from '@react-navigation/native';

import { useCareWarning } from '../../hooks/health/useCareWarning';
import { useText } from '../../hooks/useText';
import Banner from '../ui/Banner';
import { useBringIntoView } from '../ui/Scroller';

/** `comesIntoView` is for a screen that may be scrolled far down when a reading is added. */
export default function CareWarning({ comesIntoView }) {
  const { t } = useText();
  const warning = useCareWarning();
  const ref = useBringIntoView(useIsFocused() && comesIntoView && warning);
  if (!warning) return null;
  return (
    <Banner
      ref={ref}
      tone="danger"
      icon="medkit"
      title={t('health.warningTitle')}
      message={warning}
    />
  );
}

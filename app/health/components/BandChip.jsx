// Names the band of a blood pressure reading.
import { bandOf } from '@passada/domain/health/bloodPressure';

import Chip from '../../../src/components/ui/Chip';
import { useText } from '../../../src/hooks/useText';
import { BAND_TONES } from '../looks';

export default function BandChip({ reading }) {
  const { t } = useText();
  const band = bandOf(reading.value, reading.value2);
  return <Chip label={t(`bands.${band}`)} tone={BAND_TONES[band]} />;
}

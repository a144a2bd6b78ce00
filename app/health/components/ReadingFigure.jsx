// A reading in large figures, with every unit small: also the "h" inside "7 h 24 min".
import { readingParts } from '@passada/domain/health/format';

import Figure from '../../../src/components/ui/Figure';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function ReadingFigure({ reading, ...figure }) {
  const { format } = useText();
  const { value, unit } = readingParts(reading, format);
  const [hours, minutes] = value.split(' h ');
  const withSmallHours = (
    <>
      {hours}
      <Text variant="caption" tone="secondary">
        {' h '}
      </Text>
      {minutes}
    </>
  );
  return <Figure value={minutes ? withSmallHours : value} unit={unit} {...figure} />;
}

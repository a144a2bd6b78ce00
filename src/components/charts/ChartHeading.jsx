// A card's title, with a note at the other end of its line.
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ChartHeading({ title, note, noteTone = 'secondary' }) {
  return (
    <Row spread wrap>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="caption" tone={noteTone}>
        {note}
      </Text>
    </Row>
  );
}

// A finishing time beside the goal and the prediction, where there were any.
import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import { useText } from '../../../src/hooks/useText';

const LOOKS = {
  '-1': { text: 'faster', tone: 'good', icon: 'trophy' },
  0: { text: 'exactly', tone: 'good', icon: 'checkmark' },
  1: { text: 'slower' },
};

export default function Against({ race, result, prediction }) {
  const { t, format } = useText();
  const marks = Object.entries({
    goal: race.goalS,
    predicted: prediction?.durationS ?? null,
  }).filter(([, markS]) => markS !== null);
  if (!marks.length) return null;

  return (
    <Card large>
      {marks.map(([name, markS]) => {
        const { text, ...look } = LOOKS[Math.sign(result.durationS - markS)];
        const time = format.duration(Math.abs(result.durationS - markS));
        return (
          <Row key={name} spread wrap>
            <Figure
              variant="figureSmall"
              {...format.parts.duration(markS)}
              label={t(`raceDay.${name}`)}
            />
            <Chip {...look} label={t(`raceDay.${text}`, { time })} />
          </Row>
        );
      })}
    </Card>
  );
}

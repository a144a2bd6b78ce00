// How a workout went: its verdict, the findings behind it, what follows, and any best or first.
import Card from '../../../../src/components/ui/Card';
import Chip from '../../../../src/components/ui/Chip';
import Icon from '../../../../src/components/ui/Icon';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import { useText } from '../../../../src/hooks/useText';
import ResultButton from './ResultButton';

// Nothing here is red: a session that went otherwise is no failure.
const LOOKS = {
  asPlanned: { icon: 'checkmark-circle', tone: 'good' },
  raced: { icon: 'medal', tone: 'good' },
  leg: { icon: 'flag', tone: 'good' },
  harder: { icon: 'arrow-up-circle', tone: 'action' },
  easier: { icon: 'leaf', tone: 'action' },
  partial: { icon: 'pie-chart', tone: 'action' },
  done: { icon: 'checkmark-circle-outline', tone: 'soft' },
  unplanned: { icon: 'pulse', tone: 'soft' },
};

/** `race` is the goal race that the workout was, or null. */
export default function VerdictCard({ review, race }) {
  const { t } = useText();
  const { verdict, findings, next } = review;
  if (verdict === null && !findings.length) return null;

  const raced = race?.sport === 'duathlon' ? 'leg' : 'raced';
  const kind = findings[0]?.code === 'raced' ? raced : (verdict ?? 'unplanned');
  const { icon, tone } = LOOKS[kind];
  const milestones = findings.filter(({ isMilestone }) => isMilestone);
  const sentences = findings.filter(({ isMilestone }) => !isMilestone).map(({ text }) => text);
  const story = kind === 'done' ? t('reviewCards.nothingToCompare') : sentences.join(' ');

  return (
    <Card large tone={tone}>
      <Row>
        <Icon name={icon} tone={tone} size={28} />
        <Text variant="title" role="heading" aria-level={2}>
          {t([`review.verdicts.${kind}`, `reviewCards.${kind}`])}
        </Text>
      </Row>
      {story !== '' && <Text>{story}</Text>}
      {next !== null && <Text tone="soft">{next}</Text>}
      {milestones.length > 0 && (
        <Row wrap>
          {milestones.map(({ code, text }) => (
            <Chip key={code} icon="trophy" tone="decision" label={text} />
          ))}
        </Row>
      )}
      {race !== null && <ResultButton date={race.date} />}
    </Card>
  );
}

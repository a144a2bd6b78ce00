// A strength session at a glance: its purpose, its size and whether it is done.
import { capitalise } from '@passada/domain/format';

import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function SessionSummary({ session, date, outcome }) {
  const { t, format } = useText();
  const exercises = session.steps.filter((step) => step.exercise);
  return (
    <Card large>
      <Row wrap>
        <Chip label={capitalise(format.day(date))} />
        <Chip tone="strength" label={t('strength.noEquipment')} />
        {outcome && (
          <Chip tone="good" icon="checkmark-circle" label={t(`strength.outcomes.${outcome}`)} />
        )}
      </Row>
      <Text variant="heading">{t(`strength.focus.${session.focus}`)}</Text>
      <Row top wrap spread>
        <Figure {...format.parts.minutes(session.durationMin)} label={t('strength.time')} />
        <Figure {...format.parts.count(exercises.length)} label={t('strength.exercises')} />
        <Figure {...format.parts.count(exercises[0].sets)} label={t('strength.sets')} />
      </Row>
    </Card>
  );
}

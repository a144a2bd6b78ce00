// A session at a glance: when, how long, how hard, its shape and its reason.
import { capitalise } from '@passada/domain/format';

import StepsPicture from '../../../src/components/plan/StepsPicture';
import Card from '../../../src/components/ui/Card';
import Figure from '../../../src/components/ui/Figure';
import IconLine from '../../../src/components/ui/IconLine';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';

export default function SessionSummary({ day, session }) {
  const { t, format } = useText();
  const { zone, sport, steps, status } = session;
  const isEndurance = sport !== 'strength';

  return (
    <Card large>
      <Text variant="label" tone="secondary">
        {[capitalise(format.day(day.date)), day.time].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="huge" wrap>
        <Figure {...format.parts.minutes(session.durationMin)} label={t('sessionScreen.time')} />
        <Figure
          value={t('zones.short', { zone })}
          tone={`zone${zone}`}
          label={t(`zones.names.${zone}`)}
        />
        {isEndurance && (
          <Figure {...format.parts.load(session.load)} label={t('sessionScreen.load')} />
        )}
      </Row>
      {isEndurance && <StepsPicture steps={steps} height={56} />}
      <Text tone="soft">{day.reason}</Text>
      {status === 'missed' && (
        <IconLine icon="remove-circle-outline" tone="secondary" text={t('sessionScreen.missed')} />
      )}
    </Card>
  );
}

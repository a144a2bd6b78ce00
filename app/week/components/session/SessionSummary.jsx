// A session at a glance: when, how long, how far, how hard, its shape, and why it is there.
import { capitalise } from '@passada/domain/format';
import { isRace, isStrength } from '@passada/domain/plan';
import { StyleSheet } from 'react-native';

import StepsPicture from '../../../../src/components/plan/StepsPicture';
import Card from '../../../../src/components/ui/Card';
import Figure from '../../../../src/components/ui/Figure';
import IconLine from '../../../../src/components/ui/IconLine';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import ZoneChip from '../../../../src/components/ui/ZoneChip';
import { SPACE } from '../../../../src/constants/layout';
import { useText } from '../../../../src/hooks/useText';

export default function SessionSummary({ day, session }) {
  const { t, format } = useText();
  const { zone, steps, status, distanceM, target, purpose, fuel } = session;

  return (
    <Card large>
      <Row spread wrap>
        <Text variant="label" tone="secondary">
          {[capitalise(format.day(day.date)), day.time].filter(Boolean).join(' · ')}
        </Text>
        <ZoneChip zone={zone} detail={t(`zones.names.${zone}`)} />
      </Row>
      <Row wrap style={styles.figures}>
        <Figure {...format.parts.minutes(session.durationMin)} label={t('sessionScreen.time')} />
        {distanceM !== null && (
          <Figure
            {...format.parts[isRace(session) ? 'shortDistance' : 'roughDistance'](distanceM)}
            label={t(isRace(session) ? 'raceScreen.distance' : 'sessionScreen.about')}
          />
        )}
        {target !== null && (
          <Figure
            {...format.parts.target(target)}
            label={t(`sessionScreen.targets.${target.kind}`)}
          />
        )}
      </Row>
      {!isStrength(session) && steps.length > 1 && <StepsPicture steps={steps} height={56} />}
      <Text tone="soft">{day.reason}</Text>
      {purpose !== null && !day.reason.includes(purpose) && (
        <IconLine icon="bulb-outline" text={purpose} />
      )}
      {fuel !== null && <IconLine icon="flash-outline" tone="good" text={fuel} />}
      {status === 'missed' && (
        <IconLine icon="remove-circle-outline" tone="secondary" text={t('sessionScreen.missed')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: SPACE.xl } });

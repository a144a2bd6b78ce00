// One choice among today's sessions and the three sports.
import { ENDURANCE_SPORTS } from '@passada/domain/sports';
import { StyleSheet } from 'react-native';

import StepsPicture from '../../../src/components/plan/StepsPicture';
import Card from '../../../src/components/ui/Card';
import Icon from '../../../src/components/ui/Icon';
import IconBadge from '../../../src/components/ui/IconBadge';
import Row from '../../../src/components/ui/Row';
import Stack from '../../../src/components/ui/Stack';
import Text from '../../../src/components/ui/Text';
import ZoneChip from '../../../src/components/ui/ZoneChip';
import { SPORT_ICONS } from '../../../src/constants/icons';
import { SPACE } from '../../../src/constants/layout';
import { useText } from '../../../src/hooks/useText';

function Option({ isChosen, children, ...props }) {
  return (
    <Card role="radio" aria-checked={isChosen} tone={isChosen ? 'action' : undefined} {...props}>
      {children}
      <Stack style={styles.tick}>
        {isChosen && <Icon name="checkmark-circle" tone="action" size={20} />}
      </Stack>
    </Card>
  );
}

function SessionOption({ session, ...props }) {
  const { t, format } = useText();
  return (
    <Option {...props}>
      <Row gap="md">
        <IconBadge name={SPORT_ICONS[session.sport]} size={44} />
        <Stack gap="none" grow>
          <Row wrap>
            <Text variant="heading">{session.title}</Text>
            <ZoneChip zone={session.zone} />
          </Row>
          <Text variant="caption" tone="secondary">
            {t('record.guided', { time: format.hoursAndMinutes(session.durationMin) })}
          </Text>
        </Stack>
      </Row>
      {session.steps.length > 1 && <StepsPicture steps={session.steps} />}
    </Option>
  );
}

export default function WorkoutChoice({ sessions, chosen, choose }) {
  const { t } = useText();
  const heading = (name) => (
    <Text variant="label" tone="soft" style={styles.heading}>
      {t(`record.${name}`)}
    </Text>
  );

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('record.choose')}>
      {heading(sessions.length ? 'planned' : 'choose')}
      {sessions.map((session) => (
        <SessionOption
          key={session.index}
          session={session}
          isChosen={session === chosen}
          onPress={() => choose(session)}
        />
      ))}
      {sessions.length > 0 && heading('orFree')}
      <Row wrap style={styles.sports}>
        {ENDURANCE_SPORTS.map((sport) => (
          <Option
            key={sport}
            aria-label={t(`sports.${sport}`)}
            isChosen={!chosen.steps && sport === chosen.sport}
            onPress={() => choose({ sport })}
            style={styles.sport}
          >
            <IconBadge name={SPORT_ICONS[sport]} size={44} />
            <Text variant="strong">{t(`sports.${sport}`)}</Text>
          </Option>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.xs, marginLeft: SPACE.xs },
  sports: { alignItems: 'stretch' },
  sport: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  tick: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});

// One choice among today's sessions and the three sports.
import { joinUnit } from '@passada/domain/format';
import { isStretch } from '@passada/domain/guide/guide';
import { sum } from '@passada/domain/numbers';
import { markerAt } from '@passada/domain/race/title';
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

function captionOf({ sport, session: { steps } }, { t, format }) {
  const time = format.hoursAndMinutes(sum(steps, (step) => step.durationS) / 60);
  if (!isStretch(steps[0])) return t('record.guided', { time });
  const distance = joinUnit(markerAt(steps.at(-1).toM, format));
  return t('record.race.guided', { sport: t(`sports.${sport}`), distance, time });
}

function SessionOption({ session, isFollowed, ...props }) {
  const words = useText();
  const { title, steps } = session.leg.session;
  return (
    <Option {...props}>
      <Row gap="md">
        <IconBadge name={SPORT_ICONS[session.sport]} size={44} />
        <Stack gap="none" grow>
          <Row wrap>
            <Text variant="heading">{title}</Text>
            <ZoneChip zone={session.zone} />
          </Row>
          <Text variant="caption" tone="secondary">
            {captionOf(session.leg, words)}
          </Text>
        </Stack>
      </Row>
      {steps.length > 1 && !session.leg.isRace && <StepsPicture steps={steps} />}
      {isFollowed && props.isChosen && (
        <Text variant="caption" tone="soft">
          {words.t('record.goesOn')}
        </Text>
      )}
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
          isFollowed={session !== sessions.at(-1)}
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
            isChosen={!chosen.leg && sport === chosen.sport}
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

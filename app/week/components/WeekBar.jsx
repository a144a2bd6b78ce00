// Steps from week to week, with how much of the shown one is done and the way to change it.
import { addDays } from '@passada/domain/calendar';
import { isStrength } from '@passada/domain/plan';
import { StyleSheet } from 'react-native';

import Icon from '../../../src/components/ui/Icon';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import Touchable from '../../../src/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../src/constants/layout';
import { fade } from '../../../src/constants/themes';
import { themedStyles } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';

function Arrow({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={onPress === null}
      onPress={onPress}
      style={styles.arrow}
    >
      <Icon name={icon} tone="soft" />
    </Touchable>
  );
}

function Volume({ week }) {
  const { t, format } = useText();
  const sessions = week.days
    .flatMap((day) => day.sessions)
    .filter((session) => !isStrength(session));
  const isByDistance = sessions.length > 0 && sessions.every(({ distanceM }) => distanceM);
  const [done, planned] = isByDistance
    ? [week.doneDistanceM ?? 0, week.plannedDistanceM]
    : [week.doneMin, week.plannedMin];
  const [doneText, plannedText] = isByDistance
    ? [
        format.parts.roughDistance(done).value,
        t('thisWeek.ofAbout', { planned: format.roughDistance(planned) }),
      ]
    : [
        format.parts.minutes(done).value,
        t('thisWeek.ofPlanned', { planned: format.minutes(planned) }),
      ];
  return (
    <Text variant="caption" tone="soft">
      <Text variant="figureSmall">{doneText}</Text> {plannedText}
    </Text>
  );
}

/** A handler that is null turns its button off. */
export default function WeekBar({ weekStart, week, onEarlier, onLater, onChange }) {
  const { t, format } = useText();
  const styles = useStyles();
  return (
    <Row spread wrap gap="xs">
      <Row gap="none" style={styles.stepper}>
        <Arrow icon="chevron-back" label={t('thisWeek.earlier')} onPress={onEarlier} />
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
          {format.dateRange(weekStart, addDays(weekStart, 6))}
        </Text>
        <Arrow icon="chevron-forward" label={t('thisWeek.later')} onPress={onLater} />
      </Row>
      {week !== null && week.plannedMin > 0 && <Volume week={week} />}
      {onChange && (
        <Touchable onPress={onChange} style={styles.change}>
          <Text variant="label" tone="action">
            {t('thisWeek.change')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((theme) =>
  StyleSheet.create({
    stepper: { maxWidth: '100%' },
    arrow: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      marginHorizontal: -SPACE.sm,
      alignItems: 'center',
      justifyContent: 'center',
    },
    change: {
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: SPACE.lg,
      borderRadius: RADIUS.round,
      backgroundColor: fade(theme.tones.action, 0.12),
    },
  }),
);

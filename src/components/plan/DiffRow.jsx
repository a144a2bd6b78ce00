// One day of a proposal: what was planned, struck out where it changes, and what is proposed.
import { capitalise } from '@passada/domain/format';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useText } from '../../hooks/useText';
import { describeDay } from '../../lib/plan/describe';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import DayChip from './DayChip';

const unbroken = (text) => text.replace(' ', '\u00a0');

/** Of the old day, only the parts that change are kept: "Easy run 35 min → 38 min". */
function wordsFor(day, oldDay, format) {
  const isSameKind = oldDay?.title === day.title;
  const isRetimed = isSameKind && oldDay.time !== day.time;
  const partsOf = ({ title, durationMin, time }) =>
    [title, durationMin && unbroken(format.minutes(durationMin)), isRetimed && time].filter(
      Boolean,
    );
  const parts = partsOf(day);
  const oldParts = oldDay ? partsOf(oldDay).filter((part) => !parts.includes(part)) : [];
  const kept = isSameKind && oldParts.length && parts.length > 1 ? `${parts.shift()} · ` : '';
  return { kept, before: oldParts.join(' · '), now: parts.join(' · ') };
}

export default function DiffRow({ day, oldDay, withReason }) {
  const words = useText();
  const { t, format } = words;
  const { kept, before, now } = wordsFor(day, oldDay, format);
  const about =
    day.distanceM && t('proposalScreen.about', { distance: format.roughDistance(day.distanceM) });

  return (
    <Row gap="md" top style={styles.row}>
      <Text variant="label" tone="secondary" style={styles.weekday}>
        {capitalise(format.weekdayShort(day.date))}
      </Text>
      <Stack gap="xs" grow>
        <Row top wrap>
          <Text
            variant={day.isChanged ? 'strong' : 'body'}
            tone={day.isChanged ? 'text' : 'soft'}
            style={styles.words}
          >
            {kept}
            {before ? (
              <Text tone="secondary">
                <Text
                  tone="secondary"
                  style={styles.struck}
                  accessibilityHint={t('proposalScreen.before')}
                >
                  {before}
                </Text>
                {' → '}
              </Text>
            ) : null}
            {now}
          </Text>
          {day.type !== 'rest' && <DayChip day={day} brief />}
        </Row>
        {withReason && (day.isChanged || (day.isOpen && day.type !== 'rest')) && (
          <Text variant="caption" tone="secondary">
            {[about, describeDay(day, words)].filter(Boolean).join(' ')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  weekday: { minWidth: 32, flexShrink: 0, marginTop: 2 },
  words: { flexGrow: 1, flexBasis: 150 },
  struck: { textDecorationLine: 'line-through' },
});

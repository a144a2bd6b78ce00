// Names what the running estimate rests on, and opens the list of those runs.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useText } from '../../hooks/useText';
import Icon from '../ui/Icon';
import List from '../ui/List';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function EvidenceSheet({ run, onClose }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();

  const opening = (id) => () => {
    onClose();
    navigate('Workout', { id });
  };

  return (
    <Sheet title={t('fitness.evidence.title')} onClose={onClose}>
      <Text tone="soft">{t('fitness.evidence.method')}</Text>
      {[...new Set(run.evidence.map(({ kind }) => kind))].map((kind) => (
        <List key={kind} title={t(`fitness.evidence.kinds.${kind}`)}>
          {run.evidence
            .filter((each) => each.kind === kind)
            .map(({ workoutId, date, distanceM, durationS }) => (
              <ListRow
                key={workoutId}
                title={`${format.shortDistance(distanceM)} · ${format.duration(durationS)}`}
                detail={`${format.dayMonth(date)} · ${workoutId ? format.pace(distanceM / durationS) : t('sources.manual')}`}
                onPress={workoutId ? opening(workoutId) : undefined}
              />
            ))}
        </List>
      ))}
    </Sheet>
  );
}

export default function EvidenceLink({ run }) {
  const { t, format } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const [{ kind, date }, ...others] = run.evidence;
  const from = t(`fitness.evidence.${kind === 'race' ? 'fromRace' : 'fromRun'}`, {
    date: format.dayMonth(date),
  });

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.link}>
        <Text variant="strong" tone="action">
          {others.length > 0 ? t('fitness.evidence.andMore', { from, count: others.length }) : from}
        </Text>
        <Icon name="chevron-forward" tone="action" size={16} />
      </Touchable>
      {isOpen && <EvidenceSheet run={run} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});

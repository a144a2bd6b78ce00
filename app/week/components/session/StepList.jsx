// A session's steps in order, with a run of repeats written once.
import { StyleSheet, View } from 'react-native';

import Icon from '../../../../src/components/ui/Icon';
import List from '../../../../src/components/ui/List';
import ListRow from '../../../../src/components/ui/ListRow';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import ZoneChip from '../../../../src/components/ui/ZoneChip';
import { SPACE } from '../../../../src/constants/layout';
import { useText } from '../../../../src/hooks/useText';
import { groupRepeats } from '../../../../src/lib/plan/groupRepeats';

function Step({ step, isBetween, goesByFeel }) {
  const { t, format } = useText();
  const { name, durationS, zone, target } = step;
  const time = durationS % 60 ? format.duration(durationS) : format.minutes(durationS / 60);
  const detail = [
    isBetween ? t('sessionScreen.between', { time }) : time,
    target && format.target(target),
  ];
  return (
    <ListRow title={name} detail={detail.filter(Boolean).join(' · ')}>
      <ZoneChip
        zone={zone}
        detail={goesByFeel ? t(`zones.talkWords.${zone}`) : format.heartRateBand(step)}
      />
    </ListRow>
  );
}

export default function StepList({ steps, goesByFeel }) {
  const { t } = useText();
  return (
    <List title={t('sessionScreen.steps')}>
      {groupRepeats(steps).map(({ times, steps: round, endsOnWork }, position) => (
        <View key={position}>
          {times > 1 && (
            <Row gap="xs" style={styles.times}>
              <Icon name="repeat" tone="action" size={18} />
              <Text variant="strong" tone="action">
                {t('sessionScreen.times', { times })}
              </Text>
            </Row>
          )}
          {round.map((step, place) => (
            <Step
              key={place}
              step={step}
              isBetween={endsOnWork && step === round.at(-1)}
              goesByFeel={goesByFeel}
            />
          ))}
        </View>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({ times: { paddingTop: SPACE.md } });

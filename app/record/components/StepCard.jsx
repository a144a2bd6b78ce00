// The step of a guided session or the stretch of a race: what is left of it, and what comes next.
import { isForNewRunner } from '@passada/domain/guide/aim';
import { StyleSheet } from 'react-native';

import StepsPicture from '../../../src/components/plan/StepsPicture';
import Banner from '../../../src/components/ui/Banner';
import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import Figure from '../../../src/components/ui/Figure';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import ZoneChip from '../../../src/components/ui/ZoneChip';
import { SPACE } from '../../../src/constants/layout';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { countdownOf } from '../../../src/lib/recorder/countdown';

export default function StepCard({ live, isRoomy }) {
  const words = useText();
  const { zoneFills } = useTheme();
  const { t } = words;
  const { step, session, legsAfter } = live;
  if (step === null) {
    const done = legsAfter.length ? 'record.legDone' : 'record.allDone';
    return <Banner tone="good" title={t(`${done}.title`)} message={t(`${done}.message`)} />;
  }

  const { zone, index } = step;
  const { title, left, note, share } = countdownOf(live, words);

  return (
    <Card large style={[styles.card, { borderColor: zoneFills[zone] }]}>
      <Row wrap spread gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {isForNewRunner(session) ? (
          <Chip tone={`zone${zone}`} label={t(`zones.talkWords.${zone}`)} />
        ) : (
          <ZoneChip zone={zone} detail={t(`zones.names.${zone}`)} />
        )}
      </Row>
      <Figure centred variant={isRoomy ? 'figureGiant' : 'figureHuge'} {...left} />
      <Text variant="heading" tone="soft" centred style={isRoomy && styles.note}>
        {note}
      </Text>
      {isRoomy && <StepsPicture steps={session.steps} place={{ index, share }} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACE.lg },
  note: { marginBottom: SPACE.sm },
});

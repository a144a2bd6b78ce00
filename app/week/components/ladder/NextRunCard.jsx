// A new runner's next session, in plain words. It opens that session.
import { capitalise } from '@passada/domain/format';
import { useNavigation } from '@react-navigation/native';

import StepsPicture from '../../../../src/components/plan/StepsPicture';
import Card from '../../../../src/components/ui/Card';
import Row from '../../../../src/components/ui/Row';
import Text from '../../../../src/components/ui/Text';
import ZoneChip from '../../../../src/components/ui/ZoneChip';
import { useText } from '../../../../src/hooks/useText';

export default function NextRunCard({ day, session, index, isToday }) {
  const { t, format } = useText();
  const { navigate } = useNavigation();
  const when = isToday ? t('common.today') : capitalise(format.weekday(day.date));
  return (
    <Card onPress={() => navigate('Session', { date: day.date, index })}>
      <Row spread wrap>
        <Text variant="heading">{`${when}: ${session.title}`}</Text>
        <ZoneChip zone={session.zone} detail={t(`zones.talkWords.${session.zone}`)} />
      </Row>
      <StepsPicture steps={session.steps} height={40} />
      <Text tone="soft">{t('ladderScreen.howTo')}</Text>
    </Card>
  );
}

// The race, an honest verdict on the time that is left, and each week until then.
import { daysBetween } from '@passada/domain/calendar';

import Banner from '../../../src/components/ui/Banner';
import Card from '../../../src/components/ui/Card';
import Chip from '../../../src/components/ui/Chip';
import Figure from '../../../src/components/ui/Figure';
import List from '../../../src/components/ui/List';
import ListRow from '../../../src/components/ui/ListRow';
import Row from '../../../src/components/ui/Row';
import Text from '../../../src/components/ui/Text';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';

const VERDICT_TONES = { ready: 'good', tight: 'action', tooShort: 'danger' };
const PHASE_TONES = { build: 'action', recovery: 'good', taper: 'strength', race: 'decision' };

function OutlookWeek({ weekStart, phase, minutes, longestMin }) {
  const { t, format } = useText();
  const sizes = {
    total: format.hoursAndMinutes(minutes),
    longest: format.hoursAndMinutes(longestMin),
  };
  return (
    <ListRow
      title={format.dayMonth(weekStart)}
      detail={minutes > 0 && t('raceScreen.weekSizes', sizes)}
    >
      <Chip tone={PHASE_TONES[phase]} label={t(`raceScreen.phases.${phase}`)} />
    </ListRow>
  );
}

export default function RaceOutlook({ race, outlook }) {
  const { t, format } = useText();
  const daysLeft = Math.max(0, daysBetween(useToday(), race.date));

  return (
    <>
      <Card large title={race.name}>
        <Row spread wrap>
          <Figure {...format.parts.distance(race.distanceM)} label={t('raceScreen.distance')} />
          <Figure value={format.dayMonthShort(race.date)} label={t('raceScreen.date')} />
          <Figure
            {...format.parts.count(daysLeft)}
            label={t('raceScreen.daysLeft', { count: daysLeft })}
          />
        </Row>
      </Card>
      {outlook && (
        <>
          <Banner tone={VERDICT_TONES[outlook.verdict]} message={outlook.text} />
          <List title={t('raceScreen.outlook')}>
            {outlook.weeks.map((week) => (
              <OutlookWeek key={week.weekStart} {...week} />
            ))}
          </List>
          <Text variant="caption" tone="soft">
            {t('raceScreen.outlookNote')}
          </Text>
        </>
      )}
    </>
  );
}

// What a new runner has done so far, and their latest first.
import { capitalise } from '@passada/domain/format';

import Card from '../../../../src/components/ui/Card';
import Figure from '../../../../src/components/ui/Figure';
import List from '../../../../src/components/ui/List';
import ListRow from '../../../../src/components/ui/ListRow';
import Row from '../../../../src/components/ui/Row';
import { useText } from '../../../../src/hooks/useText';

export default function Tally({ ladder: { runs, distanceM, weeksInARow, milestone } }) {
  const { t, format } = useText();
  if (runs === 0) return null;
  return (
    <>
      <Card>
        <Row spread wrap top>
          <Figure value={runs} label={t('ladderScreen.runs', { count: runs })} />
          {distanceM > 0 && (
            <Figure {...format.parts.roughDistance(distanceM)} label={t('ladderScreen.covered')} />
          )}
          <Figure
            value={weeksInARow}
            label={t('ladderScreen.weeksInARow', { count: weeksInARow })}
          />
        </Row>
      </Card>
      {milestone !== null && (
        <List>
          <ListRow
            icon="trophy"
            tone="decision"
            title={t('ladderScreen.milestone', { count: milestone.unbrokenMin })}
            detail={`${capitalise(format.weekday(milestone.date))}, ${format.dayMonth(milestone.date)}`}
          />
        </List>
      )}
    </>
  );
}

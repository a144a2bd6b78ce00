// The laps that a watch or a guided recording marked, as a table.
import { speedOf } from '@passada/domain/workouts/metrics';
import { useState } from 'react';

import Table from '../../../src/components/charts/Table';
import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import { useText } from '../../../src/hooks/useText';

const SHOWN_AT_FIRST = 8;
// No more fit across a small phone.
const MOST_COLUMNS = 4;

const COLUMNS = {
  duration: (lap) => lap.durationS,
  distance: (lap) => lap.distanceM,
  paceOrSpeed: speedOf,
  power: (lap) => lap.avgPowerW,
  heartRate: (lap) => lap.avgHr,
};

/** The measures that the laps have. With too many, a ride goes by power and the rest by pace. */
function measuresOf(laps, sport) {
  const known = Object.keys(COLUMNS).filter((measure) => laps.some(COLUMNS[measure]));
  const spare = sport === 'cycle' ? 'paceOrSpeed' : 'power';
  return known.length > MOST_COLUMNS ? known.filter((measure) => measure !== spare) : known;
}

export default function LapsCard({ workout: { laps, sport } }) {
  const { t, format } = useText();
  const [showsAll, setShowsAll] = useState(false);
  if (laps === null || laps.length < 2) return null;
  const shown = showsAll ? laps : laps.slice(0, SHOWN_AT_FIRST);
  const measures = measuresOf(laps, sport);
  const headingOf = (measure) => format.parts[measure](1, sport).unit || t('workouts.figures.time');
  const cellOf = (lap, measure) => {
    const value = COLUMNS[measure](lap);
    return value === null ? '–' : format.parts[measure](value, sport).value;
  };

  return (
    <Card title={t('workouts.laps.title')}>
      <Table
        label={t('workouts.laps.title')}
        columns={[
          { heading: t('workouts.laps.number'), share: 1 },
          ...measures.map((measure) => ({ heading: headingOf(measure), share: 2 })),
        ]}
        rows={shown.map((lap, index) => [
          String(index + 1),
          ...measures.map((measure) => cellOf(lap, measure)),
        ])}
      />
      {shown.length < laps.length && (
        <Button
          variant="plain"
          label={t('workouts.laps.all', { total: laps.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

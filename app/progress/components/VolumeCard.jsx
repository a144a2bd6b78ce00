// Load, time or distance week by week, with the figures of the chosen week.
import { clamp } from '@passada/domain/numbers';
import { totalsIn } from '@passada/domain/progress/weeks';
import { ENDURANCE_SPORTS } from '@passada/domain/sports';
import { useState } from 'react';

import Plot from '../../../src/components/charts/Plot';
import Segmented from '../../../src/components/form/Segmented';
import Card from '../../../src/components/ui/Card';
import { fade } from '../../../src/constants/themes';
import { useTheme } from '../../../src/context/theme';
import { useText } from '../../../src/hooks/useText';
import { volumeMeasures } from '../../../src/lib/progress/volumeMeasures';
import { weekAxis } from '../../../src/lib/progress/weekAxis';
import Bar from './Bar';
import MeasurePicker from './MeasurePicker';
import WeekStepper from './WeekStepper';

export default function VolumeCard({ weeks, opensWeeksAgo }) {
  const { t, format } = useText();
  const { glow, tones } = useTheme();
  const [measureName, setMeasureName] = useState('load');
  const [chosenSport, setSport] = useState('all');
  const [weeksAgo, setWeeksAgo] = useState(opensWeeksAgo);

  const sports = ENDURANCE_SPORTS.filter((one) => weeks.some((week) => totalsIn(week, one).count));
  const sport = sports.length > 1 && sports.includes(chosenSport) ? chosenSport : 'all';
  const totals = sport === 'all' ? weeks : weeks.map((week) => totalsIn(week, sport));

  const last = weeks.length - 1;
  const place = Math.max(last - weeksAgo, 0);
  const choose = (at) => setWeeksAgo(last - clamp(Math.round(at), 0, last));

  const measures = volumeMeasures(format);
  const values = totals.map(measures[measureName].heightOf);

  return (
    <Card>
      <WeekStepper weeks={weeks} place={place} totals={totals[place]} onChange={choose} />
      <MeasurePicker
        measures={measures}
        totals={totals[place]}
        value={measureName}
        onChange={setMeasureName}
      />
      <Plot
        {...weekAxis(weeks, format)}
        height={150}
        yDomain={[0, Math.max(1, ...values)]}
        formatY={measures[measureName].formatLevel}
        summary={t('progress.volume.summary', { measure: t(`progress.volume.${measureName}`) })}
        onTouch={choose}
      >
        {(scales) =>
          values.map((value, at) => (
            <Bar
              key={weeks[at].weekStart}
              {...scales}
              place={at}
              value={value}
              colour={at === place ? tones.action : fade(glow.blue, 0.55)}
            />
          ))
        }
      </Plot>
      {sports.length > 1 && (
        <Segmented
          options={[
            { value: 'all', label: t('progress.volume.allSports') },
            ...sports.map((value) => ({ value, label: t(`sports.${value}`) })),
          ]}
          value={sport}
          onChange={setSport}
        />
      )}
    </Card>
  );
}

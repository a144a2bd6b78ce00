// This week's seven day cards under its load, and next week's once it is approved.
import { useState } from 'react';

import Segmented from '../../../src/components/form/Segmented';
import Banner from '../../../src/components/ui/Banner';
import Stack from '../../../src/components/ui/Stack';
import { useText } from '../../../src/hooks/useText';
import DayCard from './DayCard';
import DoneOfPlanned from './DoneOfPlanned';
import TodayShortcut from './TodayShortcut';

export default function Weeks({ plan }) {
  const { t, format } = useText();
  const [chosen, setChosen] = useState('week');
  const shown = plan[chosen] ? chosen : 'week';
  const week = plan[shown];
  const options = ['week', 'nextWeek'].map((value) => ({
    value,
    label: t(`thisWeek.weeks.${value}`),
  }));
  const explanation = <Banner title={week.label ?? t('thisWeek.why')} message={week.reason} />;

  return (
    <>
      <TodayShortcut days={plan.week.days} today={plan.today} />
      {plan.nextWeek && <Segmented options={options} value={shown} onChange={setChosen} />}
      {week.isRepeated && explanation}
      <DoneOfPlanned
        label={[t(`thisWeek.load.${shown}`), week.label].filter(Boolean).join(' · ')}
        done={week.doneLoad}
        planned={week.plannedLoad}
        write={format.load}
      />
      <Stack role="list">
        {week.days.map((day) => (
          <DayCard key={day.date} day={day} isToday={day.date === plan.today} />
        ))}
      </Stack>
      {!week.isRepeated && explanation}
    </>
  );
}

// What the athlete already does and can do, as far as their goal and sport need it.
import { useWatch } from 'react-hook-form';

import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import { isAsked } from '../../lib/goalForm';
import DurationField from '../form/DurationField';
import FormField from '../form/FormField';
import MomentField from '../form/MomentField';
import NumberField from '../form/NumberField';
import Segmented from '../form/Segmented';
import SwitchField from '../form/SwitchField';
import Card from '../ui/Card';
import RaceDistanceField from './RaceDistanceField';

function RecentRaceCard({ form }) {
  const { t } = useText();
  const today = useToday();
  const hasRecentRace = useWatch({ control: form.control, name: 'hasRecentRace' });
  const field = (name) => ({
    form,
    name: `recentRace.${name}`,
    label: t(`profile.result.${name}`),
  });
  return (
    <Card>
      <FormField
        form={form}
        name="hasRecentRace"
        as={SwitchField}
        label={t('profile.result.has')}
        detail={t('profile.result.why')}
      />
      {hasRecentRace && (
        <>
          <FormField {...field('distanceM')} as={RaceDistanceField} sport="run" />
          <FormField {...field('durationS')} as={DurationField} />
          <FormField {...field('date')} as={MomentField} max={today} />
        </>
      )}
    </Card>
  );
}

export default function TrainingCards({ form }) {
  const { t } = useText();
  const [goal, sport] = useWatch({ control: form.control, name: ['goal', 'sport'] });
  const asks = (question) => isAsked(question, { goal, sport });
  const optional = { form, as: NumberField, placeholder: t('common.optional') };
  const hardCounts = [0, 1, 2].map((value) => ({
    value,
    label: t(`profile.training.hard.${value}`),
  }));

  return (
    <>
      {asks('recentWeeklyMin') && (
        <Card title={t('profile.training.title')}>
          {asks('recentWeeklyM') && (
            <FormField name="recentWeeklyM" quantity="distance" decimal {...optional} />
          )}
          <FormField
            name="recentWeeklyMin"
            unit="min"
            hint={asks('recentWeeklyM') && t('profile.training.either')}
            {...optional}
          />
          <FormField name="recentLongestMin" unit="min" {...optional} />
          {asks('hardSessionsPerWeek') && (
            <FormField
              form={form}
              name="hardSessionsPerWeek"
              as={Segmented}
              options={hardCounts}
              clearable
              hint={t('profile.training.hardHint')}
            />
          )}
        </Card>
      )}
      {asks('recentRace') && <RecentRaceCard form={form} />}
      {asks('thresholdPowerW') && (
        <Card>
          <FormField
            name="thresholdPowerW"
            unit="W"
            hint={t('profile.training.powerHint')}
            {...optional}
          />
        </Card>
      )}
    </>
  );
}

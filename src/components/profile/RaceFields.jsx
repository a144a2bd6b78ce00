// A coming race. The form holds `raceAnswersOf(race, sport)`, at its root or behind `prefix`.
import { addDays } from '@passada/domain/calendar';
import { useWatch } from 'react-hook-form';

import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import DurationField from '../form/DurationField';
import FormField from '../form/FormField';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import LegsField from './LegsField';
import RaceDistanceField from './RaceDistanceField';

const TWELVE_WEEKS_IN_DAYS = 84;

export default function RaceFields({ form, sport, prefix = '' }) {
  const { t, format } = useText();
  const today = useToday();
  const field = (name) => ({ form, name: prefix + name, label: t(`profile.race.${name}`) });
  const [distanceM, goalS] = useWatch({
    control: form.control,
    name: [`${prefix}distanceM`, `${prefix}goalS`],
  });
  const goalHint =
    sport !== 'duathlon' && distanceM > 0 && goalS > 0
      ? t('profile.race.goalPace', { pace: format.paceOrSpeed(distanceM / goalS, sport) })
      : t('profile.race.goalHint');

  return (
    <>
      {sport === 'duathlon' ? (
        <FormField {...field('legsM')} as={LegsField} />
      ) : (
        <FormField {...field('distanceM')} as={RaceDistanceField} sport={sport} />
      )}
      <FormField
        {...field('date')}
        as={MomentField}
        min={today}
        suggested={addDays(today, TWELVE_WEEKS_IN_DAYS)}
      />
      <FormField {...field('goalS')} as={DurationField} hint={goalHint} />
      <FormField {...field('name')} as={TextField} placeholder={t('common.optional')} />
    </>
  );
}

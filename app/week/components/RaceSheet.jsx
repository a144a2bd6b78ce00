// The form for a race's date, distance and name.
import { addDays } from '@passada/domain/calendar';
import { raceSchema } from '@passada/domain/plan/requests';

import FormField from '../../../src/components/form/FormField';
import MomentField from '../../../src/components/form/MomentField';
import NumberField from '../../../src/components/form/NumberField';
import Segmented from '../../../src/components/form/Segmented';
import TextField from '../../../src/components/form/TextField';
import Button from '../../../src/components/ui/Button';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import { useMe } from '../../../src/hooks/account/useMe';
import { useSaveRace } from '../../../src/hooks/plan/useRace';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';

const ON_FOOT = { fiveK: 5000, tenK: 10_000, half: 21_097.5, marathon: 42_195 };
const USUAL_DISTANCES_M = {
  run: ON_FOOT,
  walk: ON_FOOT,
  cycle: { fiftyK: 50_000, hundredK: 100_000, century: 160_934 },
  duathlon: { sprint: 27_500, standard: 55_000 },
};
const TWELVE_WEEKS_IN_DAYS = 84;

function DistanceField({ label, error, value, onChange }) {
  const { t } = useText();
  const usual = Object.entries(USUAL_DISTANCES_M[useMe().data.profile.sport]);
  const options = usual.map(([name, metres]) => ({
    value: metres,
    label: t(`raceScreen.distances.${name}`),
  }));
  return (
    <>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
      <NumberField
        aria-label={t('raceScreen.exactDistance')}
        quantity="distance"
        decimal
        error={error}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export default function RaceSheet({ race, onClose }) {
  const { t } = useText();
  const today = useToday();
  const form = useSchemaForm(raceSchema, race ?? { date: null, distanceM: null, name: null });
  const save = useSaveRace();

  return (
    <Sheet title={t(race ? 'raceScreen.edit' : 'raceScreen.set')} onClose={onClose}>
      <FormField
        form={form}
        name="date"
        as={MomentField}
        label={t('raceScreen.date')}
        min={today}
        suggested={addDays(today, TWELVE_WEEKS_IN_DAYS)}
      />
      <FormField form={form} name="distanceM" as={DistanceField} label={t('raceScreen.distance')} />
      <FormField
        form={form}
        name="name"
        as={TextField}
        label={t('raceScreen.name')}
        placeholder={t('common.optional')}
      />
      <ErrorBanner error={save.error} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={form.handleSubmit((goal) => save.mutate(goal, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}

// A race's distance in metres: one of the sport's usual ones, or any that is typed.
import { useText } from '../../hooks/useText';
import Field from '../form/Field';
import NumberField from '../form/NumberField';
import Segmented from '../form/Segmented';

const ON_FOOT = { fiveK: 5000, tenK: 10_000, half: 21_097.5, marathon: 42_195 };
const ON_A_BIKE = { fiftyK: 50_000, hundredK: 100_000, century: 160_934 };

export default function RaceDistanceField({ sport, value, onChange, ...field }) {
  const { t } = useText();
  const options = Object.entries(sport === 'cycle' ? ON_A_BIKE : ON_FOOT).map(([name, metres]) => ({
    value: metres,
    label: t(`profile.race.distances.${name}`),
  }));
  return (
    <Field {...field}>
      <Segmented options={options} value={value} onChange={onChange} />
      <NumberField
        aria-label={t('profile.race.exactly', { label: field.label })}
        placeholder={t('profile.race.otherDistance')}
        quantity="distance"
        decimal
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

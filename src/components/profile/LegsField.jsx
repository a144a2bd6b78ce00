// A duathlon's run, ride and run, in metres: one of the usual formats, or any that is typed.
import { useText } from '../../hooks/useText';
import Field from '../form/Field';
import NumberField from '../form/NumberField';
import Segmented from '../form/Segmented';

const FORMATS = { sprint: [5000, 20_000, 2500], standard: [10_000, 40_000, 5000] };
const LEGS = ['firstRun', 'ride', 'secondRun'];

export default function LegsField({ value, onChange, ...field }) {
  const { t } = useText();
  const names = Object.keys(FORMATS);
  return (
    <Field {...field}>
      <Segmented
        options={names.map((name) => ({ value: name, label: t(`profile.race.distances.${name}`) }))}
        value={names.find((name) => FORMATS[name].every((metres, leg) => metres === value[leg]))}
        onChange={(name) => onChange([...FORMATS[name]])}
      />
      {LEGS.map((name, leg) => (
        <NumberField
          key={name}
          label={t(`profile.race.legs.${name}`)}
          quantity="distance"
          decimal
          value={value[leg]}
          onChange={(typed) => onChange(value.map((metres, at) => (at === leg ? typed : metres)))}
        />
      ))}
    </Field>
  );
}

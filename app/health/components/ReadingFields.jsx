// The fields of a typed blood pressure or weight, and of when it was taken.
import { FIRST_DATE } from '@passada/domain/health/typed';

import FormField from '../../../src/components/form/FormField';
import MomentField from '../../../src/components/form/MomentField';
import NumberField from '../../../src/components/form/NumberField';
import Card from '../../../src/components/ui/Card';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useToday';

export default function ReadingFields({ kind, form }) {
  const { t } = useText();
  const today = useToday();
  return (
    <>
      <Card>
        {kind === 'weight' ? (
          <FormField form={form} name="weightKg" as={NumberField} quantity="weight" decimal />
        ) : (
          ['systolic', 'diastolic'].map((name) => (
            <FormField
              key={name}
              form={form}
              name={name}
              as={NumberField}
              unit="mmHg"
              hint={t(`health.typed.hints.${name}`)}
            />
          ))
        )}
      </Card>
      <Card>
        <FormField form={form} name="date" as={MomentField} min={FIRST_DATE} max={today} />
        <FormField form={form} name="time" as={MomentField} mode="time" />
      </Card>
    </>
  );
}

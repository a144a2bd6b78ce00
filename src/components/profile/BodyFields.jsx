// The profile's birth date, weight and height, for onboarding and for Settings.
import { addDays } from '@passada/domain/calendar';

import { useToday } from '../../hooks/useToday';
import FormField from '../form/FormField';
import MomentField from '../form/MomentField';
import NumberField from '../form/NumberField';
import HeightField from './HeightField';

const THIRTY_YEARS_IN_DAYS = 10_957;

export default function BodyFields({ form }) {
  const today = useToday();
  return (
    <>
      <FormField
        form={form}
        name="birthDate"
        as={MomentField}
        max={today}
        suggested={addDays(today, -THIRTY_YEARS_IN_DAYS)}
      />
      <FormField form={form} name="weightKg" as={NumberField} quantity="weight" decimal />
      <FormField form={form} name="heightCm" as={HeightField} />
    </>
  );
}

// The profile's optional maximum and resting heart rates, for onboarding and for Settings.
import { ageOn, isPlainDate } from '@passada/domain/calendar';
import { maxHrForAge } from '@passada/domain/zones';
import { useWatch } from 'react-hook-form';

import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import FormField from '../form/FormField';
import NumberField from '../form/NumberField';

export default function HeartRateFields({ form }) {
  const { t, format } = useText();
  const today = useToday();
  const birthDate = useWatch({ control: form.control, name: 'birthDate' });
  const estimate = isPlainDate(birthDate) && format.heartRate(maxHrForAge(ageOn(birthDate, today)));
  const optionalRate = { form, as: NumberField, unit: 'bpm', placeholder: t('common.optional') };

  return (
    <>
      <FormField
        name="maxHr"
        hint={estimate && t('profile.maxHrHint', { estimate })}
        {...optionalRate}
      />
      <FormField name="restHr" hint={t('profile.restHrHint')} {...optionalRate} />
    </>
  );
}

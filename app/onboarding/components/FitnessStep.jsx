// The optional questions: recent training, which sizes the first week, and heart rates.
import FormField from '../../../src/components/form/FormField';
import NumberField from '../../../src/components/form/NumberField';
import HeartRateFields from '../../../src/components/profile/HeartRateFields';
import Card from '../../../src/components/ui/Card';
import { useText } from '../../../src/hooks/useText';

export default function FitnessStep({ form }) {
  const { t } = useText();
  const optionalMinutes = { form, as: NumberField, unit: 'min', placeholder: t('common.optional') };
  return (
    <>
      <Card title={t('onboarding.fitness.recent')}>
        <FormField name="recentWeeklyMin" {...optionalMinutes} />
        <FormField
          name="recentLongestMin"
          hint={t('onboarding.fitness.recentHint')}
          {...optionalMinutes}
        />
      </Card>
      <Card title={t('profile.heartRate')}>
        <HeartRateFields form={form} />
      </Card>
    </>
  );
}

// Asks which race the plan leads to.
import RaceFields from '../../../src/components/profile/RaceFields';
import Card from '../../../src/components/ui/Card';

export default function RaceStep({ form }) {
  return (
    <Card>
      <RaceFields form={form} sport={form.getValues('sport')} prefix="race." />
    </Card>
  );
}

// Asks for birth date, weight and height, in the units that the athlete thinks in.
import BodyFields from '../../../src/components/profile/BodyFields';
import PreferenceField from '../../../src/components/profile/PreferenceField';
import Card from '../../../src/components/ui/Card';

export default function BodyStep({ form }) {
  return (
    <Card large>
      <PreferenceField name="units" />
      <BodyFields form={form} />
    </Card>
  );
}

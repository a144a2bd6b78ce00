// Asks where the athlete's workouts are stored.
import FormField from '../../../src/components/form/FormField';
import StorageField from '../../../src/components/profile/StorageField';

export default function StorageStep({ form }) {
  return <FormField form={form} name="storageChoice" as={StorageField} label={undefined} />;
}

// Asks which sport the plan is for.
import FormField from '../../../src/components/form/FormField';
import SportField from '../../../src/components/profile/SportField';

export default function SportStep({ form }) {
  return <FormField form={form} name="sport" as={SportField} label={undefined} />;
}

// Asks what the athlete trains for, which decides the other questions.
import FormField from '../../../src/components/form/FormField';
import GoalField from '../../../src/components/profile/GoalField';

export default function GoalStep({ form }) {
  return <FormField form={form} name="goal" as={GoalField} label={undefined} />;
}

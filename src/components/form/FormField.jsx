// Binds a field component to a form: <FormField form={form} name="email" as={TextField} />.
import { describeProblem } from '@passada/domain/fields';
import { useController } from 'react-hook-form';

import { useText } from '../../hooks/useText';

export default function FormField({ form, name, as: Input, ...props }) {
  const text = useText();
  const { field, fieldState } = useController({ control: form.control, name });
  const { error } = fieldState;

  function change(value) {
    field.onChange(value);
    if (error) form.trigger(name);
  }

  return (
    <Input
      label={text.t(`fields.${name}`, { defaultValue: '' }) || undefined}
      value={field.value}
      onChange={change}
      error={
        error && describeProblem({ path: name, message: error.message, label: props.label }, text)
      }
      {...props}
    />
  );
}

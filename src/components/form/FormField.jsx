// Binds a field component to a form: <FormField form={form} name="email" as={TextField} />.
import { describeProblem } from '@passada/domain/fields';
import { useController } from 'react-hook-form';

import { useText } from '../../hooks/useText';
import { FormErrorContext } from './Field';

// A field that holds a list has a list of errors, with gaps for the items that are right.
const problemOf = (error) => (Array.isArray(error) ? error.find(Boolean) : error).message;

export default function FormField({ form, name, as: Input, ...props }) {
  const words = useText();
  const { field, fieldState } = useController({ control: form.control, name });
  const { error } = fieldState;

  function change(value) {
    field.onChange(value);
    if (error) form.trigger(name);
  }

  return (
    <FormErrorContext value={error}>
      <Input
        label={words.t(`fields.${name}`, { defaultValue: '' }) || undefined}
        value={field.value}
        onChange={change}
        error={
          error &&
          describeProblem({ path: name, message: problemOf(error), label: props.label }, words)
        }
        {...props}
      />
    </FormErrorContext>
  );
}

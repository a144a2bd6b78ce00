// A yes or no, as a switch beside its statement. No answer shows as no.
import SwitchRow from '../ui/SwitchRow';
import Field from './Field';

export default function SwitchField({ label, error, value, ...props }) {
  return (
    <Field error={error}>
      <SwitchRow title={label} value={value === true} {...props} />
    </Field>
  );
}

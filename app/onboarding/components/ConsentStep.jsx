// Says plainly what happens to the data, and asks for consent.
import Field from '../../../src/components/form/Field';
import FormField from '../../../src/components/form/FormField';
import Card from '../../../src/components/ui/Card';
import IconLine from '../../../src/components/ui/IconLine';
import SwitchRow from '../../../src/components/ui/SwitchRow';
import { useText } from '../../../src/hooks/useText';

const TERMS = {
  copy: 'cloud-outline',
  model: 'chatbubbles-outline',
  use: 'lock-closed-outline',
  medical: 'medkit-outline',
};

function ConsentSwitch({ label, error, ...props }) {
  return (
    <Field error={error}>
      <SwitchRow title={label} {...props} />
    </Field>
  );
}

export default function ConsentStep({ form }) {
  const { t } = useText();
  return (
    <Card large>
      {Object.entries(TERMS).map(([term, icon]) => (
        <IconLine key={term} icon={icon} text={t(`onboarding.consent.${term}`)} />
      ))}
      <FormField
        form={form}
        name="consent"
        as={ConsentSwitch}
        label={t('onboarding.consent.agree')}
      />
    </Card>
  );
}

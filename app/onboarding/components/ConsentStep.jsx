// Says plainly what happens to the data, and asks for consent.
import FormField from '../../../src/components/form/FormField';
import SwitchField from '../../../src/components/form/SwitchField';
import PrivacyLink from '../../../src/components/profile/PrivacyLink';
import Card from '../../../src/components/ui/Card';
import IconLine from '../../../src/components/ui/IconLine';
import { useText } from '../../../src/hooks/useText';

const TERMS = {
  copy: 'cloud-outline',
  model: 'chatbubbles-outline',
  use: 'lock-closed-outline',
  medical: 'medkit-outline',
};

export default function ConsentStep({ form }) {
  const { t } = useText();
  return (
    <Card large>
      {Object.entries(TERMS).map(([term, icon]) => (
        <IconLine key={term} icon={icon} text={t(`onboarding.consent.${term}`)} />
      ))}
      <PrivacyLink />
      <FormField
        form={form}
        name="consent"
        as={SwitchField}
        label={t('onboarding.consent.agree')}
      />
    </Card>
  );
}

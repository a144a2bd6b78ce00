// The optional questions on injury and health, and the advice that follows a yes.
import { useWatch } from 'react-hook-form';

import { useText } from '../../hooks/useText';
import FormField from '../form/FormField';
import SwitchField from '../form/SwitchField';
import Banner from '../ui/Banner';
import List from '../ui/List';

const QUESTIONS = ['hasRecentInjury', 'hasCondition'];

export default function HealthQuestions({ form }) {
  const { t } = useText();
  const answers = useWatch({ control: form.control, name: QUESTIONS });
  return (
    <>
      <List>
        {QUESTIONS.map((name) => (
          <FormField
            key={name}
            form={form}
            name={name}
            as={SwitchField}
            label={t(`profile.health.${name}.label`)}
            detail={t(`profile.health.${name}.detail`)}
          />
        ))}
      </List>
      {answers.includes(true) && (
        <Banner
          tone="action"
          icon="medkit"
          title={t('profile.health.adviceTitle')}
          message={t('profile.health.advice')}
        />
      )}
    </>
  );
}

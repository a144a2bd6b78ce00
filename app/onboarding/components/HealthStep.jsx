// Asks about injury and health. Heart rates stay out of the way of someone who doesn't know theirs.
import { useState } from 'react';

import HealthQuestions from '../../../src/components/profile/HealthQuestions';
import HeartRateFields from '../../../src/components/profile/HeartRateFields';
import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import { useText } from '../../../src/hooks/useText';

export default function HealthStep({ form }) {
  const { t } = useText();
  const [knowsRates, setKnowsRates] = useState(
    form.getValues(['maxHr', 'restHr']).some((rate) => rate !== null),
  );
  return (
    <>
      <HealthQuestions form={form} />
      {knowsRates ? (
        <Card title={t('profile.heartRate')}>
          <HeartRateFields form={form} />
        </Card>
      ) : (
        <Button
          variant="plain"
          icon="pulse"
          label={t('onboarding.health.knowsRates')}
          onPress={() => setKnowsRates(true)}
        />
      )}
    </>
  );
}

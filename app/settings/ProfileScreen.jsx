// Edits the athlete's body, health answers and heart rates, and shows the zones that follow from them.
import { profileFormSchema } from '@passada/domain/profile';

import UnsavedGuard from '../../src/components/form/UnsavedGuard';
import BodyFields from '../../src/components/profile/BodyFields';
import HealthQuestions from '../../src/components/profile/HealthQuestions';
import HeartRateFields from '../../src/components/profile/HeartRateFields';
import Button from '../../src/components/ui/Button';
import Card from '../../src/components/ui/Card';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import Screen from '../../src/components/ui/Screen';
import { useChangeProfile, useMe } from '../../src/hooks/account/useMe';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import ZoneList from './components/ZoneList';

const FIELDS = [
  'birthDate',
  'weightKg',
  'heightCm',
  'maxHr',
  'restHr',
  'hasRecentInjury',
  'hasCondition',
];
const schema = profileFormSchema.pick(FIELDS);

const answersOf = ({ profile, zoneBasis }) => ({
  ...Object.fromEntries(FIELDS.map((name) => [name, profile[name]])),
  maxHr: zoneBasis.maxHrSource === 'given' ? profile.maxHr : null,
});

export default function ProfileScreen() {
  const { t } = useText();
  const me = useMe().data;
  const form = useSchemaForm(schema, answersOf(me));
  const save = useChangeProfile();
  const { isDirty } = form.formState;
  const submit = form.handleSubmit((fields) =>
    save.mutate(fields, { onSuccess: (saved) => form.reset(answersOf(saved)) }),
  );

  return (
    <Screen
      title={t('settings.links.Profile.title')}
      source={['manual', 'calculated']}
      footer={
        isDirty && (
          <>
            <ErrorBanner error={save.error} />
            <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
          </>
        )
      }
    >
      <Card>
        <BodyFields form={form} />
      </Card>
      <HealthQuestions form={form} />
      <Card title={t('profile.heartRate')}>
        <HeartRateFields form={form} />
      </Card>
      <ZoneList zones={me.zones} basis={me.zoneBasis} />
      <UnsavedGuard isDirty={isDirty} />
    </Screen>
  );
}

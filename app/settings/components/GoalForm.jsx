// The Goal screen, once the coming race is known.
import { profileFormSchema } from '@passada/domain/profile';
import { useWatch } from 'react-hook-form';

import FormField from '../../../src/components/form/FormField';
import UnsavedGuard from '../../../src/components/form/UnsavedGuard';
import GoalField from '../../../src/components/profile/GoalField';
import RaceFields from '../../../src/components/profile/RaceFields';
import TrainingCards from '../../../src/components/profile/TrainingCards';
import Banner from '../../../src/components/ui/Banner';
import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Screen from '../../../src/components/ui/Screen';
import Text from '../../../src/components/ui/Text';
import { useChangeGoal, useMe } from '../../../src/hooks/account/useMe';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import {
  raceAnswersOf,
  recentRaceAnswersOf,
  TRAINING_QUESTIONS,
  withGoal,
} from '../../../src/lib/goalForm';

const FIELDS = ['goal', 'sport', ...TRAINING_QUESTIONS];
const schema = withGoal(profileFormSchema.pick(FIELDS));

const answersOf = (profile, race, { goal, distanceM }) => ({
  ...Object.fromEntries(FIELDS.map((name) => [name, profile[name] ?? null])),
  ...recentRaceAnswersOf(profile.recentRace ?? null),
  ...(race !== null && { goal: 'race' }),
  ...(goal && { goal }),
  race: raceAnswersOf(race ?? { distanceM }, profile.sport),
});

export default function GoalForm({ race, suggested }) {
  const { t, format } = useText();
  const { profile } = useMe().data;
  const form = useSchemaForm(schema, answersOf(profile, race, suggested));
  const goal = useWatch({ control: form.control, name: 'goal' });
  const save = useChangeGoal(race);

  return (
    <Screen
      title={t('settings.links.Goal.title')}
      source="manual"
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={form.handleSubmit((answers) => save.mutate(answers))}
          />
        </>
      }
    >
      <Text tone="soft">{t('settings.goal.intro')}</Text>
      <FormField form={form} name="goal" as={GoalField} label={undefined} />
      {goal === 'race' && (
        <Card title={t('onboarding.race.title')}>
          <RaceFields form={form} sport={profile.sport} prefix="race." />
        </Card>
      )}
      {goal !== 'race' && race !== null && (
        <Banner
          tone="decision"
          icon="flag"
          message={t('settings.goal.removesRace', { date: format.dayMonth(race.date) })}
        />
      )}
      {goal === 'startRunning' && profile.sport !== 'run' && (
        <Banner message={t('settings.goal.becomesRunner')} />
      )}
      {goal !== null && <TrainingCards form={form} />}
      <UnsavedGuard isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}

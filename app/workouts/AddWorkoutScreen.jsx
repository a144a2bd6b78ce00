// Types in a workout that nothing recorded. It goes through the upload queue, so it works offline.
import { deviceWallClock, HOUR_MS } from '@passada/domain/calendar';
import { sportsOf } from '@passada/domain/sports';

import FormField from '../../src/components/form/FormField';
import UnsavedGuard from '../../src/components/form/UnsavedGuard';
import Button from '../../src/components/ui/Button';
import Card from '../../src/components/ui/Card';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useServices } from '../../src/context/services';
import { useMe } from '../../src/hooks/account/useMe';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import { useDoubts } from '../../src/hooks/workouts/useDoubts';
import { useAddWorkout } from '../../src/hooks/workouts/useUploadQueue';
import { manualEntryOf, manualFormSchema } from '../../src/lib/workouts/forms';
import DoubtsSheet from './components/DoubtsSheet';
import EffortField from './components/EffortField';
import FigureFields from './components/FigureFields';

function firstAnswers(profile, now) {
  const { date, time } = deviceWallClock(now - HOUR_MS);
  const blank = { durationS: null, distanceM: null, avgHr: null, effort: null };
  return { ...blank, sport: sportsOf(profile.sport)[0], workoutDay: date, workoutTime: time };
}

export default function AddWorkoutScreen() {
  const { t } = useText();
  const { clock } = useServices();
  const form = useSchemaForm(manualFormSchema, firstAnswers(useMe().data.profile, clock.now()));
  const add = useAddWorkout();
  const { doubts, saveIfLikely } = useDoubts();
  const save = form.handleSubmit((answers) => {
    const entry = manualEntryOf(answers);
    saveIfLikely(entry, () => add.mutate(entry));
  });

  return (
    <Screen
      title={t('workouts.add.title')}
      source="manual"
      offlineMessage={t('workouts.add.offline')}
      footer={
        <>
          <ErrorBanner error={add.error} />
          <Button label={t('workouts.add.save')} busy={add.isPending} onPress={save} />
        </>
      }
    >
      <Text tone="soft">{t('workouts.add.intro')}</Text>
      <FigureFields form={form} isTyped />
      <Card title={t('workouts.effort.question')}>
        <FormField form={form} name="effort" as={EffortField} label={null} />
      </Card>
      {doubts && <DoubtsSheet {...doubts} />}
      <UnsavedGuard isDirty={form.formState.isDirty} isSaved={add.isSuccess} />
    </Screen>
  );
}

// Types in a workout that nothing recorded. It goes through the upload queue, so it works offline.
import { deviceWallClock, HOUR_MS } from '@passada/domain/calendar';
import { sportsOf, WORKOUT_SPORTS } from '@passada/domain/sports';
import { useWatch } from 'react-hook-form';

import FormField from '../../src/components/form/FormField';
import MomentField from '../../src/components/form/MomentField';
import NumberField from '../../src/components/form/NumberField';
import Segmented from '../../src/components/form/Segmented';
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
import { useToday } from '../../src/hooks/useToday';
import { useAddWorkout } from '../../src/hooks/workouts/useUploadQueue';
import { manualEntryOf, manualFormSchema } from '../../src/lib/workouts/forms';
import DurationField from './components/DurationField';
import EffortField from './components/EffortField';

function firstAnswers(profile, now) {
  const { date, time } = deviceWallClock(now - HOUR_MS);
  const blank = { durationS: null, distanceM: null, avgHr: null, effort: null };
  return { ...blank, sport: sportsOf(profile.sport)[0], workoutDay: date, workoutTime: time };
}

export default function AddWorkoutScreen() {
  const { t } = useText();
  const { clock } = useServices();
  const today = useToday();
  const form = useSchemaForm(manualFormSchema, firstAnswers(useMe().data.profile, clock.now()));
  const hasDistance = useWatch({ control: form.control, name: 'sport' }) !== 'strength';
  const add = useAddWorkout();
  const save = form.handleSubmit((answers) => add.mutate(manualEntryOf(answers)));
  const sports = WORKOUT_SPORTS.map((value) => ({ value, label: t(`sports.${value}`) }));
  const optional = t('common.optional');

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
      <Card>
        <FormField form={form} name="sport" as={Segmented} options={sports} />
        <FormField form={form} name="durationS" as={DurationField} />
        {hasDistance && (
          <FormField
            form={form}
            name="distanceM"
            as={NumberField}
            quantity="distance"
            decimal
            placeholder={optional}
          />
        )}
        <FormField form={form} name="workoutDay" as={MomentField} max={today} />
        <FormField form={form} name="workoutTime" as={MomentField} mode="time" />
      </Card>
      <Card title={t('workouts.effort.question')}>
        <FormField form={form} name="effort" as={EffortField} label={null} />
        <FormField form={form} name="avgHr" as={NumberField} unit="bpm" placeholder={optional} />
      </Card>
      <UnsavedGuard isDirty={form.formState.isDirty} isSaved={add.isSuccess} />
    </Screen>
  );
}

// Types in a blood pressure or a weight, for the many cuffs and scales that don't sync.
import { FIRST_DATE, typedReadingSchema } from '@passada/domain/health/typed';
import { randomUUID } from 'expo-crypto';
import { deviceWallClock } from '@passada/domain/calendar';
import { useState } from 'react';

import FormField from '../../src/components/form/FormField';
import MomentField from '../../src/components/form/MomentField';
import NumberField from '../../src/components/form/NumberField';
import UnsavedGuard from '../../src/components/form/UnsavedGuard';
import Button from '../../src/components/ui/Button';
import Card from '../../src/components/ui/Card';
import ErrorBanner from '../../src/components/ui/ErrorBanner';
import Screen from '../../src/components/ui/Screen';
import Text from '../../src/components/ui/Text';
import { useServices } from '../../src/context/services';
import { useAddReading } from '../../src/hooks/health/useHealth';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';

export default function AddReadingScreen({ route }) {
  const kind = route.params.kind === 'weight' ? 'weight' : 'bpSys';
  const { t } = useText();
  const { clock } = useServices();
  const [blank] = useState(() => ({
    clientId: randomUUID(),
    kind,
    ...deviceWallClock(clock.now()),
  }));
  const form = useSchemaForm(typedReadingSchema, blank);
  const add = useAddReading();
  const submit = form.handleSubmit(({ date, time, ...reading }) => {
    // Left as it was, the moment is "now", whose seconds order readings typed in the same minute.
    const isNow = date === blank.date && time === blank.time;
    add.mutate(isNow ? reading : { ...reading, date, time });
  });

  return (
    <Screen
      title={t(`health.typed.add.${kind}`)}
      source="manual"
      offlineMessage={t('health.typed.offline')}
      footer={
        <>
          <ErrorBanner error={add.error} />
          <Button label={t('common.save')} busy={add.isPending} onPress={submit} />
        </>
      }
    >
      <Card>
        {kind === 'weight' ? (
          <FormField form={form} name="weightKg" as={NumberField} quantity="weight" decimal />
        ) : (
          ['systolic', 'diastolic'].map((name) => (
            <FormField
              key={name}
              form={form}
              name={name}
              as={NumberField}
              unit="mmHg"
              hint={t(`health.typed.hints.${name}`)}
            />
          ))
        )}
      </Card>
      <Card>
        <FormField form={form} name="date" as={MomentField} min={FIRST_DATE} max={blank.date} />
        <FormField form={form} name="time" as={MomentField} mode="time" />
      </Card>
      <Text variant="caption" tone="secondary" centred>
        {t('health.typed.kept')}
      </Text>
      <UnsavedGuard isDirty={form.formState.isDirty} isSaved={add.isSuccess} />
    </Screen>
  );
}

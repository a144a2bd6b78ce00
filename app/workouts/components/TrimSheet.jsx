// Cuts off the end of a recording that the athlete forgot to finish, or puts it back.
import { useWatch } from 'react-hook-form';

import FormField from '../../../src/components/form/FormField';
import Button from '../../../src/components/ui/Button';
import Card from '../../../src/components/ui/Card';
import ErrorBanner from '../../../src/components/ui/ErrorBanner';
import Sheet from '../../../src/components/ui/Sheet';
import Text from '../../../src/components/ui/Text';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useTrimWorkout } from '../../../src/hooks/workouts/useWorkout';
import { curvesOf } from '../../../src/lib/workouts/curves';
import { trimFormSchema } from '../../../src/lib/workouts/forms';
import CurveChart from './CurveChart';
import DurationField from './DurationField';

export default function TrimSheet({ workout, onClose }) {
  const text = useText();
  const { t, format } = text;
  const { durationS, untrimmedS } = workout.recording;
  const form = useSchemaForm(trimFormSchema, { durationS });
  const keptS = useWatch({ control: form.control, name: 'durationS' });
  const trim = useTrimWorkout(workout.id);
  const keep = (kept) => trim.mutate(kept, { onSuccess: onClose });
  const curves = curvesOf(workout, text);
  const curve = curves.find(({ key }) => key === 'speed') ?? curves[0];

  return (
    <Sheet title={t('workouts.trim.title')} onClose={onClose}>
      {curve && (
        <>
          <Text tone="soft">{t('workouts.trim.intro')}</Text>
          <Card>
            <CurveChart
              curve={curve}
              markS={keptS}
              onMark={(second) => form.setValue('durationS', second)}
            />
          </Card>
        </>
      )}
      <FormField
        form={form}
        name="durationS"
        as={DurationField}
        label={t('workouts.trim.keep')}
        hint={t('workouts.trim.whole', { time: format.duration(untrimmedS) })}
      />
      <ErrorBanner error={trim.error} />
      <Button
        label={t('workouts.trim.confirm')}
        busy={trim.isPending}
        onPress={form.handleSubmit(keep)}
      />
      {durationS < untrimmedS && (
        <Button
          variant="secondary"
          label={t('workouts.trim.undo')}
          onPress={() => keep({ durationS: untrimmedS })}
        />
      )}
    </Sheet>
  );
}

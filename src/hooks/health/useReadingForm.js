// The form for a blood pressure or a weight: a new one, or the correction of an `entry`.
import { deviceInstant, deviceWallClock } from '@passada/domain/calendar';
import { problem } from '@passada/domain/fields';
import { typedReadingSchema } from '@passada/domain/health/typed';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../context/services';
import { useSchemaForm } from '../useSchemaForm';
import { useSaveReading } from './useTypedReadings';

const fieldsOf = ({ clientId, kind, date, time, value, value2 }) => ({
  clientId,
  kind,
  date,
  time,
  ...(kind === 'weight' ? { weightKg: value } : { systolic: value, diastolic: value2 }),
});

export function useReadingForm(kind, entry = null) {
  const { clock } = useServices();
  const [first] = useState(() =>
    fieldsOf(entry ?? { clientId: randomUUID(), kind, ...deviceWallClock(clock.now()) }),
  );
  const form = useSchemaForm(typedReadingSchema, first);
  const saving = useSaveReading(entry);

  const submit = form.handleSubmit(({ date, time, ...reading }) => {
    // Left as it was, the moment keeps its seconds, which order readings of the same minute.
    const isUntouched = date === first.date && time === first.time;
    const at = isUntouched ? new Date(entry?.at ?? clock.now()) : deviceInstant(date, time);
    if (!isUntouched && at > clock.now())
      form.setError('time', { message: problem('stillToCome') });
    else saving.mutate({ ...reading, at: at.toISOString() });
  });

  return { form, saving, submit };
}

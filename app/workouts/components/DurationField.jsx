// A duration, typed as hours, minutes and seconds and kept as seconds.
import { useState } from 'react';

import Field from '../../../src/components/form/Field';
import TextField from '../../../src/components/form/TextField';
import Row from '../../../src/components/ui/Row';
import { useText } from '../../../src/hooks/useText';
import { readDuration, writeDuration } from '../../../src/lib/workouts/forms';

const PARTS = ['hours', 'minutes', 'seconds'];

export default function DurationField({ value, onChange, ...field }) {
  const { t } = useText();
  const [typed, setTyped] = useState(null);
  const parts = typed && Object.is(readDuration(typed), value) ? typed : writeDuration(value);

  function type(changed) {
    setTyped(changed);
    onChange(readDuration(changed));
  }

  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label}>
        {PARTS.map((part) => (
          <TextField
            key={part}
            grow
            inputMode="numeric"
            aria-label={t(`workouts.add.${part}`)}
            placeholder="0"
            hint={t(`workouts.add.${part}`)}
            value={parts[part]}
            onChange={(text) => type({ ...parts, [part]: text })}
          />
        ))}
      </Row>
    </Field>
  );
}

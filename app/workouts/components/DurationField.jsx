// A duration, typed as hours, minutes and seconds and kept as seconds.
import { useState } from 'react';

import Field from '../../../src/components/form/Field';
import TextField from '../../../src/components/form/TextField';
import Row from '../../../src/components/ui/Row';
import { useText } from '../../../src/hooks/useText';
import { readDuration, writeDuration } from '../../../src/lib/workouts/forms';

const SYMBOLS = { hours: 'h', minutes: 'min', seconds: 's' };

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
        {Object.entries(SYMBOLS).map(([part, symbol]) => (
          <TextField
            key={part}
            grow
            inputMode="numeric"
            aria-label={t(`workouts.add.${part}`)}
            placeholder="0"
            hint={symbol}
            value={parts[part]}
            onChange={(text) => type({ ...parts, [part]: text })}
          />
        ))}
      </Row>
    </Field>
  );
}

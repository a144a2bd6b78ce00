// A duration, typed as hours, minutes and seconds and kept as seconds.
import { readTypedNumber } from '@passada/domain/fields';
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import Row from '../ui/Row';
import Field from './Field';
import TextField from './TextField';

const SECONDS_IN = { h: 3600, min: 60, s: 1 };
const PARTS = Object.keys(SECONDS_IN);

/** Null while every part is blank, and NaN if one is no number. */
function secondsOf(typed) {
  const filled = PARTS.filter((part) => readTypedNumber(typed[part]) !== null);
  if (filled.length === 0) return null;
  return filled.reduce((total, part) => total + readTypedNumber(typed[part]) * SECONDS_IN[part], 0);
}

function partsOf(durationS) {
  const whole = Math.round(durationS);
  return {
    h: String(Math.floor(whole / 3600) || ''),
    min: String(Math.floor(whole / 60) % 60 || ''),
    s: String(whole % 60 || ''),
  };
}

export default function DurationField({ value, onChange, ...field }) {
  const { t } = useText();
  const [typed, setTyped] = useState(null);
  const parts = typed !== null && Object.is(secondsOf(typed), value) ? typed : partsOf(value);

  function type(changed) {
    setTyped(changed);
    onChange(secondsOf(changed));
  }

  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label}>
        {PARTS.map((part) => (
          <TextField
            key={part}
            grow
            inputMode="numeric"
            aria-label={t(`common.durationParts.${part}`, { label: field.label })}
            placeholder="0"
            hint={part}
            value={parts[part]}
            onChange={(text) => type({ ...parts, [part]: text })}
          />
        ))}
      </Row>
    </Field>
  );
}

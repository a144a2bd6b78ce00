// A number as people type it. With a `quantity` it is typed in the athlete's units and kept metric.
import { readTypedNumber } from '@passada/domain/fields';
import { roundTo } from '@passada/domain/numbers';
import { UNITS } from '@passada/domain/units';
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import TextField from './TextField';

const AS_TYPED = { fromMetric: (value) => value, toMetric: (value) => value };

export default function NumberField({ quantity, decimal, unit, value, onChange, ...props }) {
  const { t, format } = useText();
  const scale = UNITS[format.units][quantity] ?? AS_TYPED;
  const [typed, setTyped] = useState(null);

  function type(text) {
    const bare = readTypedNumber(text);
    const metric = Number.isFinite(bare) ? scale.toMetric(bare) : readTypedNumber(text, quantity);
    // Text that is no number is passed on as it is, for the form's rules to name the fault.
    const meant = Number.isFinite(metric) ? roundTo(metric, 3) : text.trim() || null;
    setTyped({ text, meant, scale });
    onChange(meant);
  }

  const written = Number.isFinite(value)
    ? String(roundTo(scale.fromMetric(value), 2)).replace('.', t('common.decimalMark'))
    : value;

  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      unit={unit ?? scale.symbol}
      value={typed && typed.meant === value && typed.scale === scale ? typed.text : written}
      onChange={type}
      {...props}
    />
  );
}

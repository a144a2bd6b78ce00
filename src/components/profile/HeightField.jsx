// A height, typed in centimetres or in feet and inches, and kept in centimetres.
import { readHeight } from '@passada/domain/profile';
import { UNITS } from '@passada/domain/units';
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import Field from '../form/Field';
import NumberField from '../form/NumberField';
import Row from '../ui/Row';

const INCH = UNITS.imperial.height;

function inFeetAndInches(centimetres) {
  if (!Number.isFinite(centimetres)) return { feet: null, inches: null };
  const total = Math.round(INCH.fromMetric(centimetres));
  return { feet: Math.floor(total / 12), inches: total % 12 };
}

function FeetAndInches({ value, onChange, ...field }) {
  const { t } = useText();
  const [height, setHeight] = useState(() => inFeetAndInches(readHeight(value)));

  function change(part) {
    const { feet, inches } = { ...height, ...part };
    setHeight({ feet, inches });
    onChange(
      readHeight([feet && `${feet} ft`, inches && `${inches} in`].filter(Boolean).join(' ')),
    );
  }

  return (
    <Field {...field}>
      <Row>
        <NumberField
          aria-label={t('profile.feet')}
          unit="ft"
          grow
          value={height.feet}
          onChange={(feet) => change({ feet })}
        />
        <NumberField
          aria-label={t('profile.inches')}
          unit="in"
          grow
          decimal
          value={height.inches}
          onChange={(inches) => change({ inches })}
        />
      </Row>
    </Field>
  );
}

export default function HeightField(props) {
  const isImperial = useText().format.units === 'imperial';
  return isImperial ? (
    <FeetAndInches {...props} />
  ) : (
    <NumberField quantity="height" decimal {...props} />
  );
}

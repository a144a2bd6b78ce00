// A date ('2027-01-04') or, with `mode="time"`, a time ('07:30'), from the phone's own picker.
import { deviceInstant, deviceWallClock } from '@passada/domain/calendar';
import { useState } from 'react';

import { useText } from '../../hooks/useText';
import { useToday } from '../../hooks/useToday';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Field from './Field';
import { useInputStyles } from './inputStyles';
import MomentPicker from './MomentPicker';

const noonOn = (date) => (date ? deviceInstant(date, '12:00') : undefined);

/** `suggested` is where an empty picker opens. `min` and `max` bound a date. */
export default function MomentField({
  mode = 'date',
  value,
  onChange,
  suggested,
  min,
  max,
  clearable,
  ...field
}) {
  const styles = useInputStyles();
  const { t, format } = useText();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  const isDate = mode === 'date';
  const start = value ?? suggested;
  const shown = (isDate && value ? format.date(value) : value) ?? t('common.choose');

  return (
    <Field {...field}>
      <Row>
        <Stack grow>
          <Touchable
            aria-label={`${field.label}: ${shown}`}
            onPress={() => setIsPicking(true)}
            style={[styles.box, field.error && styles.invalid]}
          >
            <Text tone={value ? 'text' : 'secondary'} grow>
              {shown}
            </Text>
            <Icon name={isDate ? 'calendar-outline' : 'time-outline'} tone="secondary" />
          </Touchable>
        </Stack>
        {clearable && value && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => onChange(null)} />
        )}
      </Row>
      {isPicking && (
        <MomentPicker
          title={field.label}
          mode={mode}
          value={isDate ? noonOn(start ?? today) : deviceInstant(today, start ?? '07:00')}
          minimumDate={noonOn(min)}
          maximumDate={noonOn(max)}
          onPick={(picked) => onChange(deviceWallClock(picked)[mode])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

// iOS's date and time wheels, in a sheet.
import { LANGUAGE_TAGS } from '@passada/domain/text';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { useTheme } from '../../context/theme';
import { useText } from '../../hooks/useText';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

export default function MomentPicker({ title, value, onPick, onClose, ...picker }) {
  const { t, language } = useText();
  const { isDark } = useTheme();
  const [turnedTo, setTurnedTo] = useState(value);

  function finish() {
    onPick(turnedTo);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Stack centred>
        <DateTimePicker
          display="spinner"
          locale={LANGUAGE_TAGS[language]}
          themeVariant={isDark ? 'dark' : 'light'}
          value={turnedTo}
          onValueChange={(_, picked) => setTurnedTo(picked)}
          {...picker}
        />
      </Stack>
      <Button label={t('common.done')} onPress={finish} />
    </Sheet>
  );
}

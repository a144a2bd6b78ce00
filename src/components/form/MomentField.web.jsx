// A date or a time from the browser's own input, since the phone's picker has no web version.
import { View } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

import { useTheme } from '../../context/theme';
import Field from './Field';
import { useInputStyles } from './inputStyles';

export default function MomentField({ mode = 'date', value, onChange, min, max, ...field }) {
  const styles = useInputStyles();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';

  return (
    <Field {...field}>
      <View style={[styles.box, field.error && styles.invalid]}>
        {createElement('input', {
          type: mode,
          'aria-label': field.label,
          value: value ?? '',
          min,
          max,
          onChange: (event) => onChange(event.target.value || null),
          style: [styles.input, { colorScheme }],
        })}
      </View>
    </Field>
  );
}
